import type { CallHostEvent } from "../callHost/callHost.types"
import type { PushEvent } from "../pushGateway/pushGateway.types"
import type { NativeCallHost, NativeEvent } from "./nativeModule.types"

interface EventByChannel {
  call: CallHostEvent
  push: PushEvent
}
type Channel = keyof EventByChannel
type Listener<Event> = (event: Event) => Promise<void> | void

export const CHANNEL_BY_EVENT_TYPE: Record<NativeEvent["type"], Channel> = {
  answered: "call",
  declined: "call",
  expired: "call",
  hungUp: "call",
  muteChanged: "call",
  holdChanged: "call",
  dtmfEntered: "call",
  audioRoutesChanged: "call",
  registered: "push",
  registrationFailed: "push",
  received: "push",
  ringTested: "push",
  conversationOpened: "push",
}

export interface NativeEvents {
  subscribe<Name extends Channel>(
    channel: Name,
    listener: Listener<EventByChannel[Name]>,
  ): () => void
}

/** Drains the native event queue in order, keeping each event until its channel has a listener. */
export function createNativeEvents(
  nativeModule: Pick<NativeCallHost, "addListener" | "takeEvents" | "finishEvent">,
): NativeEvents {
  const listeners: Record<Channel, Set<Listener<NativeEvent>>> = {
    call: new Set(),
    push: new Set(),
  }
  const backlog: NativeEvent[] = []

  function deliverEvents(): void {
    const newEvents = nativeModule.takeEvents().map((json) => JSON.parse(json) as NativeEvent)
    for (const event of [...backlog.splice(0), ...newEvents]) {
      const channelListeners = [...listeners[CHANNEL_BY_EVENT_TYPE[event.type]]]
      if (channelListeners.length === 0) {
        backlog.push(event)
        continue
      }
      const results = channelListeners.map(async (listener) => listener(event))
      void Promise.allSettled(results).then(() => nativeModule.finishEvent())
    }
  }

  nativeModule.addListener("onEventsQueued", deliverEvents)

  return {
    subscribe(channel, listener) {
      const channelListener = listener as Listener<NativeEvent>
      listeners[channel].add(channelListener)
      // Deferred so that every model that starts in this tick receives the cold-start events.
      queueMicrotask(deliverEvents)
      return () => listeners[channel].delete(channelListener)
    },
  }
}
