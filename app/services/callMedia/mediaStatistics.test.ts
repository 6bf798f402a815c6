import { createStatisticsReader } from "./mediaStatistics"

const candidatePair = {
  type: "candidate-pair",
  nominated: true,
  currentRoundTripTime: 0.08,
  responsesReceived: 3,
}

test("has no quality before a round trip is measured", () => {
  expect(createStatisticsReader()([])).toEqual({ receivedPacketCount: 0, quality: null })
})

test("counts ICE responses as received packets, so silence is not media loss", () => {
  expect(createStatisticsReader()([candidatePair]).receivedPacketCount).toBe(3)
})

test("measures loss since the previous reading", () => {
  const readStatistics = createStatisticsReader()
  readStatistics([candidatePair, { type: "inbound-rtp", packetsReceived: 1000, packetsLost: 0 }])

  const { quality } = readStatistics([
    candidatePair,
    { type: "inbound-rtp", packetsReceived: 1090, packetsLost: 10 },
  ])

  expect(quality?.lossRatio).toBe(0.1)
})

test("reports no negative loss when late packets arrive", () => {
  const readStatistics = createStatisticsReader()
  readStatistics([candidatePair, { type: "inbound-rtp", packetsReceived: 90, packetsLost: 10 }])

  const { quality } = readStatistics([
    candidatePair,
    { type: "inbound-rtp", packetsReceived: 195, packetsLost: 5 },
  ])

  expect(quality?.lossRatio).toBe(0)
})

test("takes the worse direction for jitter and for loss", () => {
  const { quality } = createStatisticsReader()([
    candidatePair,
    { type: "inbound-rtp", packetsReceived: 100, packetsLost: 0, jitter: 0.03 },
    { type: "remote-inbound-rtp", fractionLost: 0.25, jitter: 0.01 },
  ])

  expect(quality).toEqual({ roundTripMs: 80, jitterMs: 30, lossRatio: 0.25 })
})
