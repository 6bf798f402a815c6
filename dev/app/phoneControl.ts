import type { BrowserAudio } from "./adapters/browserAudio"
import type { PhoneControlMessage, PhoneStatusMessage, PhoneSwitches } from "./phoneControl.types"
import { type PhoneStore, setSwitches } from "./system/phoneStore"

const SYSTEM_SETTINGS: (keyof PhoneSwitches)[] = [
  "microphone",
  "notifications",
  "phoneAccount",
  "fullScreenRinging",
  "batteryExemption",
  "platform",
  "manufacturer",
]

/** Lets the framing page or a test drive the phone. A reply goes to the message's port, if any. */
export function startPhoneControl(store: PhoneStore, audio: BrowserAudio): void {
  function buildStatusMessage(): PhoneStatusMessage {
    const { switches, calls, ringCount, pushCount, audioRoute, isPushConnected } = store.getState()
    return {
      type: "phone.status",
      status: {
        switches,
        callPhase: calls[0]?.phase ?? null,
        ringCount,
        pushCount,
        audioRoute,
        isPushConnected,
        receivedTonesHz: audio.findReceivedTones(),
      },
    }
  }

  function notifyParent(): void {
    if (window.parent !== window) window.parent.postMessage(buildStatusMessage(), "*")
  }

  window.addEventListener("message", (event: MessageEvent<PhoneControlMessage | undefined>) => {
    if (event.data?.type !== "phone.control") return
    applySwitches(store, event.data.switches)
    event.ports[0]?.postMessage(buildStatusMessage())
  })
  store.subscribe(notifyParent)
  notifyParent()
}

/** A change to a system setting passes through the settings page, so the app sees a return from it. */
function applySwitches(store: PhoneStore, changes: Partial<PhoneSwitches>): void {
  const changesSystemSettings = SYSTEM_SETTINGS.some((name) => name in changes)
  if (changesSystemSettings) store.setState({ isSettingsOpen: true })
  setSwitches(store, changes)
  if (changesSystemSettings) store.setState({ isSettingsOpen: false })
}
