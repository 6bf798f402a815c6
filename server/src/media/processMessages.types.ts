import type {
  CarrierEncryption,
  EndpointId,
  PlayerOptions,
  RoutingTable,
  WebRtcCodec,
} from "./media.types"
import type { MediaErrorCode } from "./mediaError"

export interface EndpointAddress {
  sessionId: number
  id: EndpointId
}

/** `instanceId` tells an endpoint's events from those of an earlier endpoint with the same id. */
export interface EndpointInstance extends EndpointAddress {
  instanceId: number
}

export interface LegCommands {
  addWebRtcLeg: (endpoint: EndpointInstance, codec: WebRtcCodec) => void
  addCarrierLeg: (endpoint: EndpointInstance, encryption: CarrierEncryption) => void
  createOffer: (endpoint: EndpointAddress) => Promise<string>
  acceptAnswer: (endpoint: EndpointAddress, sdpAnswer: string) => Promise<void>
  answerOffer: (endpoint: EndpointAddress, sdpOffer: string) => Promise<string>
  startMediaTimeout: (endpoint: EndpointAddress) => void
  isIdle: (endpoint: EndpointAddress) => boolean
  sendDtmf: (endpoint: EndpointAddress, digits: string) => void
}

export interface FileCommands {
  addPlayer: (
    endpoint: EndpointInstance,
    sound: PlayerOptions["sound"],
  ) => Promise<{ durationMs: number }>
  addRecorder: (endpoint: EndpointInstance, filePath: string) => Promise<void>
  closeRecorder: (endpoint: EndpointAddress) => Promise<{ durationMs: number }>
}

/** What the server can ask of a media process. */
export interface MediaCommands extends LegCommands, FileCommands {
  /** Rejects if the process cannot bind ports with its settings. */
  checkSettings: () => Promise<void>
  ping: () => void
  openSession: (sessionId: number) => void
  setRoutes: (sessionId: number, routes: RoutingTable) => void
  closeEndpoint: (endpoint: EndpointAddress) => void
  closeSession: (sessionId: number) => Promise<void>
}

export type CommandName = keyof MediaCommands
export type CommandArguments<Name extends CommandName> = Parameters<MediaCommands[Name]>
export type CommandResult<Name extends CommandName> = Awaited<ReturnType<MediaCommands[Name]>>

export interface CommandMessage {
  requestId: number
  name: CommandName
  commandArguments: unknown[]
}

export type EndpointEvent =
  | { type: "mediaTimeout" }
  | { type: "idle" }
  | { type: "dtmf"; digit: string }
  | { type: "playerFinished" }
  | { type: "recorderFailed"; reason: string }

export type EndpointEventHandler = (endpoint: EndpointInstance, event: EndpointEvent) => void

export type ProcessMessage =
  | { type: "result"; requestId: number; result: unknown }
  | { type: "error"; requestId: number; code: MediaErrorCode; reason: string }
  | { type: "event"; endpoint: EndpointInstance; event: EndpointEvent }
