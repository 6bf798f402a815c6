import { addDays } from "date-fns/addDays"
import { eq } from "drizzle-orm"

import { runAsTenant, type Transaction } from "../db/database"
import { diagnosticBundles } from "../db/schema/diagnostics"
import { enqueueJob, type JobType } from "../jobs/jobQueue"
import type { ServerContext } from "../serverContext.types"

const RETENTION_DAYS = 90

type StoredBundle = Pick<typeof diagnosticBundles.$inferSelect, "tenantId" | "id" | "fileKey">

const deleteBundleJob: JobType<StoredBundle> = { name: "delete_diagnostic_bundle", maxAttempts: 10 }

export function scheduleBundleExpiry(
  tx: Transaction,
  { tenantId, id, fileKey, createdAt }: StoredBundle & { createdAt: Date },
): Promise<void> {
  const expiresAt = addDays(createdAt, RETENTION_DAYS)
  return enqueueJob(tx, deleteBundleJob, { tenantId, id, fileKey }, expiresAt)
}

export function registerBundleExpiryJob({ jobs, database, files }: ServerContext): void {
  jobs.addHandler(deleteBundleJob, async ({ tenantId, id, fileKey }) => {
    await runAsTenant(database, tenantId, (tx) =>
      tx.delete(diagnosticBundles).where(eq(diagnosticBundles.id, id)),
    )
    await files.deleteFile(fileKey)
  })
}
