import { parse } from "sdp-transform"
import { isRtcp, RtcpPacketConverter, RtcpSrPacket, RtpPacket } from "werift-rtp"

import { createCodec } from "../../../server/src/media/codecs/createCodec"
import { findFormats } from "../../../server/src/media/codecs/sdpFormats"
import { TonePhone } from "./tonePhone"
import { openWebRtcPeer, type WebRtcPeer } from "./webRtcPeer"

/** An agent's phone that plays a tone over WebRTC. Close it when the test ends. */
export class WebRtcPhone extends TonePhone {
  readonly receivedReports: RtcpSrPacket[] = []
  private peer: WebRtcPeer | undefined

  /** A second call drops the first connection, as a change of network does. */
  createOffer(): string {
    this.peer?.close()
    this.peer = openWebRtcPeer(this.ssrc, (datagram) => this.receiveDatagram(datagram))
    return this.peer.sdpOffer
  }

  async acceptAnswer(sdpAnswer: string): Promise<void> {
    const [format] = parse(sdpAnswer).media.flatMap((section) =>
      findFormats(section, ["opus", "PCMU", "PCMA"]),
    )
    if (!format) throw new Error(`The answer has no audio codec: ${sdpAnswer}`)
    const codec = await createCodec(format.name)
    this.format?.codec.close?.()
    this.format = { codec, payloadType: format.payloadType }
    this.peer?.acceptAnswer(sdpAnswer)
  }

  override close(): void {
    super.close()
    this.peer?.close()
  }

  protected transmitPacket(packet: RtpPacket): void {
    this.peer?.sendDatagram(packet.serialize())
  }

  private receiveDatagram(datagram: Buffer): void {
    if (!isRtcp(datagram)) return this.receivePacket(RtpPacket.deSerialize(datagram))
    const packets = RtcpPacketConverter.deSerialize(datagram)
    this.receivedReports.push(...packets.filter((packet) => packet instanceof RtcpSrPacket))
  }
}

export function startWebRtcPhone({ toneHz }: { toneHz: number }): WebRtcPhone {
  return new WebRtcPhone(toneHz)
}
