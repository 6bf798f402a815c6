import { parseTypedNumber } from "@jackfield/protocol/phoneNumbers"
import { eq } from "drizzle-orm"

import { type AgentKey, getDialingRegion } from "../../accounts/agentQueries"
import type { Transaction } from "../../db/database"
import { trunks } from "../../db/schema/carriers"
import {
  type DestinationPolicy,
  findDestinationRestriction,
} from "../../workspace/destinationPolicy"
import { getTenant, type TenantRow } from "../../workspace/tenantQueries"
import { createCallError } from "../callErrors"
import { type DecryptedTrunk, decryptTrunk } from "./trunkDirectory"

export interface Destination {
  e164: string
  tenant: TenantRow
  trunk: DecryptedTrunk
}

/** Reads a number that the agent typed, and finds the trunk that it goes out on. */
export async function requireDestination(
  tx: Transaction,
  secretKey: string,
  agentKey: AgentKey,
  typedNumber: string,
): Promise<Destination> {
  const tenant = await getTenant(tx, agentKey.tenantId)
  const e164 = requireDialableNumber(typedNumber, await getDialingRegion(tx, agentKey), tenant)
  const [trunk] = await tx.select().from(trunks).where(eq(trunks.tenantId, tenant.id))
  if (!trunk) throw createCallError("no_trunk", "The workspace has no SIP trunk")
  return { e164, tenant, trunk: await decryptTrunk(secretKey, trunk) }
}

/** Returns the E.164 form of `typedNumber`, or refuses if it must not go to the trunk. */
export function requireDialableNumber(
  typedNumber: string,
  region: string,
  policy: DestinationPolicy,
): string {
  const parsed = parseTypedNumber(typedNumber, region)
  if (parsed.kind === "emergency") {
    throw createCallError("emergency_number", "Emergency calls must use the phone's own dialler")
  }
  if (parsed.kind === "invalid") {
    throw createCallError("invalid_number", `The number is not possible in region ${region}`)
  }
  const restriction = findDestinationRestriction(parsed.e164, policy)
  if (restriction === null) return parsed.e164
  const cause =
    restriction === "premium_rate" ? "a premium-rate number" : "outside the allowed countries"
  throw createCallError(restriction, `${parsed.e164} is ${cause}`)
}
