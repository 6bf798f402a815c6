import type { CallOffer } from "@jackfield/protocol/calls"

export type AudioRouteKind = "earpiece" | "speaker" | "bluetooth" | "wired"

export interface AudioRoute {
  kind: AudioRouteKind
  /** The system's name for the device, which is worth showing for a Bluetooth headset. */
  name: string
}

export interface AudioRoutes {
  available: AudioRoute[]
  current: AudioRouteKind | null
}

export type HostEndReason = "local" | "remote" | "missed" | "answered_elsewhere" | "failed"

export interface OutgoingHostCall {
  hostCallId: string
  /** Null when the app rejoins a call from a withheld number. */
  e164: string | null
  displayName: string
}

/**
 * What the agent or the system did outside the app. The app's own commands are not echoed.
 * `hostCallId` is the offer's id for the whole of an incoming call, and the call's id otherwise.
 */
export type CallHostEvent =
  | { type: "answered"; hostCallId: string; offer: CallOffer }
  | { type: "declined"; hostCallId: string }
  /** The offer reached `expiresAt` and has stopped ringing. */
  | { type: "expired"; hostCallId: string }
  | { type: "hungUp"; hostCallId: string }
  | { type: "muteChanged"; hostCallId: string; muted: boolean }
  /** Also raised when the agent accepts a cellular call. */
  | { type: "holdChanged"; hostCallId: string; held: boolean }
  | { type: "dtmfEntered"; hostCallId: string; digits: string }
  /** When a headset disconnects, the system may choose any route. */
  | { type: "audioRoutesChanged"; routes: AudioRoutes }

/** The process stays awake until the returned promise settles, so a decline can reach the server. */
export type CallHostListener = (event: CallHostEvent) => Promise<void> | void

/** The system's telecom integration. A command for an unknown or ended call does nothing. */
export interface CallHost {
  /** Takes one listener. Events raised before it subscribed are delivered once, in order. */
  subscribe(listener: CallHostListener): () => void
  /** Rings until `offer.expiresAt`. Ignores an offer that has already rung, by push or socket. */
  reportIncomingCall(offer: CallOffer): void
  /** Rejects when the system refuses the call, such as during a cellular call. */
  startOutgoingCall(call: OutgoingHostCall): Promise<void>
  reportConnected(hostCallId: string): void
  setMuted(hostCallId: string, muted: boolean): void
  setHeld(hostCallId: string, held: boolean): void
  /** Also stops an offer that has not arrived yet from ringing later. */
  endCall(hostCallId: string, reason: HostEndReason): void
  selectAudioRoute(kind: AudioRouteKind): void
  /** Stores server time minus phone time, so a wrong clock does not expire pushed offers. */
  setClockOffset(offsetMs: number): void
  /** Lets the app show above Android's lock screen. Enable it for the In-call screen only. */
  setShownWhenLocked(isShown: boolean): void
}
