import type { QualitySample } from "./calls"

export type QualityLevel = "good" | "fair" | "poor"

// The simplified E-model of ITU-T G.107, with the default rating of a connection with no impairment.
const BASE_RATING = 93.2
const CODEC_DELAY_MS = 20
const DELAY_THRESHOLD_MS = 177.3
/** Bpl of G.711 with loss concealment (ITU-T G.113). The carrier's leg limits every call to it. */
const PACKET_LOSS_ROBUSTNESS = 25.1

const MIN_GOOD_MOS = 4
const MIN_FAIR_MOS = 3.6

/** Estimates the mean opinion score, from 1 to about 4.4, rounded to two decimal places. */
export function calculateMos({ roundTripMs, jitterMs, lossRatio }: QualitySample): number {
  // A jitter buffer holds about twice the jitter.
  const oneWayDelayMs = roundTripMs / 2 + 2 * jitterMs + CODEC_DELAY_MS
  const delayImpairment =
    0.024 * oneWayDelayMs + 0.11 * Math.max(0, oneWayDelayMs - DELAY_THRESHOLD_MS)
  const lossPercent = lossRatio * 100
  const lossImpairment = (95 * lossPercent) / (lossPercent + PACKET_LOSS_ROBUSTNESS)

  const rating = Math.max(0, BASE_RATING - delayImpairment - lossImpairment)
  const mos = 1 + 0.035 * rating + 7e-6 * rating * (rating - 60) * (100 - rating)
  return roundMos(Math.max(1, mos))
}

export function roundMos(mos: number): number {
  return Math.round(mos * 100) / 100
}

export function getQualityLevel(mos: number): QualityLevel {
  if (mos >= MIN_GOOD_MOS) return "good"
  return mos >= MIN_FAIR_MOS ? "fair" : "poor"
}
