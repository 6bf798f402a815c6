import type { Thread } from "@jackfield/protocol/messaging"
import { and, desc, eq, getTableColumns, gt, sql } from "drizzle-orm"

import { type AgentKey, getAgent } from "../accounts/agentQueries"
import { findCustomerByPhone } from "../customers/findCustomerByPhone"
import type { Transaction } from "../db/database"
import { definePreparedQuery } from "../db/preparedQuery"
import { conversations, messages } from "../db/schema/messaging"
import { tenantNumbers } from "../db/schema/workspace"
import { requireRow } from "../http/requestError"
import { activityTopic } from "../inbox/activityTopic"
import { canViewActivity } from "../inbox/activityViewers"
import { publishChange } from "../realtime/changeFeed"
import { listUsableNumbers } from "../workspace/usableNumbers"
import { listMessages } from "./messageQueries"
import { findRecipientRestriction } from "./sendRestrictions"

type ConversationWithNumber = typeof conversations.$inferSelect &
  Pick<Thread, "numberE164" | "numberLabel">

const prepareConversationQuery = definePreparedQuery((tx) =>
  tx
    .select({
      ...getTableColumns(conversations),
      numberE164: tenantNumbers.e164,
      numberLabel: tenantNumbers.label,
    })
    .from(conversations)
    .innerJoin(
      tenantNumbers,
      and(
        eq(tenantNumbers.tenantId, conversations.tenantId),
        eq(tenantNumbers.id, conversations.numberId),
      ),
    )
    .where(eq(conversations.id, sql.placeholder("conversationId")))
    .prepare("get_conversation"),
)

export async function requireConversation(
  tx: Transaction,
  conversationId: string,
): Promise<ConversationWithNumber> {
  const rows = await prepareConversationQuery(tx).execute({ conversationId })
  return requireRow(rows, `Conversation ${conversationId}`)
}

export async function describeCustomer(
  tx: Transaction,
  customerE164: string,
): Promise<Pick<Thread, "customerId" | "customerName">> {
  const customer = await findCustomerByPhone(tx, customerE164)
  return { customerId: customer?.id ?? null, customerName: customer?.name ?? null }
}

/** Numbers with a conversation come first, latest first; then the agent's default; then the rest. */
export async function listThreads(
  tx: Transaction,
  agent: AgentKey,
  customerE164: string,
): Promise<Thread[]> {
  const numbers = (await listUsableNumbers(tx, agent)).filter((number) => number.smsCapable)
  const { defaultNumberId } = await getAgent(tx, agent)
  const customer = await describeCustomer(tx, customerE164)
  const sendRestriction = await findRecipientRestriction(tx, agent.tenantId, customerE164)
  const existingConversations = await tx
    .select()
    .from(conversations)
    .where(eq(conversations.customerE164, customerE164))
    .orderBy(desc(conversations.lastActivityAt))

  const conversationIds = new Map(existingConversations.map(({ numberId, id }) => [numberId, id]))
  const numberOrder = [...conversationIds.keys(), defaultNumberId, ...numbers.map(({ id }) => id)]
  return numbers
    .toSorted((first, second) => numberOrder.indexOf(first.id) - numberOrder.indexOf(second.id))
    .map((number) => ({
      ...customer,
      customerE164,
      sendRestriction,
      conversationId: conversationIds.get(number.id) ?? null,
      numberId: number.id,
      numberE164: number.e164,
      numberLabel: number.label,
    }))
}

export async function markConversationRead(
  tx: Transaction,
  agent: AgentKey,
  conversationId: string,
  lastReadMessageId: string,
): Promise<void> {
  const isInConversation = eq(messages.conversationId, conversationId)
  const lastReadMessage = requireRow(
    await listMessages(tx, and(isInConversation, eq(messages.id, lastReadMessageId)), 1),
    `Message ${lastReadMessageId} in conversation ${conversationId}`,
  )
  // Reading a colleague's conversation from a timeline leaves it unread for them.
  const activity = { kind: "conversation", id: conversationId } as const
  if (!(await canViewActivity(tx, agent, activity))) return

  // The lock comes before the count, so that a message being stored is counted.
  const isThisConversation = eq(conversations.id, conversationId)
  await tx
    .select({ id: conversations.id })
    .from(conversations)
    .where(isThisConversation)
    .for("no key update")
  const unreadCount = await tx.$count(
    messages,
    and(
      isInConversation,
      eq(messages.direction, "inbound"),
      gt(messages.createdAt, lastReadMessage.createdAt),
    ),
  )
  const { rowCount } = await tx
    .update(conversations)
    .set({ unreadCount })
    .where(and(isThisConversation, gt(conversations.unreadCount, unreadCount)))
  if (rowCount) await publishChange(tx, activityTopic, { tenantId: agent.tenantId, ...activity })
}
