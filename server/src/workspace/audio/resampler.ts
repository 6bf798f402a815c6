import { SAMPLE_RATE } from "../../media/audio/pcm"

// A Blackman-windowed sinc of this length is flat to 3400 Hz and 70 dB down from 4000 Hz.
const CUTOFF_HZ = 3700
const FILTER_LENGTH_SEC = 0.0092
// A multiple of the number of distinct phases of every usual rate (11025 Hz has 320).
const PHASE_COUNT = 640

export interface Resampler {
  /** Returns the output samples that `samples` completes. */
  pushSamples: (samples: Float32Array) => Float32Array
  /** Returns the remaining output samples. */
  flushSamples: () => Float32Array
}

/** A streaming polyphase resampler from `inputRate` down to 8 kHz. */
export function createResampler(inputRate: number): Resampler {
  if (inputRate === SAMPLE_RATE) {
    return { pushSamples: (samples) => samples, flushSamples: () => new Float32Array() }
  }

  const halfLength = Math.ceil((FILTER_LENGTH_SEC * inputRate) / 2)
  const kernelByPhase: Float32Array[] = []
  // Leading silence centres the first kernel on the first input sample.
  let buffer = new Float32Array(halfLength)
  // Where in `buffer` the next kernel starts, in units of 1/8000 of an input sample.
  let position = 0

  function computeNextSample(): number {
    const startIndex = Math.floor(position / SAMPLE_RATE)
    const phase = Math.floor(((position % SAMPLE_RATE) * PHASE_COUNT) / SAMPLE_RATE)
    const kernel = (kernelByPhase[phase] ??= createKernel(
      inputRate,
      halfLength,
      phase / PHASE_COUNT,
    ))
    position += inputRate
    return convolveAt(buffer, startIndex, kernel)
  }

  function pushSamples(samples: Float32Array): Float32Array {
    const previousSamples = buffer
    buffer = new Float32Array(previousSamples.length + samples.length)
    buffer.set(previousSamples)
    buffer.set(samples, previousSamples.length)

    const endPosition = (buffer.length - 2 * halfLength) * SAMPLE_RATE
    const outputLength = Math.max(0, Math.ceil((endPosition - position) / inputRate))
    const output = new Float32Array(outputLength).map(computeNextSample)

    buffer = buffer.subarray(Math.floor(position / SAMPLE_RATE))
    position %= SAMPLE_RATE
    return output
  }

  return { pushSamples, flushSamples: () => pushSamples(new Float32Array(halfLength)) }
}

/** `offset` is the output sample's distance past the centre tap, as a fraction of an input sample. */
function createKernel(inputRate: number, halfLength: number, offset: number): Float32Array {
  const bandwidth = (2 * CUTOFF_HZ) / inputRate
  return Float32Array.from({ length: 2 * halfLength + 1 }, (_, index) => {
    const distance = index - halfLength - offset
    const sincAngle = Math.PI * bandwidth * distance
    const windowAngle = (Math.PI * distance) / (halfLength + 1)
    const window = 0.42 + 0.5 * Math.cos(windowAngle) + 0.08 * Math.cos(2 * windowAngle)
    return bandwidth * window * (distance === 0 ? 1 : Math.sin(sincAngle) / sincAngle)
  })
}

function convolveAt(samples: Float32Array, startIndex: number, kernel: Float32Array): number {
  let sum = 0
  for (let index = 0; index < kernel.length; index++) {
    sum += (samples[startIndex + index] ?? 0) * (kernel[index] ?? 0)
  }
  return sum
}
