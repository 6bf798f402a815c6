import type {
  CallMedia,
  MediaConnectionOptions,
  MediaSession,
} from "@/services/callMedia/callMedia.types"
import { startMediaSession } from "@/services/callMedia/mediaSession"

import type { PhoneStore } from "../system/phoneStore"
import type { BrowserAudio } from "./browserAudio"

export function createBrowserCallMedia(store: PhoneStore, audio: BrowserAudio): CallMedia {
  return {
    async createSession(options) {
      if (store.getState().switches.microphone !== "granted") {
        throw new Error("The microphone permission is not granted")
      }
      const microphone = await audio.openMicrophone()
      const connection = new RTCPeerConnection({ iceServers: options.iceServers })
      const { receiver } = connection.addTransceiver(microphone.track)
      const stopPlayback = audio.playTrack(receiver.track)

      function release(): void {
        microphone.release()
        stopPlayback()
      }

      const session = await startMediaSession(connection, options, {
        microphoneTrack: microphone.track,
        release,
      })
      return dropOnNetworkChange(store, session, options)
    },
    async createProbeSession(options) {
      const connection = new RTCPeerConnection({ iceServers: options.iceServers })
      connection.addTransceiver("audio", { direction: "recvonly" })
      return dropOnNetworkChange(store, await startMediaSession(connection, options), options)
    },
  }
}

/**
 * A page cannot block a peer connection's packets, so a change of network closes the connection.
 * The app sees what it would on a phone: a dead session whose packet count has stopped.
 */
function dropOnNetworkChange(
  store: PhoneStore,
  session: MediaSession,
  { onStateChange }: MediaConnectionOptions,
): MediaSession {
  let isDropped = false
  let receivedPacketCount = 0
  const unsubscribe = store.subscribe(
    (state) => state.switches.network,
    (network) => {
      isDropped = true
      session.close()
      onStateChange(network === "off" ? "disconnected" : "failed")
    },
  )

  return {
    ...session,
    async readStatistics() {
      if (isDropped) return { receivedPacketCount, quality: null }
      const statistics = await session.readStatistics()
      receivedPacketCount = statistics.receivedPacketCount
      return statistics
    },
    close() {
      unsubscribe()
      session.close()
    },
  }
}
