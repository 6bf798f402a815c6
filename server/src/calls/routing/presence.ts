import type { AgentPresence } from "@jackfield/protocol/calls"
import { and, eq, type SQL, sql } from "drizzle-orm"

import type { Transaction } from "../../db/database"
import { agents } from "../../db/schema/workspace"

export interface AgentWithPresence {
  id: string
  displayName: string
  presence: AgentPresence
}

/** The presence of the row of `agents` in scope. An agent who cannot sign in counts as away. */
export const agentPresence = sql<AgentPresence>`case
  when exists (select from busy_agents where busy_agents.agent_id = agents.id) then 'busy'
  when agents.status = 'active' and agents.password_hash is not null
    and agents.availability = 'available' then 'free'
  else 'away'
end`

/**
 * What colleagues and administrators see. Routing still rings an agent who is signed in on no phone,
 * because they may sign in before the call is missed.
 */
export const displayedPresence = sql<AgentPresence>`case
  when exists (
    select from sessions
    where sessions.agent_id = agents.id and refresh_token_hash is not null and expires_at > now()
  ) then ${agentPresence}
  else 'signed_out'
end`

/** The presence of a group of agents: free if any is free, or else busy if any is busy. */
export function aggregatePresence(presence: SQL): SQL<AgentPresence> {
  // Alphabetical order is also the order from worst to best: away, busy, free.
  return sql`coalesce(max(${presence}), 'away')`
}

/** Lists the active agents that match `condition`, by name. */
export function listAgentPresences(
  tx: Transaction,
  tenantId: string,
  condition?: SQL,
): Promise<AgentWithPresence[]> {
  return tx
    .select({ id: agents.id, displayName: agents.displayName, presence: displayedPresence })
    .from(agents)
    .where(and(eq(agents.tenantId, tenantId), eq(agents.status, "active"), condition))
    .orderBy(agents.displayName, agents.id)
}
