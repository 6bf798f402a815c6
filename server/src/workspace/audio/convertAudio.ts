import { setImmediate as yieldToEventLoop } from "node:timers/promises"

import { MAX_AUDIO_MINUTES } from "@jackfield/protocol/admin/audio"
import { type AudioData, decodeChunked } from "audio-decode"

import type { RequestError } from "../../http/requestError"
import { clampSample, SAMPLE_RATE } from "../../media/audio/pcm"
import { createFieldError } from "../fieldError"
import { createResampler, type Resampler } from "./resampler"

// Under a second of audio at usual bit rates, which takes a few milliseconds to convert.
const CHUNK_BYTES = { wav: 64 * 1024, mp3: 2 * 1024 }
const ID3_HEADER_BYTES = 10
const MAX_SAMPLE_RATE = 192_000
const MAX_SAMPLE_COUNT = MAX_AUDIO_MINUTES * 60 * SAMPLE_RATE
const MIN_SAMPLE_COUNT = SAMPLE_RATE / 10

/** Converts a WAV or MP3 file to 8 kHz mono 16-bit PCM, in slices that keep the event loop free. */
export async function convertToTelephonePcm(file: Uint8Array): Promise<Int16Array> {
  const pcm = new Int16Array(MAX_SAMPLE_COUNT)
  let sampleCount = 0
  for await (const samples of resampleChunks(decodeFile(file))) {
    if (sampleCount + samples.length > MAX_SAMPLE_COUNT) {
      throw createAudioError(`The audio is longer than ${MAX_AUDIO_MINUTES} minutes`)
    }
    for (const sample of samples) {
      pcm[sampleCount++] = clampSample(Math.round(sample * 0x8000))
    }
  }
  if (sampleCount < MIN_SAMPLE_COUNT) throw createAudioError("The file holds no playable audio")
  return pcm.subarray(0, sampleCount)
}

async function* decodeFile(file: Uint8Array): AsyncGenerator<AudioData> {
  const content = skipId3Tags(file)
  const format = detectFormat(content)
  try {
    yield* decodeChunked(splitIntoChunks(content, CHUNK_BYTES[format]), format)
  } catch {
    throw createAudioError(
      "The file is damaged or uses an unusual encoding. Save it again as 16-bit WAV or as MP3.",
    )
  }
}

/** A tag does not prove that MP3 frames follow, and the decoder would make noise of anything else. */
function skipId3Tags(file: Uint8Array): Uint8Array {
  let offset = 0
  while (String.fromCharCode(...file.subarray(offset, offset + 3)) === "ID3") {
    offset += ID3_HEADER_BYTES
    // The header ends with the tag's size, in four bytes of seven bits.
    offset += file.subarray(offset - 4, offset).reduce((size, byte) => size * 0x80 + byte, 0)
    while (file[offset] === 0) offset++
  }
  return file.subarray(offset)
}

function detectFormat(file: Uint8Array): keyof typeof CHUNK_BYTES {
  const header = Buffer.from(file.subarray(0, 12)).toString("latin1")
  if (/^RIFF.{4}WAVE/s.test(header)) return "wav"
  if (/^\xff[\xe2\xe3\xf2\xf3\xfa\xfb]/.test(header)) return "mp3"
  throw createAudioError("This is not a WAV or MP3 file")
}

async function* splitIntoChunks(file: Uint8Array, chunkBytes: number): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < file.length; offset += chunkBytes) {
    yield file.subarray(offset, offset + chunkBytes)
    await yieldToEventLoop()
  }
}

async function* resampleChunks(chunks: AsyncIterable<AudioData>): AsyncGenerator<Float32Array> {
  let resampler: Resampler | undefined
  for await (const { channelData, sampleRate } of chunks) {
    if (sampleRate < SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
      throw createAudioError(`The sample rate is ${sampleRate} Hz. Use 8 to 192 kHz.`)
    }
    resampler ??= createResampler(sampleRate)
    yield resampler.pushSamples(mixToMono(channelData))
  }
  if (resampler) yield resampler.flushSamples()
}

function mixToMono(channels: Float32Array[]): Float32Array {
  const mono = new Float32Array(channels[0]?.length ?? 0)
  for (const channel of channels) {
    for (let index = 0; index < mono.length; index++) {
      mono[index] = (mono[index] ?? 0) + (channel[index] ?? 0) / channels.length
    }
  }
  return mono
}

function createAudioError(message: string): RequestError {
  return createFieldError("invalid_request", "file", message)
}
