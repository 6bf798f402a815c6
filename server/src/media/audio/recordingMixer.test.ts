import { readFileSync } from "node:fs"

import fc from "fast-check"
import { expect, test } from "vitest"

import { splitIntoWindows } from "../../../../test/support/audio/tones"
import { parseWav } from "../../../../test/support/audio/wav"
import { clampSample, convertMsToSamples, FRAME_SAMPLES, SAMPLE_RATE } from "./pcm"
import { RecordingMixer } from "./recordingMixer"

const DELAY_SAMPLES = convertMsToSamples(320)
const AMPLITUDE_AT_0_DBM0 = 22_657
const LINE_NOISE_SAMPLE = 8
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 }
const NOMINAL_KEY = { rowHz: 770, columnHz: 1336, rowDbm0: -10, columnDbm0: -10 }

const createFrequencyArbitrary = (...nominalsHz) =>
  fc
    .tuple(fc.constantFrom(...nominalsHz), fc.integer({ min: -18, max: 18 }))
    .map(([nominalHz, errorPermille]) => nominalHz * (1 + errorPermille / 1000))

/** Any key that an ITU-T Q.24 receiver accepts. */
const keyArbitrary = fc
  .record({
    rowHz: createFrequencyArbitrary(697, 770, 852, 941),
    columnHz: createFrequencyArbitrary(1209, 1336, 1477, 1633),
    rowDbm0: fc.integer({ min: -27, max: 0 }),
    columnDbm0: fc.integer({ min: -27, max: 0 }),
  })
  .filter(({ rowDbm0, columnDbm0 }) => Math.abs(rowDbm0 - columnDbm0) <= 10)

/** Whole frames that are silent but for the tone. */
function generateKeyTone({ rowHz, columnHz, rowDbm0, columnDbm0 }, startIndex, durationMs) {
  const endIndex = startIndex + convertMsToSamples(durationMs)
  const getSample = (hz, dbm0, index) =>
    AMPLITUDE_AT_0_DBM0 * 10 ** (dbm0 / 20) * Math.sin((2 * Math.PI * hz * index) / SAMPLE_RATE)
  return new Int16Array(Math.ceil(endIndex / FRAME_SAMPLES) * FRAME_SAMPLES)
    .map((_, index) =>
      clampSample(getSample(rowHz, rowDbm0, index) + getSample(columnHz, columnDbm0, index)),
    )
    .fill(0, 0, startIndex)
    .fill(0, endIndex)
}

function readSpeech(name) {
  const url = new URL(`../../../../dev/seed/audio/${name}.wav`, import.meta.url)
  const { samples } = parseWav(readFileSync(url))
  return samples.subarray(0, samples.length - (samples.length % FRAME_SAMPLES))
}

/** Returns the mix without its initial delay. */
function recordSources(...sources) {
  const mixer = new RecordingMixer()
  const framesBySource = sources.map((samples) => splitIntoWindows(samples, FRAME_SAMPLES))
  const recording = []
  do {
    framesBySource.forEach((frames, index) => {
      if (frames.length > 0) mixer.addAudio(`${index}`, { samples: frames.shift() })
    })
    recording.push(...mixer.readFrame())
  } while (mixer.hasUnreadAudio)
  return recording.slice(DELAY_SAMPLES)
}

const countDifferences = (left, right = []) =>
  left.filter((sample, index) => sample !== (right[index] ?? 0)).length

test("removes the whole tone of any key", () => {
  const durationArbitrary = fc.integer({ min: 40, max: 200 })
  fc.assert(
    fc.property(keyArbitrary, fc.nat(FRAME_SAMPLES), durationArbitrary, (...tone) => {
      expect(countDifferences(recordSources(generateKeyTone(...tone)))).toBe(0)
    }),
    PROPERTY_OPTIONS,
  )
})

test("removes both parts of a tone that is interrupted for 10 ms", () => {
  fc.assert(
    fc.property(keyArbitrary, fc.nat(convertMsToSamples(90)), (key, gapIndex) => {
      const tone = generateKeyTone(key, 0, 100)
      tone.fill(LINE_NOISE_SAMPLE, gapIndex, gapIndex + convertMsToSamples(10))
      expect(countDifferences(recordSources(tone))).toBe(0)
    }),
    PROPERTY_OPTIONS,
  )
})

test("removes the start of a tone that a gateway cut off", () => {
  const leakedTone = generateKeyTone(NOMINAL_KEY, convertMsToSamples(10), 10)

  expect(countDifferences(recordSources(leakedTone))).toBe(0)
})

test.for(["paymentTerms", "recordingNotice", "securityCheck", "voicemailGreeting"])(
  "keeps every sample of the speech in %s while another party presses a key",
  (name) => {
    const speech = readSpeech(name)

    const recording = recordSources(speech, generateKeyTone(NOMINAL_KEY, SAMPLE_RATE, 1000))

    expect(countDifferences(speech, recording)).toBe(0)
  },
)
