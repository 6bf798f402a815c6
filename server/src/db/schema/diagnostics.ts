import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"

import {
  createIdColumn,
  createTenantForeignKey,
  createTenantIdColumn,
  createTenantPolicy,
  createTimestampColumn,
} from "../columns"
import { callRecords } from "./callRecords"
import { agents } from "./workspace"

export const diagnosticBundles = pgTable(
  "diagnostic_bundles",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn(),
    agentId: uuid().notNull(),
    callId: uuid(),
    note: text(),
    /** The bundle's JSON in the file store. */
    fileKey: text().notNull(),
    sizeBytes: integer().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    index("diagnostic_bundles_created_idx").on(table.tenantId, table.createdAt, table.id),
    createTenantForeignKey("diagnostic_bundles_agent_fk", [table.tenantId, table.agentId], agents),
    createTenantForeignKey(
      "diagnostic_bundles_call_fk",
      [table.tenantId, table.callId],
      callRecords,
    ),
    createTenantPolicy(),
  ],
)
