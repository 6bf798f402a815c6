import fc from "fast-check"
import { expect, test } from "vitest"

import { buildSegmentPdus, parseSegmentPdu } from "./segmentPdu"
import { decodeSegments } from "./textEncoding"

const PROPERTY_OPTIONS = { seed: 2775, numRuns: 300 }
const GSM_CHARACTERS = [..."@£$¥èÇ\nØ\r_ΔΛΞÆß !\"#¤%&'()*+,-./09:;<=>?¡AZÄ§¿aezäà\f^{}\\[~]|€"]

const bodyArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...GSM_CHARACTERS), maxLength: 800, size: "max" }),
  fc.string({ unit: "grapheme", maxLength: 400, size: "max" }),
)
const buildPdus = (body: string) =>
  buildSegmentPdus({ from: "+442079460100", to: "61016", body }, 9)
const decodePdus = (pdus) => decodeSegments(pdus.map(parseSegmentPdu))

test("any text survives splitting and joining", () => {
  fc.assert(
    fc.property(bodyArbitrary, (body) => decodePdus(buildPdus(body)) === body),
    PROPERTY_OPTIONS,
  )
})

test("every segment fits in 140 octets on the air", () => {
  fc.assert(
    fc.property(bodyArbitrary, (body) =>
      buildPdus(body)
        .map(parseSegmentPdu)
        .every(({ encoding, payload, concatenation }) => {
          const payloadBitCount = payload.length * (encoding === "gsm" ? 7 : 8)
          return (concatenation ? 48 : 0) + payloadBitCount <= 140 * 8
        }),
    ),
    PROPERTY_OPTIONS,
  )
})

test("any bytes decode to text that PostgreSQL can store", () => {
  const octet = fc.oneof(fc.nat(255), fc.nat(8))
  const pduArbitrary = fc.record({
    esm_class: fc.nat(255),
    data_coding: octet,
    short_message: fc
      .array(octet, { maxLength: 40, size: "max" })
      .map((bytes) => Buffer.from(bytes)),
  })
  fc.assert(
    fc.property(pduArbitrary, (pdu) => !/[\0\p{Surrogate}]/u.test(decodePdus([pdu]))),
    { ...PROPERTY_OPTIONS, numRuns: 3000 },
  )
})

test("joins an emoji that straddles two segments", () => {
  const pdus = ["0041d83d", "de000042"].map((hex) => ({
    data_coding: 8,
    short_message: Buffer.from(hex, "hex"),
  }))

  expect(decodePdus(pdus)).toBe("A😀B")
})

test.for([
  [0x00, "0011021b65", "@_$€"],
  [0x01, "405f24", "@_$"],
  [0x03, "e9a3", "é£"],
  [0x06, "b4d0", "Да"],
  [0x08, "0142", "ł"],
  [0x18, "0142", "ł"],
  [0xf1, "0011", "@_"],
] as const)("decodes data_coding %i", ([dataCoding, hex, expected]) => {
  expect(decodePdus([{ data_coding: dataCoding, short_message: Buffer.from(hex, "hex") }])).toBe(
    expected,
  )
})

test("applies a national language table", () => {
  expect(decodePdus([{ esm_class: 0x40, short_message: Buffer.from("032501011c", "hex") }])).toBe(
    "Ş",
  )
})

test("reads the text from message_payload", () => {
  expect(
    decodePdus([{ short_message: Buffer.alloc(0), message_payload: Buffer.from("Hello") }]),
  ).toBe("Hello")
})

test.for([
  {
    name: "a 16-bit header",
    esm_class: 0x40,
    short_message: Buffer.from("0608041234030241", "hex"),
  },
  {
    name: "the sar parameters",
    sar_msg_ref_num: 0x1234,
    sar_total_segments: 3,
    sar_segment_seqnum: 2,
  },
])("reads a segment's position from $name", (pdu) => {
  expect(parseSegmentPdu(pdu).concatenation).toEqual({
    reference: 0x1234,
    segmentCount: 3,
    sequence: 2,
  })
})

test("treats a segment with an impossible position as a whole message", () => {
  const pdu = { esm_class: 0x40, short_message: Buffer.from("05000301020341", "hex") }

  expect(parseSegmentPdu(pdu).concatenation).toBeNull()
})
