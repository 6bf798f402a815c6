import { randomBytes } from "node:crypto"

import {
  type RtcpPacket,
  RtcpPacketConverter,
  RtcpReceiverInfo,
  RtcpRrPacket,
  RtcpSenderInfo,
  RtcpSourceDescriptionPacket,
  RtcpSrPacket,
  SourceDescriptionChunk,
  SourceDescriptionItem,
} from "werift-rtp"

import type { ReceptionReport } from "./receptionStatistics"
import type { SenderStatistics } from "./rtpSender"

const CNAME_ITEM_TYPE = 1
const NTP_EPOCH_MS = Date.UTC(1900, 0, 1)
const DELAY_UNITS_PER_MS = 65536 / 1000

/** Writes the reports from which the peer learns its loss, jitter and round-trip time. */
export class RtcpReporter {
  readonly cname = randomBytes(12).toString("base64url")
  private lastSenderReport: { ssrc: number; ntpTimestamp: bigint; receivedAtMs: number } | undefined

  constructor(private readonly ssrc: number) {}

  /** Returns the loss that the peer reports for our stream, or null if `datagram` has no report. */
  readReport(datagram: Buffer): { lossPercent: number } | null {
    const report = parseRtcpPackets(datagram).find(
      (packet) => packet instanceof RtcpSrPacket || packet instanceof RtcpRrPacket,
    )
    if (!report) return null
    if (report instanceof RtcpSrPacket) {
      const { ntpTimestamp } = report.senderInfo
      this.lastSenderReport = { ssrc: report.ssrc, ntpTimestamp, receivedAtMs: performance.now() }
    }
    const fractionLost = report.reports.find(({ ssrc }) => ssrc === this.ssrc)?.fractionLost ?? 0
    return { lossPercent: (100 * fractionLost) / 256 }
  }

  buildReport(sent: SenderStatistics, received: ReceptionReport | undefined): Buffer {
    const senderReport = new RtcpSrPacket({
      ssrc: this.ssrc,
      senderInfo: new RtcpSenderInfo({ ...sent, ntpTimestamp: getNtpTimestamp() }),
      reports: received ? [this.buildReportBlock(received)] : [],
    })
    const items = [new SourceDescriptionItem({ type: CNAME_ITEM_TYPE, text: this.cname })]
    const description = new RtcpSourceDescriptionPacket({
      chunks: [new SourceDescriptionChunk({ source: this.ssrc, items })],
    })
    return Buffer.concat([senderReport.serialize(), description.serialize()])
  }

  private buildReportBlock(received: ReceptionReport): RtcpReceiverInfo {
    if (this.lastSenderReport?.ssrc !== received.ssrc) {
      return new RtcpReceiverInfo({ ...received, lsr: 0, dlsr: 0 })
    }
    const { ntpTimestamp, receivedAtMs } = this.lastSenderReport
    return new RtcpReceiverInfo({
      ...received,
      lsr: Number(BigInt.asUintN(32, ntpTimestamp >> 16n)),
      dlsr: ((performance.now() - receivedAtMs) * DELAY_UNITS_PER_MS) >>> 0,
    })
  }
}

function parseRtcpPackets(datagram: Buffer): RtcpPacket[] {
  try {
    return RtcpPacketConverter.deSerialize(datagram)
  } catch {
    return []
  }
}

/** Seconds since 1900 in 32.32 fixed point, from a clock that never steps. */
function getNtpTimestamp(): bigint {
  const elapsedMs = Math.round(performance.timeOrigin + performance.now() - NTP_EPOCH_MS)
  return BigInt.asUintN(64, (BigInt(elapsedMs) << 32n) / 1000n)
}
