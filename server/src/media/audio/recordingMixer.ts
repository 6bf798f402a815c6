import { DTMF_FILTER_DELAY_SAMPLES, DtmfFilter } from "./dtmfFilter"
import { Mixer } from "./mixer"
import { type AudioChunk, clampSample, FRAME_SAMPLES } from "./pcm"

const JITTER_BUFFER_DELAYS = { delayMs: 200, maxDelayMs: 2000 }

interface Track {
  jitterBuffer: Mixer
  dtmfFilter: DtmfFilter
  /** The silence read since `jitterBuffer` ran empty. */
  idleSampleCount: number
}

/** Removes DTMF from each source before mixing, since another party's speech would hide a tone. */
export class RecordingMixer {
  private readonly tracks = new Map<string, Track>()
  private readonly frame = new Int16Array(FRAME_SAMPLES)

  get hasUnreadAudio(): boolean {
    return this.tracks.size > 0
  }

  addAudio(sourceId: string, chunk: AudioChunk): void {
    const track = this.tracks.get(sourceId) ?? {
      jitterBuffer: new Mixer(JITTER_BUFFER_DELAYS),
      dtmfFilter: new DtmfFilter(),
      idleSampleCount: 0,
    }
    this.tracks.set(sourceId, track)
    track.jitterBuffer.addAudio(sourceId, chunk)
  }

  /** The returned array is overwritten by the next call. */
  readFrame(): Int16Array {
    const frame = this.frame.fill(0)
    for (const [sourceId, track] of this.tracks) {
      const { jitterBuffer, dtmfFilter, idleSampleCount } = track
      track.idleSampleCount = jitterBuffer.hasUnreadAudio ? 0 : idleSampleCount + FRAME_SAMPLES
      const samples = dtmfFilter.filterFrame(jitterBuffer.readFrame())
      for (let index = 0; index < FRAME_SAMPLES; index++) {
        frame[index] = clampSample((frame[index] ?? 0) + (samples[index] ?? 0))
      }
      if (track.idleSampleCount >= DTMF_FILTER_DELAY_SAMPLES) this.tracks.delete(sourceId)
    }
    return frame
  }
}
