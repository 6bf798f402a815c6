import type { CallHost, CallHostEvent } from "../callHost/callHost.types"
import type { Device, RequirementId } from "../device/device.types"
import type { PushEvent, PushGateway } from "../pushGateway/pushGateway.types"

export type NativeEvent = CallHostEvent | PushEvent

/** What modules/call-host exports, under the same names in Kotlin and Swift. */
export interface NativeCallHost {
  addListener(eventName: "onEventsQueued", listener: () => void): unknown
  /** Empties the native queue. Each item is a `NativeEvent` as JSON. */
  takeEvents(): string[]
  /** Reports that one taken event has been handled. */
  finishEvent(): void
  /** Android only. Resolves when there is no call and every event has been handled. */
  waitUntilIdle?(): Promise<void>

  reportIncomingCall(offerJson: string): void
  startOutgoingCall(hostCallId: string, e164: string | null, displayName: string): Promise<void>
  reportConnected: CallHost["reportConnected"]
  setMuted: CallHost["setMuted"]
  setHeld: CallHost["setHeld"]
  endCall: CallHost["endCall"]
  selectAudioRoute: CallHost["selectAudioRoute"]
  setClockOffset: CallHost["setClockOffset"]
  /** Android only. */
  setShownWhenLocked?: CallHost["setShownWhenLocked"]

  registerPush: PushGateway["register"]
  unregisterPush: PushGateway["unregister"]
  setVisibleConversation: PushGateway["setVisibleConversation"]

  checkRequirements: Device["checkRequirements"]
  requestRequirement: Device["requestRequirement"]
  openSettings(id: RequirementId | null): Promise<void>
  getRegionName: Device["getRegionName"]
  getRingtone: Device["getRingtone"]
  setRingtone: Device["setRingtone"]
  startRingtonePreview: Device["startRingtonePreview"]
  stopRingtonePreview: Device["stopRingtonePreview"]
}
