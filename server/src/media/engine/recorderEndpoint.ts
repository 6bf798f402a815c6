import { convertMsToSamples, convertSamplesToMs, FRAME_SAMPLES } from "../audio/pcm"
import { RecordingMixer } from "../audio/recordingMixer"
import type { WavAppender } from "../audio/wavFiles"
import type { AudioSink, Endpoint } from "./endpoint.types"

/** The mixer's delay and one block are all that a crash can lose: together, under a second. */
const BLOCK_MS = 500
const MAX_UNWRITTEN_MS = 60_000

/** Mixes its sources into a file. Writes are queued, so a slow disk never delays live audio. */
export class RecorderEndpoint implements Endpoint {
  readonly sink: AudioSink = {
    setSourceCount: (sourceCount) => (this.hasSources = sourceCount > 0),
    writeAudio: (sourceId, chunk) => this.mixer.addAudio(sourceId, chunk),
  }
  private readonly mixer = new RecordingMixer()
  private readonly block = new Int16Array(convertMsToSamples(BLOCK_MS))
  private blockLength = 0
  private hasSources = false
  private file: WavAppender | undefined
  private writeQueue: Promise<unknown>
  private unwrittenBlockCount = 0
  private hasFailed = false

  /** The caller reports a rejection of `openingFile`; `onFailure` reports later failures. */
  constructor(
    openingFile: Promise<WavAppender>,
    private readonly onFailure: (error: unknown) => void,
  ) {
    this.writeQueue = openingFile.then(
      (file) => (this.file = file),
      () => (this.hasFailed = true),
    )
  }

  get durationMs(): number {
    return convertSamplesToMs(this.file?.sampleCount ?? 0)
  }

  tick(): void {
    if (this.hasSources || this.mixer.hasUnreadAudio) this.recordFrame()
  }

  async close(): Promise<void> {
    while (this.mixer.hasUnreadAudio) this.recordFrame()
    this.queueBlock()
    await this.writeQueue
    await this.file?.close().catch((error: unknown) => this.reportFailure(error))
  }

  private recordFrame(): void {
    this.block.set(this.mixer.readFrame(), this.blockLength)
    this.blockLength += FRAME_SAMPLES
    if (this.blockLength === this.block.length) this.queueBlock()
  }

  private queueBlock(): void {
    const samples = this.block.slice(0, this.blockLength)
    this.blockLength = 0
    if (this.unwrittenBlockCount * BLOCK_MS >= MAX_UNWRITTEN_MS) {
      this.reportFailure(new Error(`The disk is more than ${MAX_UNWRITTEN_MS} ms behind`))
    }
    if (this.hasFailed) return
    this.unwrittenBlockCount++
    this.writeQueue = this.writeQueue
      .then(() => this.file?.appendSamples(samples))
      .catch((error: unknown) => this.reportFailure(error))
      .finally(() => this.unwrittenBlockCount--)
  }

  private reportFailure(error: unknown): void {
    if (!this.hasFailed) this.onFailure(error)
    this.hasFailed = true
  }
}
