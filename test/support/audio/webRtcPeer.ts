import { Audio, PeerConnection } from "node-datachannel"

export const OPUS_PAYLOAD_TYPE = 111

export interface WebRtcPeer {
  /** Has no candidates, like the app's offers. */
  sdpOffer: string
  acceptAnswer: (sdpAnswer: string) => void
  isOpen: () => boolean
  /** Drops the datagram unless the connection is open. */
  sendDatagram: (datagram: Buffer) => void
  close: () => void
}

/** The offering side of a WebRTC connection, at the level of RTP and RTCP datagrams. */
export function openWebRtcPeer(
  ssrc: number,
  onDatagram: (datagram: Buffer) => void,
  bindAddress = "127.0.0.1",
): WebRtcPeer {
  const peer = new PeerConnection("test-phone", {
    iceServers: [],
    bindAddress,
    disableAutoNegotiation: true,
  })
  const audio = new Audio("0", "SendRecv")
  audio.addOpusCodec(OPUS_PAYLOAD_TYPE, "minptime=10;useinbandfec=1")
  audio.addAudioCodec(0, "PCMU/8000")
  audio.addAudioCodec(8, "PCMA/8000")
  audio.addSSRC(ssrc, "test-phone")
  const track = peer.addTrack(audio)
  let isClosed = false
  track.onClosed(() => (isClosed = true))
  track.onMessage((datagram) => {
    if (!isClosed) onDatagram(datagram)
  })
  peer.setLocalDescription("offer")

  return {
    sdpOffer: (peer.localDescription()?.sdp ?? "").replace(/^a=(end-of-)?candidate.*\r\n/gm, ""),
    acceptAnswer: (sdpAnswer) => peer.setRemoteDescription(sdpAnswer, "answer"),
    isOpen: () => track.isOpen(),
    sendDatagram(datagram) {
      try {
        if (track.isOpen()) track.sendMessageBinary(datagram)
      } catch {
        // The other side closed the connection after the check.
      }
    },
    close() {
      isClosed = true
      track.close()
      peer.close()
    },
  }
}
