import { readFile } from "node:fs/promises"

import { expect, test } from "vitest"
import wavefile from "wavefile"

import {
  detectTones,
  generateTone,
  measureTone,
  TONE_AMPLITUDE,
} from "../../../../test/support/audio/tones"
import { createToneWav } from "../../../../test/support/audio/wav"
import { convertToTelephonePcm } from "./convertAudio"

// The filter rings where a tone starts and stops abruptly.
const trimEdges = (samples) => samples.subarray(100, -100)
const measurePeak = (samples) => Math.max(...samples.map(Math.abs))

function createWav(sampleRate, channels, bitDepth = "16") {
  const wav = new wavefile.WaveFile()
  wav.fromScratch(channels.length, sampleRate, "16", channels)
  wav.toBitDepth(bitDepth)
  return wav.toBuffer()
}

test.for([8000, 11_025, 16_000, 22_050, 32_000, 44_100, 48_000, 96_000])(
  "a tone at %i Hz converts to the same waveform, with no seams between chunks",
  async (sampleRate) => {
    const expected = generateTone(1110, 16_000)

    const samples = await convertToTelephonePcm(createToneWav(1110, 2000, sampleRate))

    expect(samples).toHaveLength(expected.length)
    expect(
      measurePeak(trimEdges(samples.map((sample, index) => sample - expected[index]))),
    ).toBeLessThan(5)
  },
)

test("the top of the telephone band keeps its level", async () => {
  const samples = await convertToTelephonePcm(createToneWav(3400, 500, 44_100))

  expect(measureTone(samples, 3400) / TONE_AMPLITUDE).toBeCloseTo(1, 2)
})

test.for([4100, 7000, 15_000])("%i Hz is 60 dB down instead of aliasing", async (frequencyHz) => {
  const samples = await convertToTelephonePcm(createToneWav(frequencyHz, 500, 44_100))

  expect(measurePeak(trimEdges(samples))).toBeLessThan(TONE_AMPLITUDE / 1000)
})

test.for(["8", "24", "32f"])(
  "both channels of a WAV of bit depth %s are heard",
  async (bitDepth) => {
    const channels = [830, 1250].map((toneHz) => generateTone(toneHz, 8000, { sampleRate: 16_000 }))

    expect(detectTones(await convertToTelephonePcm(createWav(16_000, channels, bitDepth)))).toEqual(
      [830, 1250],
    )
  },
)

test("a tagged stereo MP3 keeps its pitch and length", async () => {
  const mp3 = await readFile(new URL("../../../../test/fixtures/tone1110Hz.mp3", import.meta.url))

  const samples = await convertToTelephonePcm(mp3)

  expect(detectTones(samples)).toEqual([1110])
  expect(samples).toHaveLength(8000)
})

test("audio longer than five minutes is refused", async () => {
  const header = createWav(8000, [[0]]).subarray(0, 44)
  const file = Buffer.concat([header, Buffer.alloc(301 * 16_000)])
  file.writeUInt32LE(file.length - header.length, 40)

  await expect(convertToTelephonePcm(file)).rejects.toThrow("longer than 5 minutes")
})

test.for([
  ["an empty file", Buffer.alloc(0), "not a WAV or MP3"],
  ["UTF-16 text", Buffer.from("\ufeffHello", "utf16le"), "not a WAV or MP3"],
  ["a WAV cut off in its header", createToneWav(830, 500).subarray(0, 30), "no playable audio"],
  ["an ID3 tag with no frames", Buffer.from("ID3".padEnd(5000, "x")), "not a WAV or MP3"],
  ["a WAV with an unknown codec", createToneWav(830, 500).fill(0x31, 20, 21), "unusual encoding"],
  ["a WAV at 4 kHz", createToneWav(830, 500, 4000), "4000 Hz"],
])("%s is refused with the cause", async ([, file, message]) => {
  await expect(convertToTelephonePcm(file)).rejects.toThrow(message)
})
