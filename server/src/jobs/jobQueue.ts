import { sql } from "drizzle-orm"
import type { TaskList } from "graphile-worker"

import { RESTRICTED_ROLE, type Transaction } from "../db/database"
import { unwrapQueryError } from "../db/databaseErrors"

/** Work that survives a restart. It runs at least once, on any node. `Payload` holds only ids. */
export interface JobType<Payload> {
  name: string
  /** Attempts are spaced by exponential backoff. */
  maxAttempts: number
  /** Jobs with the same queue name run one at a time. */
  getQueueName?: (payload: Payload) => string
  /** Never set. It ties the job type to its payload type. */
  payloadType?: Payload
}

interface JobAttempt {
  /** From 1. An attempt counts even if its node died. */
  number: number
  stopSignal: AbortSignal
}

type JobHandler<Payload> = (payload: Payload, attempt: JobAttempt) => Promise<void>

export interface JobQueue {
  taskList: TaskList
  addHandler: <Payload>(jobType: JobType<Payload>, handleJob: JobHandler<Payload>) => void
}

/** The job exists once `tx` commits, and never if it rolls back. */
export async function enqueueJob<Payload>(
  tx: Transaction,
  jobType: JobType<Payload>,
  payload: NoInfer<Payload>,
  runAt?: Date,
): Promise<void> {
  // graphile-worker's tables are open only to the role that created them.
  const statements = sql`
    set local role none;
    select from graphile_worker.add_job(${jobType.name}, ${JSON.stringify(payload)}::json,
      queue_name => ${jobType.getQueueName?.(payload) ?? null},
      run_at => ${runAt?.toISOString() ?? null}, max_attempts => ${jobType.maxAttempts});
    set local role ${sql.identifier(RESTRICTED_ROLE)}`
  // Only a query without parameters can hold several statements.
  await tx.execute(statements.inlineParams())
}

export function createJobQueue(): JobQueue {
  const taskList: TaskList = {}
  return {
    taskList,
    addHandler<Payload>(jobType: JobType<Payload>, handleJob: JobHandler<Payload>) {
      taskList[jobType.name] = async (payload, { job, abortSignal }) => {
        try {
          await handleJob(payload as Payload, { number: job.attempts, stopSignal: abortSignal })
        } catch (error) {
          // The worker logs and stores the message, which must not hold query parameters.
          throw unwrapQueryError(error)
        }
      }
    },
  }
}
