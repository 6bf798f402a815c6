import { SAMPLE_RATE } from "../../../server/src/media/audio/pcm"

/** One for each party. None is near a harmonic of another, of the hold music or of a call tone. */
export const TEST_TONES_HZ = [830, 1110, 1250, 935, 1700, 1830] as const
export const TONE_AMPLITUDE = 4000

const MIN_AUDIBLE_AMPLITUDE = 300

export function generateTone(
  frequencyHz: number,
  sampleCount: number,
  { startIndex = 0, sampleRate = SAMPLE_RATE } = {},
): Int16Array {
  const radiansPerSample = (2 * Math.PI * frequencyHz) / sampleRate
  return new Int16Array(sampleCount).map(
    (_, index) => TONE_AMPLITUDE * Math.sin(radiansPerSample * (startIndex + index)),
  )
}

/**
 * Returns the amplitude of one frequency, by Goertzel's algorithm under a Hann window.
 * Longer input selects a narrower band: about 20 Hz to each side for 100 ms.
 */
export function measureTone(
  samples: Int16Array,
  frequencyHz: number,
  sampleRate = SAMPLE_RATE,
): number {
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / sampleRate)
  let current = 0
  let previous = 0
  samples.forEach((sample, index) => {
    const weight = 1 - Math.cos((2 * Math.PI * index) / samples.length)
    const next = sample * weight + coefficient * current - previous
    previous = current
    current = next
  })
  const power = current ** 2 + previous ** 2 - coefficient * current * previous
  return (2 * Math.sqrt(Math.max(0, power))) / samples.length
}

/** Drops an incomplete last window. */
export function splitIntoWindows(samples: Int16Array, windowLength: number): Int16Array[] {
  return Array.from({ length: Math.floor(samples.length / windowLength) }, (_, index) =>
    samples.subarray(index * windowLength, (index + 1) * windowLength),
  )
}

/**
 * Returns the candidates that sound for 200 ms or more anywhere in `samples`, in ascending order.
 */
export function detectTones(
  samples: Int16Array,
  { candidatesHz = TEST_TONES_HZ as readonly number[], sampleRate = SAMPLE_RATE } = {},
): number[] {
  const windows = splitIntoWindows(samples, sampleRate / 10)
  return [...new Set(candidatesHz)]
    .filter((frequencyHz) =>
      windows
        .map((window) => measureTone(window, frequencyHz, sampleRate) >= MIN_AUDIBLE_AMPLITUDE)
        .some((isAudible, index, results) => isAudible && results[index + 1]),
    )
    .sort((left, right) => left - right)
}

export function isAudible(samples: Int16Array): boolean {
  return samples.some((sample) => Math.abs(sample) >= MIN_AUDIBLE_AMPLITUDE)
}
