import { type SQL, sql } from "drizzle-orm"

import type { AgentKey } from "../accounts/agentQueries"
import type { Transaction } from "../db/database"
import { definePreparedQuery } from "../db/preparedQuery"

export interface ActivityKey {
  kind: "call" | "conversation"
  id: string
}

const CALL_OWNERSHIP = sql`
  select tenant_id, agent_id, queue_id, state = 'missed' as needs_viewer
  from call_records where id = ${sql.placeholder("id")}`

const CONVERSATION_OWNERSHIP = sql`
  select number.tenant_id, number.queue_id, true as needs_viewer,
    case number.binding
      when 'outbound_only' then conversation.last_author_agent_id
      else number.bound_agent_id
    end as agent_id
  from conversations conversation
  join tenant_numbers number
    on (number.tenant_id, number.id) = (conversation.tenant_id, conversation.number_id)
  where conversation.id = ${sql.placeholder("id")}`

const viewerSelection = { id: sql<string>`viewer.id` }
const prepareViewerQueryByKind = {
  call: definePreparedQuery((tx) =>
    tx.select(viewerSelection).from(selectViewers(CALL_OWNERSHIP)).prepare("list_call_viewers"),
  ),
  conversation: definePreparedQuery((tx) =>
    tx
      .select(viewerSelection)
      .from(selectViewers(CONVERSATION_OWNERSHIP))
      .prepare("list_conversation_viewers"),
  ),
}

/**
 * Returns the active agents whose inbox holds a call or conversation.
 *
 * A call belongs to its agent and its queue. A conversation belongs to the agent or queue of its
 * number or, on an outbound-only number, to the agent who last wrote. A missed call or a
 * conversation that belongs to no active agent is shown to all of them.
 *
 * `inboxSources.ts` is the inverse, from an agent to their activity; a test holds the two together.
 */
export async function listViewerIds(tx: Transaction, { kind, id }: ActivityKey): Promise<string[]> {
  const rows = await prepareViewerQueryByKind[kind](tx).execute({ id })
  return rows.map((row) => row.id)
}

export async function canViewActivity(
  tx: Transaction,
  { agentId }: AgentKey,
  activity: ActivityKey,
): Promise<boolean> {
  return (await listViewerIds(tx, activity)).includes(agentId)
}

/** `ownership` selects the activity's tenant_id, agent_id, queue_id and needs_viewer. */
function selectViewers(ownership: SQL): SQL {
  return sql`(
    with activity as (${ownership}),
    active_agents as not materialized (
      select id from agents where tenant_id = (select tenant_id from activity) and status = 'active'
    ),
    owners as (
      select agent.id from (
        select agent_id from activity
        union
        select agent_id from queue_members where queue_id = (select queue_id from activity)
      ) owner, lateral (select id from active_agents where id = owner.agent_id limit 1) agent
    )
    select id from owners
    union all
    select id from active_agents
    where (select needs_viewer from activity) and not exists (select from owners)
  ) viewer`
}
