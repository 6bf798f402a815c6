import type { MediaStatistics } from "./callMedia.types"

/** The fields that we read from an `RTCStatsReport` entry. Times are in seconds. */
export interface StatisticsEntry {
  type: string
  id?: string
  packetsReceived?: number
  packetsLost?: number
  fractionLost?: number
  jitter?: number
  selectedCandidatePairId?: string
  responsesReceived?: number
  currentRoundTripTime?: number
}

/** Returns a function that summarises successive reports, taking the worse of the two directions. */
export function createStatisticsReader(): (entries: StatisticsEntry[]) => MediaStatistics {
  let previousTotals = { packetsReceived: 0, packetsLost: 0 }

  return (entries) => {
    const downlink = entries.find(({ type }) => type === "inbound-rtp")
    const uplink = entries.find(({ type }) => type === "remote-inbound-rtp")
    const transport = entries.find(({ type }) => type === "transport")
    const candidatePairs = entries.filter(({ type }) => type === "candidate-pair")
    const { packetsReceived = 0, packetsLost = 0 } = downlink ?? {}

    const receivedCount = Math.max(0, packetsReceived - previousTotals.packetsReceived)
    // `packetsLost` decreases when a packet that was counted as lost arrives late.
    const lostCount = Math.max(0, packetsLost - previousTotals.packetsLost)
    const downlinkLossRatio = lostCount === 0 ? 0 : lostCount / (lostCount + receivedCount)
    previousTotals = { packetsReceived, packetsLost }

    const responseCount = candidatePairs.reduce(
      (sum, pair) => sum + (pair.responsesReceived ?? 0),
      0,
    )
    const receivedPacketCount = packetsReceived + responseCount
    const selectedPair = candidatePairs.find(({ id }) => id === transport?.selectedCandidatePairId)
    const roundTripSec = selectedPair?.currentRoundTripTime
    if (roundTripSec === undefined) return { receivedPacketCount, quality: null }

    return {
      receivedPacketCount,
      quality: {
        roundTripMs: roundTripSec * 1000,
        jitterMs: Math.max(downlink?.jitter ?? 0, uplink?.jitter ?? 0) * 1000,
        lossRatio: Math.max(downlinkLossRatio, uplink?.fractionLost ?? 0),
      },
    }
  }
}
