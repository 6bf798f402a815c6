import { Audio, PeerConnection, type Track } from "node-datachannel"

import { type AudioHandler, FRAME_MS, SAMPLE_RATE } from "../audio/pcm"
import type { Codec } from "../codecs/codec.types"
import { OPUS_BITRATE } from "../codecs/opus"
import type { MediaSettings } from "../media.types"
import { convertToMediaError } from "../mediaError"
import { serializeRtpPacket } from "../rtp/rtpPacket"
import { RtpStream } from "../rtp/rtpStream"
import { bindSocketPair } from "../rtp/socketPair"
import { startTiebreakerProxy } from "./tiebreakerProxy"
import { completeWebRtcAnswer, parseIceAgentAddress, type WebRtcOffer } from "./webRtcSdp"

/** Frequent, because the phone derives its quality indicator and its FEC from these reports. */
const REPORT_INTERVAL_MS = 1000
/** Asks the phone to spend its bits on the telephone band and on FEC. */
const OPUS_PARAMETERS = `useinbandfec=1;maxplaybackrate=${SAMPLE_RATE};maxaveragebitrate=${OPUS_BITRATE}`

interface ConnectionEvents {
  onOpen: () => void
  onAudio: AudioHandler
  onActivity: () => void
}

/** One peer connection with a phone: ICE, DTLS-SRTP and an audio stream. It owns `codec`. */
export class WebRtcConnection {
  readonly stream: RtpStream
  private readonly peer: PeerConnection
  private readonly track: Track
  private readonly closing = new AbortController()
  private isClosed = false

  constructor(
    private readonly settings: MediaSettings,
    private readonly offer: WebRtcOffer,
    private readonly codec: Codec,
    { onOpen, onAudio, onActivity }: ConnectionEvents,
  ) {
    this.stream = new RtpStream({
      format: { codec, payloadType: offer.format.payloadType, packetMs: FRAME_MS },
      reportIntervalMs: REPORT_INTERVAL_MS,
      sendRtp: (packet) => this.sendDatagram(serializeRtpPacket(packet)),
      sendRtcp: (datagram) => this.sendDatagram(datagram),
      onAudio,
      onActivity,
      onReport: ({ lossPercent }) => codec.setReportedLoss?.(lossPercent),
    })
    this.peer = createPeerConnection(settings)
    this.track = this.peer.addTrack(describeTrack(offer, this.stream))
    // The library forgets a track only after this event. Without it, `cleanup` reads freed memory.
    this.track.onClosed(() => (this.isClosed = true))
    // Events that the library's threads queued earlier can still be delivered after `close`.
    this.track.onOpen(() => {
      if (!this.isClosed) onOpen()
    })
    this.track.onMessage((datagram) => {
      if (!this.isClosed) this.stream.receiveDatagram(datagram)
    })
  }

  acceptOffer(): void {
    try {
      this.peer.setRemoteDescription(this.offer.sanitizedSdp, "offer")
    } catch (error) {
      throw convertToMediaError(error, "invalid_sdp")
    }
    try {
      this.peer.setLocalDescription("answer")
    } catch (error) {
      throw convertToMediaError(error, "no_free_port")
    }
  }

  async createAnswer(): Promise<string> {
    // With no ICE servers, every candidate was gathered before `acceptOffer` returned.
    const sdpAnswer = this.peer.localDescription()?.sdp ?? ""
    const agent = parseIceAgentAddress(sdpAnswer)
    const sockets = await bindSocketPair(this.settings, this.closing.signal)
    const proxyPort = startTiebreakerProxy(sockets, agent)
    return completeWebRtcAnswer(sdpAnswer, proxyPort, this.settings.announcedAddress)
  }

  close(): void {
    this.isClosed = true
    this.closing.abort()
    this.stream.receiver.close()
    // Closing only the peer connection leaks the track.
    this.track.close()
    this.peer.close()
    this.codec.close?.()
  }

  private sendDatagram(datagram: Buffer): void {
    try {
      this.track.sendMessageBinary(datagram)
    } catch {
      // The phone closed the connection. A new offer or the media timeout follows.
    }
  }
}

function createPeerConnection({ host, portRange }: MediaSettings): PeerConnection {
  return new PeerConnection("phone", {
    iceServers: [],
    bindAddress: host,
    enableIceUdpMux: true,
    disableAutoNegotiation: true,
    ...(portRange && { portRangeBegin: portRange.min, portRangeEnd: portRange.max }),
  })
}

function describeTrack(
  { mid, isReceiveOnly, format }: WebRtcOffer,
  { sender, reporter }: RtpStream,
): Audio {
  const audio = new Audio(mid, isReceiveOnly ? "SendOnly" : "SendRecv")
  if (format.name === "opus") audio.addOpusCodec(format.payloadType, OPUS_PARAMETERS)
  else audio.addAudioCodec(format.payloadType, `${format.name}/${SAMPLE_RATE}`)
  audio.addSSRC(sender.ssrc, reporter.cname, "call", "audio")
  return audio
}
