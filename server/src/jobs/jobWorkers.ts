import { EventEmitter } from "node:events"

import { sql } from "drizzle-orm"
import {
  Logger as WorkerLogger,
  run,
  runMigrations,
  type TaskList,
  type WorkerEvents,
} from "graphile-worker"
import type pg from "pg"
import type { Logger } from "pino"

import { LIVENESS_TIMEOUT_MS } from "../db/connectionConfig"
import { openPool, type Transaction } from "../db/database"
import type { CleanupStack } from "../nodes/cleanupStack"
import { startPeriodicTask } from "../nodes/periodicTask"

const CONCURRENT_JOB_COUNT = 8
const ORPHANED_LOCK_AGE_MS = 2000

const POOL_OPTIONS: pg.PoolConfig = {
  // One connection listens for new jobs. The others lock jobs and store their outcomes.
  max: 3,
  query_timeout: LIVENESS_TIMEOUT_MS,
  // Only in this mode does a timeout close its connection, which the workers would otherwise reuse.
  pipeline: true,
}

export function migrateJobTables(pgPool: pg.Pool, logger: Logger): Promise<void> {
  return runMigrations({ pgPool, logger: createWorkerLogger(logger) })
}

/** Resolves to the id under which these workers lock jobs. */
export async function startJobWorkers(
  databaseUrl: string,
  taskList: TaskList,
  logger: Logger,
  cleanups: CleanupStack,
): Promise<string> {
  const pgPool = openPool(databaseUrl, POOL_OPTIONS, logger)
  cleanups.add(() => pgPool.end())

  const events: WorkerEvents = new EventEmitter()
  let runningJobCount = 0
  events.on("job:start", () => runningJobCount++)
  events.on("job:complete", () => runningJobCount--)
  const [jobPoolId, runner] = await Promise.all([
    new Promise<string>((resolve) =>
      events.once("pool:create", ({ workerPool }) => resolve(workerPool.id)),
    ),
    run({
      pgPool,
      taskList,
      events,
      logger: createWorkerLogger(logger),
      concurrency: CONCURRENT_JOB_COUNT,
      gracefulShutdownAbortTimeout: 0,
      noHandleSignals: true,
      parsedCronItems: [],
    }),
  ])

  /** graphile-worker stores an outcome only once. If that write fails, the job stays locked. */
  async function releaseOrphanedLocks(): Promise<void> {
    // The library can release only all of a pool's locks together.
    if (runningJobCount > 0) return
    await pgPool.query(
      `select graphile_worker.force_unlock_workers(array[locked_by]) from graphile_worker.jobs
      where locked_by = $1 and locked_at < now() - $2 * interval '1 millisecond' limit 1`,
      [jobPoolId, ORPHANED_LOCK_AGE_MS],
    )
  }

  cleanups.add(releaseOrphanedLocks)
  cleanups.add(() => runner.stop())
  const description = "Releasing orphaned job locks"
  cleanups.add(
    startPeriodicTask(logger, description, ORPHANED_LOCK_AGE_MS, releaseOrphanedLocks).stop,
  )
  return jobPoolId
}

/** Makes the jobs that dead nodes had locked available now, instead of after four hours. */
export async function releaseJobLocks(tx: Transaction, jobPoolIds: string[]): Promise<void> {
  await tx.execute(sql`select graphile_worker.force_unlock_workers(${sql.param(jobPoolIds)})`)
}

function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (String(level) === "error") logger.warn(message)
    else logger.trace(message)
  })
}
