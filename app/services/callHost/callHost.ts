import type { NativeEvents } from "../nativeModule/nativeEvents"
import type { NativeCallHost } from "../nativeModule/nativeModule.types"
import type { CallHost } from "./callHost.types"

export function createCallHost(nativeModule: NativeCallHost, events: NativeEvents): CallHost {
  return {
    subscribe: (listener) => events.subscribe("call", listener),
    reportIncomingCall: (offer) => nativeModule.reportIncomingCall(JSON.stringify(offer)),
    startOutgoingCall: ({ hostCallId, e164, displayName }) =>
      nativeModule.startOutgoingCall(hostCallId, e164, displayName),
    reportConnected: (hostCallId) => nativeModule.reportConnected(hostCallId),
    setMuted: (hostCallId, muted) => nativeModule.setMuted(hostCallId, muted),
    setHeld: (hostCallId, held) => nativeModule.setHeld(hostCallId, held),
    endCall: (hostCallId, reason) => nativeModule.endCall(hostCallId, reason),
    selectAudioRoute: (kind) => nativeModule.selectAudioRoute(kind),
    setClockOffset: (offsetMs) => nativeModule.setClockOffset(offsetMs),
    setShownWhenLocked: (isShown) => nativeModule.setShownWhenLocked?.(isShown),
  }
}
