import { type AudioChunk, clampSample, convertMsToSamples, FRAME_SAMPLES, isQuiet } from "./pcm"

/** A source's delay is reduced only by a margin that went unused for this long. */
const DELAY_WINDOW_SAMPLES = convertMsToSamples(5000)

/** Positions count samples from the mixer's creation. */
interface SourceCursor {
  writePosition: number
  windowEndPosition: number
  minDelayInWindow: number
  excessDelay: number
}

/**
 * Sums sources that arrive with jitter onto one timeline. Each source starts `delayMs` ahead of the
 * reader. A late burst raises its delay, up to `maxDelayMs`; skipping quiet chunks lowers it again.
 */
export class Mixer {
  private readonly targetDelay: number
  private readonly ring: Int32Array
  private readonly frame = new Int16Array(FRAME_SAMPLES)
  private readonly cursors = new Map<string, SourceCursor>()
  private readPosition = 0
  private endPosition = 0

  constructor({ delayMs, maxDelayMs }: { delayMs: number; maxDelayMs: number }) {
    this.targetDelay = convertMsToSamples(delayMs)
    this.ring = new Int32Array(convertMsToSamples(maxDelayMs))
  }

  get hasUnreadAudio(): boolean {
    return this.endPosition > this.readPosition
  }

  addAudio(sourceId: string, { samples, followsGap }: AudioChunk): void {
    const cursor = this.getCursor(sourceId)
    if (followsGap) {
      cursor.writePosition = Math.max(cursor.writePosition, this.readPosition + this.targetDelay)
    }
    const delay = cursor.writePosition - this.readPosition
    this.measureExcessDelay(cursor, delay)
    if (delay + samples.length > this.ring.length) return
    if (cursor.excessDelay >= samples.length && isQuiet(samples)) {
      cursor.excessDelay -= samples.length
      return
    }

    const { ring } = this
    let ringIndex = cursor.writePosition % ring.length
    for (let index = 0; index < samples.length; index++) {
      ring[ringIndex] = (ring[ringIndex] ?? 0) + (samples[index] ?? 0)
      if (++ringIndex === ring.length) ringIndex = 0
    }
    cursor.writePosition += samples.length
    this.endPosition = Math.max(this.endPosition, cursor.writePosition)
  }

  /** The returned array is overwritten by the next call. */
  readFrame(): Int16Array {
    const { ring, frame } = this
    let ringIndex = this.readPosition % ring.length
    for (let index = 0; index < frame.length; index++) {
      frame[index] = clampSample(ring[ringIndex] ?? 0)
      ring[ringIndex] = 0
      if (++ringIndex === ring.length) ringIndex = 0
    }
    this.readPosition += FRAME_SAMPLES
    return frame
  }

  /** A source that is new, or that the reader has overtaken, starts at the target delay. */
  private getCursor(sourceId: string): SourceCursor {
    const existingCursor = this.cursors.get(sourceId)
    if (existingCursor && existingCursor.writePosition >= this.readPosition) return existingCursor
    const cursor = {
      writePosition: this.readPosition + this.targetDelay,
      windowEndPosition: this.readPosition + DELAY_WINDOW_SAMPLES,
      minDelayInWindow: Infinity,
      excessDelay: 0,
    }
    this.cursors.set(sourceId, cursor)
    return cursor
  }

  private measureExcessDelay(cursor: SourceCursor, delay: number): void {
    cursor.minDelayInWindow = Math.min(cursor.minDelayInWindow, delay)
    if (this.readPosition < cursor.windowEndPosition) return
    cursor.excessDelay = cursor.minDelayInWindow - this.targetDelay
    cursor.minDelayInWindow = Infinity
    cursor.windowEndPosition = this.readPosition + DELAY_WINDOW_SAMPLES
  }
}
