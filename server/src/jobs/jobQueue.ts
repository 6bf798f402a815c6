import { EventEmitter } from "node:events"

import { sql } from "drizzle-orm"
import {
  Logger as WorkerLogger,
  run,
  runMigrations,
  type TaskList,
  type WorkerEvents,
} from "graphile-worker"
import type { Logger } from "pino"

import { type Database, RESTRICTED_ROLE, type Transaction } from "../db/database"
import { unwrapQueryError } from "../db/databaseErrors"

const CONCURRENT_JOB_COUNT = 8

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

type JobHandler<Payload> = (
  payload: Payload,
  attempt: { isLast: boolean; stopSignal: AbortSignal },
) => Promise<void>

export interface JobQueue {
  addHandler: <Payload>(jobType: JobType<Payload>, handleJob: JobHandler<Payload>) => void
  migrateTables: () => Promise<void>
  /** Call once every handler is added. `poolId` identifies this node's locks on jobs. */
  startWorkers: () => Promise<{ poolId: string; stop: () => Promise<void> }>
}

/** The job exists once `tx` commits, and never if it rolls back. */
export async function enqueueJob<Payload>(
  tx: Transaction,
  jobType: JobType<Payload>,
  payload: NoInfer<Payload>,
  runAt?: Date,
): Promise<void> {
  // graphile-worker's tables are open only to the role that created them.
  await tx.execute(sql`set local role none`)
  await tx.execute(sql`
    select graphile_worker.add_job(${jobType.name}, ${JSON.stringify(payload)}::json,
      queue_name => ${jobType.getQueueName?.(payload) ?? null},
      run_at => ${runAt ?? null}, max_attempts => ${jobType.maxAttempts})`)
  await tx.execute(sql`set local role ${sql.identifier(RESTRICTED_ROLE)}`)
}

/** Makes the jobs that dead nodes had locked available now, instead of after four hours. */
export async function releaseJobLocks(tx: Transaction, poolIds: string[]): Promise<void> {
  await tx.execute(sql`select graphile_worker.force_unlock_workers(${sql.param(poolIds)})`)
}

export function createJobQueue(database: Database, logger: Logger): JobQueue {
  const taskList: TaskList = {}
  const stopController = new AbortController()
  const workerLogger = new WorkerLogger(() => (level, message) => {
    if (String(level) === "error") logger.warn(message)
    else logger.trace(message)
  })
  const sharedOptions = { pgPool: database.pool, logger: workerLogger }

  return {
    addHandler<Payload>(jobType: JobType<Payload>, handleJob: JobHandler<Payload>) {
      taskList[jobType.name] = (payload, { job }) =>
        handleJob(payload as Payload, {
          isLast: job.attempts >= job.max_attempts,
          stopSignal: stopController.signal,
        }).catch((error: unknown) => {
          // The worker logs and stores the message, which must not hold query parameters.
          throw unwrapQueryError(error)
        })
    },
    migrateTables: () => runMigrations(sharedOptions),
    async startWorkers() {
      const events: WorkerEvents = new EventEmitter()
      const poolId = new Promise<string>((resolve) =>
        events.once("pool:create", ({ workerPool }) => resolve(workerPool.id)),
      )
      const runner = await run({
        ...sharedOptions,
        taskList,
        events,
        concurrency: CONCURRENT_JOB_COUNT,
        noHandleSignals: true,
        parsedCronItems: [],
      })
      return {
        poolId: await poolId,
        stop() {
          stopController.abort()
          return runner.stop()
        },
      }
    },
  }
}
