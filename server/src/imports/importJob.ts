import { EventEmitter, once } from "node:events"

import { eq, sql } from "drizzle-orm"

import { saveCustomers } from "../customers/saveCustomers"
import { type Database, getOnlyRow, runAsTenant, type Transaction } from "../db/database"
import { customerImportBatches, customerImports, type PlannedRow } from "../db/schema/imports"
import type { JobQueue, JobType } from "../jobs/jobQueue"
import { publishChange } from "../realtime/changeFeed"
import { workspaceTopic } from "../workspace/workspaceTopic"
import { createImportPlanner, type ImportPlanner } from "./importPlanner"
import { type CustomerImport, matchBatch, requireImport } from "./importQueries"
import { loadMatchCandidates } from "./matchCandidates"

const MAX_PROCESSING_ATTEMPTS = 4

export const importJob: JobType<{ tenantId: string; importId: string }> = {
  name: "import_customers",
  // Later attempts only record the failure, which an attempt that dies with its node cannot do.
  maxAttempts: MAX_PROCESSING_ATTEMPTS + 10,
  // Two imports at once would both create a customer who has only an email address.
  getQueueName: ({ tenantId }) => `import:${tenantId}`,
}

export function registerImportJob(jobs: JobQueue, database: Database): void {
  jobs.addHandler(importJob, async ({ tenantId, importId }, attempt) => {
    async function endImport(status: CustomerImport["status"]): Promise<void> {
      await runAsTenant(database, tenantId, async (tx) => {
        await tx.update(customerImports).set({ status }).where(eq(customerImports.id, importId))
        await publishChange(tx, workspaceTopic, { tenantId, resource: "customers" })
      })
    }

    if (attempt.number > MAX_PROCESSING_ATTEMPTS) return endImport("failed")
    const customerImport = await runAsTenant(database, tenantId, (tx) =>
      requireImport(tx, importId),
    )
    await processBatches(database, customerImport, attempt.stopSignal)
    await endImport("finished")
  })
}

/** Batches are planned in order, each while the one before it is still being saved. */
async function processBatches(
  database: Database,
  { id, tenantId, batchCount }: CustomerImport,
  stopSignal: AbortSignal,
): Promise<void> {
  const planner = createImportPlanner()
  const progress = new EventEmitter()
  let previousCommit = Promise.resolve()

  for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
    stopSignal.throwIfAborted()
    const commit = runAsTenant(database, tenantId, async (tx) => {
      const plannedRows = await planBatch(tx, planner, id, batchIndex)
      progress.emit("planned")
      if (plannedRows) await saveBatch(tx, plannedRows, id, batchIndex)
    })
    // `commit` is in the race so that a failure while planning is thrown here.
    await Promise.all([previousCommit, Promise.race([once(progress, "planned"), commit])])
    previousCommit = commit
  }
  await previousCommit
}

/** Resolves to null for a batch that an earlier attempt has saved. */
async function planBatch(
  tx: Transaction,
  planner: ImportPlanner,
  importId: string,
  batchIndex: number,
): Promise<PlannedRow[] | null> {
  const batch = getOnlyRow(
    await tx
      .select()
      .from(customerImportBatches)
      .where(matchBatch(importId, batchIndex))
      .for("update"),
  )
  if (batch.plannedRows) {
    batch.plannedRows.forEach(planner.recordRow)
    return null
  }
  const candidates = await loadMatchCandidates(tx, batch.parsedRows, { lock: true })
  return batch.parsedRows.map((row) => planner.planRow(row, candidates))
}

async function saveBatch(
  tx: Transaction,
  plannedRows: PlannedRow[],
  importId: string,
  batchIndex: number,
): Promise<void> {
  const drafts = plannedRows.flatMap(({ customerId, outcome, name, email, phones }) =>
    customerId && outcome !== "unchanged" ? { id: customerId, name, email, phones } : [],
  )
  if (drafts.length > 0) await saveCustomers(tx, drafts)

  await tx
    .update(customerImportBatches)
    .set({ plannedRows, parsedRows: [] })
    .where(matchBatch(importId, batchIndex))
  await tx
    .update(customerImports)
    .set({ processedRowCount: sql`${customerImports.processedRowCount} + ${plannedRows.length}` })
    .where(eq(customerImports.id, importId))
}
