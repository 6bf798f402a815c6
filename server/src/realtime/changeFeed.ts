import { sql } from "drizzle-orm"
import pg from "pg"
import type { Logger } from "pino"

import { createConnectionConfig, LIVENESS_TIMEOUT_MS } from "../db/connectionConfig"
import type { Transaction } from "../db/database"
import { definePreparedQuery } from "../db/preparedQuery"
import { startPeriodicTask } from "../nodes/periodicTask"
import { runInBackground } from "../observability/backgroundTask"

const CHANNEL = "jackfield_changes"
const PING_INTERVAL_MS = 500

/** A kind of change. `Change` holds only ids: a NOTIFY payload must be under 8,000 bytes. */
export interface Topic<Change> {
  name: string
  /** Never set. It ties the topic to its payload type. */
  changeType?: Change
}

/** Tells every node, this one included, what has been committed. */
export interface ChangeFeed {
  subscribe: <Change>(topic: Topic<Change>, handleChange: (change: Change) => unknown) => void
  /** Runs after the feed has reconnected. Changes published in the meantime were lost. */
  onResync: (handleResync: () => unknown) => void
  close: () => Promise<void>
}

const prepareNotifyQuery = definePreparedQuery((tx) =>
  tx
    .select({})
    .from(sql`pg_notify(${CHANNEL}, ${sql.placeholder("payload")})`)
    .prepare("publish_change"),
)

/** The change is delivered when `tx` commits, and never if it rolls back. */
export async function publishChange<Change>(
  tx: Transaction,
  topic: Topic<Change>,
  change: NoInfer<Change>,
): Promise<void> {
  const payload = JSON.stringify({ topic: topic.name, change })
  await prepareNotifyQuery(tx).execute({ payload })
}

export async function openChangeFeed(databaseUrl: string, logger: Logger): Promise<ChangeFeed> {
  const handlersByTopic = new Map<string, ((change: never) => unknown)[]>()
  const resyncHandlers: (() => unknown)[] = []

  function dispatchNotification({ payload = "" }: pg.Notification): void {
    const { topic, change } = JSON.parse(payload) as { topic: string; change: never }
    for (const handleChange of handlersByTopic.get(topic) ?? []) {
      runInBackground(logger, `Handling a ${topic} change`, () => handleChange(change))
    }
  }

  async function connectListener(): Promise<pg.Client> {
    const client = new pg.Client({
      ...createConnectionConfig(databaseUrl),
      query_timeout: LIVENESS_TIMEOUT_MS,
    })
    client.on("notification", dispatchNotification)
    client.on("error", (error) => logger.warn({ err: error }, "Change feed disconnected"))
    try {
      await client.connect()
      await client.query(`listen ${CHANNEL}`)
      return client
    } catch (error) {
      await client.end()
      throw error
    }
  }

  /** A connection that only listens would never notice that its peer has gone without a reset. */
  async function checkListener(): Promise<void> {
    try {
      await listener.query("select")
    } catch {
      await listener.end()
      listener = await connectListener()
      for (const handleResync of resyncHandlers) runInBackground(logger, "Resync", handleResync)
    }
  }

  let listener = await connectListener()
  const checkTask = startPeriodicTask(
    logger,
    "Reconnecting the change feed",
    PING_INTERVAL_MS,
    checkListener,
  )
  return {
    subscribe(topic, handleChange) {
      handlersByTopic.set(topic.name, [...(handlersByTopic.get(topic.name) ?? []), handleChange])
    },
    onResync(handleResync) {
      resyncHandlers.push(handleResync)
    },
    async close() {
      await checkTask.stop()
      await listener.end()
    },
  }
}
