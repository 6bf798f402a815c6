import type { Logger } from "pino"

/** Releases resources in the reverse order of their acquisition. Node 20 has no `AsyncDisposableStack`. */
export interface CleanupStack {
  add: (cleanup: () => unknown) => void
  /** A cleanup that fails is logged, and the rest still run. */
  runAll: () => Promise<void>
}

export function createCleanupStack(logger: Logger): CleanupStack {
  const cleanups: (() => unknown)[] = []
  return {
    add(cleanup) {
      cleanups.push(cleanup)
    },
    async runAll() {
      for (const cleanup of cleanups.splice(0).reverse()) {
        try {
          await cleanup()
        } catch (error) {
          logger.warn({ err: error }, "Cleanup failed")
        }
      }
    },
  }
}
