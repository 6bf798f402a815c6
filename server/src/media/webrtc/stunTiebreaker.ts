import { createHmac, timingSafeEqual } from "node:crypto"
import { crc32 } from "node:zlib"

const HEADER_BYTES = 20
const LENGTH_OFFSET = 2
const ATTRIBUTE_HEADER_BYTES = 4
const BINDING_REQUEST = 0x0001
const FINGERPRINT_MASK = 0x5354554e

const ICE_CONTROLLING = { type: 0x802a, length: 8 }
const MESSAGE_INTEGRITY = { type: 0x0008, length: 20 }
const FINGERPRINT = { type: 0x8028, length: 4 }

interface Attribute {
  /** Of the attribute's header. */
  offset: number
  /** A view into the message. */
  value: Buffer
}

/**
 * If `datagram` is a STUN binding request (RFC 8489), signed with `password`, whose ICE tiebreaker
 * is 0, returns it signed again with the tiebreaker 1. Otherwise returns null.
 */
export function replaceZeroTiebreaker(datagram: Buffer, password: string): Buffer | null {
  if (datagram.length < HEADER_BYTES || datagram.readUInt16BE(0) !== BINDING_REQUEST) return null
  const message = Buffer.from(datagram)
  const tiebreaker = findAttribute(message, ICE_CONTROLLING)
  const integrity = findAttribute(message, MESSAGE_INTEGRITY)
  const fingerprint = findAttribute(message, FINGERPRINT)
  if (tiebreaker?.value.readBigUInt64BE() !== 0n || !integrity || !fingerprint) return null
  if (!timingSafeEqual(integrity.value, signMessage(message, integrity, password))) return null

  tiebreaker.value.writeBigUInt64BE(1n)
  integrity.value.set(signMessage(message, integrity, password))
  fingerprint.value.writeInt32BE(crc32(message.subarray(0, fingerprint.offset)) ^ FINGERPRINT_MASK)
  return message
}

function findAttribute(
  message: Buffer,
  expected: { type: number; length: number },
): Attribute | null {
  let offset = HEADER_BYTES
  while (offset + ATTRIBUTE_HEADER_BYTES + expected.length <= message.length) {
    const length = message.readUInt16BE(offset + LENGTH_OFFSET)
    const valueOffset = offset + ATTRIBUTE_HEADER_BYTES
    if (message.readUInt16BE(offset) === expected.type && length === expected.length) {
      return { offset, value: message.subarray(valueOffset, valueOffset + length) }
    }
    offset = valueOffset + 4 * Math.ceil(length / 4)
  }
  return null
}

/** The signature covers what precedes it, with the length of a message that ends after it. */
function signMessage(message: Buffer, integrity: Attribute, password: string): Buffer {
  const signedBytes = Buffer.from(message.subarray(0, integrity.offset))
  const integrityEnd = integrity.offset + ATTRIBUTE_HEADER_BYTES + MESSAGE_INTEGRITY.length
  signedBytes.writeUInt16BE(integrityEnd - HEADER_BYTES, LENGTH_OFFSET)
  return createHmac("sha1", password).update(signedBytes).digest()
}
