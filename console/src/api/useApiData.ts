import type { Page } from "@jackfield/protocol/common"
import type { Route, RouteRequest, RouteResponse } from "@jackfield/protocol/route"
import {
  useSuspenseInfiniteQuery,
  useSuspenseQuery,
  type UseSuspenseQueryOptions,
} from "@tanstack/react-query"

import { callApi } from "./apiClient"

export function createQueryOptions<R extends Route>(
  route: R,
  input?: RouteRequest<R>,
): UseSuspenseQueryOptions<RouteResponse<R>> {
  return { queryKey: [route.path, input], queryFn: () => callApi(route, input) }
}

/** Suspends until the response arrives. The nearest `DataBoundary` shows loading and errors. */
export function useApiData<R extends Route>(route: R, input?: RouteRequest<R>): RouteResponse<R> {
  return useSuspenseQuery(createQueryOptions(route, input)).data
}

/** Like `useApiData`, and polls while the page is visible. */
export function useLiveApiData<R extends Route>(
  route: R,
  intervalMs: number,
  input?: RouteRequest<R>,
): RouteResponse<R> {
  return useSuspenseQuery({ ...createQueryOptions(route, input), refetchInterval: intervalMs }).data
}

export interface PagedData<Item> {
  items: Item[]
  hasNextPage: boolean
  isFetchingNextPage: boolean
  nextPageError: Error | null
  fetchNextPage: () => void
}

export function usePagedData<Item>(
  queryKey: unknown[],
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): PagedData<Item> {
  const query = useSuspenseInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  })
  return {
    items: query.data.pages.flatMap((page) => page.items),
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    nextPageError: query.isFetchNextPageError ? query.error : null,
    fetchNextPage: () => void query.fetchNextPage(),
  }
}
