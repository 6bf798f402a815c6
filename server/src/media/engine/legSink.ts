import { Mixer } from "../audio/mixer"
import { type AudioChunk, type AudioHandler, FRAME_MS, FRAME_SAMPLES } from "../audio/pcm"
import type { EndpointId } from "../media.types"
import type { AudioSink } from "./endpoint.types"

const MIXER_DELAYS = { delayMs: 20, maxDelayMs: 300 }
/** Longer than any jitter, so that silence is never inserted into a source that is only late. */
const MAX_IDLE_TICKS = 500 / FRAME_MS
/** A switch between two live sources takes no longer than this. */
const MAX_SWITCH_TICKS = 60 / FRAME_MS
const SILENT_FRAME = new Int16Array(FRAME_SAMPLES)

/**
 * Decides what a leg is sent: one source as it arrives, several as a mix on each tick, and
 * otherwise silence, so that the peer never mistakes mute or hold for media loss.
 */
export class LegSink implements AudioSink {
  private mixer: Mixer | null = null
  private lastSourceId: EndpointId | null = null
  private idleTicks = 0
  private isSendingSilence = true

  constructor(private readonly sendAudio: AudioHandler) {}

  setSourceCount(sourceCount: number): void {
    this.mixer = sourceCount > 1 ? (this.mixer ?? new Mixer(MIXER_DELAYS)) : null
    if (sourceCount === 0) this.isSendingSilence = true
  }

  writeAudio(sourceId: EndpointId, chunk: AudioChunk): void {
    this.isSendingSilence = false
    if (this.mixer) this.mixer.addAudio(sourceId, chunk)
    else this.sendChunk(sourceId, chunk)
  }

  tick(): void {
    if (++this.idleTicks > MAX_IDLE_TICKS) this.isSendingSilence = true
    if (!this.mixer && !this.isSendingSilence) return
    this.sendChunk(null, { samples: this.mixer?.readFrame() ?? SILENT_FRAME, followsGap: false })
  }

  /** `sourceId` is null for a mix or silence. */
  private sendChunk(sourceId: EndpointId | null, chunk: AudioChunk): void {
    // A source reports its own gaps, but cannot know that the one it replaces had fallen silent.
    const replacesIdleSource = sourceId !== this.lastSourceId && this.idleTicks > MAX_SWITCH_TICKS
    this.sendAudio(replacesIdleSource ? { samples: chunk.samples, followsGap: true } : chunk)
    this.lastSourceId = sourceId
    this.idleTicks = 0
  }
}
