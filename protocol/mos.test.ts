import fc from "fast-check"
import { expect, test } from "vitest"

import { calculateMos, getQualityLevel } from "./mos"

test.each([
  { roundTripMs: 40, jitterMs: 2, lossRatio: 0, expected: "good" },
  { roundTripMs: 40, jitterMs: 30, lossRatio: 0.05, expected: "fair" },
  { roundTripMs: 40, jitterMs: 2, lossRatio: 0.15, expected: "poor" },
  { roundTripMs: 900, jitterMs: 2, lossRatio: 0, expected: "poor" },
])("$roundTripMs ms round trip, $jitterMs ms jitter and $lossRatio loss is $expected", (sample) => {
  expect(getQualityLevel(calculateMos(sample))).toBe(sample.expected)
})

test("a perfect connection scores the E-model's narrowband maximum", () => {
  expect(calculateMos({ roundTripMs: 0, jitterMs: 0, lossRatio: 0 })).toBe(4.4)
})

test("every sample scores from 1 to 4.4", () => {
  const sampleArbitrary = fc.record({
    roundTripMs: fc.nat(60_000),
    jitterMs: fc.nat(300),
    lossRatio: fc.nat(100).map((percent) => percent / 100),
  })
  const property = fc.property(sampleArbitrary, (sample) => {
    expect(calculateMos(sample)).toBeGreaterThanOrEqual(1)
    expect(calculateMos(sample)).toBeLessThanOrEqual(4.4)
  })
  fc.assert(property, { seed: 107 })
})
