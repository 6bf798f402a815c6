import { createStore, type StoreApi } from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"

import type { AgentStorage } from "@/services/storage/agentStorage"

/** A message that the agent has sent, and the server has not confirmed. */
export interface PendingMessage {
  id: string
  numberId: string
  to: string
  body: string
  createdAt: string
}

export interface MessagingState {
  /** By address rather than by thread, so that a draft survives a change of the from-number. */
  draftsByAddress: Record<string, string>
  /** Oldest first. */
  pendingMessages: PendingMessage[]
  /** The pending messages whose request is in flight. The rest wait for the agent's Retry. */
  sendingIds: string[]
}

export type MessagingStore = StoreApi<MessagingState>

export const EMPTY_MESSAGING_STATE: MessagingState = {
  draftsByAddress: {},
  pendingMessages: [],
  sendingIds: [],
}

export function createMessagingStore(storage: AgentStorage): MessagingStore {
  return createStore(
    persist(() => EMPTY_MESSAGING_STATE, {
      name: "messaging",
      version: 1,
      storage: createJSONStorage(() => storage),
      partialize: ({ draftsByAddress, pendingMessages }) => ({ draftsByAddress, pendingMessages }),
    }),
  )
}

export function setDraft(store: MessagingStore, address: string, text: string): void {
  const draftsByAddress = { ...store.getState().draftsByAddress, [address]: text }
  if (text === "") delete draftsByAddress[address]
  store.setState({ draftsByAddress })
}

export function removePendingMessage(store: MessagingStore, messageId: string): void {
  store.setState(({ pendingMessages }) => ({
    pendingMessages: pendingMessages.filter(({ id }) => id !== messageId),
  }))
}

/** Puts the text back in the composer, ahead of anything typed since. */
export function movePendingMessageToDraft(
  store: MessagingStore,
  { id, to, body }: PendingMessage,
): void {
  const draft = store.getState().draftsByAddress[to]
  setDraft(store, to, draft ? `${body}\n${draft}` : body)
  removePendingMessage(store, id)
}
