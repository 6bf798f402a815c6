// The routing tables fill and empty faster than PostgreSQL samples them, so a join would be planned
// for the wrong sizes. Routing queries use arrays and scalar subqueries, which have one plan each.
import type { AgentPresence } from "@jackfield/protocol/calls"
import { eq, type SQL, sql } from "drizzle-orm"

import type { Transaction } from "../../db/database"
import { callInvitations } from "../../db/schema/liveCalls"
import { agentPresence, aggregatePresence } from "./presence"

/** Whether the row of `call_invitations` in scope is for the row of `agents` in scope. */
export const isInvited = sql`agents.id <> all(call_invitations.excluded_agent_ids) and (
  call_invitations.agent_id = agents.id or call_invitations.queue_id = any(array(
    select queue_id from queue_members where queue_members.agent_id = agents.id
  ))
)`

/** Evaluates `expression` with the agent's row of `agents` in scope, found by its primary key. */
export function selectFromAgent(expression: SQL, tenantId: SQL, agentId: SQL): SQL {
  return sql`(select ${expression} from agents where agents.tenant_id = ${tenantId} and agents.id = ${agentId})`
}

const candidatePresence = selectFromAgent(
  agentPresence,
  sql`call_invitations.tenant_id`,
  sql`candidate_id`,
)

const invitationPresence = sql<AgentPresence>`(
  select ${aggregatePresence(candidatePresence)}
  from unnest(call_invitations.agent_id || array(
    select agent_id from queue_members where queue_members.queue_id = call_invitations.queue_id
  )) candidate_id
  where candidate_id <> all(call_invitations.excluded_agent_ids)
)`

/**
 * For each of the tenant's invitations, or only for `invitationId`, the best presence among the
 * agents who could answer it.
 */
export async function getInvitationPresences(
  tx: Transaction,
  invitationId?: string,
): Promise<Map<string, AgentPresence>> {
  const rows = await tx
    .select({ id: callInvitations.id, presence: invitationPresence })
    .from(callInvitations)
    .where(invitationId ? eq(callInvitations.id, invitationId) : undefined)
  return new Map(rows.map(({ id, presence }) => [id, presence]))
}
