import "./system.css"

import { type ReactNode, useEffect } from "react"
import { createRoot } from "react-dom/client"
import { useStore } from "zustand"

import { isAppVisible } from "../system/phoneStore"
import type { SimulatedPhone } from "../system/simulatedPhone"
import { CallScreen } from "./CallScreen"
import { HomeScreen, LockScreen } from "./IdleScreens"
import { PermissionPrompt, SettingsPage, SystemSheet } from "./SystemDialogs"

/** Draws the operating system in a React root of its own, which exists while the app does not. */
export function mountSystemUi(phone: SimulatedPhone): void {
  const container = document.createElement("div")
  container.className = "system"
  // An open sheet in the app hides all but live regions from screen readers, and closes on any
  // press outside it. Neither may apply to the operating system.
  container.ariaLive = "polite"
  container.addEventListener("pointerdown", (event) => event.stopPropagation())
  createRoot(document.body.appendChild(container)).render(<SystemUi phone={phone} />)
}

function SystemUi({ phone }: { phone: SimulatedPhone }): ReactNode {
  const { store } = phone
  const state = useStore(store)
  const ringingCall = state.calls.find(({ phase }) => phase === "ringing")
  const isAppCovered = !isAppVisible(state)

  useEffect(() => {
    document.getElementById("root")?.toggleAttribute("inert", isAppCovered)
  }, [isAppCovered])

  if (ringingCall) return <CallScreen phone={phone} call={ringingCall} />
  if (state.isSettingsOpen) return <SettingsPage store={store} />
  if (isAppCovered) {
    if (state.calls[0]) return <CallScreen phone={phone} call={state.calls[0]} />
    return state.switches.isLocked ? <LockScreen phone={phone} /> : <HomeScreen phone={phone} />
  }
  if (state.promptedRequirement) {
    return <PermissionPrompt store={store} requirementId={state.promptedRequirement} />
  }
  return state.systemSheet && <SystemSheet store={store} {...state.systemSheet} />
}
