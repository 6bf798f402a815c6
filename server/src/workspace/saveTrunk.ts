import type { TrunkSettings } from "@jackfield/protocol/admin/carriers"
import { eq } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { trunks } from "../db/schema/carriers"
import type { Principal } from "../http/authenticator.types"
import { type AuditSnapshot, recordWorkspaceChange } from "./auditLog"
import { describeCertificate, resolveEncryptedPassword } from "./carrierChecks"

export async function saveTrunk(
  tx: Transaction,
  principal: Principal,
  secretKey: string,
  { password, ...settings }: TrunkSettings,
): Promise<void> {
  const [trunk] = await tx.select().from(trunks).where(eq(trunks.tenantId, principal.tenantId))
  const storedHosts = [trunk?.host, trunk?.secondaryHost]
  const encryptedPassword =
    settings.username &&
    (await resolveEncryptedPassword(secretKey, {
      password,
      storedCiphertext: trunk?.encryptedPassword,
      isSameDestination: [settings.host, settings.secondaryHost].every(
        (host) => host === null || storedHosts.includes(host),
      ),
    }))

  const values = { ...settings, encryptedPassword, updatedAt: new Date() }
  await tx
    .insert(trunks)
    .values(values)
    .onConflictDoUpdate({ target: trunks.tenantId, set: values })
  await recordWorkspaceChange(tx, principal, "trunk", {
    action: "trunk.saved",
    subject: settings.host,
    before: trunk && describeTrunk(trunk),
    after: { ...describeTrunk(settings), Password: encryptedPassword && password && "Changed" },
  })
}

function describeTrunk(trunk: TrunkSettings): AuditSnapshot {
  return {
    "Host": trunk.host,
    "Port": trunk.port,
    "Failover host": trunk.secondaryHost,
    "Failover port": trunk.secondaryPort,
    "Signalling": trunk.transport.toUpperCase(),
    "SRTP": trunk.mediaEncryption === "srtp",
    "Inbound addresses": trunk.inboundAddresses.join(", "),
    "Username": trunk.username,
    "Registration": trunk.registrationEnabled,
    "CA certificate": describeCertificate(trunk.caCertificate),
  }
}
