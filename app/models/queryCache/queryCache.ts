import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister"
import { QueryClient } from "@tanstack/react-query"
import { persistQueryClient } from "@tanstack/react-query-persist-client"
import { milliseconds } from "date-fns/milliseconds"

import { isTransientError } from "@/services/api/apiFailure"
import type { AgentStorage } from "@/services/storage/agentStorage"

import { serializeCache } from "./serializeCache"

const STORAGE_KEY = "queryCache"

declare module "@tanstack/react-query" {
  interface Register {
    /** `pinned` queries are always stored for offline use; `none` queries never are. */
    queryMeta: { persistence?: "pinned" | "none" }
  }
}

export interface QueryCache {
  queryClient: QueryClient
  /** Empties the cache in memory. Nothing is stored afterwards. */
  stop: () => void
}

/** A cache stored by another `appVersion` is discarded, since its shapes may differ. */
export function startQueryCache(storage: AgentStorage, appVersion: string): QueryCache {
  const queryClient = createQueryClient()
  let isStopped = false

  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    serialize: serializeCache,
    storage: {
      ...storage,
      // Writes are throttled, so one can still be waiting when the session ends.
      setItem: (key, value) => (isStopped ? undefined : storage.setItem(key, value)),
    },
  })
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: appVersion,
    maxAge: milliseconds({ days: 7 }),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persistence !== "none",
    },
  })
  // The library has already discarded an unreadable cache.
  restoration.catch(() => null)

  return {
    queryClient,
    stop() {
      isStopped = true
      stopPersisting()
      queryClient.clear()
    },
  }
}

export function deleteStoredCache(storage: AgentStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY)
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a request fails and keeps its cached data. Reconnecting invalidates every query.
      queries: {
        networkMode: "always",
        gcTime: milliseconds({ days: 1 }),
        refetchOnWindowFocus: false,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      mutations: { networkMode: "always" },
    },
  })
}
