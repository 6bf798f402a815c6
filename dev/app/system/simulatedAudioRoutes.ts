import type { AudioRoute, AudioRouteKind } from "@/services/callHost/callHost.types"
import type { NativeCallHost } from "@/services/nativeModule/nativeModule.types"

import type { EmitEvent } from "./eventQueue"
import type { PhoneState, PhoneStore } from "./phoneStore"

const BUILT_IN_ROUTES: AudioRoute[] = [
  { kind: "earpiece", name: "Earpiece" },
  { kind: "speaker", name: "Speaker" },
]
const HEADSET_ROUTE: AudioRoute = { kind: "bluetooth", name: "Desk headset" }

function hasCallAudio({ calls }: PhoneState): boolean {
  return calls.some(({ phase }) => phase !== "ringing")
}

export function createSimulatedAudioRoutes(
  store: PhoneStore,
  emitEvent: EmitEvent,
): Pick<NativeCallHost, "selectAudioRoute"> {
  function selectAudioRoute(current: AudioRouteKind): void {
    const state = store.getState()
    const available = state.switches.isHeadsetConnected
      ? [...BUILT_IN_ROUTES, HEADSET_ROUTE]
      : BUILT_IN_ROUTES
    if (!hasCallAudio(state) || !available.some(({ kind }) => kind === current)) return
    store.setState({ audioRoute: current })
    emitEvent({ type: "audioRoutesChanged", routes: { available, current } })
  }

  store.subscribe(hasCallAudio, (isInCall) => {
    if (!isInCall) store.setState({ audioRoute: null })
    else selectAudioRoute(store.getState().switches.isHeadsetConnected ? "bluetooth" : "earpiece")
  })
  // Some phones move a call to the speaker when its headset disconnects. The app must correct that.
  store.subscribe(
    (state) => state.switches.isHeadsetConnected,
    (isConnected) => selectAudioRoute(isConnected ? "bluetooth" : "speaker"),
  )

  return { selectAudioRoute }
}
