import wavefile from "wavefile"

import { SAMPLE_RATE } from "../../../server/src/media/audio/pcm"
import { detectTones, generateTone } from "./tones"

/** For scripts, greetings, and the microphones of Chromium and baresip. */
export function createToneWav(
  frequencyHz: number,
  durationMs: number,
  sampleRate = SAMPLE_RATE,
): Buffer {
  const wav = new wavefile.WaveFile()
  const samples = generateTone(frequencyHz, (durationMs * sampleRate) / 1000, { sampleRate })
  wav.fromScratch(1, sampleRate, "16", samples)
  return Buffer.from(wav.toBuffer())
}

/** `content` is a mono 16-bit WAV file. */
export function parseWav(content: Uint8Array): { samples: Int16Array; sampleRate: number } {
  const wav = new wavefile.WaveFile(content)
  const { sampleRate } = wav.fmt as { sampleRate: number }
  return { samples: Int16Array.from(wav.getSamples()), sampleRate }
}

export function detectTonesInWav(content: Uint8Array, candidatesHz?: readonly number[]): number[] {
  const { samples, sampleRate } = parseWav(content)
  return detectTones(samples, { candidatesHz, sampleRate })
}
