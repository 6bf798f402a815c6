import { createStore } from "zustand"

import type { CallContext, CallStoreState, CurrentCall } from "./call.types"

type CallStore = CallContext["store"]

export function createCallStore(): CallStore {
  return createStore<CallStoreState>(() => ({
    call: null,
    isSocketConnected: false,
    audioRoutes: { available: [], current: null },
    iceServers: [],
  }))
}

export function updateCall(store: CallStore, changes: Partial<CurrentCall>): void {
  store.setState(({ call }) => ({ call: call && { ...call, ...changes } }))
}

/** Returns null once that call is over, so that a late result cannot affect the next call. */
export function findCall(store: CallStore, hostCallId: string): CurrentCall | null {
  const { call } = store.getState()
  return call?.hostCallId === hostCallId ? call : null
}
