import { createDtmfDetector } from "./dtmfDetector"
import { convertMsToSamples, FRAME_SAMPLES } from "./pcm"

export const DTMF_FILTER_DELAY_SAMPLES = convertMsToSamples(120)

const BLOCK_SAMPLES = FRAME_SAMPLES / 2
/** A tone lasts at least 40 ms, so it fills three blocks wherever it starts. */
const MIN_TONE_SAMPLES = 3 * BLOCK_SAMPLES
/** Covers a tone's edge, even one that lies beyond an interruption of 10 ms. */
const MARGIN_SAMPLES = 5 * BLOCK_SAMPLES

/** The cheap test of one block, which is too short to tell a tone from some vowels. */
const isPossibleTone = createDtmfDetector({
  frequencyOffsets: [0],
  minShare: 0.02,
  minTotalShare: 0.6,
})

/** Accepts the 1.8% frequency error and the 10 dB of twist that ITU-T Q.24 allows. */
const isTone = createDtmfDetector({
  frequencyOffsets: [-0.02, -0.015, -0.01, -0.005, 0, 0.005, 0.01, 0.015, 0.02],
  minShare: 0.06,
  minTotalShare: 0.85,
})

/** A run of blocks that pass `isPossibleTone`, with gaps shorter than `MARGIN_SAMPLES`. */
interface ToneCandidate {
  sampleCount: number
  samplesSinceMatch: number
  isConfirmed: boolean
}

/** Replaces the DTMF tones in one party's audio with silence. */
export class DtmfFilter {
  private readonly history = new Int16Array(DTMF_FILTER_DELAY_SAMPLES + FRAME_SAMPLES)
  private candidate: ToneCandidate | undefined

  /** Returns the frame from `DTMF_FILTER_DELAY_SAMPLES` earlier. The next call overwrites it. */
  filterFrame(frame: Int16Array): Int16Array {
    this.history.copyWithin(0, FRAME_SAMPLES).set(frame, DTMF_FILTER_DELAY_SAMPLES)
    // One block of each frame is enough to find a tone.
    if (this.candidate) this.filterBlock(this.history.length - BLOCK_SAMPLES)
    this.filterBlock(this.history.length)
    return this.history.subarray(0, FRAME_SAMPLES)
  }

  private filterBlock(endIndex: number): void {
    const block = this.history.subarray(endIndex - BLOCK_SAMPLES, endIndex)
    const isMatch = isPossibleTone(block)
    if (isMatch) this.candidate ??= { sampleCount: 0, samplesSinceMatch: 0, isConfirmed: false }
    const { candidate, history } = this
    if (!candidate) return

    // A gateway that sends a key as an event can leak the start of its tone before it stops the audio.
    const isCutOff = candidate.samplesSinceMatch === 0 && block.every((sample) => sample === 0)
    candidate.isConfirmed ||=
      isCutOff || (isMatch && isTone(history.subarray(endIndex - MIN_TONE_SAMPLES, endIndex)))
    candidate.sampleCount += BLOCK_SAMPLES
    candidate.samplesSinceMatch = isMatch ? 0 : candidate.samplesSinceMatch + BLOCK_SAMPLES
    if (candidate.isConfirmed) {
      history.fill(0, Math.max(0, endIndex - candidate.sampleCount - MARGIN_SAMPLES), endIndex)
    }
    if (candidate.samplesSinceMatch === MARGIN_SAMPLES) this.candidate = undefined
  }
}
