import type { Page } from "@jackfield/protocol/common"
import type {
  InfiniteData,
  QueryClient,
  QueryKey,
  UseInfiniteQueryOptions,
} from "@tanstack/react-query"

export type PagedData<Item> = InfiniteData<Page<Item>, string | undefined>

export type PagedQueryOptions<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  Item[],
  QueryKey,
  string | undefined
>

/** An infinite query over a keyset-paged route. Its `data` is the items of every loaded page. */
export function createPagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
): PagedQueryOptions<Item> {
  return {
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: listPagedItems,
  }
}

/** The items of every cached paged query under `queryKey`. */
export function listCachedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<PagedData<Item>>({ queryKey })
    .flatMap(([, data]) => listPagedItems(data))
}

export function listPagedItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? []
}
