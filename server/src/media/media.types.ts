/** The caller's name for a leg, player or recorder. Reusing one closes the earlier endpoint. */
export type EndpointId = string

/** Looping sources that every session has. Name them in a routing table; nothing needs creating. */
export const HOLD_MUSIC_ID: EndpointId = "holdMusic"
export const RINGBACK_ID: EndpointId = "ringback"

/**
 * Who hears whom: each listener (a leg or recorder) with its sources (legs, players or loops).
 * A listener that is absent hears silence. An id with no endpoint takes effect once it has one.
 */
export type RoutingTable = Readonly<Record<EndpointId, readonly EndpointId[]>>

export type WebRtcCodec = "opus" | "g711"
export type CarrierEncryption = "srtp" | "none"

export interface PortRange {
  min: number
  max: number
}

export interface MediaSettings {
  /** The IP address that media sockets bind to. */
  host: string
  /** The IP address in SDP. Default: `host`, or an interface's address if that is a wildcard. */
  announcedAddress?: string
  /** UDP ports for both kinds of leg. Default: any free dynamic ports. */
  portRange?: PortRange
  allowedPrivateNetworks: readonly string[]
  mediaTimeoutMs: number
}

/** Returned by `startMediaPool`. Every promise below rejects with a `MediaError`. */
export interface MediaPool {
  /** `onFailure` runs once if the session's process dies. The session is then closed. */
  createSession: (events: { onFailure: () => void }) => MediaSession
  listProcessIds: () => number[]
  close: () => Promise<void>
}

/** The audio of one call. Operations apply in the order they are called, awaited or not. */
export interface MediaSession {
  addWebRtcLeg: (options: WebRtcLegOptions) => WebRtcLeg
  addCarrierLeg: (options: CarrierLegOptions) => CarrierLeg
  addPlayer: (options: PlayerOptions) => Promise<Player>
  addRecorder: (options: RecorderOptions) => Promise<Recorder>
  /** Replaces the whole table. */
  setRoutes: (routes: RoutingTable) => void
  /** Closes every endpoint, and resolves when recordings are on disk. Idempotent; never rejects. */
  close: () => Promise<void>
}

export interface WebRtcLegOptions {
  id: EndpointId
  codec: WebRtcCodec
  /** No RTP or RTCP for `mediaTimeoutMs`. The first answer starts the count; no other resets it. */
  onMediaTimeout: () => void
}

export interface WebRtcLeg {
  /** Returns an answer with all candidates. A later call replaces the leg's connection. */
  answerOffer: (sdpOffer: string) => Promise<string>
  close: () => void
}

export interface CarrierLegOptions {
  id: EndpointId
  encryption: CarrierEncryption
  /** No RTP or RTCP for `mediaTimeoutMs`, other than on hold or in suppressed silence. */
  onMediaTimeout: () => void
  /** Runs for every three times `mediaTimeoutMs` with no packet, even on hold or in silence. */
  onIdle?: () => void
  onDtmf?: (digit: string) => void
}

/** Each SDP method may be called again at any time: for early media, a re-INVITE or an UPDATE. */
export interface CarrierLeg {
  createOffer: () => Promise<string>
  acceptAnswer: (sdpAnswer: string) => Promise<void>
  /** A refused offer leaves the leg as it was. */
  answerOffer: (sdpOffer: string) => Promise<string>
  /** Call when the call is answered: a leg that is still ringing owes no media. */
  startMediaTimeout: () => void
  /** Whether no packet has arrived since `onIdle` ran. */
  isIdle: () => Promise<boolean>
  /** Queues `digits` (0-9, *, #, A-D) as RFC 4733 events, or as tones if the carrier has none. */
  sendDtmf: (digits: string) => void
  close: () => void
}

export interface PlayerOptions {
  id: EndpointId
  /** The file is a WAV of 8 kHz mono 16-bit PCM. */
  sound: { filePath: string } | "beep"
  /** Not called after `close`. A finished player removes itself, so its id can be used again. */
  onFinished: () => void
}

/** Starts when the routing table first gives it a listener, and plays once. */
export interface Player {
  durationMs: number
  close: () => void
}

export interface RecorderOptions {
  id: EndpointId
  /** A recording already at this path is continued. */
  filePath: string
  /** A write failed, and the recorder has stopped. What was written before stays playable. */
  onFailure?: () => void
}

/** Records the mix of its sources, and pauses while the routing table gives it none. */
export interface Recorder {
  /** Resolves when the file is complete, with the duration of the whole file. */
  close: () => Promise<{ durationMs: number }>
}
