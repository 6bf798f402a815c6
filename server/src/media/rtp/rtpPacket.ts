const HEADER_BYTES = 12
const WORD_BYTES = 4
const VERSION_MASK = 0xc0
const VERSION_2 = 0x80
const PADDING_FLAG = 0x20
const EXTENSION_FLAG = 0x10
const CSRC_COUNT_MASK = 0x0f
const MARKER_FLAG = 0x80
const PAYLOAD_TYPE_MASK = 0x7f

export interface RtpPacket {
  marker: boolean
  payloadType: number
  sequenceNumber: number
  timestamp: number
  ssrc: number
  payload: Uint8Array
}

/** Returns null unless `datagram` starts with a whole header (RFC 3550 section 5.1). */
export function findPayloadOffset(datagram: Buffer): number | null {
  if (datagram.length < HEADER_BYTES) return null
  const flags = datagram.readUInt8(0)
  if ((flags & VERSION_MASK) !== VERSION_2) return null

  let offset = HEADER_BYTES + (flags & CSRC_COUNT_MASK) * WORD_BYTES
  if (flags & EXTENSION_FLAG) {
    if (offset + WORD_BYTES > datagram.length) return null
    offset += (1 + datagram.readUInt16BE(offset + 2)) * WORD_BYTES
  }
  return offset <= datagram.length ? offset : null
}

/** Returns null if `datagram` is malformed. */
export function parseRtpPacket(datagram: Buffer): RtpPacket | null {
  const payloadStart = findPayloadOffset(datagram)
  if (payloadStart === null) return null
  const hasPadding = (datagram.readUInt8(0) & PADDING_FLAG) !== 0
  const payloadEnd = datagram.length - (hasPadding ? datagram.readUInt8(datagram.length - 1) : 0)
  if (payloadStart > payloadEnd) return null

  const markerAndType = datagram.readUInt8(1)
  return {
    marker: (markerAndType & MARKER_FLAG) !== 0,
    payloadType: markerAndType & PAYLOAD_TYPE_MASK,
    sequenceNumber: datagram.readUInt16BE(2),
    timestamp: datagram.readUInt32BE(4),
    ssrc: datagram.readUInt32BE(8),
    payload: datagram.subarray(payloadStart, payloadEnd),
  }
}

export function serializeRtpPacket(packet: RtpPacket): Buffer {
  const datagram = Buffer.allocUnsafe(HEADER_BYTES + packet.payload.length)
  datagram.writeUInt8(VERSION_2, 0)
  datagram.writeUInt8((packet.marker ? MARKER_FLAG : 0) | packet.payloadType, 1)
  datagram.writeUInt16BE(packet.sequenceNumber, 2)
  datagram.writeUInt32BE(packet.timestamp, 4)
  datagram.writeUInt32BE(packet.ssrc, 8)
  datagram.set(packet.payload, HEADER_BYTES)
  return datagram
}

/** The signed difference `left - right` of 16-bit counters that wrap. Higher bits are ignored. */
export function subtractSequenceNumbers(left: number, right: number): number {
  return ((left - right) << 16) >> 16
}

/** The signed difference `left - right` of 32-bit counters that wrap. */
export function subtractTimestamps(left: number, right: number): number {
  return (left - right) | 0
}
