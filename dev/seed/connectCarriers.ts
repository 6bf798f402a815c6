import { randomBytes } from "node:crypto"

import { eq } from "drizzle-orm"

import { runAsTenant } from "../../server/src/db/database"
import { smsAccounts, trunks } from "../../server/src/db/schema/carriers"
import { encryptSecret } from "../../server/src/security/secrets"
import type { ServerContext } from "../../server/src/serverContext.types"
import type { SmsCarrier } from "../carrier/sms/smsCarrier"
import { listSampleNumbers, SAMPLE_TENANTS } from "./sampleTenants"

const CARRIER_HOST = "127.0.0.1"

/**
 * Points the sample tenants at the dev carrier, whose ports change with every start. A trunk or SMS
 * account that has been given another host in the console is left alone.
 */
export async function connectCarriers(
  { database, settings }: ServerContext,
  voiceCarrierPort: number,
  smsCarrier: SmsCarrier,
): Promise<void> {
  for (const [index, tenant] of SAMPLE_TENANTS.entries()) {
    const { systemId, password } = smsCarrier.addAccount({
      systemId: `tenant${index + 1}`,
      password: randomBytes(4).toString("hex"),
      numbers: listSampleNumbers(tenant).map((number) => number.e164),
    })
    const encryptedPassword = await encryptSecret(settings.SECRET_KEY, password)
    const trunk = {
      host: CARRIER_HOST,
      port: voiceCarrierPort,
      transport: "udp",
      mediaEncryption: "none",
    } as const
    const smsAccount = {
      host: CARRIER_HOST,
      port: smsCarrier.port,
      transport: "tcp",
      systemId,
      encryptedPassword,
    } as const

    await runAsTenant(database, tenant.id, async (tx) => {
      await tx
        .insert(trunks)
        .values(trunk)
        .onConflictDoUpdate({
          target: trunks.tenantId,
          set: trunk,
          setWhere: eq(trunks.host, CARRIER_HOST),
        })
      await tx
        .insert(smsAccounts)
        .values(smsAccount)
        .onConflictDoUpdate({
          target: smsAccounts.tenantId,
          set: smsAccount,
          setWhere: eq(smsAccounts.host, CARRIER_HOST),
        })
    })
  }
}
