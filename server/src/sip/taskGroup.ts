import type { Logger } from "pino"

import { DeliveryError } from "./deliveryError"
import { SHUTDOWN_TIMEOUT_MS } from "./sipLimits"

export interface TaskGroup {
  /** Starts `task` without waiting for it. A failure is logged. */
  runTask: (description: string, task: () => Promise<unknown>) => void
  /** Resolves when no task is running, or after `SHUTDOWN_TIMEOUT_MS`. */
  waitUntilIdle: () => Promise<void>
}

export function createTaskGroup(logger: Logger): TaskGroup {
  const runningTasks = new Set<Promise<unknown>>()

  async function waitForRunningTasks(): Promise<void> {
    while (runningTasks.size > 0) await Promise.all(runningTasks)
  }

  return {
    runTask(description, task) {
      const completion = task()
        .catch((error: unknown) => {
          const level = error instanceof DeliveryError ? "info" : "error"
          logger[level]({ err: error }, `${description} failed`)
        })
        .finally(() => runningTasks.delete(completion))
      runningTasks.add(completion)
    },

    async waitUntilIdle() {
      let timer: NodeJS.Timeout | undefined
      const timeout = new Promise((resolve) => (timer = setTimeout(resolve, SHUTDOWN_TIMEOUT_MS)))
      await Promise.race([waitForRunningTasks(), timeout])
      clearTimeout(timer)
    },
  }
}
