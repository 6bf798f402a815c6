import type { InvalidateQueryFilters, QueryClient } from "@tanstack/react-query"

import { waitForDelay } from "@/utils/backoff"

const MIN_REFETCH_INTERVAL_MS = 500

/**
 * Returns a function that refetches the matching queries at once, and folds the calls made
 * meanwhile into one more refetch. A busy queue sends many events a second.
 */
export function createThrottledInvalidation(
  { queryClient, signal }: { queryClient: QueryClient; signal: AbortSignal },
  filters: InvalidateQueryFilters,
): () => void {
  let isRequested = false
  let isRunning = false

  async function invalidateWhileRequested(): Promise<void> {
    isRunning = true
    while (isRequested && !signal.aborted) {
      // A request in flight may predate the change, and cancelling it would lose a next page.
      const runningQueries = queryClient
        .getQueryCache()
        .findAll({ ...filters, fetchStatus: "fetching" })
      await Promise.allSettled(runningQueries.flatMap((query) => query.promise ?? []))
      isRequested = false
      await queryClient.invalidateQueries(filters)
      await waitForDelay(MIN_REFETCH_INTERVAL_MS, signal)
    }
    isRunning = false
  }

  return () => {
    isRequested = true
    if (!isRunning) void invalidateWhileRequested()
  }
}
