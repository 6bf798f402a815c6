import { mediaDevices, RTCPeerConnection } from "react-native-webrtc"

import type { CallMedia } from "./callMedia.types"
import { startMediaSession } from "./mediaSession"

/** Received audio needs no player: libwebrtc plays it through the system's call audio session. */
export function createCallMedia(): CallMedia {
  return {
    async createSession(options) {
      const stream = await mediaDevices.getUserMedia({ audio: true })
      const [microphoneTrack] = stream.getAudioTracks()
      if (!microphoneTrack) throw new Error("getUserMedia returned no audio track")

      const connection = new RTCPeerConnection({ iceServers: options.iceServers })
      connection.addTrack(microphoneTrack, stream)
      return startMediaSession(connection, options, {
        microphoneTrack,
        release: () => stream.release(),
      })
    },
    createProbeSession(options) {
      const connection = new RTCPeerConnection({ iceServers: options.iceServers })
      connection.addTransceiver("audio", { direction: "recvonly" })
      return startMediaSession(connection, options)
    },
  }
}
