import fc from "fast-check"
import { beforeEach, expect, test, vi } from "vitest"
import { RtcpPacketConverter, RtcpReceiverInfo, RtcpSenderInfo, RtcpSrPacket } from "werift-rtp"

import { generateTone, measureTone, TONE_AMPLITUDE } from "../../../../test/support/audio/tones"
import { createCodec } from "../codecs/createCodec"
import { serializeRtpPacket } from "./rtpPacket"
import { MAX_PACKET_BURST, RtpStream } from "./rtpStream"

const PEER_SSRC = 77

beforeEach(() => {
  vi.useFakeTimers()
  return () => vi.useRealTimers()
})

async function createStream(codecName = "PCMU") {
  const peerCodec = await createCodec(codecName)
  const chunks = []
  const events = { sendRtp: vi.fn(), sendRtcp: vi.fn(), onActivity: vi.fn(), onReport: vi.fn() }
  const stream = new RtpStream({
    ...events,
    format: { codec: await createCodec(codecName), payloadType: 0, packetMs: 20 },
    reportIntervalMs: 20,
    onAudio: ({ samples, followsGap }) => chunks.push({ samples: samples.slice(), followsGap }),
  })

  /** Encodes the peer's packet number `index`, which by default holds frame number `index`. */
  function createDatagram(index, { frameIndex = index, toneHz = 830, ssrc = PEER_SSRC } = {}) {
    const startIndex = frameIndex * 160
    return serializeRtpPacket({
      ssrc,
      marker: false,
      payloadType: 0,
      sequenceNumber: index,
      timestamp: startIndex * peerCodec.timestampScale,
      payload: peerCodec.encode(generateTone(toneHz, 160, { startIndex })),
    })
  }

  function receiveAfter(delayMs, datagram) {
    vi.advanceTimersByTime(delayMs)
    stream.receiveDatagram(datagram)
  }

  function takeReport() {
    stream.tick()
    return RtcpPacketConverter.deSerialize(events.sendRtcp.mock.lastCall[0])[0]
  }

  const listSentPackets = () => events.sendRtp.mock.calls.map(([packet]) => packet)
  return { stream, chunks, events, createDatagram, receiveAfter, takeReport, listSentPackets }
}

function createSenderReport({ ntpTimestamp = 0n, reports = [] }) {
  const senderInfo = new RtcpSenderInfo({
    ntpTimestamp,
    rtpTimestamp: 0,
    packetCount: 0,
    octetCount: 0,
  })
  return new RtcpSrPacket({ ssrc: PEER_SSRC, senderInfo, reports }).serialize()
}

test.for(["PCMU", "opus"])(
  "keeps a tone whole through loss and jitter with %s",
  async (codecName) => {
    const { chunks, createDatagram, stream } = await createStream(codecName)
    const fates = fc.sample(fc.record({ percentile: fc.nat(99), delayMs: fc.nat(30) }), {
      seed: 8,
      numRuns: 500,
      unbiased: true,
    })

    for (const [index, { percentile, delayMs }] of fates.entries()) {
      const datagram = createDatagram(index)
      if (percentile >= 5 || index < 30)
        setTimeout(() => stream.receiveDatagram(datagram), 20 * index + delayMs)
    }
    vi.runAllTimers()

    expect(chunks).toHaveLength(fates.length)
    const levels = chunks.slice(30).map(({ samples }) => measureTone(samples, 830))
    expect(Math.min(...levels)).toBeGreaterThan(TONE_AMPLITUDE / 3)
  },
)

test("recovers a lost Opus packet from the FEC in the next", async () => {
  const { chunks, createDatagram, receiveAfter } = await createStream("opus")

  // The second tone starts in the lost packet, so extrapolation could not produce it.
  for (let index = 0; index < 25; index++) {
    const datagram = createDatagram(index, { toneHz: index < 20 ? 400 : 1250 })
    if (index !== 20) receiveAfter(20, datagram)
  }

  expect(chunks).toHaveLength(25)
  expect(measureTone(chunks[20].samples, 1250)).toBeGreaterThan(TONE_AMPLITUDE / 4)
})

test("passes a pause in the peer's audio on as a gap instead of concealing it", async () => {
  const { chunks, createDatagram, receiveAfter } = await createStream()

  receiveAfter(20, createDatagram(0))
  receiveAfter(20, createDatagram(1))
  receiveAfter(60, createDatagram(2, { frameIndex: 4 }))

  expect(chunks.map((chunk) => chunk.followsGap)).toEqual([true, false, true])
})

test("re-frames 30 ms chunks as 20 ms packets", async () => {
  const { stream, listSentPackets } = await createStream()

  stream.sender.sendAudio({ samples: new Int16Array(240), followsGap: false })
  stream.sender.sendAudio({ samples: new Int16Array(240), followsGap: false })

  const packets = listSentPackets()
  expect(packets.map(({ payload }) => payload.length)).toEqual([160, 160, 160])
  expect(packets.map(({ timestamp }) => timestamp - packets[0].timestamp)).toEqual([0, 160, 320])
})

test("starts a talkspurt whose timestamp accounts for a gap", async () => {
  const { stream, listSentPackets } = await createStream()

  stream.sender.sendAudio({ samples: new Int16Array(160), followsGap: false })
  vi.advanceTimersByTime(1000)
  stream.sender.sendAudio({ samples: new Int16Array(160), followsGap: true })

  const [first, second] = listSentPackets()
  expect(second).toMatchObject({
    marker: true,
    sequenceNumber: first.sequenceNumber + 1,
    timestamp: first.timestamp + 8000,
  })
})

test("reports the loss of each interval and the total", async () => {
  const { createDatagram, receiveAfter, takeReport } = await createStream()

  for (const index of [0, 1, 3]) receiveAfter(20, createDatagram(index))
  expect(takeReport().reports).toMatchObject([
    { ssrc: PEER_SSRC, fractionLost: 64, packetsLost: 1 },
  ])

  for (const index of [4, 5]) receiveAfter(20, createDatagram(index))
  expect(takeReport().reports).toMatchObject([
    { fractionLost: 0, packetsLost: 1, highestSequence: 5 },
  ])
})

test("reports jitter in timestamp units", async () => {
  const { createDatagram, receiveAfter, takeReport } = await createStream()

  for (let index = 0; index < 200; index++) receiveAfter(index % 2 ? 10 : 30, createDatagram(index))

  expect(takeReport().reports[0].jitter).toBe(80)
})

test("echoes the peer's sender report so that it can measure the round trip", async () => {
  const { createDatagram, receiveAfter, takeReport } = await createStream()
  receiveAfter(0, createDatagram(0))
  receiveAfter(0, createSenderReport({ ntpTimestamp: 0x1111_2222_3333_4444n }))

  vi.advanceTimersByTime(500)

  expect(takeReport().reports).toMatchObject([{ lsr: 0x2222_3333, dlsr: 0x8000 }])
})

test("passes on the loss that the peer reports", async () => {
  const { stream, events } = await createStream()
  const counters = { packetsLost: 0, highestSequence: 0, jitter: 0, lsr: 0, dlsr: 0 }
  const block = new RtcpReceiverInfo({ ...counters, ssrc: stream.sender.ssrc, fractionLost: 64 })

  stream.receiveDatagram(createSenderReport({ reports: [block] }))

  expect(events.onReport).toHaveBeenCalledExactlyOnceWith({ lossPercent: 25 })
})

test("drops a flood of packets", async () => {
  const { chunks, createDatagram, receiveAfter } = await createStream()

  for (let index = 0; index < 2 * MAX_PACKET_BURST; index++) receiveAfter(0, createDatagram(index))

  expect(chunks).toHaveLength(MAX_PACKET_BURST)
})

test.for(["PCMU", "opus"])("still decodes %s after any datagrams", async (codecName) => {
  const withFirstBytes = fc
    .tuple(fc.integer({ min: 0x80, max: 0xbf }), fc.constantFrom(0, 200, 201, 202, 205, 206))
    .chain((bytes) => fc.uint8Array({ size: "medium" }).map((rest) => Buffer.of(...bytes, ...rest)))
  const withValidHeader = fc
    .record({
      ssrc: fc.nat(1),
      marker: fc.boolean(),
      payloadType: fc.constantFrom(0, 0, 13, 101),
      sequenceNumber: fc.nat(8),
      timestamp: fc.oneof(
        fc.nat(2 ** 32 - 1),
        fc.nat(50).map((count) => count * 120),
      ),
      payload: fc.uint8Array({ maxLength: 1600, size: "max" }),
    })
    .map(serializeRtpPacket)

  await fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(withFirstBytes, withValidHeader)), async (datagrams) => {
      const { chunks, createDatagram, receiveAfter, takeReport } = await createStream(codecName)

      for (const datagram of datagrams) receiveAfter(30, datagram)
      takeReport()
      chunks.length = 0
      receiveAfter(0, createDatagram(0))

      expect(chunks.map(({ samples }) => samples.length)).toEqual([160])
    }),
    { seed: 4, numRuns: 200 },
  )
})
