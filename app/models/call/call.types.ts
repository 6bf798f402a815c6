import type { IceServer, LiveCall, QualitySample } from "@jackfield/protocol/calls"
import type { CommandType } from "@jackfield/protocol/socket"
import type { StoreApi } from "zustand"

import type { AudioRoutes } from "@/services/callHost/callHost.types"

import type { SessionContext } from "../session/session.types"
import type { MediaLink } from "./mediaLink"
import type { RingingOffers } from "./ringingOffers"

export interface CallQuality extends QualitySample {
  mos: number
}

/** What the phone knows about a call before the server has accepted it. */
export interface CallDescription {
  hostCallId: string
  /** Null for an outbound call. */
  offerTaskId: string | null
  /** Null when the caller withheld their number. */
  customerE164: string | null
  customerName: string | null
  numberLabel: string
  queueName: string | null
}

export interface CurrentCall extends CallDescription {
  /** The server's view. Null until it has accepted the call. */
  record: LiveCall | null
  media: MediaLink
  /** The agent's choice. The phone enforces it without waiting for the server. */
  isMuted: boolean
  /** Whether the system's telecom service has the call on hold. */
  isHostHeld: boolean
  isMediaInterrupted: boolean
  quality: CallQuality | null
  pendingCommands: CommandType[]
}

export interface CallStoreState {
  call: CurrentCall | null
  isSocketConnected: boolean
  audioRoutes: AudioRoutes
  iceServers: IceServer[]
}

/** The first argument of every call action. */
export interface CallContext extends SessionContext {
  store: StoreApi<CallStoreState>
  offers: RingingOffers
  /** Resolves when the socket first delivers `iceServers`, and is null from then on. */
  pendingIceServers: Promise<unknown> | null
}

export interface DialRequest {
  /** In E.164 form. */
  to: string
  /** The preferred caller ID. The agent's default replaces one that they may not use. */
  numberId?: string | null
  customerName?: string | null
}
