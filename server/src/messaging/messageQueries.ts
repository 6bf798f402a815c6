import type { MessageFailureReason, MessageStatus } from "@jackfield/protocol/messaging"
import { and, desc, eq, getTableColumns, inArray, type SQL, sql } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { definePreparedQuery } from "../db/preparedQuery"
import { messages } from "../db/schema/messaging"
import { agents } from "../db/schema/workspace"
import { requireRow } from "../http/requestError"
import { publishMessageChange } from "./messageTopics"

export type MessageRow = typeof messages.$inferSelect
export type MessageWithAuthor = MessageRow & { authorName: string | null }

export type StatusChange =
  | { status: "queued" | "sent" | "delivered" }
  | { status: "failed"; failureReason: MessageFailureReason }

/** A status never moves backwards. Only an agent's Retry takes a message out of `failed`. */
const PREVIOUS_STATUSES: Record<StatusChange["status"], MessageStatus[]> = {
  queued: ["failed"],
  sent: ["queued"],
  delivered: ["sent"],
  failed: ["queued", "sent"],
}

const messageSelection = { ...getTableColumns(messages), authorName: agents.displayName }
const isAuthor = and(eq(agents.tenantId, messages.tenantId), eq(agents.id, messages.authorAgentId))

/** Newest first. */
export function listMessages(
  tx: Transaction,
  condition: SQL | undefined,
  limit: number,
): Promise<MessageWithAuthor[]> {
  return tx
    .select(messageSelection)
    .from(messages)
    .leftJoin(agents, isAuthor)
    .where(condition)
    .orderBy(desc(messages.createdAt), desc(messages.id))
    .limit(limit)
}

const prepareMessageQuery = definePreparedQuery((tx) =>
  tx
    .select(messageSelection)
    .from(messages)
    .leftJoin(agents, isAuthor)
    .where(eq(messages.id, sql.placeholder("messageId")))
    .prepare("find_message"),
)

export async function findMessage(
  tx: Transaction,
  messageId: string,
): Promise<MessageWithAuthor | undefined> {
  const [message] = await prepareMessageQuery(tx).execute({ messageId })
  return message
}

export async function requireMessage(
  tx: Transaction,
  messageId: string,
): Promise<MessageWithAuthor> {
  return requireRow(await prepareMessageQuery(tx).execute({ messageId }), `Message ${messageId}`)
}

/** Changes the messages that match `condition` and may make this transition, and returns them. */
export async function changeMessageStatus(
  tx: Transaction,
  condition: SQL | undefined,
  change: StatusChange,
): Promise<MessageRow[]> {
  const changedMessages = await tx
    .update(messages)
    .set({
      failureReason: null,
      submitStartedAt: null,
      ...change,
      revision: sql`${messages.revision} + 1`,
    })
    .where(and(condition, inArray(messages.status, PREVIOUS_STATUSES[change.status])))
    .returning()
  for (const message of changedMessages) await publishMessageChange(tx, "message.updated", message)
  return changedMessages
}

/** Matches a message only until its status next changes. */
export function matchRevision({ id, revision }: { id: string; revision: number }): SQL | undefined {
  return and(eq(messages.id, id), eq(messages.revision, revision))
}
