import { findNumbersByE164, type TrunkWithRegion } from "../../db/crossTenantLookups"
import type { Database } from "../../db/database"
import type { IncomingCall } from "../../sip/sip.types"
import type { NumberRow } from "../../workspace/usableNumbers"
import type { TrunkDirectory } from "../trunks/trunkDirectory"
import { parseCarrierNumber } from "./carrierNumbers"

export interface IdentifiedCall {
  number: NumberRow
  trunk: TrunkWithRegion["trunk"]
  /** Null when the caller withheld their number, or it is not a phone number. */
  customerE164: string | null
}

/** Finds the called number, provided that its own tenant's trunk authorizes the sender. */
export async function identifyCall(
  database: Database,
  directory: TrunkDirectory,
  call: IncomingCall,
): Promise<IdentifiedCall | undefined> {
  return (
    (await matchCall(database, directory.listTrunks(), call)) ??
    // The INVITE may have overtaken the notification of a trunk that was saved on another node.
    (await matchCall(database, await directory.reloadTrunks(), call))
  )
}

/** Only a carrier is told that a number is unknown, so that an unknown sender cannot list the numbers. */
export async function isFromAnyTrunk(
  directory: TrunkDirectory,
  call: IncomingCall,
): Promise<boolean> {
  const verdicts = await Promise.all(
    directory.listTrunks().map(({ trunk }) => call.isFromTrunk(trunk)),
  )
  return verdicts.includes(true)
}

// The number is read first and then only its trunk is asked, so that one tenant's slow DNS cannot
// delay the calls of another.
async function matchCall(
  database: Database,
  trunks: TrunkWithRegion[],
  call: IncomingCall,
): Promise<IdentifiedCall | undefined> {
  const regions = [...new Set(trunks.map((trunk) => trunk.defaultRegion))]
  const readings = call.calledUsers.flatMap((user) =>
    regions.flatMap((region) => parseCarrierNumber(user, region).map((e164) => ({ region, e164 }))),
  )
  if (readings.length === 0) return undefined
  const numbers = await findNumbersByE164(
    database,
    readings.map((reading) => reading.e164),
  )

  for (const { region, e164 } of readings) {
    const number = numbers.find((each) => each.e164 === e164 && each.removedAt === null)
    const entry = trunks.find(({ trunk }) => trunk.tenantId === number?.tenantId)
    if (!number || entry?.defaultRegion !== region) continue
    if (!(await call.isFromTrunk(entry.trunk))) continue
    const [customerE164 = null] = parseCarrierNumber(call.callingUser ?? "", region)
    return { number, trunk: entry.trunk, customerE164 }
  }
  return undefined
}
