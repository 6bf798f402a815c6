import type { InboxItem, TimelineItem } from "@jackfield/protocol/inbox"
import type { Query, QueryClient } from "@tanstack/react-query"

import { listCachedItems } from "../queryCache/pagedQuery"
import { createThrottledInvalidation } from "../queryCache/throttledInvalidation"
import type { SessionContext } from "../session/session.types"
import { activityKeys, refreshInbox } from "./inboxQueries"

/** A list scrolled further than this pauses its live updates: each would reload every page. */
const MAX_LIVE_PAGE_COUNT = 5

/** Keeps the inbox, its unread count and open timelines up to date. */
export function startActivitySync(context: SessionContext): void {
  const { socket, queryClient } = context
  const refetchActivity = createThrottledInvalidation(context, {
    queryKey: activityKeys.all,
    predicate: (query) => !isPaused(query),
  })

  socket.subscribe("inbox.changed", refetchActivity)
  // This event reaches every agent of the tenant, and concerns few of them.
  socket.subscribe("customer.changed", ({ id, phones }) => {
    if (!phones) return
    const items = [
      ...listCachedItems<InboxItem>(queryClient, activityKeys.inbox),
      ...listCachedItems<TimelineItem>(queryClient, activityKeys.timeline),
    ]
    if (items.some((item) => item.customerId === id || phones.includes(item.customerE164 ?? "")))
      refetchActivity()
  })
  socket.subscribe("workspace.changed", ({ resource }) => {
    if (["numbers", "queues", "customers"].includes(resource)) refetchActivity()
  })
}

/** Call when the agent is back at the top of the inbox. */
export function resumeInboxUpdates(queryClient: QueryClient): void {
  const inboxQueries = queryClient.getQueryCache().findAll({ queryKey: activityKeys.inbox })
  if (inboxQueries.some(isPaused)) void refreshInbox(queryClient)
}

function isPaused(query: Query): boolean {
  const { pages = [] } = (query.state.data ?? {}) as { pages?: unknown[] }
  return pages.length > MAX_LIVE_PAGE_COUNT
}
