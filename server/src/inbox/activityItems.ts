import type { CallItem, ConversationItem, MessageItem } from "@jackfield/protocol/inbox"
import { type SQL, sql } from "drizzle-orm"

import { formatTimestamp } from "../db/formatTimestamp"

export type ActivityItem = CallItem | ConversationItem | MessageItem

const PREVIEW_LENGTH = 120

/*
 * Each query builds one item as JSON, for the row `entry` of a merged page. Calls and messages have
 * different columns, and this lets one statement return both. All fragments here are constants.
 */

/** `json_build_object` would convert each key again for every row. */
function selectJson<Item>(fromClause: string, expressionByKey: Record<keyof Item, string>): string {
  const columns = Object.entries<string>(expressionByKey).map(
    ([key, value]) => `${value} as "${key}"`,
  )
  return `(select row_to_json(item) from (select ${columns.join(", ")} from ${fromClause}) item)`
}

/** The limit ends a sequential scan of these small tables at its match. */
function selectWorkspaceValue(
  column: string,
  table: string,
  alias: string,
  idColumn: string,
): string {
  return `(select ${column} from ${table} where tenant_id = ${alias}.tenant_id and id = ${alias}.${idColumn} limit 1)`
}

function selectAgentName(alias: string, idColumn: string): string {
  return selectWorkspaceValue("display_name", "agents", alias, idColumn)
}

type PartyKey = "customerId" | "customerName" | "customerE164" | "numberId" | "numberLabel"

function selectParties(alias: string): Record<PartyKey, string> {
  return {
    customerId: `${alias}.customer_id`,
    customerName: `(select name from customers where id = ${alias}.customer_id)`,
    customerE164: `${alias}.customer_e164`,
    numberId: `${alias}.number_id`,
    numberLabel: selectWorkspaceValue("label", "tenant_numbers", alias, "number_id"),
  }
}

const followUpJson = selectJson<NonNullable<CallItem["followUp"]>>(
  "call_records follow_up where follow_up.id = call.follow_up_call_id",
  {
    direction: "follow_up.direction",
    agentId: "follow_up.agent_id",
    agentName: selectAgentName("follow_up", "agent_id"),
  },
)

const callJson = selectJson<CallItem>("call_records call where call.id = entry.id", {
  kind: "'call'",
  id: "call.id",
  ...selectParties("call"),
  direction: "call.direction",
  state: "call.state",
  endReason: "call.end_reason",
  agentId: "call.agent_id",
  agentName: selectAgentName("call", "agent_id"),
  startedAt: formatTimestamp("call.started_at"),
  lastActivityAt: formatTimestamp("call.last_activity_at"),
  durationSec: "call.duration_sec",
  recorded: "call.recorded",
  hasVoicemail: "call.voicemail_file_key is not null",
  followUp: `case when call.follow_up_call_id is not null then ${followUpJson} end`,
})

const lastMessageJson = selectJson<NonNullable<ConversationItem["lastMessage"]>>(
  "messages where conversation_id = conversation.id order by created_at desc, id desc limit 1",
  {
    direction: "direction",
    status: "status",
    body: `left(body, ${PREVIEW_LENGTH})`,
  },
)

const conversationJson = selectJson<ConversationItem>(
  "conversations conversation where conversation.id = entry.id",
  {
    kind: "'conversation'",
    id: "conversation.id",
    ...selectParties("conversation"),
    lastActivityAt: formatTimestamp("conversation.last_activity_at"),
    unreadCount: "conversation.unread_count",
    lastMessage: lastMessageJson,
  },
)

const messageJson = selectJson<MessageItem>(
  `messages message join conversations conversation on conversation.id = message.conversation_id
  where message.id = entry.id`,
  {
    kind: "'message'",
    id: "message.id",
    ...selectParties("conversation"),
    conversationId: "message.conversation_id",
    direction: "message.direction",
    status: "message.status",
    body: "message.body",
    agentId: "message.author_agent_id",
    agentName: selectAgentName("message", "author_agent_id"),
    createdAt: formatTimestamp("message.created_at"),
  },
)

const ITEM_JSON_BY_KIND: Record<ActivityItem["kind"], string> = {
  call: callJson,
  conversation: conversationJson,
  message: messageJson,
}

/** An expression for the item that `entry.kind` and `entry.id` identify. */
export function selectItemJson<Item extends ActivityItem>(kinds: Item["kind"][]): SQL<Item> {
  const cases = kinds.map((kind) => `when '${kind}' then ${ITEM_JSON_BY_KIND[kind]}`)
  return sql<Item>`case entry.kind ${sql.raw(cases.join(" "))} end`
}
