import type { RemoteInfo } from "node:dgram"

import type { CarrierEncryption } from "../media.types"
import { type RtpPacket, serializeRtpPacket } from "../rtp/rtpPacket"
import type { SocketPair } from "../rtp/socketPair"
import type { RemoteTransport } from "./remoteDescription"
import { generateSrtpKey, SrtpDecryptor, SrtpEncryptor } from "./srtp"

/** Indexes into the socket pair. */
const RTP = 0
const RTCP = 1

/**
 * Exchanges (S)RTP with the address in the carrier's SDP, and never learns another from traffic.
 */
export class CarrierTransport {
  readonly localPort: number
  private readonly encryptor: SrtpEncryptor | undefined
  private decryptor: SrtpDecryptor | undefined
  private remote: RemoteTransport | null = null

  constructor(
    private readonly sockets: SocketPair,
    encryption: CarrierEncryption,
    private readonly onDatagram: (plaintext: Buffer) => void,
  ) {
    this.localPort = sockets[RTP].address().port
    this.encryptor = encryption === "srtp" ? new SrtpEncryptor(generateSrtpKey()) : undefined
    for (const socket of sockets) {
      socket.on("message", (datagram, source) => this.receiveDatagram(datagram, source))
    }
  }

  get localSrtpKey(): string | undefined {
    return this.encryptor?.key
  }

  /** Null stops traffic in both directions. */
  setRemote(remote: RemoteTransport | null): void {
    this.remote = remote
    // An unchanged key keeps its rollover count and replay window.
    if (remote?.srtpKey && remote.srtpKey !== this.decryptor?.key) {
      this.decryptor = new SrtpDecryptor(remote.srtpKey)
    }
  }

  sendRtp(packet: RtpPacket): void {
    if (!this.remote) return
    const datagram = this.encryptor ? this.encryptor.encryptRtp(packet) : serializeRtpPacket(packet)
    this.sockets[RTP].send(datagram, this.remote.rtpPort, this.remote.address)
  }

  sendRtcp(plaintext: Buffer): void {
    if (!this.remote) return
    const datagram = this.encryptor ? this.encryptor.encryptRtcp(plaintext) : plaintext
    this.sockets[RTCP].send(datagram, this.remote.rtcpPort, this.remote.address)
  }

  private receiveDatagram(datagram: Buffer, { address, port }: RemoteInfo): void {
    if (address !== this.remote?.address) return
    if (port !== this.remote.rtpPort && port !== this.remote.rtcpPort) return
    const plaintext = this.encryptor ? this.decryptor?.decrypt(datagram) : datagram
    if (plaintext) this.onDatagram(plaintext)
  }
}
