import type { PushPayload } from "@jackfield/protocol/push"

import type { NativeCallHost } from "@/services/nativeModule/nativeModule.types"

import type { EmitEvent } from "./eventQueue"
import type { PhoneState, PhoneStore, PushSubscription } from "./phoneStore"

interface DistributorOptions {
  store: PhoneStore
  /** The address of the service in dev/push. Without one, the phone has no distributor. */
  pushUrl: string | null
  emitEvent: EmitEvent
  onPush: (payload: PushPayload) => void
}

/** Plays the UnifiedPush distributor app, which stays connected while our app is not running. */
export function createPushDistributor({
  store,
  pushUrl,
  emitEvent,
  onPush,
}: DistributorOptions): Pick<NativeCallHost, "registerPush" | "unregisterPush"> {
  let stream: EventSource | undefined

  async function createSubscription(vapidPublicKey: string): Promise<void> {
    try {
      const body = JSON.stringify({ vapidPublicKey })
      const response = await fetch(`${pushUrl}/subscriptions`, { method: "POST", body })
      const { id, registration } = (await response.json()) as PushSubscription
      store.setState({ pushSubscription: { id, registration, vapidPublicKey } })
      emitEvent({ type: "registered", registration })
    } catch {
      emitEvent({ type: "registrationFailed", reason: "refused" })
    }
  }

  function replaceStream(subscription: PushSubscription | null): void {
    stream?.close()
    store.setState({ isPushConnected: false })
    if (!subscription || !pushUrl) return

    stream = new EventSource(`${pushUrl}/subscriptions/${subscription.id}/events`)
    stream.onopen = () => store.setState({ isPushConnected: true })
    stream.onmessage = ({ data }: MessageEvent<string>) => onPush(JSON.parse(data) as PushPayload)
    stream.onerror = () => {
      store.setState({ isPushConnected: false })
      // The service forgets its subscriptions when it restarts, and answers 404.
      if (stream?.readyState === EventSource.CLOSED) {
        void createSubscription(subscription.vapidPublicKey)
      }
    }
  }

  store.subscribe(selectReachableSubscription, replaceStream, { fireImmediately: true })

  return {
    registerPush(vapidPublicKey) {
      const { pushSubscription } = store.getState()
      if (!pushUrl) {
        emitEvent({ type: "registrationFailed", reason: "no_distributor" })
      } else if (pushSubscription?.vapidPublicKey === vapidPublicKey) {
        emitEvent({ type: "registered", registration: pushSubscription.registration })
      } else {
        void createSubscription(vapidPublicKey)
      }
    },
    unregisterPush: () => store.setState({ pushSubscription: null, notifications: [] }),
  }
}

function selectReachableSubscription(state: PhoneState): PushSubscription | null {
  return state.switches.network === "off" ? null : state.pushSubscription
}
