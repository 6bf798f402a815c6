import { randomBytes } from "node:crypto"
import { createSocket, type Socket } from "node:dgram"
import { once } from "node:events"

import { parse } from "sdp-transform"
import { isRtcp, ProtectionProfileAes128CmHmacSha1_80, RtpPacket, SrtpSession } from "werift-rtp"

import type { G711CodecName } from "../../../server/src/media/codecs/codec.types"
import { G711Codec } from "../../../server/src/media/codecs/g711"
import type { CarrierEncryption } from "../../../server/src/media/media.types"
import { TonePhone } from "./tonePhone"

const HOST = "127.0.0.1"
const DIGITS_BY_EVENT_CODE = "0123456789*#ABCD"

export interface RtpPhoneOptions {
  toneHz: number
  encryption?: CarrierEncryption
  codec?: G711CodecName
  packetMs?: number
  /** Null for a phone that has no telephone events. */
  dtmfPayloadType?: number | null
}

/** The media of a customer's phone, as a carrier presents it. Close it when the test ends. */
export class RtpPhone extends TonePhone {
  private readonly options: Required<Omit<RtpPhoneOptions, "packetMs">>
  private readonly srtpKey = randomBytes(30)
  private srtp: SrtpSession | undefined
  private remotePort = 0
  private sessionVersion = 0
  private isClosed = false

  constructor(
    private readonly socket: Socket,
    {
      toneHz,
      packetMs,
      encryption = "none",
      codec = "PCMU",
      dtmfPayloadType = 101,
    }: RtpPhoneOptions,
  ) {
    super(toneHz, packetMs)
    this.options = { toneHz, encryption, codec, dtmfPayloadType }
    socket.on("message", (datagram, { port }) => {
      if (port !== this.remotePort || isRtcp(datagram)) return
      this.receivePacket(RtpPacket.deSerialize(this.srtp?.decrypt(datagram) ?? datagram))
    })
  }

  /** The RFC 4733 events received so far, such as "112#". */
  get receivedDigits(): string {
    const events = this.receivedPackets
      .filter(({ header }) => header.payloadType === this.options.dtmfPayloadType)
      .map(({ header, payload }) => [header.timestamp, payload.readUInt8(0)] as const)
    return [...new Map(events).values()].map((code) => DIGITS_BY_EVENT_CODE[code]).join("")
  }

  createOffer(direction = "sendrecv"): string {
    const { codec, encryption, dtmfPayloadType } = this.options
    const { port } = this.socket.address()
    const protocol = encryption === "srtp" ? "RTP/SAVP" : "RTP/AVP"
    const lines = [
      "v=0",
      `o=- ${port} ${++this.sessionVersion} IN IP4 ${HOST}`,
      "s=-",
      `c=IN IP4 ${HOST}`,
      "t=0 0",
      `m=audio ${port} ${protocol} ${this.payloadType} ${dtmfPayloadType ?? ""}`.trim(),
      `a=rtcp:${port}`,
      `a=rtpmap:${this.payloadType} ${codec}/8000`,
      dtmfPayloadType && `a=rtpmap:${dtmfPayloadType} telephone-event/8000`,
      encryption === "srtp" &&
        `a=crypto:1 AES_CM_128_HMAC_SHA1_80 inline:${this.srtpKey.toString("base64")}`,
      `a=ptime:${this.packetMs}`,
      `a=${direction}`,
    ]
    return `${lines.filter(Boolean).join("\r\n")}\r\n`
  }

  acceptAnswer(sdp: string): void {
    const [audio] = parse(sdp).media
    if (!audio) throw new Error(`The description has no audio stream: ${sdp}`)
    this.remotePort = audio.port
    this.format = { codec: new G711Codec(this.options.codec), payloadType: this.payloadType }
    if (this.options.encryption === "none") return
    const remoteKey = Buffer.from(audio.crypto?.[0]?.config.replace("inline:", "") ?? "", "base64")
    this.srtp = createSrtpSession(this.srtpKey, remoteKey)
  }

  answerOffer(sdpOffer: string): string {
    this.acceptAnswer(sdpOffer)
    return this.createOffer()
  }

  /** Sends each digit as a start packet and three end packets. */
  sendDtmf(digits: string): void {
    const { timestamp } = this
    for (const [index, digit] of [...digits].entries()) {
      for (const flagsAndVolume of [0x0a, 0x8a, 0x8a, 0x8a]) {
        const payload = Buffer.of(DIGITS_BY_EVENT_CODE.indexOf(digit), flagsAndVolume, 0, 160)
        this.sendPayload(this.options.dtmfPayloadType ?? 0, timestamp + index, payload)
      }
    }
  }

  /** Sends bytes as they are, from the phone's own port. */
  sendDatagram(datagram: Uint8Array): void {
    this.socket.send(datagram, this.remotePort, HOST)
  }

  override close(): void {
    super.close()
    if (!this.isClosed) this.socket.close()
    this.isClosed = true
  }

  protected transmitPacket(packet: RtpPacket): void {
    this.sendDatagram(this.srtp?.encrypt(packet.payload, packet.header) ?? packet.serialize())
  }

  private get payloadType(): number {
    return this.options.codec === "PCMU" ? 0 : 8
  }
}

export async function startRtpPhone(options: RtpPhoneOptions): Promise<RtpPhone> {
  const socket = createSocket("udp4").bind(0, HOST)
  await once(socket, "listening")
  return new RtpPhone(socket, options)
}

/** Each key is a 16-byte master key followed by its salt. */
function createSrtpSession(localKey: Buffer, remoteKey: Buffer): SrtpSession {
  return new SrtpSession({
    profile: ProtectionProfileAes128CmHmacSha1_80,
    keys: {
      localMasterKey: localKey.subarray(0, 16),
      localMasterSalt: localKey.subarray(16),
      remoteMasterKey: remoteKey.subarray(0, 16),
      remoteMasterSalt: remoteKey.subarray(16),
    },
  })
}
