import type { NativeCallHost, NativeEvent } from "@/services/nativeModule/nativeModule.types"

export type EmitEvent = (event: NativeEvent) => void

interface EventQueue {
  emitEvent: EmitEvent
  commands: Pick<NativeCallHost, "addListener" | "takeEvents" | "finishEvent">
}

/** Keeps events until the app takes them, as the native module does before JavaScript is up. */
export function createEventQueue(): EventQueue {
  const queuedEvents: string[] = []
  let notifyApp: (() => void) | undefined

  return {
    emitEvent(event) {
      queuedEvents.push(JSON.stringify(event))
      // A native event never arrives during the call that caused it.
      queueMicrotask(() => notifyApp?.())
    },
    commands: {
      addListener: (_eventName, listener) => (notifyApp = listener),
      takeEvents: () => queuedEvents.splice(0),
      // A page is never suspended, so there is no background time to manage.
      finishEvent: () => undefined,
    },
  }
}
