import type { RequirementId } from "@/services/device/device.types"

import type { SessionContext } from "../session/session.types"
import { createDeviceStore, type DeviceStore } from "./deviceStore"
import { startPushRegistration } from "./pushRegistration"
import { startRingTests } from "./ringTests"

const ONBOARDING_STORAGE_KEY = "hasSeenOnboarding"

export interface DeviceModel {
  store: DeviceStore
  /** Prompts if the system still allows it, or opens its settings. Resolves to true if granted. */
  resolveRequirement: (id: RequirementId) => Promise<boolean>
  finishOnboarding: () => void
  clearRequestedConversation: () => void
  registerPush: () => Promise<void>
  startRingTest: () => Promise<void>
}

export function startDeviceModel(context: SessionContext): DeviceModel {
  const { adapters, storage, onEnd } = context
  const { device, pushGateway } = adapters
  const store = createDeviceStore()

  async function checkRequirements(): Promise<void> {
    store.setState({ requirements: await device.checkRequirements() })
  }

  void checkRequirements()
  void storage
    .getItem(ONBOARDING_STORAGE_KEY)
    .catch(() => null)
    .then((value) => store.setState({ isOnboardingDue: value === null }))
  onEnd(
    device.subscribeToForeground((isForeground) => {
      if (isForeground) void checkRequirements()
    }),
  )
  onEnd(
    pushGateway.subscribe((event) => {
      if (event.type !== "conversationOpened") return
      store.setState({ requestedConversationId: event.conversationId })
    }),
  )

  return {
    ...startPushRegistration(context, store),
    ...startRingTests(context, store),
    store,
    async resolveRequirement(id) {
      const status = store.getState().requirements[id]
      if (status === "requestable") await device.requestRequirement(id)
      if (status === "denied") await device.openSettings(id)
      await checkRequirements()
      return store.getState().requirements[id] === "granted"
    },
    finishOnboarding() {
      store.setState({ isOnboardingDue: false })
      void storage.setItem(ONBOARDING_STORAGE_KEY, "true")
    },
    clearRequestedConversation: () => store.setState({ requestedConversationId: null }),
  }
}
