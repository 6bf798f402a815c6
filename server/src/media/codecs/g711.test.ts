import { describe, expect, test } from "vitest"
import wavefile from "wavefile"

import { generateTone } from "../../../../test/support/audio/tones"
import { G711Codec } from "./g711"

const ALL_CODES = Uint8Array.from({ length: 256 }, (_, code) => code)

describe.for([
  { name: "PCMU", bitDepth: "8m", expand: "fromMuLaw" },
  { name: "PCMA", bitDepth: "8a", expand: "fromALaw" },
] as const)("$name", ({ name, bitDepth, expand }) => {
  test("decodes every code as an independent implementation does", () => {
    const wav = new wavefile.WaveFile()
    wav.fromScratch(1, 8000, bitDepth, ALL_CODES)
    wav[expand]()

    expect(new G711Codec(name).decode(ALL_CODES)).toEqual(Int16Array.from(wav.getSamples()))
  })

  test("passes decoded audio on without loss", () => {
    const samples = new G711Codec(name).decode(ALL_CODES)
    const codec = new G711Codec(name)

    expect(codec.decode(codec.encode(samples))).toEqual(samples)
  })

  test("encodes every sample to within half a quantization step", () => {
    const samples = Int16Array.from({ length: 2 ** 16 }, (_, index) => index - 2 ** 15)
    const codec = new G711Codec(name)

    const decoded = codec.decode(codec.encode(samples))

    const isInaccurate = (sample, index) =>
      Math.abs(decoded[index] - sample) > 12 + Math.abs(sample) / 30
    expect(samples.filter(isInaccurate)).toHaveLength(0)
  })

  test("conceals a loss by continuing the waveform", () => {
    const codec = new G711Codec(name)
    codec.decode(codec.encode(generateTone(125, 160)))

    const concealed = codec.concealLoss(160)

    const expected = generateTone(125, 160, { startIndex: 160 })
    expect(
      concealed.filter((sample, index) => Math.abs(sample - expected[index]) > 150),
    ).toHaveLength(0)
  })
})
