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

/** Must precede every query of the sources below. */
export const WITH_ABSENT_OWNERS = sql`
  with disabled_agents as (select id from agents where tenant_id = ${tenantId} and status <> 'active'),
  unstaffed_queues as (
    select id from queues where id not in (
      select queue_id from queue_members where agent_id not in (select id from disabled_agents)
    )
  )`
const disabledAgents = sql`select id from disabled_agents`
const unstaffedQueues = sql`select id from unstaffed_queues`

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

const ownCalls = defineCallSource(sql`agent_id = owner.id`, ownAgent)
const queueCalls = defineCallSource(sql`queue_id = owner.id`, ownQueues)
const coveredMissedCalls = defineMissedCallSources(disabledAgents, unstaffedQueues)

const boundConversations = defineConversationSource(sql`number_id = owner.id`, coveredNumbers)
const outboundOnlyConversations = [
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

/** The sources most likely to fill a page come first. The placeholders are `tenantId` and `agentId`. */
export const INBOX_STAGES: Record<InboxFilter, InboxSource[][]> = {
  all: [
    [ownCalls],
    [queueCalls],
    [...coveredMissedCalls, boundConversations, ...outboundOnlyConversations],
  ],
  calls: [[ownCalls], [queueCalls], coveredMissedCalls],
  messages: [[boundConversations], outboundOnlyConversations],
  missed: defineMissedCallSources(coveredAgents, coveredQueues).map((source) => [source]),
}
