import type { NativeCallHost } from "@/services/nativeModule/nativeModule.types"

import { createEventQueue, type EmitEvent } from "./eventQueue"
import { createPhoneStore, type PhoneStore, setSwitches } from "./phoneStore"
import { createSimulatedAudioRoutes } from "./simulatedAudioRoutes"
import { installSimulatedNetwork } from "./simulatedNetwork"
import { createSimulatedPush } from "./simulatedPush"
import { createSimulatedRequirements, createSimulatedRinger } from "./simulatedSettings"
import { type CallButtons, createSimulatedTelecom } from "./simulatedTelecom"

/** A phone's operating system and our native module, both of which outlive the app's JavaScript. */
export interface SimulatedPhone {
  store: PhoneStore
  nativeModule: NativeCallHost
  callButtons: CallButtons
  openNotification: (conversationId: string) => void
}

export function createSimulatedPhone(addresses: {
  serverUrl: string
  pushUrl: string | null
}): SimulatedPhone {
  const store = createPhoneStore()
  installSimulatedNetwork(store, addresses.serverUrl)

  const eventQueue = createEventQueue()
  // A real phone starts JavaScript while it rings. This one waits for Answer or Decline, the
  // slowest start that the app must survive.
  const emitEvent: EmitEvent = (event) => {
    eventQueue.emitEvent(event)
    const needsApp = event.type === "declined" || event.type === "ringTested"
    if (needsApp && store.getState().switches.appState === "killed") {
      setSwitches(store, { appState: "background" })
    }
  }
  const regionNames = new Intl.DisplayNames("en", { type: "region" })
  const telecom = createSimulatedTelecom(store, emitEvent)
  const push = createSimulatedPush({ store, telecom, emitEvent, pushUrl: addresses.pushUrl })

  return {
    store,
    callButtons: telecom.buttons,
    openNotification: push.openNotification,
    nativeModule: {
      ...eventQueue.commands,
      ...telecom.commands,
      ...push.commands,
      ...createSimulatedAudioRoutes(store, emitEvent),
      ...createSimulatedRequirements(store),
      ...createSimulatedRinger(store),
      getRegionName: (region) => regionNames.of(region) ?? region,
      setClockOffset: (clockOffsetMs) => store.setState({ clockOffsetMs }),
      setShownWhenLocked: (isShownWhenLocked) => store.setState({ isShownWhenLocked }),
    },
  }
}
