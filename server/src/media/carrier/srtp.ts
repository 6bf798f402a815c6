import { randomBytes } from "node:crypto"

import {
  isRtcp,
  ProtectionProfileAes128CmHmacSha1_80,
  RtpHeader,
  SrtcpSession,
  SrtpSession,
} from "werift-rtp"

import { findPayloadOffset, type RtpPacket, subtractSequenceNumbers } from "../rtp/rtpPacket"
import { ReplayWindow } from "./replayWindow"

export const SRTP_SUITE = "AES_CM_128_HMAC_SHA1_80"

const KEY_BYTES = 16
const SALT_BYTES = 14
/** The encryption flag with the index, then the authentication tag. */
const SRTCP_TRAILER_BYTES = 14
const SRTCP_INDEX_MASK = 0x7fffffff
const MAX_SSRCS_PER_KEY = 256

/** Returns a master key and salt in base64, as SDES carries them. */
export function generateSrtpKey(): string {
  return randomBytes(KEY_BYTES + SALT_BYTES).toString("base64")
}

export class SrtpEncryptor {
  private readonly rtpSession: SrtpSession
  private readonly rtcpSession: SrtcpSession
  // Constructing a header costs more than encrypting a packet.
  private readonly header = new RtpHeader()

  constructor(readonly key: string) {
    this.rtpSession = new SrtpSession(buildSessionConfig(key))
    this.rtcpSession = new SrtcpSession(buildSessionConfig(key))
  }

  encryptRtp(packet: RtpPacket): Buffer {
    return this.rtpSession.encrypt(Buffer.from(packet.payload), Object.assign(this.header, packet))
  }

  encryptRtcp(datagram: Buffer): Buffer {
    return this.rtcpSession.encrypt(datagram)
  }
}

/**
 * Uses werift's cipher with our own packet indexes, because its sessions accept replays and lose
 * the rollover count when an outage spans a wrap of the sequence number.
 */
export class SrtpDecryptor {
  private readonly cipher: SrtpSession["remoteContext"]["cipher"]
  // Left to parse each header itself, the cipher takes twice as long.
  private readonly header = new RtpHeader()
  private readonly rtpWindows = new Map<number, ReplayWindow>()
  private readonly rtcpWindows = new Map<number, ReplayWindow>()

  constructor(readonly key: string) {
    this.cipher = new SrtpSession(buildSessionConfig(key)).remoteContext.cipher
  }

  /** Returns null for SRTP or SRTCP that is truncated, forged or replayed. */
  decrypt(datagram: Buffer): Buffer | null {
    try {
      return isRtcp(datagram) ? this.decryptRtcp(datagram) : this.decryptRtp(datagram)
    } catch {
      return null
    }
  }

  private decryptRtp(datagram: Buffer): Buffer | null {
    const payloadOffset = findPayloadOffset(datagram)
    if (payloadOffset === null) return null
    const sequenceNumber = datagram.readUInt16BE(2)
    const ssrc = datagram.readUInt32BE(8)
    const highestIndex = this.rtpWindows.get(ssrc)?.highestIndex ?? sequenceNumber
    const index = highestIndex + subtractSequenceNumbers(sequenceNumber, highestIndex)
    const header = Object.assign(this.header, { payloadOffset, sequenceNumber, ssrc })
    const [plaintext] = this.cipher.decryptRtp(datagram, Math.floor(index / 2 ** 16), header)
    return acceptIndex(this.rtpWindows, ssrc, index) ? plaintext : null
  }

  private decryptRtcp(datagram: Buffer): Buffer | null {
    const ssrc = datagram.readUInt32BE(4)
    const index = datagram.readUInt32BE(datagram.length - SRTCP_TRAILER_BYTES) & SRTCP_INDEX_MASK
    const [plaintext] = this.cipher.decryptRTCP(datagram)
    return acceptIndex(this.rtcpWindows, ssrc, index) ? plaintext : null
  }
}

/** Records the index of an authenticated packet. Returns false if the packet must be dropped. */
function acceptIndex(windows: Map<number, ReplayWindow>, ssrc: number, index: number): boolean {
  if (!windows.has(ssrc) && windows.size < MAX_SSRCS_PER_KEY) windows.set(ssrc, new ReplayWindow())
  const window = windows.get(ssrc)
  if (!window || window.isReplay(index)) return false
  window.addIndex(index)
  return true
}

/** werift's sessions are two-way. Ours are one-way, so that the peer can change its key alone. */
function buildSessionConfig(key: string): SrtpSession["config"] {
  const keyAndSalt = Buffer.from(key, "base64")
  const masterKey = keyAndSalt.subarray(0, KEY_BYTES)
  const masterSalt = keyAndSalt.subarray(KEY_BYTES)
  return {
    profile: ProtectionProfileAes128CmHmacSha1_80,
    keys: {
      localMasterKey: masterKey,
      localMasterSalt: masterSalt,
      remoteMasterKey: masterKey,
      remoteMasterSalt: masterSalt,
    },
  }
}
