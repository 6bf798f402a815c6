import { getCallSubject } from "@jackfield/protocol/inbox"
import type { NavigationContainerRef } from "@react-navigation/native"
import { useEffect } from "react"
import { Keyboard } from "react-native"

import { useAgentSession } from "@/hooks/useAgentSession"
import type { CurrentCall } from "@/models/call/call.types"

import { leaveInCall, raiseInCall, removeRoutes, type StackRoute } from "./callRoutes"
import type { StackParams } from "./navigation.types"

type Navigation = NavigationContainerRef<StackParams>

/** Opens and closes In-call as calls begin and end, including one answered before the app loaded. */
export function useCallNavigation(navigation: Navigation, isNavigationReady: boolean): void {
  const { store } = useAgentSession().callModel

  useEffect(() => {
    if (!isNavigationReady) return
    followCallChange(navigation, store.getState().call, null)
    return store.subscribe((state, previous) =>
      followCallChange(navigation, state.call, previous.call),
    )
  }, [store, navigation, isNavigationReady])
}

export function openInCall(navigation: Navigation): void {
  Keyboard.dismiss()
  updateRoutes(navigation, raiseInCall)
}

function followCallChange(
  navigation: Navigation,
  call: CurrentCall | null,
  previousCall: CurrentCall | null,
): void {
  if (call && !previousCall) {
    openInCall(navigation)
  } else if (call?.record && !previousCall?.record && call.offerTaskId === null) {
    // The Dialer stays until the server accepts the call, so a refusal returns to the typed number.
    updateRoutes(navigation, (routes) => removeRoutes(routes, "Dialer"))
  } else if (!call && previousCall) {
    const subject = previousCall.record && getCallSubject(previousCall.record)
    updateRoutes(navigation, (routes) => leaveInCall(routes, subject))
  }
}

function updateRoutes(
  navigation: Navigation,
  update: (routes: StackRoute[]) => StackRoute[],
): void {
  const routes = update(navigation.getRootState()?.routes ?? [])
  navigation.resetRoot({ routes, index: routes.length - 1 })
}
