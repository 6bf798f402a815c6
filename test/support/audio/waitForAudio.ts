import { isDeepStrictEqual } from "node:util"

import { detectTones, isAudible, TEST_TONES_HZ } from "./tones"

const CAPTURE_MS = 300
const TIMEOUT_MS = 30_000
const RINGBACK_HZ = 425

export interface AudioListener {
  /** Resolves with the next `durationMs` of 8 kHz audio to arrive, or with less if it stops. */
  captureAudio: (durationMs: number) => Promise<Int16Array>
}

/** Waits until newly arrived audio has every tone in `expectedHz`, and no other test tone. */
export function waitForTones(
  listener: AudioListener,
  expectedHz: readonly number[],
): Promise<void> {
  const candidatesHz = [...TEST_TONES_HZ, ...expectedHz]
  const sortedHz = expectedHz.toSorted((left, right) => left - right)
  return waitForAudio(listener, `exactly [${sortedHz.join(", ")}] Hz`, (samples) =>
    isDeepStrictEqual(detectTones(samples, { candidatesHz }), sortedHz),
  )
}

/** Waits for sound that has neither a party's tone nor ringback in it. */
export function waitForHoldMusic(listener: AudioListener): Promise<void> {
  const candidatesHz = [...TEST_TONES_HZ, RINGBACK_HZ]
  return waitForAudio(
    listener,
    "hold music",
    (samples) =>
      isAudible(samples.subarray(0, samples.length / 6)) &&
      isAudible(samples.subarray(-samples.length / 6)) &&
      detectTones(samples, { candidatesHz }).length === 0,
  )
}

export function waitForRingback(listener: AudioListener): Promise<void> {
  return waitForTones(listener, [RINGBACK_HZ])
}

export function waitForSilence(listener: AudioListener): Promise<void> {
  return waitForAudio(listener, "silence", (samples) => !isAudible(samples))
}

async function waitForAudio(
  listener: AudioListener,
  description: string,
  isExpected: (samples: Int16Array) => boolean,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS
  let samples: Int16Array
  do {
    samples = await listener.captureAudio(CAPTURE_MS)
    if (isExpected(samples)) return
  } while (Date.now() < deadline)
  const heard = isAudible(samples)
    ? `sound with [${detectTones(samples).join(", ")}] Hz`
    : "silence"
  throw new Error(`Expected ${description}, but the last ${samples.length} samples were ${heard}`)
}
