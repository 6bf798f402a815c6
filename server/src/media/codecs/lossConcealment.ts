import { convertMsToSamples } from "../audio/pcm"

const MIN_PERIOD_SAMPLES = convertMsToSamples(2.5)
const MAX_PERIOD_SAMPLES = convertMsToSamples(15)
const MATCH_SAMPLES = convertMsToSamples(5)
/** A period repeated for longer than a packet sounds like a buzz, so it then fades out. */
const FULL_GAIN_SAMPLES = convertMsToSamples(20)
const FADE_SAMPLES = convertMsToSamples(80)

/** Continues `history` for `sampleCount` samples by repeating its last pitch period. */
export function extrapolateAudio(history: Int16Array, sampleCount: number): Int16Array {
  const lastPeriod = findLastPitchPeriod(history)
  return new Int16Array(sampleCount).map((_, index) => {
    const fadeProgress = Math.max(0, index - FULL_GAIN_SAMPLES) / FADE_SAMPLES
    return (lastPeriod[index % lastPeriod.length] ?? 0) * Math.max(0, 1 - fadeProgress)
  })
}

/** The period is the lag at which the end of `history` differs least from its own past. */
export function findLastPitchPeriod(history: Int16Array): Int16Array {
  const maxPeriod = Math.min(MAX_PERIOD_SAMPLES, history.length - MATCH_SAMPLES)
  let best = { period: MIN_PERIOD_SAMPLES, difference: Infinity }
  for (let period = MIN_PERIOD_SAMPLES; period <= maxPeriod; period++) {
    let difference = 0
    for (let index = history.length - MATCH_SAMPLES; index < history.length; index++) {
      difference += Math.abs((history[index] ?? 0) - (history[index - period] ?? 0))
    }
    if (difference < best.difference) best = { period, difference }
  }
  return history.subarray(-best.period)
}
