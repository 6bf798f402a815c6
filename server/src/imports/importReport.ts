import { setImmediate as yieldToEventLoop } from "node:timers/promises"

import { type Database, getOnlyRow, runAsTenant } from "../db/database"
import { customerImportBatches, type ParsedRow, type PlannedRow } from "../db/schema/imports"
import { createImportPlanner } from "./importPlanner"
import { type CustomerImport, matchBatch } from "./importQueries"
import { loadMatchCandidates } from "./matchCandidates"

export async function planDryRun(
  database: Database,
  tenantId: string,
  batches: ParsedRow[][],
): Promise<PlannedRow[][]> {
  const planner = createImportPlanner()
  const plannedBatches: PlannedRow[][] = []
  for (const batch of batches) {
    const candidates = await runAsTenant(database, tenantId, (tx) =>
      loadMatchCandidates(tx, batch, { lock: false }),
    )
    plannedBatches.push(batch.map((row) => planner.planRow(row, candidates)))
  }
  return plannedBatches
}

export async function loadSavedBatches(
  database: Database,
  { id, tenantId, batchCount }: CustomerImport,
): Promise<PlannedRow[][]> {
  const savedBatches: PlannedRow[][] = []
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
    const { plannedRows } = getOnlyRow(
      await runAsTenant(database, tenantId, (tx) =>
        tx.select().from(customerImportBatches).where(matchBatch(id, batchIndex)),
      ),
    )
    if (plannedRows) savedBatches.push(plannedRows)
  }
  return savedBatches
}

/** Yields an `ImportReport` as JSON, a batch at a time: one large stringify would stall calls. */
export async function* serializeReport(batches: PlannedRow[][]): AsyncGenerator<string> {
  const counts = { created: 0, updated: 0, unchanged: 0, rejected: 0 }
  for (const batch of batches) for (const row of batch) counts[row.outcome] += 1

  const [opening, closing] = JSON.stringify({ ...counts, rows: [] }).split("[]")
  yield `${opening}[`
  for (const [batchIndex, batch] of batches.entries()) {
    const serializedRows = batch.map(({ customerId: _customerId, ...row }) => JSON.stringify(row))
    yield (batchIndex > 0 ? "," : "") + serializedRows.join(",")
    await yieldToEventLoop()
  }
  yield `]${closing}`
}
