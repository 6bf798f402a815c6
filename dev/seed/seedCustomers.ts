import { randomUUID } from "node:crypto"

import { subMinutes } from "date-fns/subMinutes"

import { saveCustomers } from "../../server/src/customers/saveCustomers"
import type { Transaction } from "../../server/src/db/database"
import { notes } from "../../server/src/db/schema/customers"
import { conversations, messages } from "../../server/src/db/schema/messaging"
import type { SampleCustomer } from "./sampleTenants"

const MINUTES_BETWEEN_CUSTOMERS = 170
const MINUTES_BETWEEN_TEXTS = 6

interface Author {
  agentId: string
  numberId: string
}

export async function seedCustomers(
  tx: Transaction,
  customers: SampleCustomer[],
  author: Author,
): Promise<void> {
  for (const [index, customer] of customers.entries()) {
    const id = randomUUID()
    const lastActivityAt = subMinutes(new Date(), 4 + index * MINUTES_BETWEEN_CUSTOMERS)
    await seedConversation(tx, customer, author, lastActivityAt)
    // Saving a customer adopts the calls and conversations of their numbers.
    await saveCustomers(tx, [
      { id, name: customer.name, email: customer.email ?? null, phones: customer.phones },
    ])
    if (customer.note) {
      await tx.insert(notes).values({
        customerId: id,
        authorAgentId: author.agentId,
        body: customer.note,
        createdAt: subMinutes(lastActivityAt, 30),
      })
    }
  }
}

async function seedConversation(
  tx: Transaction,
  { phones, texts }: SampleCustomer,
  { agentId, numberId }: Author,
  lastActivityAt: Date,
): Promise<void> {
  if (!texts) return
  const conversationId = randomUUID()
  await tx.insert(conversations).values({
    id: conversationId,
    customerE164: phones[0],
    numberId,
    lastAuthorAgentId: agentId,
    lastActivityAt,
    unreadCount: texts.at(-1)?.[0] === "inbound" ? 1 : 0,
  })
  for (const [index, [direction, body]] of texts.entries()) {
    await tx.insert(messages).values({
      conversationId,
      direction,
      body,
      authorAgentId: direction === "outbound" ? agentId : null,
      status: direction === "outbound" ? "delivered" : "received",
      createdAt: subMinutes(lastActivityAt, (texts.length - 1 - index) * MINUTES_BETWEEN_TEXTS),
    })
  }
}
