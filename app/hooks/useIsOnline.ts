import { useStore } from "zustand"

import { useRuntime } from "./useRuntime"

/** False with no network, and also while the server is slow or unreachable. */
export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivity.store, (state) => state.isOnline)
}
