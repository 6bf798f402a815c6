import type { MessageStatus } from "@jackfield/protocol/messaging"

import type { Transaction } from "../db/database"
import { activityTopic } from "../inbox/activityTopic"
import { publishChange, type Topic } from "../realtime/changeFeed"

interface MessageChange {
  type: "message.created" | "message.updated"
  tenantId: string
  conversationId: string
  messageId: string
  status: MessageStatus
}

export const messageTopic: Topic<MessageChange> = { name: "message" }

export async function publishMessageChange(
  tx: Transaction,
  type: MessageChange["type"],
  message: { tenantId: string; conversationId: string; id: string; status: MessageStatus },
): Promise<void> {
  const { tenantId, conversationId, id: messageId, status } = message
  await publishChange(tx, messageTopic, { type, tenantId, conversationId, messageId, status })
  await publishChange(tx, activityTopic, { tenantId, kind: "conversation", id: conversationId })
}
