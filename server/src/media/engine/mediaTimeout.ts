import { FRAME_MS } from "../audio/pcm"

/**
 * Counts ticks instead of reading a clock, so a stall of this process is not blamed on the peer.
 */
export class MediaTimeout {
  private readonly timeoutTicks: number
  private idleTicks = 0
  private isStarted = false

  constructor(
    timeoutMs: number,
    private readonly onTimeout: () => void,
  ) {
    this.timeoutTicks = Math.ceil(timeoutMs / FRAME_MS)
  }

  start(): void {
    this.isStarted = true
  }

  reset(): void {
    this.idleTicks = 0
  }

  /** `timeoutFactor` extends the timeout. It must not change except at a reset. */
  tick(timeoutFactor = 1): void {
    if (this.isStarted && ++this.idleTicks === this.timeoutTicks * timeoutFactor) this.onTimeout()
  }
}
