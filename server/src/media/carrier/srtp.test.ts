import fc from "fast-check"
import { expect, test } from "vitest"
import { RtcpRrPacket } from "werift-rtp"

import { parseRtpPacket } from "../rtp/rtpPacket"
import { generateSrtpKey, SrtpDecryptor, SrtpEncryptor } from "./srtp"

const PAYLOAD = Buffer.from("twenty milliseconds of speech")

function createLink(packetCount, firstSequenceNumber = 0) {
  const encryptor = new SrtpEncryptor(generateSrtpKey())
  const fields = { marker: false, payloadType: 0, timestamp: 0, ssrc: 1, payload: PAYLOAD }
  const datagrams = Array.from({ length: packetCount }, (_, index) =>
    encryptor.encryptRtp({ ...fields, sequenceNumber: (firstSequenceNumber + index) & 0xffff }),
  )
  return { datagrams, encryptor, decryptor: new SrtpDecryptor(encryptor.key) }
}

test("hides the payload from all but the key's holder", () => {
  const { datagrams, decryptor } = createLink(1)

  expect(datagrams[0].includes(PAYLOAD)).toBe(false)
  expect(new SrtpDecryptor(generateSrtpKey()).decrypt(datagrams[0])).toBeNull()
  expect(parseRtpPacket(decryptor.decrypt(datagrams[0])).payload).toEqual(PAYLOAD)
})

test("accepts each packet once, in any order, across a wrap of the sequence number", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(19), { size: "medium" }), (laterIndexes) => {
      const { datagrams, decryptor } = createLink(20, 65_530)
      const indexes = [0, ...laterIndexes]

      const acceptedIndexes = indexes.filter((index) => decryptor.decrypt(datagrams[index]))

      expect(acceptedIndexes).toEqual([...new Set(indexes)])
    }),
    { seed: 5 },
  )
})

test("refuses a replay from before the window", () => {
  const { datagrams, decryptor } = createLink(300)
  datagrams.forEach((datagram) => decryptor.decrypt(datagram))

  expect(decryptor.decrypt(datagrams[0])).toBeNull()
})

test("resumes after an outage that spans a wrap of the sequence number", () => {
  const { datagrams, decryptor } = createLink(400, 65_336)
  decryptor.decrypt(datagrams[0])

  expect(parseRtpPacket(decryptor.decrypt(datagrams[399])).payload).toEqual(PAYLOAD)
})

test("refuses an altered or truncated packet without blocking the genuine one", () => {
  const { datagrams, decryptor } = createLink(1)
  const [datagram] = datagrams

  for (const offset of datagram.keys()) {
    expect(decryptor.decrypt(Buffer.from(datagram.with(offset, datagram[offset] ^ 1)))).toBeNull()
    expect(decryptor.decrypt(datagram.subarray(0, offset))).toBeNull()
  }

  expect(decryptor.decrypt(datagram)).not.toBeNull()
})

test("accepts an SRTCP packet once", () => {
  const { encryptor, decryptor } = createLink(0)
  const report = new RtcpRrPacket({ ssrc: 1 }).serialize()
  const datagram = encryptor.encryptRtcp(report)

  expect(decryptor.decrypt(datagram)).toEqual(report)
  expect(decryptor.decrypt(datagram)).toBeNull()
})
