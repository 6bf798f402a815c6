import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query"

import { replaceSession } from "../session/sessionQuery"
import { hasErrorCode } from "./apiClient"

// Shorter than the lifetime of the audio links in responses.
const REFETCH_INTERVAL_MS = 5 * 60 * 1000

export function createQueryClient(): QueryClient {
  function handleError(error: Error): void {
    // An administrator who has been demoted gets "forbidden".
    if (hasErrorCode(error, "unauthorized") || hasErrorCode(error, "forbidden")) {
      replaceSession(queryClient, null)
    }
  }

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({
      onError: handleError,
      // Awaited, so that the page already shows a change when its dialog closes.
      onSuccess: () => queryClient.invalidateQueries(),
    }),
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        refetchInterval: REFETCH_INTERVAL_MS,
        retry: (failureCount, error) => failureCount < 1 && hasErrorCode(error, "unavailable"),
      },
      mutations: { networkMode: "always" },
    },
  })
  return queryClient
}
