import pRetry from "p-retry"

import type { Transaction } from "../../db/database"
import { getDatabaseError } from "../../db/databaseErrors"
import type { CallContext } from "../callContext.types"
import { type RoutingTransaction, runCallTransaction } from "../routing/routingTransaction"

const MAX_ATTEMPT_WAIT_MS = 2000
// Data exceptions, constraint violations and invalid statements fail in the same way every time.
const PERMANENT_SQLSTATE_PATTERN = /^(22|23|42)/

type Write =
  | { kind: "record"; run: (tx: Transaction) => Promise<unknown> }
  | { kind: "routing"; run: (routing: RoutingTransaction) => Promise<unknown> }

/**
 * Stores one task's changes in order, and retries for as long as the database is unreachable.
 * Writes that are added together share a transaction. A write must be safe to repeat, because a
 * commit whose reply is lost looks like a failure.
 */
export interface WriteQueue {
  addRecordWrite: (run: (tx: Transaction) => Promise<unknown>) => void
  addRoutingWrite: (run: (routing: RoutingTransaction) => Promise<unknown>) => void
  isIdle: () => boolean
  waitUntilStored: () => Promise<void>
  /** Like `waitUntilStored`, but gives up when the database fails or is slow. */
  waitForAttempt: () => Promise<void>
}

export function createWriteQueue(context: CallContext, tenantId: string): WriteQueue {
  const { logger, stopSignal } = context
  const pendingWrites: Write[] = []
  const attemptWaiters = new Set<() => void>()
  let completion = Promise.resolve()
  let batchCount = 0
  let isStalled = false

  function addWrite(write: Write): void {
    pendingWrites.push(write)
    // The first pending write schedules a batch, which takes every write added before it starts.
    if (pendingWrites.length > 1) return
    batchCount += 1
    completion = completion.then(async () => {
      await storeBatch(pendingWrites.splice(0))
      batchCount -= 1
    })
  }

  async function storeBatch(writes: Write[]): Promise<void> {
    try {
      await pRetry(() => runWrites(context, tenantId, writes), {
        retries: Infinity,
        minTimeout: 100,
        maxTimeout: 1000,
        signal: stopSignal,
        onFailedAttempt: ({ error }) => handleFailedAttempt(error),
        shouldRetry: ({ error }) =>
          !PERMANENT_SQLSTATE_PATTERN.test(getDatabaseError(error)?.code ?? ""),
      })
    } catch (error) {
      if (writes.length === 1 || stopSignal.aborted) {
        logger.error({ err: error, writeCount: writes.length }, "Discarded writes of a call")
        return
      }
      // One invalid write must not take the others with it, or an agent would stay busy.
      for (const write of writes) await storeBatch([write])
    } finally {
      isStalled = false
    }
  }

  function handleFailedAttempt(error: Error): void {
    if (!isStalled) logger.warn({ err: error }, "Storing a call's changes failed")
    markStalled()
  }

  /** Nobody waits for the database again until the current batch has been stored. */
  function markStalled(): void {
    isStalled = true
    for (const stopWaiting of attemptWaiters) stopWaiting()
  }

  function waitForAttempt(): Promise<void> {
    if (isStalled) return Promise.resolve()
    return new Promise((resolve) => {
      const timer = setTimeout(markStalled, MAX_ATTEMPT_WAIT_MS)
      attemptWaiters.add(stopWaiting)
      void completion.then(stopWaiting)

      function stopWaiting(): void {
        clearTimeout(timer)
        attemptWaiters.delete(stopWaiting)
        resolve()
      }
    })
  }

  return {
    addRecordWrite: (run) => addWrite({ kind: "record", run }),
    addRoutingWrite: (run) => addWrite({ kind: "routing", run }),
    isIdle: () => batchCount === 0,
    waitUntilStored: () => completion,
    waitForAttempt,
  }
}

/** Records go first, so that no transaction waits for a record's row while it holds the routing lock. */
function runWrites(context: CallContext, tenantId: string, writes: Write[]): Promise<void> {
  return runCallTransaction(context, tenantId, async (tx, lockRouting) => {
    for (const write of writes) if (write.kind === "record") await write.run(tx)
    for (const write of writes) if (write.kind === "routing") await write.run(await lockRouting())
  })
}
