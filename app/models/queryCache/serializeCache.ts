import type { PersistedClient } from "@tanstack/react-query-persist-client"

export const MAX_PERSISTED_QUERIES = 100
const MAX_PERSISTED_PAGES = 2
// Android cannot read back a row over 2 MB, and a character takes up to 3 bytes.
const MAX_PERSISTED_CHARACTERS = 600_000

type PersistedQuery = PersistedClient["clientState"]["queries"][number]

/** Keeps pinned queries, then the most recently fetched, within fixed limits of count and size. */
export function serializeCache(client: PersistedClient): string {
  const candidates = [...client.clientState.queries]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, MAX_PERSISTED_QUERIES)

  const queries: PersistedQuery[] = []
  let remainingCharacters = MAX_PERSISTED_CHARACTERS
  for (const query of candidates.map(trimQuery)) {
    const characterCount = JSON.stringify(query).length
    if (characterCount > remainingCharacters) continue
    remainingCharacters -= characterCount
    queries.push(query)
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

function getPriority(query: PersistedQuery): number {
  return query.meta?.persistence === "pinned" ? Number.MAX_SAFE_INTEGER : query.state.dataUpdatedAt
}

/** A query whose refetch failed is stored as its last successful result. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const data = trimPages(query.state.data)
  return {
    ...query,
    state: { ...query.state, data, status: "success", error: null, fetchFailureReason: null },
  }
}

function trimPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] }
  if (!pages || !pageParams) return data
  return {
    pages: pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES),
  }
}
