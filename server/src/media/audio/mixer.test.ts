import { expect, test } from "vitest"

import { Mixer } from "./mixer"

function createMixer() {
  const mixer = new Mixer({ delayMs: 20, maxDelayMs: 100 })
  return {
    addFrames(sourceId, ...levels) {
      for (const level of levels) {
        mixer.addAudio(sourceId, { samples: new Int16Array(160).fill(level), followsGap: false })
      }
    },
    readLevels: (frameCount) => Array.from({ length: frameCount }, () => mixer.readFrame()[0]),
  }
}

test("sums its sources after the delay", () => {
  const { addFrames, readLevels } = createMixer()

  addFrames("first", 1000, 2000)
  addFrames("second", 30)

  expect(readLevels(4)).toEqual([0, 1030, 2000, 0])
})

test("clips a sum that overflows", () => {
  const { addFrames, readLevels } = createMixer()

  addFrames("first", 30_000, -30_000)
  addFrames("second", 30_000, -30_000)

  expect(readLevels(3)).toEqual([0, 32_767, -32_768])
})

test("plays all of a burst that arrives late", () => {
  const { addFrames, readLevels } = createMixer()
  addFrames("source", 1000)
  readLevels(4)

  addFrames("source", 2000, 3000, 4000)

  expect(readLevels(4)).toEqual([0, 2000, 3000, 4000])
})

test("drops audio beyond the maximum delay", () => {
  const { addFrames, readLevels } = createMixer()

  addFrames("source", 1000, 2000, 3000, 4000, 5000, 6000)

  expect(readLevels(7)).toEqual([0, 1000, 2000, 3000, 4000, 0, 0])
})

test.for([
  { description: "recovers the delay of a burst during silence", level: 0, expectedDelay: 1 },
  { description: "skips no speech to recover delay", level: 2000, expectedDelay: 4 },
])("$description", ({ level, expectedDelay }) => {
  const { addFrames, readLevels } = createMixer()
  addFrames("source", level, level, level)
  for (let frame = 0; frame < 600; frame++) {
    addFrames("source", level)
    readLevels(1)
  }

  addFrames("source", 9000)

  expect(readLevels(5).indexOf(9000)).toBe(expectedDelay)
})
