import { setTimeout as sleep } from "node:timers/promises"

import type { Logger } from "pino"

export interface PeriodicTask {
  /** Resolves once a run in progress has finished. */
  stop: () => Promise<void>
}

/** Runs `task` now, and again `intervalMs` after each run ends. A failed run is logged. */
export function startPeriodicTask(
  logger: Logger,
  description: string,
  intervalMs: number,
  task: () => Promise<void>,
): PeriodicTask {
  const abortController = new AbortController()
  const { signal } = abortController

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await task().catch((error: unknown) => logger.warn({ err: error }, `${description} failed`))
      // The only rejection is the abort, which the loop condition handles.
      await sleep(intervalMs, undefined, { signal }).catch(() => undefined)
    }
  }

  const completion = runUntilStopped()
  return {
    stop() {
      abortController.abort()
      return completion
    },
  }
}
