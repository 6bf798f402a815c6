import { randomUUID } from "node:crypto"

import { sql } from "drizzle-orm"

import { findCustomerByPhone } from "../customers/findCustomerByPhone"
import { getOnlyRow, type Transaction } from "../db/database"
import { createPlaceholders, definePreparedQuery } from "../db/preparedQuery"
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

const prepareConversationUpsert = definePreparedQuery((tx) =>
  tx
    .insert(conversations)
    .values(
      createPlaceholders(
        "numberId",
        "customerE164",
        "customerId",
        "lastAuthorAgentId",
        "unreadCount",
      ),
    )
    .onConflictDoUpdate({
      target: [conversations.tenantId, conversations.customerE164, conversations.numberId],
      set: {
        customerId: sql`coalesce(excluded.customer_id, ${conversations.customerId})`,
        lastAuthorAgentId: sql`coalesce(excluded.last_author_agent_id, ${conversations.lastAuthorAgentId})`,
        unreadCount: sql`${conversations.unreadCount} + excluded.unread_count`,
        // Strictly increasing under the row's lock, so that time order is commit order.
        lastActivityAt: sql`greatest(clock_timestamp(), ${conversations.lastActivityAt} + interval '1 ms')`,
      },
    })
    .returning()
    .prepare("upsert_conversation"),
)

const prepareMessageInsert = definePreparedQuery((tx) =>
  tx
    .insert(messages)
    .values(
      createPlaceholders(
        "id",
        "conversationId",
        "direction",
        "authorAgentId",
        "body",
        "status",
        "createdAt",
      ),
    )
    .returning()
    .prepare("insert_message"),
)

/** Appends a message to a thread, and creates the conversation if it is the first. */
export async function insertMessage(
  tx: Transaction,
  { numberId, customerE164 }: ThreadKey,
  { id = randomUUID(), authorAgentId = null, ...content }: NewMessage,
): Promise<MessageRow & { customerName: string | null }> {
  const customer = await findCustomerByPhone(tx, customerE164)
  const conversation = getOnlyRow(
    await prepareConversationUpsert(tx).execute({
      numberId,
      customerE164,
      customerId: customer?.id ?? null,
      lastAuthorAgentId: authorAgentId,
      unreadCount: content.direction === "inbound" ? 1 : 0,
    }),
  )
  const message = getOnlyRow(
    await prepareMessageInsert(tx).execute({
      ...content,
      id,
      authorAgentId,
      conversationId: conversation.id,
      createdAt: conversation.lastActivityAt,
    }),
  )
  await publishMessageChange(tx, "message.created", message)
  return { ...message, customerName: customer?.name ?? null }
}
