import { expect, test } from "vitest"

import { generateTone, isAudible } from "../../../../test/support/audio/tones"
import { ToneSustainer } from "./toneSustainer"

const TONE = generateTone(1000, 160)
const SILENCE = new Int16Array(160)

function createSustainer(getFrame) {
  const sustainer = new ToneSustainer()
  for (let index = 0; index < 100; index++) sustainer.processFrame(getFrame(index), false)
  return sustainer
}

test("sustains a tone that a loss interrupts", () => {
  expect(isAudible(createSustainer(() => TONE).processFrame(SILENCE, true))).toBe(true)
})

test("lets a tone end when nothing was lost", () => {
  expect(createSustainer(() => TONE).processFrame(SILENCE, false)).toBe(SILENCE)
})

test("leaves audio whose level varies to the decoder's own concealment", () => {
  const sustainer = createSustainer((index) =>
    TONE.map((sample) => sample / (1 + (index % 10) / 9)),
  )

  expect(sustainer.processFrame(SILENCE, true)).toBe(SILENCE)
})

test("stops sustaining although losses continue", () => {
  const sustainer = createSustainer(() => TONE)

  const frames = Array.from({ length: 50 }, () => sustainer.processFrame(SILENCE, true))

  expect(frames.at(-1)).toBe(SILENCE)
})
