import { setTimeout as sleep } from "node:timers/promises"

const POLL_INTERVAL_MS = 20

/** Polls until `getValue` is truthy. For helpers that Vitest, Playwright and benchmarks share. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | Promise<Value>,
  timeoutMs = 45_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs
  while (Date.now() < deadline) {
    const value = await getValue()
    if (value) return value
    await sleep(POLL_INTERVAL_MS)
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`)
}
