import fc from "fast-check"
import { expect, test } from "vitest"
import { RtpHeader, RtpPacket } from "werift-rtp"

import { parseRtpPacket, serializeRtpPacket } from "./rtpPacket"

const uint32 = fc.nat(2 ** 32 - 1)
const anyPacket = fc.record({
  marker: fc.boolean(),
  payloadType: fc.nat(127),
  sequenceNumber: fc.nat(0xffff),
  timestamp: uint32,
  ssrc: uint32,
  payload: fc.uint8Array({ maxLength: 200 }).map((bytes) => Buffer.from(bytes)),
})

test("parses what it serializes", () => {
  fc.assert(
    fc.property(anyPacket, (packet) => {
      expect(parseRtpPacket(serializeRtpPacket(packet))).toEqual(packet)
    }),
    { seed: 1 },
  )
})

test("finds the payload behind contributing sources and a header extension", () => {
  fc.assert(
    fc.property(anyPacket, fc.array(uint32, { maxLength: 15 }), ({ payload, ...fields }, csrc) => {
      const extensions = [{ id: 1, payload: Buffer.of(1, 2, 3, 4, 5) }]
      const header = new RtpHeader({ ...fields, csrc, extension: true, extensions })

      expect(parseRtpPacket(new RtpPacket(header, payload).serialize())?.payload).toEqual(payload)
    }),
    { seed: 2 },
  )
})

test("removes padding", () => {
  const datagram = Buffer.concat([Buffer.of(0xa0), Buffer.alloc(11), Buffer.of(7, 8, 0, 0, 3)])

  expect(parseRtpPacket(datagram)?.payload).toEqual(Buffer.of(7, 8))
})

test.for([
  ["a truncated header", [0x80, 0, 0]],
  ["another version", [0x40, ...Array(20).fill(0)]],
  ["more contributing sources than bytes", [0x8f, ...Array(20).fill(0)]],
  ["an extension longer than the packet", [0x90, ...Array(20).fill(0xff)]],
  ["padding longer than the packet", [0xa0, ...Array(20).fill(0xff)]],
])("refuses %s", ([, bytes]) => {
  expect(parseRtpPacket(Buffer.from(bytes))).toBeNull()
})
