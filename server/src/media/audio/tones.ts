import { convertMsToSamples, SAMPLE_RATE } from "./pcm"

/** A key sounds the frequencies of its row and its column (ITU-T Q.23). */
export const DTMF_ROWS_HZ = [697, 770, 852, 941]
export const DTMF_COLUMNS_HZ = [1209, 1336, 1477, 1633]

/** A tone that starts or stops at full amplitude clicks. */
const FADE_SAMPLES = convertMsToSamples(4)

/** `amplitude` applies to each frequency. */
export function synthesizeTone(
  frequenciesHz: readonly number[],
  durationMs: number,
  amplitude: number,
): Int16Array {
  const sampleCount = convertMsToSamples(durationMs)
  return new Int16Array(sampleCount).map((_, index) => {
    const gain = Math.min(1, index / FADE_SAMPLES, (sampleCount - index) / FADE_SAMPLES)
    const radiansPerHz = (2 * Math.PI * index) / SAMPLE_RATE
    const sum = frequenciesHz.reduce((total, hz) => total + Math.sin(radiansPerHz * hz), 0)
    return amplitude * gain * sum
  })
}

/** One cycle of the ringing tone that most countries use: 425 Hz, 1 s on and 4 s off. */
export function synthesizeRingback(): Int16Array {
  const cycle = new Int16Array(convertMsToSamples(5000))
  cycle.set(synthesizeTone([425], 1000, 5000))
  return cycle
}

export function synthesizeBeep(): Int16Array {
  return synthesizeTone([1000], 400, 6000)
}
