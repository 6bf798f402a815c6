import { type AudioChunk, FRAME_MS } from "../audio/pcm"
import { G711Codec } from "../codecs/g711"
import { G711_FORMATS } from "../codecs/sdpFormats"
import type { Endpoint, LegEvents } from "../engine/endpoint.types"
import { LegSink } from "../engine/legSink"
import { MediaTimeout } from "../engine/mediaTimeout"
import type { CarrierEncryption, MediaSettings } from "../media.types"
import type { RtpPacket } from "../rtp/rtpPacket"
import { RtpStream } from "../rtp/rtpStream"
import { bindSocketPair } from "../rtp/socketPair"
import { getAnnouncedAddress } from "./announcedAddress"
import { CarrierTransport } from "./carrierTransport"
import { DtmfReceiver, DtmfSender } from "./dtmf"
import { DEFAULT_DTMF_FORMAT, LocalDescriptionWriter } from "./localDescription"
import { parseRemoteDescription, type RemoteDescription } from "./remoteDescription"

const REPORT_INTERVAL_MS = 5000
/** During suppressed silence only RTCP arrives, and one lost report must not end the call. */
const SILENCE_TIMEOUT_FACTOR = 3

/** The leg to a carrier: G.711 over RTP or SDES-SRTP. */
export class CarrierEndpoint implements Endpoint {
  readonly sink = new LegSink((chunk) => this.sendAudio(chunk))
  readonly dtmfSender: DtmfSender
  /** No packet has arrived since `onIdle` ran. */
  isIdle = false
  private readonly mediaTimeout: MediaTimeout
  private readonly idleTimeout: MediaTimeout
  private readonly dtmfReceiver: DtmfReceiver
  private readonly stream: RtpStream
  private readonly closing = new AbortController()
  private descriptionWriter: Promise<LocalDescriptionWriter> | undefined
  private transport: CarrierTransport | undefined
  private remote: RemoteDescription | undefined
  private hasReceivedRtcp = false

  constructor(
    private readonly settings: MediaSettings,
    private readonly encryption: CarrierEncryption,
    events: LegEvents & { onIdle: () => void; onDtmf: (digit: string) => void },
  ) {
    const { name, payloadType } = G711_FORMATS[0]
    this.mediaTimeout = new MediaTimeout(settings.mediaTimeoutMs, events.onMediaTimeout)
    this.idleTimeout = new MediaTimeout(SILENCE_TIMEOUT_FACTOR * settings.mediaTimeoutMs, () => {
      this.idleTimeout.reset()
      this.isIdle = true
      events.onIdle()
    })
    this.stream = new RtpStream({
      format: { codec: new G711Codec(name), payloadType, packetMs: FRAME_MS },
      reportIntervalMs: REPORT_INTERVAL_MS,
      sendRtp: (packet) => this.transport?.sendRtp(packet),
      sendRtcp: (datagram) => this.transport?.sendRtcp(datagram),
      onAudio: events.onAudio,
      onOtherPacket: (packet) => this.receiveEvent(packet),
      onActivity: () => {
        this.mediaTimeout.reset()
        this.idleTimeout.reset()
        this.isIdle = false
      },
      onReport: () => (this.hasReceivedRtcp = true),
    })
    this.dtmfSender = new DtmfSender(this.stream.sender)
    this.dtmfReceiver = new DtmfReceiver(events.onDtmf)
  }

  async createOffer(): Promise<string> {
    return (await this.getDescriptionWriter()).writeOffer(this.remote)
  }

  async acceptAnswer(sdpAnswer: string): Promise<void> {
    await this.getDescriptionWriter()
    this.applyRemoteDescription(sdpAnswer)
  }

  async answerOffer(sdpOffer: string): Promise<string> {
    const writer = await this.getDescriptionWriter()
    return writer.writeAnswer(this.applyRemoteDescription(sdpOffer))
  }

  startMediaTimeout(): void {
    this.mediaTimeout.start()
    this.idleTimeout.start()
  }

  tick(): void {
    this.sink.tick()
    if (this.isRemoteReceiving) this.dtmfSender.tick()
    this.stream.tick()
    this.tickMediaTimeout()
    this.idleTimeout.tick()
  }

  close(): void {
    this.closing.abort()
    this.stream.receiver.close()
  }

  private get isRemoteReceiving(): boolean {
    if (!this.remote?.transport) return false
    return this.remote.direction === "sendrecv" || this.remote.direction === "recvonly"
  }

  private tickMediaTimeout(): void {
    const isHeld = this.remote && (this.remote.direction !== "sendrecv" || !this.remote.transport)
    const { isSilent } = this.stream.receiver
    // A carrier that suppresses silence and has no RTCP sends nothing until the customer speaks.
    if (isHeld || (isSilent && !this.hasReceivedRtcp)) this.mediaTimeout.reset()
    else this.mediaTimeout.tick(isSilent ? SILENCE_TIMEOUT_FACTOR : 1)
  }

  /** The first negotiation binds the leg's ports. */
  private getDescriptionWriter(): Promise<LocalDescriptionWriter> {
    this.descriptionWriter ??= this.openTransport()
    return this.descriptionWriter
  }

  private async openTransport(): Promise<LocalDescriptionWriter> {
    const sockets = await bindSocketPair(this.settings, this.closing.signal)
    this.transport = new CarrierTransport(sockets, this.encryption, (datagram) =>
      this.stream.receiveDatagram(datagram),
    )
    return new LocalDescriptionWriter({
      address: getAnnouncedAddress(this.settings),
      port: this.transport.localPort,
      srtpKey: this.transport.localSrtpKey,
    })
  }

  private applyRemoteDescription(sdp: string): RemoteDescription {
    const remote = parseRemoteDescription(sdp, this.encryption, this.settings)
    const { audioFormats, packetMs } = remote
    const { name, payloadType } = audioFormats[0]
    this.stream.sender.setFormat({ codec: new G711Codec(name), payloadType, packetMs })
    this.stream.receiver.codecsByPayloadType = new Map(
      audioFormats.map((format) => [format.payloadType, new G711Codec(format.name)]),
    )
    this.dtmfSender.eventPayloadType = remote.dtmfFormat?.payloadType
    this.transport?.setRemote(remote.transport)
    // The media may have moved to a gateway that sends no RTCP.
    this.hasReceivedRtcp = false
    this.remote = remote
    return remote
  }

  private sendAudio(chunk: AudioChunk): void {
    if (!this.isRemoteReceiving) this.stream.sender.markGap()
    else if (!this.dtmfSender.isSending) this.stream.sender.sendAudio(chunk)
  }

  /** A carrier that answers with another payload type than we offered may send with either. */
  private receiveEvent(packet: RtpPacket): void {
    const payloadTypes = [this.remote?.dtmfFormat?.payloadType, DEFAULT_DTMF_FORMAT.payloadType]
    if (payloadTypes.includes(packet.payloadType)) this.dtmfReceiver.receivePacket(packet)
  }
}
