import type { AgentPresence } from "@jackfield/protocol/calls"
import { and, eq, isNull, sql } from "drizzle-orm"

import { runAsTenant, type Transaction } from "../../db/database"
import { definePreparedQuery } from "../../db/preparedQuery"
import { agents, queues } from "../../db/schema/workspace"
import { createCallError } from "../callErrors"
import type { InvitationTarget } from "../task/task.types"
import type { AgentCall } from "../task/taskLookups"
import { selectFromAgent } from "./candidates"
import { agentPresence, aggregatePresence } from "./presence"

export interface TargetWithPresence extends InvitationTarget {
  /** For a queue, the best presence among its members. */
  presence: AgentPresence
}

interface TargetReference {
  agentId?: string | null
  queueId?: string | null
}

interface TargetQuery extends TargetReference {
  tenantId: string
  /** The agent who is handing the call on, and so does not count as a member of the queue. */
  senderId?: string
}

const memberPresence = selectFromAgent(agentPresence, sql`member.tenant_id`, sql`member.agent_id`)

const prepareQueueQuery = definePreparedQuery((tx) =>
  tx
    .select({
      name: queues.name,
      timeoutMs: sql<number>`${queues.maxWaitSec} * 1000`,
      presence: sql<AgentPresence>`(
        select ${aggregatePresence(memberPresence)} from queue_members member
        where member.queue_id = queues.id
          and member.agent_id is distinct from ${sql.placeholder("senderId")}
      )`,
    })
    .from(queues)
    .where(and(eq(queues.id, sql.placeholder("queueId")), isNull(queues.removedAt)))
    .prepare("select_queue_target"),
)

const prepareAgentQuery = definePreparedQuery((tx) =>
  tx
    .select({ name: agents.displayName, presence: agentPresence })
    .from(agents)
    .where(
      and(
        eq(agents.tenantId, sql.placeholder("tenantId")),
        eq(agents.id, sql.placeholder("agentId")),
      ),
    )
    .prepare("select_agent_target"),
)

export async function findTarget(
  tx: Transaction,
  { tenantId, agentId, queueId, senderId }: TargetQuery,
  ringTimeoutMs: number,
): Promise<TargetWithPresence | undefined> {
  if (queueId) {
    const [queue] = await prepareQueueQuery(tx).execute({ tenantId, queueId, senderId })
    return queue && { ...queue, agentId: null, queueId }
  }
  if (!agentId) return undefined
  const [agent] = await prepareAgentQuery(tx).execute({ tenantId, agentId })
  return agent && { ...agent, agentId, queueId: null, timeoutMs: ringTimeoutMs }
}

/** A caller may wait for a queue whose members are busy, but not for one busy agent. */
export function canInvite({ presence, queueId }: TargetWithPresence): boolean {
  return presence === "free" || (presence === "busy" && queueId !== null)
}

/** Finds the target of a transfer or conference, or refuses if nobody there could answer. */
export async function requireAvailableTarget(
  { task: { context }, leg }: AgentCall,
  reference: TargetReference,
): Promise<InvitationTarget> {
  const { tenantId, agentId: senderId } = leg.session
  const target = await runAsTenant(context.database, tenantId, (tx) =>
    findTarget(tx, { ...reference, tenantId, senderId }, context.settings.RING_TIMEOUT_MS),
  )
  if (!target) throw createCallError("target_unavailable", "The agent or queue was not found")
  if (!canInvite(target)) {
    throw createCallError("target_unavailable", `${target.name} is ${target.presence}`)
  }
  return target
}
