/** All audio inside a media process is mono 16-bit PCM at the telephone network's rate. */
export const SAMPLE_RATE = 8000
export const FRAME_MS = 20
export const FRAME_SAMPLES = convertMsToSamples(FRAME_MS)

/** About -36 dBFS: above line noise, below speech. */
const MAX_QUIET_AMPLITUDE = 500

export interface AudioChunk {
  /** The producer may reuse this array, so a consumer copies what it keeps. */
  samples: Int16Array
  /** Time passed without audio between the previous chunk and this one. */
  followsGap: boolean
}

export type AudioHandler = (chunk: AudioChunk) => void

export function convertMsToSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE) / 1000)
}

export function convertSamplesToMs(sampleCount: number): number {
  return Math.round((sampleCount * 1000) / SAMPLE_RATE)
}

export function clampSample(value: number): number {
  return Math.max(-32768, Math.min(32767, value))
}

export function isQuiet(samples: Int16Array): boolean {
  for (let index = 0; index < samples.length; index++) {
    if (Math.abs(samples[index] ?? 0) > MAX_QUIET_AMPLITUDE) return false
  }
  return true
}
