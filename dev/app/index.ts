import "@expo/metro-runtime"

import { registerRootComponent } from "expo"
import { createElement } from "react"

import { App } from "@/app"
import { createRuntime } from "@/createRuntime"

import { createBrowserAdapters } from "./adapters/browserAdapters"
import { createBrowserAudio } from "./adapters/browserAudio"
import { startPhoneControl } from "./phoneControl"
import { createSimulatedPhone } from "./system/simulatedPhone"
import { mountSystemUi } from "./ui/SystemUi"

const parameters = new URLSearchParams(location.search)
const serverUrl = parameters.get("serverUrl") ?? "http://127.0.0.1:3000"

const phone = createSimulatedPhone({ serverUrl, pushUrl: parameters.get("pushUrl") })
const audio = createBrowserAudio(phone.store)

let runtime: ReturnType<typeof createRuntime> | undefined
let areScreensMounted = false

function applyAppState(): void {
  const { appState } = phone.store.getState().switches
  if (appState === "killed") {
    // Only a reload discards everything that the runtime holds, as the death of a process does.
    if (runtime) location.reload()
    return
  }

  runtime ??= createRuntime({ serverUrl, adapters: createBrowserAdapters(phone, audio) })
  if (appState === "foreground" && !areScreensMounted) {
    areScreensMounted = true
    const app = createElement(App, { runtime })
    registerRootComponent(() => app)
  }
}

mountSystemUi(phone)
startPhoneControl(phone.store, audio)
phone.store.subscribe((state) => state.switches.appState, applyAppState, { fireImmediately: true })
