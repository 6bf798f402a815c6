import type { AuditAction, AuditChange } from "@jackfield/protocol/admin/auditLog"
import type { WorkspaceResource } from "@jackfield/protocol/workspace"

import type { Transaction } from "../db/database"
import { auditEntries } from "../db/schema/audit"
import type { Principal } from "../http/authenticator.types"
import { publishChange } from "../realtime/changeFeed"
import { workspaceTopic } from "./workspaceTopic"

/** A record's fields as an administrator reads them, by label. Never holds a password. */
export type AuditSnapshot = Record<string, string | number | boolean | null | undefined>

export interface AuditEntryInput {
  action: AuditAction
  subject: string
  before?: AuditSnapshot
  after?: AuditSnapshot
}

/** Writes nothing when `before` and `after` are both given and equal. */
export async function writeAuditEntry(
  tx: Transaction,
  principal: Principal,
  { action, subject, before, after }: AuditEntryInput,
): Promise<void> {
  const changes = diffSnapshots(before ?? {}, after ?? {})
  if (before && after && changes.length === 0) return
  await tx
    .insert(auditEntries)
    .values({ actorAgentId: principal.agentId, action, subject, changes })
}

/** Logs an administrator's change, and tells every node and phone to reload `resource`. */
export async function recordWorkspaceChange(
  tx: Transaction,
  principal: Principal,
  resource: WorkspaceResource,
  entry: AuditEntryInput,
): Promise<void> {
  await writeAuditEntry(tx, principal, entry)
  await publishChange(tx, workspaceTopic, { tenantId: principal.tenantId, resource })
}

function diffSnapshots(before: AuditSnapshot, after: AuditSnapshot): AuditChange[] {
  return Object.keys(after)
    .map((field) => ({ field, from: formatValue(before[field]), to: formatValue(after[field]) }))
    .filter(({ from, to }) => from !== to)
}

function formatValue(value: AuditSnapshot[string]): string | null {
  if (typeof value === "boolean") return value ? "On" : "Off"
  return String(value ?? "") || null
}
