/** The `staleTime` of a query that the socket invalidates, so that reopening it needs no request. */
export const LIVE_STALE_TIME_MS = 60_000
