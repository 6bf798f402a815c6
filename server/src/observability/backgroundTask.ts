import type { Logger } from "pino"

/** Starts `task` now without waiting for it. A failure is logged instead of ending the process. */
export function runInBackground(logger: Logger, description: string, task: () => unknown): void {
  new Promise((resolve) => resolve(task())).catch((error: unknown) =>
    logger.error({ err: error }, `${description} failed`),
  )
}
