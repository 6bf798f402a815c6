import type { IceServer } from "@jackfield/protocol/calls"

import type {
  CallMedia,
  MediaConnectionState,
  MediaSession,
  MediaStatistics,
} from "@/services/callMedia/callMedia.types"
import { createEmitter, type Emitter } from "@/utils/emitter"

export class MicrophoneError extends Error {}

/** Sends an SDP offer to the server, and resolves to its SDP answer. */
export type SdpExchange = (sdpOffer: string) => Promise<string>

export interface MediaReading extends Pick<MediaStatistics, "quality"> {
  /** Whether anything arrived since the previous reading. */
  hasReceivedPackets: boolean
}

/** The audio of one call, across the peer connections that carry it in turn. */
export interface MediaLink {
  /** Aborts when the link closes. */
  signal: AbortSignal
  /** Creates a peer connection, which replaces the previous one once the server has answered. */
  negotiate: (iceServers: IceServer[], exchangeSdp: SdpExchange) => Promise<void>
  setMuted: (muted: boolean) => void
  takeReading: () => Promise<MediaReading>
  subscribeToState: Emitter<MediaConnectionState>["subscribe"]
  close: () => void
}

export function createMediaLink(callMedia: CallMedia): MediaLink {
  const controller = new AbortController()
  const stateChanges = createEmitter<MediaConnectionState>()
  const openSessions = new Set<MediaSession>()
  let current: { session: MediaSession; isConnected: boolean; packetCount: number } | null = null
  let isMuted = false

  async function openSession(iceServers: IceServer[]): Promise<MediaSession> {
    let session: MediaSession | null = null
    function onStateChange(state: MediaConnectionState): void {
      if (current?.session !== session) return
      current.isConnected = state === "connected"
      stateChanges.emit(state)
    }

    try {
      session = await callMedia.createSession({ iceServers, muted: isMuted, onStateChange })
    } catch (cause) {
      throw new MicrophoneError("The media session could not be created", { cause })
    }
    openSessions.add(session)
    session.setMuted(isMuted)
    return session
  }

  function closeUnusedSessions(): void {
    for (const session of openSessions) {
      if (session === current?.session) continue
      session.close()
      openSessions.delete(session)
    }
  }

  return {
    signal: controller.signal,
    subscribeToState: stateChanges.subscribe,
    async negotiate(iceServers, exchangeSdp) {
      try {
        const session = await openSession(iceServers)
        if (controller.signal.aborted) return
        const sdpAnswer = await exchangeSdp(session.sdpOffer)
        if (controller.signal.aborted) return
        current = { session, isConnected: false, packetCount: 0 }
        await session.acceptAnswer(sdpAnswer)
      } finally {
        closeUnusedSessions()
      }
    },
    setMuted(muted) {
      isMuted = muted
      for (const session of openSessions) session.setMuted(muted)
    },
    async takeReading() {
      const connection = current
      // Reading fails if the session closes meanwhile.
      const statistics = await connection?.session.readStatistics().catch(() => null)
      if (!connection?.isConnected || !statistics)
        return { hasReceivedPackets: false, quality: null }
      const hasReceivedPackets = statistics.receivedPacketCount !== connection.packetCount
      connection.packetCount = statistics.receivedPacketCount
      return { hasReceivedPackets, quality: statistics.quality }
    },
    close() {
      current = null
      closeUnusedSessions()
      controller.abort()
    },
  }
}
