import { randomInt } from "node:crypto"

import { isRtcp } from "werift-rtp"

import { FRAME_MS } from "../audio/pcm"
import { RtcpReporter } from "./rtcpReporter"
import { parseRtpPacket, type RtpPacket } from "./rtpPacket"
import { RtpReceiver, type RtpReceiverEvents } from "./rtpReceiver"
import { RtpSender, type SendFormat } from "./rtpSender"

const MAX_DATAGRAM_BYTES = 1500
/** 250 packets a second: five times the usual rate. */
const PACKET_ALLOWANCE_PER_TICK = 5
/** Admits the backlog of a link that stalled for ten seconds. */
export const MAX_PACKET_BURST = 500

interface RtpStreamOptions extends RtpReceiverEvents {
  format: SendFormat
  reportIntervalMs: number
  sendRtp: (packet: RtpPacket) => void
  sendRtcp: (datagram: Buffer) => void
  /** A well-formed RTP or RTCP packet arrived. */
  onActivity: () => void
  onReport: (report: { lossPercent: number }) => void
}

/** Both directions of an audio stream with their RTCP, on any transport. */
export class RtpStream {
  readonly sender: RtpSender
  readonly receiver: RtpReceiver
  readonly reporter: RtcpReporter
  private msUntilReport: number
  private packetAllowance = MAX_PACKET_BURST

  constructor(private readonly options: RtpStreamOptions) {
    this.sender = new RtpSender(options.format, options.sendRtp)
    this.receiver = new RtpReceiver(options)
    this.receiver.codecsByPayloadType = new Map([
      [options.format.payloadType, options.format.codec],
    ])
    this.reporter = new RtcpReporter(this.sender.ssrc)
    // Spreads the reports of streams that start together.
    this.msUntilReport = randomInt(options.reportIntervalMs)
  }

  /**
   * Takes decrypted RTP or RTCP. Anything malformed, oversized or over the rate limit is dropped.
   */
  receiveDatagram(datagram: Buffer): void {
    if (datagram.length > MAX_DATAGRAM_BYTES || this.packetAllowance === 0) return
    this.packetAllowance--
    if (isRtcp(datagram)) this.receiveRtcp(datagram)
    else this.receiveRtp(datagram)
  }

  tick(): void {
    this.packetAllowance = Math.min(
      MAX_PACKET_BURST,
      this.packetAllowance + PACKET_ALLOWANCE_PER_TICK,
    )
    this.msUntilReport -= FRAME_MS
    if (this.msUntilReport > 0) return
    this.msUntilReport = this.options.reportIntervalMs
    this.options.sendRtcp(
      this.reporter.buildReport(this.sender.getStatistics(), this.receiver.takeReport()),
    )
  }

  private receiveRtp(datagram: Buffer): void {
    const packet = parseRtpPacket(datagram)
    if (!packet) return
    this.receiver.receivePacket(packet)
    this.options.onActivity()
  }

  private receiveRtcp(datagram: Buffer): void {
    const report = this.reporter.readReport(datagram)
    if (!report) return
    this.options.onReport(report)
    this.options.onActivity()
  }
}
