import type { IceServer, QualitySample } from "@jackfield/protocol/calls"

export type MediaConnectionState = "connecting" | "connected" | "disconnected" | "failed"

export interface MediaConnectionOptions {
  iceServers: IceServer[]
  onStateChange: (state: MediaConnectionState) => void
}

export interface MediaSessionOptions extends MediaConnectionOptions {
  muted: boolean
}

export interface MediaStatistics {
  /** Audio packets plus ICE responses, so it grows in silence too. It stops when media is lost. */
  receivedPacketCount: number
  /** Covers the time since the previous reading. Null until a round trip has been measured. */
  quality: QualitySample | null
}

/** One peer connection with its microphone track. After a change of network, create another. */
export interface MediaSession {
  /** Has no ICE candidates: the server learns the address from the connectivity checks. */
  sdpOffer: string
  acceptAnswer(sdpAnswer: string): Promise<void>
  setMuted(muted: boolean): void
  readStatistics(): Promise<MediaStatistics>
  /** Releases the microphone. Safe to repeat. */
  close(): void
}

export interface CallMedia {
  /** Rejects when the microphone is unavailable. */
  createSession(options: MediaSessionOptions): Promise<MediaSession>
  /** Receives only and needs no microphone. It tests the path to the media server. */
  createProbeSession(options: MediaConnectionOptions): Promise<MediaSession>
}
