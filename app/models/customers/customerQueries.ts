import {
  type Customer,
  type CustomerFields,
  customerRoutes,
  type Note,
} from "@jackfield/protocol/customers"
import type { InboxItem, TimelineSubject } from "@jackfield/protocol/inbox"
import { keepPreviousData, type QueryClient, type UseQueryOptions } from "@tanstack/react-query"

import type { ApiClient } from "@/services/api/api.types"

import { activityKeys } from "../inbox/inboxQueries"
import {
  createPagedQuery,
  listCachedItems,
  type PagedData,
  type PagedQueryOptions,
} from "../queryCache/pagedQuery"

export type CustomerSummary = CustomerFields & { id: string }

export const customerKeys = {
  all: ["customers"],
  search: ["customers", "search"],
  detail: ["customers", "detail"],
  notes: ["notes"],
} as const

export function createSearchQuery(api: ApiClient, q: string): PagedQueryOptions<Customer> {
  return {
    ...createPagedQuery([...customerKeys.search, q], (cursor, signal) =>
      api.request(customerRoutes.searchCustomers, { query: { q, cursor } }, { signal }),
    ),
    placeholderData: keepPreviousData,
    ...(q !== "" && { meta: { persistence: "none" }, gcTime: 60_000 }),
  }
}

/** Its data is null for an unknown or withheld number. */
export function createCustomerQuery(
  api: ApiClient,
  subject: TimelineSubject,
): UseQueryOptions<Customer | null> {
  return {
    queryKey: [...customerKeys.detail, subject],
    async queryFn() {
      if ("callId" in subject) return null
      if ("customerId" in subject)
        return api.request(customerRoutes.getCustomer, { params: { id: subject.customerId } })
      return (await api.request(customerRoutes.lookUpCustomer, { query: subject })).customer
    },
  }
}

export function createNotesQuery(api: ApiClient, id: string): PagedQueryOptions<Note> {
  return createPagedQuery([...customerKeys.notes, id], (cursor, signal) =>
    api.request(customerRoutes.listNotes, { params: { id }, query: { cursor } }, { signal }),
  )
}

/** What the cached lists know of a customer: enough to open them at once, and offline. */
export function findListedCustomer(
  queryClient: QueryClient,
  id: string,
): CustomerSummary | undefined {
  const searchResult = listCachedItems<Customer>(queryClient, customerKeys.search).find(
    (customer) => customer.id === id,
  )
  if (searchResult) return searchResult
  const item = listCachedItems<InboxItem>(queryClient, activityKeys.inbox).find(
    ({ customerId }) => customerId === id,
  )
  if (!item?.customerName || !item.customerE164) return undefined
  return { id, name: item.customerName, email: null, phones: [item.customerE164] }
}

export function cacheSavedCustomer(queryClient: QueryClient, customer: Customer): void {
  queryClient.setQueryData([...customerKeys.detail, { customerId: customer.id }], customer)
  for (const e164 of customer.phones)
    queryClient.setQueryData([...customerKeys.detail, { e164 }], customer)
  void queryClient.invalidateQueries({ queryKey: customerKeys.all })
  void queryClient.invalidateQueries({ queryKey: activityKeys.all })
}

export function cacheSavedNote(queryClient: QueryClient, note: Note): void {
  replaceCachedNote(queryClient, note, [note])
}

export function removeCachedNote(queryClient: QueryClient, note: Note): void {
  replaceCachedNote(queryClient, note, [])
}

function replaceCachedNote(queryClient: QueryClient, note: Note, newestNotes: Note[]): void {
  const queryKey = [...customerKeys.notes, note.customerId]
  queryClient.setQueryData<PagedData<Note>>(queryKey, (data) => {
    if (!data) return undefined
    const pages = data.pages.map((page, index) => {
      const otherNotes = page.items.filter(({ id }) => id !== note.id)
      return { ...page, items: index === 0 ? [...newestNotes, ...otherNotes] : otherNotes }
    })
    return { ...data, pages }
  })
  void queryClient.invalidateQueries({ queryKey })
}
