import { sql } from "drizzle-orm"

import { findCustomerByPhone } from "../customers/findCustomerByPhone"
import { getOnlyRow, type Transaction } from "../db/database"
import { conversations, messages } from "../db/schema/messaging"
import type { MessageRow } from "./messageQueries"
import { publishMessageChange } from "./messageTopics"

export interface ThreadKey {
  numberId: string
  customerE164: string
}

type NewMessage = Pick<
  typeof messages.$inferInsert,
  "id" | "direction" | "status" | "body" | "authorAgentId"
>

/** Appends a message to a thread, and creates the conversation if it is the first. */
export async function insertMessage(
  tx: Transaction,
  { numberId, customerE164 }: ThreadKey,
  newMessage: NewMessage,
): Promise<MessageRow & { customerName: string | null }> {
  const customer = await findCustomerByPhone(tx, customerE164)
  const unreadIncrement = newMessage.direction === "inbound" ? 1 : 0
  const values = { customerId: customer?.id, lastAuthorAgentId: newMessage.authorAgentId }
  const conversation = getOnlyRow(
    await tx
      .insert(conversations)
      .values({ ...values, numberId, customerE164, unreadCount: unreadIncrement })
      .onConflictDoUpdate({
        target: [conversations.tenantId, conversations.customerE164, conversations.numberId],
        set: {
          ...values,
          unreadCount: sql`${conversations.unreadCount} + ${unreadIncrement}`,
          // Strictly increasing under the row's lock, so that time order is commit order.
          lastActivityAt: sql`greatest(clock_timestamp(), ${conversations.lastActivityAt} + interval '1 ms')`,
        },
      })
      .returning(),
  )

  const message = getOnlyRow(
    await tx
      .insert(messages)
      .values({
        ...newMessage,
        conversationId: conversation.id,
        createdAt: conversation.lastActivityAt,
      })
      .returning(),
  )
  await publishMessageChange(tx, "message.created", message)
  return { ...message, customerName: customer?.name ?? null }
}
