import type { SmsAccountSettings } from "@jackfield/protocol/admin/carriers"
import { eq } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { smsAccounts } from "../db/schema/carriers"
import type { Principal } from "../http/authenticator.types"
import { type AuditSnapshot, recordWorkspaceChange } from "./auditLog"
import { describeCertificate, resolveEncryptedPassword } from "./carrierChecks"

export async function saveSmsAccount(
  tx: Transaction,
  principal: Principal,
  secretKey: string,
  { password, ...settings }: SmsAccountSettings,
): Promise<void> {
  const [account] = await tx
    .select()
    .from(smsAccounts)
    .where(eq(smsAccounts.tenantId, principal.tenantId))
  const encryptedPassword = await resolveEncryptedPassword(secretKey, {
    password,
    storedCiphertext: account?.encryptedPassword,
    isSameDestination: account?.host === settings.host,
  })

  const values = { ...settings, encryptedPassword, updatedAt: new Date() }
  await tx
    .insert(smsAccounts)
    .values(values)
    .onConflictDoUpdate({ target: smsAccounts.tenantId, set: values })
  await recordWorkspaceChange(tx, principal, "sms_account", {
    action: "sms_account.saved",
    subject: settings.host,
    before: account && describeSmsAccount(account),
    after: { ...describeSmsAccount(settings), Password: password && "Changed" },
  })
}

function describeSmsAccount(account: SmsAccountSettings): AuditSnapshot {
  return {
    "Host": account.host,
    "Port": account.port,
    "Connection": account.transport.toUpperCase(),
    "System ID": account.systemId,
    "Segments a second": account.maxSegmentsPerSecond,
    "CA certificate": describeCertificate(account.caCertificate),
  }
}
