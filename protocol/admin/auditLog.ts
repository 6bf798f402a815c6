import { z } from "zod"

import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from "../common"
import { defineRoute } from "../route"

export const AUDIT_ACTIONS = [
  "agent.invited",
  "agent.invitation_resent",
  "agent.updated",
  "number.added",
  "number.updated",
  "number.removed",
  "number.greeting_uploaded",
  "number.greeting_removed",
  "queue.added",
  "queue.updated",
  "queue.removed",
  "script.added",
  "script.updated",
  "script.removed",
  "trunk.saved",
  "trunk.removed",
  "sms_account.saved",
  "sms_account.removed",
  "settings.updated",
  "customers.imported",
  "customers.exported",
  "calls.exported",
] as const
export type AuditAction = (typeof AUDIT_ACTIONS)[number]

/** Holds display text, so that an entry stays readable after what it names has been renamed. */
const auditChangeSchema = z.object({
  field: z.string(),
  from: z.string().nullable(),
  to: z.string().nullable(),
})
export type AuditChange = z.infer<typeof auditChangeSchema>

const auditEntrySchema = z.object({
  id: idSchema,
  at: timestampSchema,
  actorName: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  /** The name of what was changed, as it was at the time. */
  subject: z.string(),
  changes: z.array(auditChangeSchema),
})
export type AuditEntry = z.infer<typeof auditEntrySchema>

export const auditLogRoutes = {
  listEntries: defineRoute({
    method: "get",
    path: "/api/admin/audit-log",
    access: "admin",
    summary: "List administrators' changes, newest first",
    query: pageQuerySchema,
    response: createPageSchema(auditEntrySchema),
  }),
}
