import type { Transaction } from "../db/database"
import { activityTopic } from "../inbox/activityTopic"
import { publishChange, type Topic } from "../realtime/changeFeed"

interface MessageChange {
  type: "message.created" | "message.updated"
  tenantId: string
  conversationId: string
  messageId: string
}

export const messageTopic: Topic<MessageChange> = { name: "message" }

/** Wakes the node that holds the tenant's bind. */
export const outboxTopic: Topic<{ tenantId: string }> = { name: "sms_outbox" }

export async function publishMessageChange(
  tx: Transaction,
  type: MessageChange["type"],
  message: { tenantId: string; conversationId: string; id: string; status: string },
): Promise<void> {
  const { tenantId, conversationId } = message
  await publishChange(tx, messageTopic, { type, tenantId, conversationId, messageId: message.id })
  await publishChange(tx, activityTopic, { tenantId, kind: "conversation", id: conversationId })
  if (message.status === "queued") await publishChange(tx, outboxTopic, { tenantId })
}
