export interface BackoffOptions {
  initialDelayMs: number
  maxDelayMs: number
}

/** Doubles from `retryIndex` 0, with jitter so that phones do not all retry at once. */
export function getBackoffDelayMs(retryIndex: number, options: BackoffOptions): number {
  const ceilingMs = Math.min(options.initialDelayMs * 2 ** retryIndex, options.maxDelayMs)
  return ceilingMs * (0.5 + Math.random() / 2)
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return Promise.resolve()
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, delayMs)
    signal.addEventListener("abort", finishWaiting)

    function finishWaiting(): void {
      clearTimeout(timer)
      signal.removeEventListener("abort", finishWaiting)
      resolve()
    }
  })
}
