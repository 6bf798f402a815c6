import type { RingtoneId } from "@/services/device/device.types"
import type { NativeCallHost } from "@/services/nativeModule/nativeModule.types"

import chimeUrl from "../../../assets/ringtones/ringtone_chime.wav"
import exchangeUrl from "../../../assets/ringtones/ringtone_exchange.wav"
import pulseUrl from "../../../assets/ringtones/ringtone_pulse.wav"
import { listRequirements, type PhoneStore } from "./phoneStore"

const RINGTONE_URLS: Record<RingtoneId, string> = {
  // A browser has no ringtone of its own.
  system: chimeUrl,
  exchange: exchangeUrl,
  pulse: pulseUrl,
  chime: chimeUrl,
}

export function createSimulatedRequirements(
  store: PhoneStore,
): Pick<NativeCallHost, "checkRequirements" | "requestRequirement" | "openSettings"> {
  return {
    checkRequirements() {
      const { switches } = store.getState()
      const entries = listRequirements(switches).map((id) => [id, switches[id]] as const)
      return Promise.resolve(Object.fromEntries(entries))
    },
    requestRequirement(id) {
      store.setState({ promptedRequirement: id })
      return new Promise((resolve) => {
        const unsubscribe = store.subscribe(
          (state) => state.promptedRequirement,
          () => {
            unsubscribe()
            resolve()
          },
        )
      })
    },
    openSettings() {
      store.setState({ isSettingsOpen: true })
      return Promise.resolve()
    },
  }
}

export function createSimulatedRinger(
  store: PhoneStore,
): Pick<
  NativeCallHost,
  "getRingtone" | "setRingtone" | "startRingtonePreview" | "stopRingtonePreview"
> {
  const player = new Audio()

  function playRingtone(id: RingtoneId, { loop }: { loop: boolean }): void {
    player.src = RINGTONE_URLS[id]
    player.loop = loop
    // Browsers refuse to play before the first click on the page. The phone then rings silently.
    player.play().catch(() => undefined)
  }

  store.subscribe(
    (state) => state.calls.some(({ phase }) => phase === "ringing"),
    (isRinging) => {
      if (isRinging) playRingtone(store.getState().ringtone, { loop: true })
      else player.pause()
    },
  )

  return {
    getRingtone: () => store.getState().ringtone,
    setRingtone: (ringtone) => store.setState({ ringtone }),
    startRingtonePreview: (id) => playRingtone(id, { loop: false }),
    stopRingtonePreview() {
      if (!player.loop) player.pause()
    },
  }
}
