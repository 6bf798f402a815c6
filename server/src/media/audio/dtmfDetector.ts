import { SAMPLE_RATE } from "./pcm"
import { DTMF_COLUMNS_HZ, DTMF_ROWS_HZ } from "./tones"

/** About -44 dBm0, far below the quietest tone that ITU-T Q.24 accepts. */
const MIN_MEAN_SQUARE = 100 ** 2

interface DetectorOptions {
  /** Each nominal frequency is measured at these relative offsets. */
  frequencyOffsets: number[]
  /** The share of the energy that the strongest row and the strongest column must each have. */
  minShare: number
  /** The share that they must have together. */
  minTotalShare: number
}

/** Returns a function that tests whether its samples are mostly one row and one column frequency. */
export function createDtmfDetector({
  frequencyOffsets,
  minShare,
  minTotalShare,
}: DetectorOptions): (samples: Int16Array) => boolean {
  const listCoefficients = (frequenciesHz: number[]): number[] =>
    frequenciesHz
      .flatMap((hz) => frequencyOffsets.map((offset) => hz * (1 + offset)))
      .map((hz) => 2 * Math.cos((2 * Math.PI * hz) / SAMPLE_RATE))
  const rowCoefficients = listCoefficients(DTMF_ROWS_HZ)
  const columnCoefficients = listCoefficients(DTMF_COLUMNS_HZ)

  return (samples) => {
    const energy = measureEnergy(samples)
    if (energy < MIN_MEAN_SQUARE * samples.length) return false
    // Columns come first, because most speech has too little energy there.
    const columnShare = measurePeakEnergy(samples, columnCoefficients) / energy
    if (columnShare < minShare) return false
    const rowShare = measurePeakEnergy(samples, rowCoefficients) / energy
    return rowShare >= minShare && rowShare + columnShare >= minTotalShare
  }
}

function measureEnergy(samples: Int16Array): number {
  let energy = 0
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index] ?? 0
    energy += sample * sample
  }
  return energy
}

/** The energy of the strongest of several frequencies, by Goertzel's algorithm. */
function measurePeakEnergy(samples: Int16Array, coefficients: number[]): number {
  let peakPower = 0
  for (const coefficient of coefficients) {
    let current = 0
    let previous = 0
    for (let index = 0; index < samples.length; index++) {
      const next = (samples[index] ?? 0) - previous + coefficient * current
      previous = current
      current = next
    }
    const power = current * current + previous * previous - coefficient * current * previous
    peakPower = Math.max(peakPower, power)
  }
  return (2 * peakPower) / samples.length
}
