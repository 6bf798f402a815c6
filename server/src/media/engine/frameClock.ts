import { FRAME_MS } from "../audio/pcm"

/** After a longer stall the missed frames are skipped, since a burst would only add delay. */
const MAX_CATCH_UP_MS = 200

/** Calls `onTick` every 20 ms without drift, until the returned function is called. */
export function startFrameClock(onTick: () => void): () => void {
  let nextTickAtMs = performance.now() + FRAME_MS
  let timer = setTimeout(runDueTicks, FRAME_MS)

  function runDueTicks(): void {
    const nowMs = performance.now()
    nextTickAtMs = Math.max(nextTickAtMs, nowMs - MAX_CATCH_UP_MS)
    do {
      onTick()
      nextTickAtMs += FRAME_MS
    } while (nextTickAtMs <= nowMs)
    timer = setTimeout(runDueTicks, Math.max(1, Math.ceil(nextTickAtMs - performance.now())))
  }

  return () => clearTimeout(timer)
}
