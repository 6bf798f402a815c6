import { MAX_SEQUENCE_JUMP } from "./reorderBuffer"
import { subtractSequenceNumbers, subtractTimestamps } from "./rtpPacket"

/** RFC 3550 appendix A.1: a longer forward jump is a restarted sequence, not loss. */
const MAX_DROPOUT = 3000
const MAX_PACKETS_LOST = 0x7fffff
const JITTER_GAIN = 1 / 16

export interface ReceptionReport {
  ssrc: number
  /** In 256ths, since the previous report. */
  fractionLost: number
  packetsLost: number
  highestSequence: number
  /** In RTP timestamp units. */
  jitter: number
}

/** Loss and jitter of one incoming SSRC, as RFC 3550 section 6.4.1 defines them. */
export class ReceptionStatistics {
  private expectedCount = 1
  private receivedCount = 0
  private previousReport = { expectedCount: 0, receivedCount: 0 }
  private previousTransit: number | null = null
  private jitter = 0

  constructor(
    readonly ssrc: number,
    private highestSequence: number,
  ) {}

  countPacket(sequenceNumber: number): void {
    const advance = subtractSequenceNumbers(sequenceNumber, this.highestSequence)
    this.receivedCount++
    if (advance > MAX_DROPOUT || advance < -MAX_SEQUENCE_JUMP) {
      this.highestSequence = sequenceNumber
      this.expectedCount++
    } else if (advance > 0) {
      this.highestSequence += advance
      this.expectedCount += advance
    }
  }

  /** Both parameters are in RTP timestamp units. */
  measureJitter(timestamp: number, arrivalTime: number): void {
    const transit = subtractTimestamps(arrivalTime, timestamp)
    const variation = Math.abs(subtractTimestamps(transit, this.previousTransit ?? transit))
    this.jitter += (variation - this.jitter) * JITTER_GAIN
    this.previousTransit = transit
  }

  /** Also starts the next reporting interval. */
  takeReport(): ReceptionReport {
    const { expectedCount, receivedCount } = this
    const expectedInInterval = expectedCount - this.previousReport.expectedCount
    const lostInInterval = expectedInInterval - (receivedCount - this.previousReport.receivedCount)
    this.previousReport = { expectedCount, receivedCount }
    return {
      ssrc: this.ssrc,
      fractionLost:
        lostInInterval > 0 ? Math.floor((256 * lostInInterval) / expectedInInterval) : 0,
      packetsLost: Math.max(0, Math.min(MAX_PACKETS_LOST, expectedCount - receivedCount)),
      highestSequence: this.highestSequence >>> 0,
      jitter: Math.round(this.jitter),
    }
  }
}
