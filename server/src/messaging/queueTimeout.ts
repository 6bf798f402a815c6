import { addMinutes } from "date-fns/addMinutes"
import { and, isNull } from "drizzle-orm"

import { runAsTenant, type Transaction } from "../db/database"
import { messages } from "../db/schema/messaging"
import { enqueueJob, type JobType } from "../jobs/jobQueue"
import type { ServerContext } from "../serverContext.types"
import { changeMessageStatus, matchRevision, type MessageRow } from "./messageQueries"

/** Past this, the agent should decide whether the text still makes sense. */
const QUEUE_TIMEOUT_MINUTES = 15

type QueuedMessage = Pick<MessageRow, "tenantId" | "id" | "revision">

export const queueTimeoutJob: JobType<QueuedMessage> = {
  name: "time_out_queued_message",
  maxAttempts: 10,
}

export function scheduleQueueTimeout(
  tx: Transaction,
  { tenantId, id, revision }: QueuedMessage,
): Promise<void> {
  const deadline = addMinutes(new Date(), QUEUE_TIMEOUT_MINUTES)
  return enqueueJob(tx, queueTimeoutJob, { tenantId, id, revision }, deadline)
}

export function registerQueueTimeoutJob({ jobs, database }: ServerContext): void {
  jobs.addHandler(queueTimeoutJob, (message) =>
    runAsTenant(database, message.tenantId, async (tx) => {
      const isUnclaimed = and(matchRevision(message), isNull(messages.submitStartedAt))
      await changeMessageStatus(tx, isUnclaimed, {
        status: "failed",
        failureReason: "provider_unavailable",
      })
      await changeMessageStatus(tx, matchRevision(message), {
        status: "failed",
        failureReason: "link_lost",
      })
    }),
  )
}
