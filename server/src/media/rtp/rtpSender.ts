import { randomInt } from "node:crypto"

import { type AudioChunk, convertMsToSamples } from "../audio/pcm"
import type { Codec } from "../codecs/codec.types"
import type { RtpPacket } from "./rtpPacket"

export interface SendFormat {
  codec: Codec
  payloadType: number
  packetMs: number
}

export interface SenderStatistics {
  rtpTimestamp: number
  packetCount: number
  octetCount: number
}

/**
 * Frames and encodes PCM as one RTP stream, whose numbering is independent of the audio's source.
 */
export class RtpSender {
  readonly ssrc = randomInt(1, 2 ** 32)
  // An SRTP receiver cannot follow a sequence that wraps before its first packet arrives.
  private sequenceNumber = randomInt(2 ** 15)
  private timestamp = randomInt(2 ** 30)
  private timestampSetAtMs = performance.now()
  private packetCount = 0
  private octetCount = 0
  private frame: Int16Array
  private frameLength = 0
  private followsGap = true

  constructor(
    private format: SendFormat,
    private readonly sendRtp: (packet: RtpPacket) => void,
  ) {
    this.frame = new Int16Array(convertMsToSamples(format.packetMs))
  }

  setFormat(format: SendFormat): void {
    if (format.packetMs !== this.format.packetMs) {
      this.frame = new Int16Array(convertMsToSamples(format.packetMs))
      this.markGap()
    }
    this.format = format
  }

  /**
   * The next packet starts a talkspurt, with a timestamp that accounts for the time that passed.
   */
  markGap(): void {
    this.followsGap = true
    this.frameLength = 0
  }

  sendAudio({ samples, followsGap }: AudioChunk): void {
    if (followsGap) this.markGap()
    if (this.frameLength === 0 && samples.length === this.frame.length)
      return this.sendFrame(samples)
    for (const sample of samples) {
      this.frame[this.frameLength++] = sample
      if (this.frameLength === this.frame.length) this.sendFrame(this.frame)
    }
  }

  /** All packets of one event carry the timestamp of its first (RFC 4733 section 2.5.1). */
  sendEvent(payloadType: number, payload: Uint8Array, isFirstPacket: boolean): void {
    this.markGap()
    if (isFirstPacket) this.advanceTimestamp()
    this.sendPacket(payloadType, payload, isFirstPacket)
  }

  getStatistics(): SenderStatistics {
    const elapsedUnits = this.countElapsedSamples() * this.format.codec.timestampScale
    return {
      rtpTimestamp: (this.timestamp + elapsedUnits) >>> 0,
      packetCount: this.packetCount >>> 0,
      octetCount: this.octetCount >>> 0,
    }
  }

  private sendFrame(samples: Int16Array): void {
    this.advanceTimestamp()
    this.sendPacket(this.format.payloadType, this.format.codec.encode(samples), this.followsGap)
    this.followsGap = false
    this.frameLength = 0
  }

  private advanceTimestamp(): void {
    const elapsedFrames = this.followsGap ? this.countElapsedSamples() / this.frame.length : 1
    const sampleCount = Math.max(1, Math.floor(elapsedFrames)) * this.frame.length
    this.timestamp = (this.timestamp + sampleCount * this.format.codec.timestampScale) >>> 0
    this.timestampSetAtMs = performance.now()
  }

  private countElapsedSamples(): number {
    return convertMsToSamples(performance.now() - this.timestampSetAtMs)
  }

  private sendPacket(payloadType: number, payload: Uint8Array, marker: boolean): void {
    this.sequenceNumber = (this.sequenceNumber + 1) & 0xffff
    this.packetCount++
    this.octetCount += payload.length
    const { sequenceNumber, timestamp, ssrc } = this
    this.sendRtp({ marker, payloadType, sequenceNumber, timestamp, ssrc, payload })
  }
}
