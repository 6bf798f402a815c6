import { AUDIT_ACTIONS, type AuditChange } from "@jackfield/protocol/admin/auditLog"
import { index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"

import {
  createIdColumn,
  createTenantForeignKey,
  createTenantIdColumn,
  createTenantPolicy,
  createTimestampColumn,
} from "../columns"
import { agents } from "./workspace"

export const auditEntries = pgTable(
  "audit_entries",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn(),
    at: createTimestampColumn().notNull().defaultNow(),
    actorAgentId: uuid().notNull(),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    subject: text().notNull(),
    changes: jsonb().$type<AuditChange[]>().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    index("audit_entries_at_idx").on(table.tenantId, table.at, table.id),
    createTenantForeignKey("audit_entries_actor_fk", [table.tenantId, table.actorAgentId], agents),
    createTenantPolicy(),
  ],
)
