import type { PushPayload } from "@jackfield/protocol/push"

import type { NativeCallHost } from "@/services/nativeModule/nativeModule.types"

import type { EmitEvent } from "./eventQueue"
import { isAppVisible, type PhoneStore, setSwitches } from "./phoneStore"
import { createPushDistributor } from "./pushDistributor"
import type { SimulatedTelecom } from "./simulatedTelecom"

interface SimulatedPush {
  openNotification: (conversationId: string) => void
  commands: Pick<NativeCallHost, "registerPush" | "unregisterPush" | "setVisibleConversation">
}

export function createSimulatedPush(options: {
  store: PhoneStore
  telecom: SimulatedTelecom
  emitEvent: EmitEvent
  pushUrl: string | null
}): SimulatedPush {
  const { store, telecom, emitEvent, pushUrl } = options
  let visibleConversationId: string | null = null

  function removeNotification(conversationId: string | null): void {
    store.setState(({ notifications }) => ({
      notifications: notifications.filter((each) => each.conversationId !== conversationId),
    }))
  }

  function postNotification(conversationId: string, senderName: string): void {
    const state = store.getState()
    if (state.switches.notifications !== "granted") return
    if (isAppVisible(state) && conversationId === visibleConversationId) return
    removeNotification(conversationId)
    store.setState(({ notifications }) => ({
      notifications: [{ conversationId, senderName }, ...notifications],
    }))
  }

  function handlePush(payload: PushPayload): void {
    store.setState(({ pushCount }) => ({ pushCount: pushCount + 1 }))
    switch (payload.type) {
      case "call.offered":
        if (telecom.ringForOffer(payload.offer)) emitEvent({ type: "received", payload })
        return
      case "call.offerWithdrawn":
        // A VoIP push must be a call, so an iPhone never receives a withdrawal by push.
        if (store.getState().switches.platform === "ios") return
        telecom.commands.endCall(payload.offerId, "remote")
        return emitEvent({ type: "received", payload })
      case "message.received":
        return postNotification(payload.conversationId, payload.senderName)
      case "ring.test":
        return telecom.ringForTest(payload.testId, payload.expiresAt)
    }
  }

  return {
    openNotification(conversationId) {
      removeNotification(conversationId)
      emitEvent({ type: "conversationOpened", conversationId })
      setSwitches(store, { isLocked: false, appState: "foreground" })
    },
    commands: {
      ...createPushDistributor({ store, pushUrl, emitEvent, onPush: handlePush }),
      setVisibleConversation(conversationId) {
        visibleConversationId = conversationId
        removeNotification(conversationId)
      },
    },
  }
}
