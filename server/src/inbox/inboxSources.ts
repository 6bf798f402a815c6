import type { InboxFilter, InboxItem } from "@jackfield/protocol/inbox"
import { type SQL, sql } from "drizzle-orm"

import { callRecords } from "../db/schema/callRecords"
import { conversations } from "../db/schema/messaging"
import type { ActivitySource } from "./mergedPage"

// The rule in `activityViewers.ts`, as the index ranges that make up one agent's inbox.

type InboxSource = ActivitySource<InboxItem["kind"]>

const tenantId = sql.placeholder("tenantId")
const agentId = sql.placeholder("agentId")

const ownAgent = sql`select ${agentId}::uuid as id`
const ownQueues = sql`select queue_id as id from queue_members where agent_id = ${agentId}`

const disabledAgents = sql`select id from agents where tenant_id = ${tenantId} and status <> 'active'`
const unstaffedQueues = sql`
  select id from queues where (
    select agent_id from queue_members
    where queue_id = queues.id and agent_id not in (${disabledAgents}) limit 1
  ) is null`

// Every agent covers for disabled agents, and for queues with no active member.
const coveredAgents = sql`${ownAgent} union all ${disabledAgents}`
const coveredQueues = sql`${ownQueues} union all ${unstaffedQueues}`
const coveredNumbers = sql`
  select id from tenant_numbers where tenant_id = ${tenantId}
    and (bound_agent_id in (${coveredAgents}) or queue_id in (${coveredQueues}))`
const outboundOnlyNumbers = sql`
  select id from tenant_numbers where tenant_id = ${tenantId} and binding = 'outbound_only'`

function defineCallSource(condition: SQL, owners?: SQL): InboxSource {
  return { kind: "call", timeColumn: callRecords.lastActivityAt, owners, condition }
}

function defineConversationSource(condition: SQL, owners: SQL): InboxSource {
  return { kind: "conversation", timeColumn: conversations.lastActivityAt, owners, condition }
}

function defineMissedCallSources(agents: SQL, queues: SQL): InboxSource[] {
  return [
    defineCallSource(sql`state = 'missed' and agent_id = owner.id`, agents),
    defineCallSource(sql`state = 'missed' and queue_id = owner.id`, queues),
    defineCallSource(sql`state = 'missed' and agent_id is null and queue_id is null`),
  ]
}

const callSources = [
  defineCallSource(sql`agent_id = owner.id`, ownAgent),
  defineCallSource(sql`queue_id = owner.id`, ownQueues),
  ...defineMissedCallSources(disabledAgents, unstaffedQueues),
]

const conversationSources = [
  defineConversationSource(sql`number_id = owner.id`, coveredNumbers),
  defineConversationSource(
    sql`number_id = owner.id and last_author_agent_id = owner.agent_id`,
    sql`select number.id, agent.id as agent_id from (${outboundOnlyNumbers}) number, (${coveredAgents}) agent`,
  ),
  {
    ...defineConversationSource(
      sql`number_id = owner.id and last_author_agent_id is null`,
      outboundOnlyNumbers,
    ),
    nullColumns: [conversations.lastAuthorAgentId],
  },
]

/** The placeholders are `tenantId` and `agentId`. */
export const INBOX_SOURCES: Record<InboxFilter, InboxSource[]> = {
  all: [...callSources, ...conversationSources],
  calls: callSources,
  messages: conversationSources,
  missed: defineMissedCallSources(coveredAgents, coveredQueues),
}
