import { createStatisticsReader } from "./mediaStatistics"

const selectedPair = {
  type: "candidate-pair",
  id: "wifi",
  nominated: true,
  currentRoundTripTime: 0.08,
  responsesReceived: 3,
}
const connection = [{ type: "transport", selectedCandidatePairId: selectedPair.id }, selectedPair]

test("has no quality before a round trip is measured", () => {
  expect(createStatisticsReader()([])).toEqual({ receivedPacketCount: 0, quality: null })
})

test("counts ICE responses as received packets, so silence is not media loss", () => {
  expect(createStatisticsReader()(connection).receivedPacketCount).toBe(3)
})

test("takes the round trip from the path in use when the phone has two networks", () => {
  const standbyPair = { ...selectedPair, id: "cellular", currentRoundTripTime: 0.9 }

  expect(createStatisticsReader()([standbyPair, ...connection]).quality?.roundTripMs).toBe(80)
})

test("measures loss since the previous reading", () => {
  const readStatistics = createStatisticsReader()
  readStatistics([...connection, { type: "inbound-rtp", packetsReceived: 1000, packetsLost: 0 }])

  const { quality } = readStatistics([
    ...connection,
    { type: "inbound-rtp", packetsReceived: 1090, packetsLost: 10 },
  ])

  expect(quality?.lossRatio).toBe(0.1)
})

test("reports no negative loss when late packets arrive", () => {
  const readStatistics = createStatisticsReader()
  readStatistics([...connection, { type: "inbound-rtp", packetsReceived: 90, packetsLost: 10 }])

  const { quality } = readStatistics([
    ...connection,
    { type: "inbound-rtp", packetsReceived: 195, packetsLost: 5 },
  ])

  expect(quality?.lossRatio).toBe(0)
})

test("takes the worse direction for jitter and for loss", () => {
  const { quality } = createStatisticsReader()([
    ...connection,
    { type: "inbound-rtp", packetsReceived: 100, packetsLost: 0, jitter: 0.03 },
    { type: "remote-inbound-rtp", fractionLost: 0.25, jitter: 0.01 },
  ])

  expect(quality).toEqual({ roundTripMs: 80, jitterMs: 30, lossRatio: 0.25 })
})
