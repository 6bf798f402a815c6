/** Lets a loop sleep until it has work. A `notify` while the loop is busy ends its next wait. */
export interface Wakeup {
  notify: () => void
  wait: (timeoutMs: number) => Promise<void>
}

export function createWakeup(): Wakeup {
  let isNotified = false
  let endWait: (() => void) | undefined

  return {
    notify() {
      isNotified = true
      endWait?.()
    },
    async wait(timeoutMs) {
      if (!isNotified) {
        const timeout = setTimeout(() => endWait?.(), timeoutMs)
        await new Promise<void>((resolve) => (endWait = resolve))
        clearTimeout(timeout)
      }
      isNotified = false
    },
  }
}
