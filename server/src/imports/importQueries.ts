import { subDays } from "date-fns/subDays"
import { and, eq, lt, type SQL } from "drizzle-orm"

import { getOnlyRow, type Transaction } from "../db/database"
import { customerImportBatches, customerImports, type ParsedRow } from "../db/schema/imports"
import { requireRow } from "../http/requestError"

const REPORT_RETENTION_DAYS = 7

export type CustomerImport = typeof customerImports.$inferSelect

export async function insertImport(
  tx: Transaction,
  batches: ParsedRow[][],
): Promise<CustomerImport> {
  await tx
    .delete(customerImports)
    .where(lt(customerImports.createdAt, subDays(new Date(), REPORT_RETENTION_DAYS)))

  const rowCount = batches.reduce((total, batch) => total + batch.length, 0)
  const customerImport = getOnlyRow(
    await tx.insert(customerImports).values({ batchCount: batches.length, rowCount }).returning(),
  )
  for (const [batchIndex, parsedRows] of batches.entries()) {
    await tx
      .insert(customerImportBatches)
      .values({ importId: customerImport.id, batchIndex, parsedRows })
  }
  return customerImport
}

export async function requireImport(tx: Transaction, importId: string): Promise<CustomerImport> {
  return requireRow(
    await tx.select().from(customerImports).where(eq(customerImports.id, importId)),
    `Import ${importId}`,
  )
}

export function matchBatch(importId: string, batchIndex: number): SQL | undefined {
  return and(
    eq(customerImportBatches.importId, importId),
    eq(customerImportBatches.batchIndex, batchIndex),
  )
}
