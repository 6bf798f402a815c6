import type { AudioRouteKind } from "../../app/services/callHost/callHost.types"
import type {
  DevicePlatform,
  RequirementId,
  RequirementStatus,
} from "../../app/services/device/device.types"

/** The simulated phone's switches. They survive a reload of the page. */
export interface PhoneSwitches extends Record<RequirementId, RequirementStatus> {
  /** `killed` reloads the page and creates no runtime. `background` needs no mounted screen. */
  appState: "foreground" | "background" | "killed"
  isLocked: boolean
  /** Any change drops the open sockets and peer connections. */
  network: "wifi" | "cellular" | "off"
  isHeadsetConnected: boolean
  platform: DevicePlatform
  manufacturer: string
  /** Replaces the microphone with a sine wave. */
  microphoneToneHz: number | null
}

export interface PhoneStatus {
  switches: PhoneSwitches
  callPhase: "ringing" | "connecting" | "active" | null
  /** How many calls have rung since the page loaded. */
  ringCount: number
  /** How many pushes have arrived since the page loaded. */
  pushCount: number
  audioRoute: AudioRouteKind | null
  /** True while the phone is registered and connected to the push service. */
  isPushConnected: boolean
  /** The frequencies of the strong peaks in the received call audio. */
  receivedTonesHz: number[]
}

/** Post this to the phone's window. With empty `switches` it only asks for the status. */
export interface PhoneControlMessage {
  type: "phone.control"
  switches: Partial<PhoneSwitches>
}

/** Posted to the parent window on every change, and in reply to each control message. */
export interface PhoneStatusMessage {
  type: "phone.status"
  status: PhoneStatus
}
