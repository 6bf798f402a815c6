import { randomUUID } from "node:crypto"

import type { Page } from "@jackfield/protocol/common"

import { type CustomerDraft, saveCustomers } from "../../server/src/customers/saveCustomers"
import { callRecords } from "../../server/src/db/schema/callRecords"
import { conversations, messages } from "../../server/src/db/schema/messaging"
import type { TestTenant } from "./testTenant"

/** The default number of every customer, call and conversation built here. */
export const CUSTOMER_E164 = "+447700900123"

type NumberRow = { id: string; e164: string; boundAgentId: string | null; queueId: string | null }

export async function insertCustomer(tenant: TestTenant, values: Partial<CustomerDraft> = {}) {
  const draft = {
    id: randomUUID(),
    name: "Priya Shah",
    email: null,
    phones: [CUSTOMER_E164],
    ...values,
  }
  await tenant.runTransaction((tx) => saveCustomers(tx, [draft]))
  return draft
}

/** By default a finished inbound call, routed by the binding of `number`. */
export function insertCall(
  tenant: TestTenant,
  number: NumberRow,
  values: Partial<typeof callRecords.$inferInsert> = {},
) {
  return tenant.insertRow(callRecords, {
    taskId: randomUUID(),
    direction: "inbound",
    fromE164: CUSTOMER_E164,
    toE164: number.e164,
    numberId: number.id,
    agentId: number.boundAgentId,
    queueId: number.queueId,
    state: "ended",
    lastActivityAt: values.startedAt,
    ...values,
  })
}

/** A conversation with one inbound message. */
export async function insertConversation(
  tenant: TestTenant,
  number: NumberRow,
  {
    body = "Where is my order?",
    ...values
  }: Partial<typeof conversations.$inferInsert> & { body?: string } = {},
) {
  const conversation = await tenant.insertRow(conversations, {
    customerE164: CUSTOMER_E164,
    numberId: number.id,
    ...values,
  })
  const message = await tenant.insertRow(messages, {
    conversationId: conversation.id,
    direction: "inbound",
    status: "received",
    body,
    createdAt: conversation.lastActivityAt,
  })
  return { ...conversation, message }
}

export async function collectAllPages<Item>(fetchPage: (cursor?: string) => Promise<Page<Item>>) {
  let page = await fetchPage()
  const items = [...page.items]
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor)
    items.push(...page.items)
  }
  return items
}
