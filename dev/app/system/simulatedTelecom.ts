import type { CallOffer } from "@jackfield/protocol/calls"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"

import type { NativeCallHost } from "@/services/nativeModule/nativeModule.types"

import type { EmitEvent } from "./eventQueue"
import { type PhoneStore, setSwitches, type SystemCall } from "./phoneStore"

type NewCall = Pick<SystemCall, "id" | "offer" | "title" | "phase">

/** The buttons of the system's call screen. */
export interface CallButtons {
  answerCall: (call: SystemCall) => void
  rejectOrHangUpCall: (call: SystemCall) => void
  toggleMute: (call: SystemCall) => void
  toggleHold: (call: SystemCall) => void
}

export interface SimulatedTelecom {
  /** Returns false for an offer that has expired, has ended or is ringing already. */
  ringForOffer(offer: CallOffer): boolean
  ringForTest(testId: string, expiresAt: string): void
  buttons: CallButtons
  commands: Pick<
    NativeCallHost,
    | "reportIncomingCall"
    | "startOutgoingCall"
    | "reportConnected"
    | "setMuted"
    | "setHeld"
    | "endCall"
  >
}

export function createSimulatedTelecom(store: PhoneStore, emitEvent: EmitEvent): SimulatedTelecom {
  const seenCallIds = new Set<string>()

  function startRinging(call: Omit<NewCall, "phase">, expiresAt: string): boolean {
    const timeoutMs = Date.parse(expiresAt) - store.getState().clockOffsetMs - Date.now()
    if (timeoutMs <= 0 || seenCallIds.has(call.id)) return false
    seenCallIds.add(call.id)
    addCall(store, { ...call, phase: "ringing" })
    store.setState(({ ringCount }) => ({ ringCount: ringCount + 1 }))
    setTimeout(() => expireCall(call.id), timeoutMs)
    return true
  }

  function expireCall(hostCallId: string): void {
    const call = store.getState().calls.find(({ id }) => id === hostCallId)
    if (call?.phase !== "ringing") return
    removeCall(store, hostCallId)
    if (call.offer) emitEvent({ type: "expired", hostCallId })
  }

  function ringForOffer(offer: CallOffer): boolean {
    const callerNumber = offer.customerE164 ? formatPhoneNumber(offer.customerE164) : "Withheld"
    return startRinging(
      { id: offer.id, offer, title: offer.customerName ?? callerNumber },
      offer.expiresAt,
    )
  }

  return {
    ringForOffer,
    ringForTest(testId, expiresAt) {
      const rang = startRinging({ id: testId, offer: null, title: "Test call" }, expiresAt)
      emitEvent({ type: "ringTested", testId, rang, arrivedAtMs: Date.now() })
    },
    buttons: createCallButtons(store, emitEvent),
    commands: {
      reportIncomingCall: (offerJson) => ringForOffer(JSON.parse(offerJson) as CallOffer),
      startOutgoingCall(id, _e164, title) {
        addCall(store, { id, offer: null, title, phase: "connecting" })
        return Promise.resolve()
      },
      reportConnected: (id) => updateCall(store, id, { phase: "active" }),
      setMuted: (id, muted) => updateCall(store, id, { muted }),
      setHeld: (id, held) => updateCall(store, id, { held }),
      endCall(id) {
        seenCallIds.add(id)
        removeCall(store, id)
      },
    },
  }
}

function createCallButtons(store: PhoneStore, emitEvent: EmitEvent): CallButtons {
  return {
    answerCall({ id, offer }) {
      if (!offer) return removeCall(store, id)
      emitEvent({ type: "answered", hostCallId: id, offer })
      updateCall(store, id, { phase: "connecting" })
      // Android opens the app above the lock screen; iOS leaves it in the background.
      const { platform, isLocked } = store.getState().switches
      store.setState({ isShownWhenLocked: true })
      setSwitches(store, { appState: platform === "ios" && isLocked ? "background" : "foreground" })
    },
    rejectOrHangUpCall({ id, offer, phase }) {
      removeCall(store, id)
      if (phase !== "ringing") emitEvent({ type: "hungUp", hostCallId: id })
      else if (offer) emitEvent({ type: "declined", hostCallId: id })
    },
    toggleMute({ id, muted }) {
      updateCall(store, id, { muted: !muted })
      emitEvent({ type: "muteChanged", hostCallId: id, muted: !muted })
    },
    toggleHold({ id, held }) {
      updateCall(store, id, { held: !held })
      emitEvent({ type: "holdChanged", hostCallId: id, held: !held })
    },
  }
}

function addCall(store: PhoneStore, call: NewCall): void {
  store.setState(({ calls }) => ({ calls: [...calls, { ...call, muted: false, held: false }] }))
}

function updateCall(store: PhoneStore, id: string, changes: Partial<SystemCall>): void {
  store.setState(({ calls }) => ({
    calls: calls.map((call) => (call.id === id ? { ...call, ...changes } : call)),
  }))
}

function removeCall(store: PhoneStore, id: string): void {
  store.setState((state) => {
    const calls = state.calls.filter((call) => call.id !== id)
    return { calls, isShownWhenLocked: state.isShownWhenLocked && calls.length > 0 }
  })
}
