import {
  type InboxFilter,
  type InboxItem,
  inboxRoutes,
  type TimelineItem,
  type TimelineSubject,
} from "@jackfield/protocol/inbox"
import type { QueryClient, UseQueryOptions } from "@tanstack/react-query"

import type { ApiClient } from "@/services/api/api.types"

import {
  createPagedQuery,
  listCachedItems,
  type PagedData,
  type PagedQueryOptions,
} from "../queryCache/pagedQuery"

export const activityKeys = {
  all: ["activity"],
  inbox: ["activity", "inbox"],
  unreadCount: ["activity", "unreadCount"],
  timeline: ["activity", "timeline"],
} as const

export function createInboxQuery(
  api: ApiClient,
  filter: InboxFilter,
): PagedQueryOptions<InboxItem> {
  return {
    ...createPagedQuery([...activityKeys.inbox, filter], (cursor, signal) =>
      api.request(inboxRoutes.listInbox, { query: { filter, cursor } }, { signal }),
    ),
    meta: { persistence: "pinned" },
  }
}

const FILTER_PREDICATES: Record<InboxFilter, (item: InboxItem) => boolean> = {
  all: () => true,
  calls: (item) => item.kind === "call",
  messages: (item) => item.kind === "conversation",
  missed: (item) => item.kind === "call" && item.state === "missed",
}

/** The matching rows of the cached All list, so that a filter opens at once, and offline. */
export function filterCachedInbox(
  queryClient: QueryClient,
  filter: InboxFilter,
): PagedData<InboxItem> | undefined {
  const items = listCachedItems<InboxItem>(queryClient, [...activityKeys.inbox, "all"]).filter(
    FILTER_PREDICATES[filter],
  )
  if (items.length === 0) return undefined
  return { pages: [{ items, nextCursor: null }], pageParams: [undefined] }
}

export function createUnreadCountQuery(api: ApiClient): UseQueryOptions<number> {
  return {
    queryKey: activityKeys.unreadCount,
    queryFn: async () => (await api.request(inboxRoutes.countUnread)).conversationCount,
    meta: { persistence: "pinned" },
  }
}

export function createTimelineQuery(
  api: ApiClient,
  subject: TimelineSubject,
): PagedQueryOptions<TimelineItem> {
  return createPagedQuery([...activityKeys.timeline, subject], (cursor, signal) =>
    api.request(inboxRoutes.listTimeline, { query: { ...subject, cursor } }, { signal }),
  )
}

/** Drops all but the first page of each filter first, since a refetch reloads every loaded page. */
export function refreshInbox(queryClient: QueryClient): Promise<void> {
  queryClient.setQueriesData<PagedData<InboxItem>>(
    { queryKey: activityKeys.inbox },
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  )
  return queryClient.invalidateQueries({ queryKey: activityKeys.all })
}
