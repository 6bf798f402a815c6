import { type AudioHandler, convertMsToSamples, isQuiet } from "../audio/pcm"
import type { Codec } from "../codecs/codec.types"
import { type ReceptionReport, ReceptionStatistics } from "./receptionStatistics"
import { ReorderBuffer } from "./reorderBuffer"
import { type RtpPacket, subtractTimestamps } from "./rtpPacket"

const COMFORT_NOISE_PAYLOAD_TYPE = 13
/** A longer loss is passed on as a gap. */
const MAX_CONCEALED_SAMPLES = convertMsToSamples(120)

export interface RtpReceiverEvents {
  onAudio: AudioHandler
  /** A packet, in sequence order, whose payload type has no codec. */
  onOtherPacket?: (packet: RtpPacket) => void
}

/** Turns incoming RTP into PCM: in order, without repeats, and with short losses concealed. */
export class RtpReceiver {
  codecsByPayloadType: ReadonlyMap<number, Codec> = new Map()
  /** The latest audio was quiet or comfort noise, as it is before a sender suppresses silence. */
  isSilent = false

  private readonly reorderBuffer = new ReorderBuffer((packet, followsLoss) =>
    this.handleOrderedPacket(packet, followsLoss),
  )
  private statistics: ReceptionStatistics | null = null
  private expectedTimestamp: number | null = null

  constructor(private readonly events: RtpReceiverEvents) {}

  receivePacket(packet: RtpPacket): void {
    if (this.statistics?.ssrc !== packet.ssrc) {
      this.statistics = new ReceptionStatistics(packet.ssrc, packet.sequenceNumber)
      this.reorderBuffer.reset()
      this.expectedTimestamp = null
    }
    this.statistics.countPacket(packet.sequenceNumber)
    const codec = this.codecsByPayloadType.get(packet.payloadType)
    if (codec) {
      const arrivalTime = convertMsToSamples(performance.now()) * codec.timestampScale
      this.statistics.measureJitter(packet.timestamp, arrivalTime)
    }
    this.reorderBuffer.addPacket(packet)
  }

  takeReport(): ReceptionReport | undefined {
    return this.statistics?.takeReport()
  }

  close(): void {
    this.reorderBuffer.reset()
  }

  private handleOrderedPacket(packet: RtpPacket, followsLoss: boolean): void {
    if (packet.payload.length === 0) return
    const codec = this.codecsByPayloadType.get(packet.payloadType)
    if (codec) this.decodePacket(codec, packet, followsLoss)
    else if (packet.payloadType === COMFORT_NOISE_PAYLOAD_TYPE) this.isSilent = true
    else this.events.onOtherPacket?.(packet)
  }

  private decodePacket(
    codec: Codec,
    { timestamp, payload }: RtpPacket,
    followsLoss: boolean,
  ): void {
    const missingSampleCount =
      this.expectedTimestamp === null
        ? Infinity
        : Math.round(subtractTimestamps(timestamp, this.expectedTimestamp) / codec.timestampScale)
    const isConcealable =
      followsLoss && missingSampleCount > 0 && missingSampleCount <= MAX_CONCEALED_SAMPLES
    const concealedSamples = isConcealable ? codec.concealLoss(missingSampleCount, payload) : null
    if (concealedSamples) this.events.onAudio({ samples: concealedSamples, followsGap: false })

    const samples = codec.decode(payload)
    if (!samples) return
    this.expectedTimestamp = timestamp + samples.length * codec.timestampScale
    this.events.onAudio({ samples, followsGap: missingSampleCount !== 0 && !concealedSamples })
    this.isSilent = isQuiet(samples)
  }
}
