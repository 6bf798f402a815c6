import type { Logger } from "pino"

import { type Database, runAsTenant } from "../../db/database"
import { startPeriodicTask } from "../../nodes/periodicTask"
import type { SmppLink } from "../../smpp/smppLink"
import type { InboundStore } from "./inboundMessages"
import { sendNextMessage } from "./outbox"
import { deleteExpiredSegments } from "./receipts"
import type { Wakeup } from "./wakeup"

const OUTBOX_POLL_INTERVAL_MS = 30_000
const CLEANUP_INTERVAL_MS = 60_000
const REASSEMBLY_TIMEOUT_MS = 5 * 60_000

export interface LinkContext {
  database: Database
  logger: Logger
  tenantId: string
  inboundStore: InboundStore
  outboxWakeup: Wakeup
  stopSignal: AbortSignal
}

/** Sends the tenant's queued messages until `stopSignal` aborts. Rejects if the link closes. */
export async function serveBoundLink(context: LinkContext, link: SmppLink): Promise<void> {
  const { database, logger, tenantId, outboxWakeup, stopSignal } = context
  const boundAt = new Date()
  const cleanupTask = startPeriodicTask(logger, "SMS segment cleanup", CLEANUP_INTERVAL_MS, () =>
    cleanUpSegments(context, boundAt),
  )
  link.closeSignal.addEventListener("abort", outboxWakeup.notify)
  try {
    while (!stopSignal.aborted) {
      link.closeSignal.throwIfAborted()
      const hasSent = await sendNextMessage(database, tenantId, link)
      if (!hasSent) await outboxWakeup.wait(OUTBOX_POLL_INTERVAL_MS)
    }
  } finally {
    await cleanupTask.stop()
  }
}

async function cleanUpSegments(
  { database, tenantId, inboundStore }: LinkContext,
  boundAt: Date,
): Promise<void> {
  // Only time spent bound counts: until then the provider was holding the missing segments.
  const cutoff = new Date(Date.now() - REASSEMBLY_TIMEOUT_MS)
  if (cutoff < boundAt) return
  await inboundStore.storeIncompleteTexts(cutoff)
  await runAsTenant(database, tenantId, deleteExpiredSegments)
}
