import { dehydrate, QueryClient } from "@tanstack/react-query"
import type { PersistedClient } from "@tanstack/react-query-persist-client"

import { MAX_PERSISTED_QUERIES, serializeCache } from "./serializeCache"

function listStoredQueries(fillCache: (queryClient: QueryClient) => void) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  fillCache(queryClient)
  const text = serializeCache({ buster: "", timestamp: 0, clientState: dehydrate(queryClient) })
  return (JSON.parse(text) as PersistedClient).clientState.queries
}

test("keeps pinned queries, then the newest", () => {
  const queries = listStoredQueries((queryClient) => {
    queryClient.setQueryDefaults([1], { meta: { persistence: "pinned" } })
    for (let index = 1; index <= 500; index++)
      queryClient.setQueryData([index], {}, { updatedAt: index })
  })

  expect(queries).toHaveLength(MAX_PERSISTED_QUERIES)
  expect(queries.slice(0, 3).map((query) => query.queryKey)).toEqual([[1], [500], [499]])
})

test("keeps the first pages of a long list", () => {
  const [query] = listStoredQueries((queryClient) =>
    queryClient.setQueryData(["list"], { pages: ["a", "b", "c"], pageParams: [0, 1, 2] }),
  )

  expect(query.state.data).toEqual({ pages: ["a", "b"], pageParams: [0, 1] })
})

test("skips a query that is too large, and keeps the others", () => {
  const queries = listStoredQueries((queryClient) => {
    queryClient.setQueryData(["large"], "x".repeat(1_000_000), { updatedAt: 2 })
    queryClient.setQueryData(["small"], "x", { updatedAt: 1 })
  })

  expect(queries.map((query) => query.queryKey)).toEqual([["small"]])
})
