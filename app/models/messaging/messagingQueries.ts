import { type Message, messagingRoutes, type Thread } from "@jackfield/protocol/messaging"
import type { QueryClient, UseQueryOptions } from "@tanstack/react-query"

import type { ApiClient } from "@/services/api/api.types"

import {
  createPagedQuery,
  listPagedItems,
  type PagedData,
  type PagedQueryOptions,
} from "../queryCache/pagedQuery"

export type ThreadSubject = { conversationId: string } | { customerE164: string }

export const messagingKeys = { threads: ["threads"], messages: ["messages"] } as const

/** One thread for a conversation. For an address, one for each number that may text it. */
export function createThreadsQuery(
  api: ApiClient,
  subject: ThreadSubject,
): UseQueryOptions<Thread[]> {
  return {
    queryKey: [...messagingKeys.threads, subject],
    async queryFn() {
      if ("customerE164" in subject) {
        const query = { to: subject.customerE164 }
        return (await api.request(messagingRoutes.listThreads, { query })).items
      }
      const params = { id: subject.conversationId }
      return [{ ...(await api.request(messagingRoutes.getConversation, { params })), ...subject }]
    },
  }
}

/** Newest first. A thread with no conversation yet has no messages. */
export function createMessagesQuery(api: ApiClient, id: string | null): PagedQueryOptions<Message> {
  return createPagedQuery([...messagingKeys.messages, id], (cursor, signal) =>
    id === null
      ? Promise.resolve({ items: [], nextCursor: null })
      : api.request(
          messagingRoutes.listMessages,
          { params: { id }, query: { cursor } },
          { signal },
        ),
  )
}

/** Adds or updates `message` in its conversation's list, if that list is cached. */
export function cacheMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = [...messagingKeys.messages, message.conversationId]
  function updateList(): void {
    queryClient.setQueryData<PagedData<Message>>(
      queryKey,
      (data) => data && mergeMessage(data, message),
    )
  }

  updateList()
  // A response that is already on its way may predate the message.
  const runningQuery = queryClient.getQueryCache().find({ queryKey, fetchStatus: "fetching" })
  runningQuery?.promise?.then(updateList, () => null)
}

function mergeMessage(data: PagedData<Message>, message: Message): PagedData<Message> {
  if (listPagedItems(data).some(({ id }) => id === message.id)) {
    const isOutdated = (item: Message): boolean =>
      item.id === message.id && item.revision < message.revision
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (isOutdated(item) ? message : item)),
    }))
    return { ...data, pages }
  }

  const [firstPage, ...olderPages] = data.pages
  if (!firstPage) return data
  const items = [message, ...firstPage.items].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  )
  const belongsOnOlderPage = items.at(-1) === message && firstPage.nextCursor !== null
  return belongsOnOlderPage ? data : { ...data, pages: [{ ...firstPage, items }, ...olderPages] }
}
