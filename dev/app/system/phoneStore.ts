import type { CallOffer } from "@jackfield/protocol/calls"
import type { PushRegistration } from "@jackfield/protocol/push"
import { createStore, type Mutate, type StoreApi } from "zustand"
import { persist, subscribeWithSelector } from "zustand/middleware"

import type { AudioRouteKind } from "@/services/callHost/callHost.types"
import {
  REQUIREMENT_IDS,
  type RequirementId,
  type RingtoneId,
} from "@/services/device/device.types"

import type { PhoneSwitches } from "../phoneControl.types"

export interface SystemCall {
  id: string
  /** Null for an outgoing call and for a ring test. */
  offer: CallOffer | null
  title: string
  phase: "ringing" | "connecting" | "active"
  muted: boolean
  held: boolean
}

export interface PushSubscription {
  id: string
  registration: PushRegistration
  vapidPublicKey: string
}

interface MessageNotification {
  conversationId: string
  senderName: string
}

export interface PhoneState {
  switches: PhoneSwitches
  ringtone: RingtoneId
  clockOffsetMs: number
  pushSubscription: PushSubscription | null
  isPushConnected: boolean
  calls: SystemCall[]
  ringCount: number
  pushCount: number
  audioRoute: AudioRouteKind | null
  notifications: MessageNotification[]
  isShownWhenLocked: boolean
  isSettingsOpen: boolean
  promptedRequirement: RequirementId | null
  /** Stands in for the share sheet and the phone's own dialler. */
  systemSheet: { title: string; text: string } | null
}

export type PhoneStore = Mutate<StoreApi<PhoneState>, [["zustand/subscribeWithSelector", never]]>

const INITIAL_STATE: PhoneState = {
  // Calls work at once, and one missing requirement leaves Onboarding something to show.
  switches: {
    appState: "foreground",
    isLocked: false,
    network: "wifi",
    isHeadsetConnected: false,
    platform: "android",
    manufacturer: "Samsung",
    microphoneToneHz: null,
    microphone: "granted",
    notifications: "granted",
    phoneAccount: "granted",
    fullScreenRinging: "granted",
    batteryExemption: "denied",
  },
  ringtone: "system",
  clockOffsetMs: 0,
  pushSubscription: null,
  isPushConnected: false,
  calls: [],
  ringCount: 0,
  pushCount: 0,
  audioRoute: null,
  notifications: [],
  isShownWhenLocked: false,
  isSettingsOpen: false,
  promptedRequirement: null,
  systemSheet: null,
}

export function createPhoneStore(): PhoneStore {
  return createStore<PhoneState>()(
    subscribeWithSelector(
      persist(() => INITIAL_STATE, {
        name: "simulatedPhone",
        partialize: ({ switches, ringtone, clockOffsetMs, pushSubscription }) => ({
          switches,
          ringtone,
          clockOffsetMs,
          pushSubscription,
        }),
      }),
    ),
  )
}

export function setSwitches(store: PhoneStore, changes: Partial<PhoneSwitches>): void {
  store.setState(({ switches }) => ({ switches: { ...switches, ...changes } }))
}

export function isAppVisible({ switches, isShownWhenLocked, isSettingsOpen }: PhoneState): boolean {
  if (switches.appState !== "foreground" || isSettingsOpen) return false
  return !switches.isLocked || (isShownWhenLocked && switches.platform === "android")
}

export function listRequirements({ platform }: PhoneSwitches): readonly RequirementId[] {
  return platform === "ios" ? ["microphone", "notifications"] : REQUIREMENT_IDS
}
