import { type RtpPacket, subtractSequenceNumbers } from "./rtpPacket"

/** A gap shows when the following packet arrives, so a missing 20 ms packet may be 60 ms late. */
export const GAP_TIMEOUT_MS = 40
/** A larger jump in either direction is a restarted sequence, not reordering. */
export const MAX_SEQUENCE_JUMP = 100

interface WaitingPacket {
  packet: RtpPacket
  timeout: NodeJS.Timeout
}

/**
 * Releases packets in sequence order, once each. A packet waits only while one before it is
 * missing.
 */
export class ReorderBuffer {
  private nextSequenceNumber: number | null = null
  private readonly waitingPackets = new Map<number, WaitingPacket>()

  constructor(private readonly onPacket: (packet: RtpPacket, followsLoss: boolean) => void) {}

  addPacket(packet: RtpPacket): void {
    const { sequenceNumber } = packet
    const offset = subtractSequenceNumbers(
      sequenceNumber,
      this.nextSequenceNumber ?? sequenceNumber,
    )
    if (Math.abs(offset) > MAX_SEQUENCE_JUMP) {
      this.reset()
      this.releaseFrom(packet, false)
    } else if (offset === 0) {
      this.releaseFrom(packet, false)
    } else if (offset > 0 && !this.waitingPackets.has(sequenceNumber)) {
      const timeout = setTimeout(() => this.skipGapsBefore(sequenceNumber), GAP_TIMEOUT_MS)
      this.waitingPackets.set(sequenceNumber, { packet, timeout })
    }
  }

  /** Discards waiting packets, and accepts any sequence number next. */
  reset(): void {
    this.waitingPackets.forEach(({ timeout }) => clearTimeout(timeout))
    this.waitingPackets.clear()
    this.nextSequenceNumber = null
  }

  /** Releases `packet` and the waiting packets that directly follow it. */
  private releaseFrom(packet: RtpPacket, followsLoss: boolean): void {
    this.nextSequenceNumber = (packet.sequenceNumber + 1) & 0xffff
    this.onPacket(packet, followsLoss)
    this.releaseIfWaiting(this.nextSequenceNumber, false)
  }

  private releaseIfWaiting(sequenceNumber: number, followsLoss: boolean): void {
    const waitingPacket = this.waitingPackets.get(sequenceNumber)
    if (!waitingPacket) return
    clearTimeout(waitingPacket.timeout)
    this.waitingPackets.delete(sequenceNumber)
    this.releaseFrom(waitingPacket.packet, followsLoss)
  }

  private skipGapsBefore(expiredSequenceNumber: number): void {
    const dueSequenceNumbers = [...this.waitingPackets.keys()]
      .filter((each) => subtractSequenceNumbers(each, expiredSequenceNumber) <= 0)
      .sort(subtractSequenceNumbers)
    for (const sequenceNumber of dueSequenceNumbers) this.releaseIfWaiting(sequenceNumber, true)
  }
}
