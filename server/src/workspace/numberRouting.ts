import type { NumberSettings } from "@jackfield/protocol/admin/numbers"
import { eq } from "drizzle-orm"

import { matchAgent } from "../accounts/agentQueries"
import type { Transaction } from "../db/database"
import { agents, queues } from "../db/schema/workspace"
import { createFieldError } from "./fieldError"
import { listQueues } from "./queueQueries"
import type { NumberRow } from "./usableNumbers"

type RoutingTarget = Pick<NumberRow, "boundAgentId" | "queueId">

/** Clears the id that `binding` does not use. */
export function selectRoutingTarget(settings: NumberSettings): RoutingTarget {
  const { binding, boundAgentId = null, queueId = null } = settings
  return {
    boundAgentId: binding === "agent" ? boundAgentId : null,
    queueId: binding === "queue" ? queueId : null,
  }
}

/** Names whom a number rings, or refuses if that agent or queue does not exist. */
export async function requireTargetName(
  tx: Transaction,
  tenantId: string,
  { boundAgentId, queueId }: RoutingTarget,
): Promise<string> {
  if (boundAgentId) {
    const [agent] = await tx
      .select()
      .from(agents)
      .where(matchAgent({ tenantId, agentId: boundAgentId }))
    if (agent) return agent.displayName
    throw createFieldError("invalid_request", "boundAgentId", "That agent does not exist")
  }
  if (queueId) {
    const [queue] = await listQueues(tx, eq(queues.id, queueId))
    if (queue) return `${queue.name} (queue)`
    throw createFieldError("invalid_request", "queueId", "That queue no longer exists")
  }
  return "Nobody (outbound only)"
}
