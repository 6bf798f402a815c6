import { convertMsToSamples } from "../audio/pcm"
import { findLastPitchPeriod } from "./lossConcealment"

/** Speech does not hold its level this closely for this long. */
const MAX_DEVIATION_TO_BECOME_STEADY = 0.15
const MIN_STEADY_SAMPLES = convertMsToSamples(200)
/** Wider, because the decoded level swings for up to a second after a loss. */
const MAX_DEVIATION_TO_STAY_STEADY = 0.75
const MIN_TONE_LEVEL = 200
const COLLAPSED_LEVEL_RATIO = 0.6
const RECOVERY_SAMPLES = convertMsToSamples(240)
/** Limits how long a tone lingers if it really ended with the loss. */
const MAX_SUSTAINED_SAMPLES = convertMsToSamples(600)
const CROSSFADE_SAMPLES = convertMsToSamples(3)

/**
 * Opus classes a steady tone as background noise: it sends no FEC for it, and after one lost packet
 * its decoder drops the tone for about 80 ms. This repeats the tone until the decoder recovers.
 */
export class ToneSustainer {
  private steadyLevel = 0
  private steadySampleCount = 0
  private lastIntactFrame: Int16Array = new Int16Array(0)
  private samplesSinceIntactFrame = 0
  private samplesSinceLoss = Infinity
  private sustainedSampleCount = 0

  /** Keeps a reference to `samples`. */
  processFrame(samples: Int16Array, isConcealed: boolean): Int16Array {
    const level = measureLevel(samples)
    this.samplesSinceLoss = isConcealed ? 0 : this.samplesSinceLoss + samples.length
    const isRecovering = this.wasSustaining || this.samplesSinceLoss <= RECOVERY_SAMPLES
    const isSustaining =
      isRecovering && this.isSteady && level < COLLAPSED_LEVEL_RATIO * this.steadyLevel
    const output =
      isSustaining || this.wasSustaining ? this.blendTone(samples, isSustaining) : samples

    this.sustainedSampleCount = isSustaining ? this.sustainedSampleCount + samples.length : 0
    this.samplesSinceIntactFrame += samples.length
    if (this.sustainedSampleCount >= MAX_SUSTAINED_SAMPLES) this.steadySampleCount = 0
    if (!isRecovering) this.trackIntactFrame(samples, level)
    return output
  }

  private get isSteady(): boolean {
    return this.steadySampleCount >= MIN_STEADY_SAMPLES
  }

  private get wasSustaining(): boolean {
    return this.sustainedSampleCount > 0
  }

  private trackIntactFrame(samples: Int16Array, level: number): void {
    this.lastIntactFrame = samples
    this.samplesSinceIntactFrame = 0
    const maxDeviation = this.isSteady
      ? MAX_DEVIATION_TO_STAY_STEADY
      : MAX_DEVIATION_TO_BECOME_STEADY
    if (level >= MIN_TONE_LEVEL && Math.abs(level / this.steadyLevel - 1) <= maxDeviation) {
      this.steadySampleCount += samples.length
    } else {
      this.steadyLevel = level
      this.steadySampleCount = 0
    }
  }

  private blendTone(samples: Int16Array, isSustaining: boolean): Int16Array {
    const period = findLastPitchPeriod(this.lastIntactFrame)
    const startGain = Number(this.wasSustaining)
    const gainChange = Number(isSustaining) - startGain
    return samples.map((sample, index) => {
      const toneSample = period[(this.samplesSinceIntactFrame + index) % period.length] ?? 0
      const toneGain = startGain + gainChange * Math.min(1, index / CROSSFADE_SAMPLES)
      return toneGain * toneSample + (1 - toneGain) * sample
    })
  }
}

/** Mean absolute amplitude. */
function measureLevel(samples: Int16Array): number {
  let sum = 0
  for (let index = 0; index < samples.length; index++) sum += Math.abs(samples[index] ?? 0)
  return sum / samples.length
}
