import type { MediaConnectionOptions, MediaConnectionState, MediaSession } from "./callMedia.types"
import { createStatisticsReader, type StatisticsEntry } from "./mediaStatistics"

/** The part of `RTCPeerConnection` that react-native-webrtc and browsers have in common. */
interface PeerConnection {
  readonly connectionState: MediaConnectionState | "new" | "closed"
  readonly localDescription: { sdp: string } | null
  addEventListener(type: "connectionstatechange", listener: () => void): void
  setLocalDescription(): Promise<void>
  setRemoteDescription(description: { type: "answer"; sdp: string }): Promise<void>
  getStats(): Promise<{ values(): Iterable<StatisticsEntry> }>
  close(): void
}

interface SessionAudio {
  /** Already added to the connection. */
  microphoneTrack: { enabled: boolean }
  release: () => void
}

/** Takes ownership of `connection` and `audio`, and releases them if no offer can be created. */
export async function startMediaSession(
  connection: PeerConnection,
  { muted = false, onStateChange }: MediaConnectionOptions & { muted?: boolean },
  audio?: SessionAudio,
): Promise<MediaSession> {
  const summarizeStatistics = createStatisticsReader()
  let isClosed = false

  function close(): void {
    if (isClosed) return
    isClosed = true
    connection.close()
    audio?.release()
  }

  function setMuted(isMuted: boolean): void {
    if (audio && !isClosed) audio.microphoneTrack.enabled = !isMuted
  }

  connection.addEventListener("connectionstatechange", () => {
    const state = connection.connectionState
    if (isClosed || state === "new") return
    onStateChange(state === "closed" ? "failed" : state)
  })
  setMuted(muted)

  try {
    return {
      sdpOffer: await createSdpOffer(connection),
      acceptAnswer: (sdp) => connection.setRemoteDescription({ type: "answer", sdp }),
      readStatistics: async () => summarizeStatistics([...(await connection.getStats()).values()]),
      setMuted,
      close,
    }
  } catch (error) {
    close()
    throw error
  }
}

async function createSdpOffer(connection: PeerConnection): Promise<string> {
  await connection.setLocalDescription()
  if (!connection.localDescription) throw new Error("The peer connection created no SDP offer")
  return connection.localDescription.sdp
}
