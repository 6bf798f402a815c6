import { z } from "zod"

import { callReplayRoutes } from "./admin/callReplay"
import { idParamsSchema, idSchema } from "./common"
import { defineRoute } from "./route"

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024
export const MAX_IMPORT_ROWS = 500_000

export const COLUMN_FIELDS = [
  "name",
  "first_name",
  "middle_name",
  "last_name",
  "email",
  "phone",
  "ignored",
] as const
export type ColumnField = (typeof COLUMN_FIELDS)[number]

export const IMPORT_OUTCOMES = ["created", "updated", "unchanged", "rejected"] as const
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number]

const importColumnSchema = z.object({
  /** Empty when the file has no header row. */
  heading: z.string(),
  example: z.string(),
  field: z.enum(COLUMN_FIELDS),
})
export type ImportColumn = z.infer<typeof importColumnSchema>

const importRowSchema = z.object({
  /** The line of a CSV file on which the row starts, or the row number in a worksheet. */
  line: z.number().int(),
  outcome: z.enum(IMPORT_OUTCOMES),
  name: z.string(),
  email: z.string().nullable(),
  /** E.164, or as written in the file if they could not be read. */
  phones: z.array(z.string()),
  /** Why the row was rejected. */
  error: z.string().optional(),
})
export type ImportRow = z.infer<typeof importRowSchema>

const importReportSchema = z.object({
  created: z.number().int(),
  updated: z.number().int(),
  unchanged: z.number().int(),
  rejected: z.number().int(),
  rows: z.array(importRowSchema),
})
export type ImportReport = z.infer<typeof importReportSchema>

const importProgressSchema = z.object({
  id: idSchema,
  status: z.enum(["running", "finished", "failed"]),
  rowCount: z.number().int(),
  processedRowCount: z.number().int(),
})

const columnsQuerySchema = z.object({
  /** Overrides recognition with one field for each column, such as `name,ignored,phone`. */
  columns: z
    .string()
    .transform((fields) => fields.split(","))
    .pipe(z.array(z.enum(COLUMN_FIELDS)))
    .optional(),
})

const fileUpload = {
  method: "post",
  access: "admin",
  uploadContentType: "application/octet-stream",
  maxBodyBytes: MAX_IMPORT_BYTES,
} as const

export const importRoutes = {
  recognizeColumns: defineRoute({
    ...fileUpload,
    path: "/api/admin/customers/import/columns",
    summary: "List the columns of a CSV or .xlsx file, and the field that each would fill",
    response: z.object({ columns: z.array(importColumnSchema) }),
  }),
  importCustomers: defineRoute({
    ...fileUpload,
    path: "/api/admin/customers/import",
    summary: "Import a CSV or .xlsx file and wait for the report; `dryRun=true` saves nothing",
    query: columnsQuerySchema.extend({ dryRun: z.stringbool().default(false) }),
    response: importReportSchema,
  }),
  startImport: defineRoute({
    ...fileUpload,
    path: "/api/admin/customer-imports",
    summary: "Import a CSV or .xlsx file in the background",
    query: columnsQuerySchema,
    response: importProgressSchema,
    status: 202,
  }),
  getProgress: defineRoute({
    method: "get",
    path: "/api/admin/customer-imports/:id",
    access: "admin",
    summary: "Get the progress of an import",
    params: idParamsSchema,
    response: importProgressSchema,
  }),
  getReport: defineRoute({
    method: "get",
    path: "/api/admin/customer-imports/:id/report",
    access: "admin",
    summary: "Get the outcome of each row that an import has processed",
    params: idParamsSchema,
    response: importReportSchema,
  }),
}

export const exportRoutes = {
  exportCustomers: defineRoute({
    method: "get",
    path: "/api/admin/exports/customers",
    access: "admin",
    summary: "Download every customer as CSV",
    downloadContentType: "text/csv",
  }),
  exportCalls: defineRoute({
    method: "get",
    path: "/api/admin/exports/calls",
    access: "admin",
    summary: "Download as CSV the call records that match a search",
    query: callReplayRoutes.searchCalls.query.omit({ cursor: true, limit: true }),
    downloadContentType: "text/csv",
  }),
}
