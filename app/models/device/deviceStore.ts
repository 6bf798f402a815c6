import { createStore, type StoreApi } from "zustand"

import type { RequirementStatuses } from "@/services/device/device.types"
import type { PushFailureReason } from "@/services/pushGateway/pushGateway.types"

export type PushProblem = PushFailureReason | "host_not_allowed"

export interface DeviceState {
  /** Empty until the first check. */
  requirements: RequirementStatuses
  pushStatus: "pending" | "registered" | PushProblem
  /** Null until it has been read from storage. */
  isOnboardingDue: boolean | null
  latestRingTestId: string | null
  /** Set by a tap on a message notification, and cleared once its thread has opened. */
  requestedConversationId: string | null
}

export type DeviceStore = StoreApi<DeviceState>

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>(() => ({
    requirements: {},
    pushStatus: "pending",
    isOnboardingDue: null,
    latestRingTestId: null,
    requestedConversationId: null,
  }))
}
