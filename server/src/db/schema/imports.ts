import type { ImportRow } from "@jackfield/protocol/imports"
import { integer, json, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"

import {
  createIdColumn,
  createTenantForeignKey,
  createTenantIdColumn,
  createTenantPolicy,
  createTimestampColumn,
} from "../columns"
import { tenants } from "./workspace"

/** A row as read from the file, before it is compared with the stored customers. */
export type ParsedRow = Omit<ImportRow, "outcome">

/** `customerId` is null for a rejected row. */
export type PlannedRow = ImportRow & { customerId: string | null }

export const customerImports = pgTable(
  "customer_imports",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn().references(() => tenants.id),
    status: text({ enum: ["running", "finished", "failed"] })
      .notNull()
      .default("running"),
    batchCount: integer().notNull(),
    rowCount: integer().notNull(),
    processedRowCount: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.tenantId, table.id] }), createTenantPolicy()],
)

/** Each batch is saved in one transaction with its `plannedRows`, so an import resumes exactly. */
export const customerImportBatches = pgTable(
  "customer_import_batches",
  {
    tenantId: createTenantIdColumn(),
    importId: uuid().notNull(),
    batchIndex: integer().notNull(),
    parsedRows: json().$type<ParsedRow[]>().notNull(),
    plannedRows: json().$type<PlannedRow[]>(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.importId, table.batchIndex] }),
    createTenantForeignKey(
      "customer_import_batches_import_fk",
      [table.tenantId, table.importId],
      customerImports,
    ).onDelete("cascade"),
    createTenantPolicy(),
  ],
)
