import type { CallErrorReason } from "@jackfield/protocol/calls"
import { eq, inArray, or } from "drizzle-orm"

import type { AgentKey } from "../accounts/agentQueries"
import type { Transaction } from "../db/database"
import { queueMembers, tenantNumbers } from "../db/schema/workspace"
import { RequestError } from "../http/requestError"
import { listNumbers } from "./numberQueries"

export type NumberRow = typeof tenantNumbers.$inferSelect

/** The caller-ID rule: outbound-only numbers, the agent's own, and those of the agent's queues. */
export function listUsableNumbers(
  tx: Transaction,
  { tenantId, agentId }: AgentKey,
): Promise<NumberRow[]> {
  const agentQueueIds = tx
    .select({ id: queueMembers.queueId })
    .from(queueMembers)
    .where(eq(queueMembers.agentId, agentId))
  const isUsable = or(
    eq(tenantNumbers.binding, "outbound_only"),
    eq(tenantNumbers.boundAgentId, agentId),
    inArray(tenantNumbers.queueId, agentQueueIds),
  )
  return listNumbers(tx, tenantId, isUsable)
}

export async function requireUsableNumber(
  tx: Transaction,
  agentKey: AgentKey,
  numberId: string,
): Promise<NumberRow> {
  const number = (await listUsableNumbers(tx, agentKey)).find(({ id }) => id === numberId)
  if (number) return number
  throw new RequestError("forbidden", `Number ${numberId} is not one that this agent may use`, {
    reason: "caller_id_not_allowed" satisfies CallErrorReason,
  })
}
