import { sql } from "drizzle-orm"

import type { Transaction } from "../../db/database"
import { callInvitations } from "../../db/schema/liveCalls"

export interface WaitingCaller {
  taskId: string
  /** Null when the caller withheld their number. */
  customerE164: string | null
  customerName: string | null
  numberLabel: string
  /** Null for a caller who is waiting for the one agent that `agentId` names. */
  queueId: string | null
  queueName: string | null
  agentId: string | null
  waitingSince: Date
}

/** Lists the tenant's callers who are waiting for an agent to answer, longest wait first. */
export async function listWaitingCallers(tx: Transaction): Promise<WaitingCaller[]> {
  const invitations = await tx
    .select()
    .from(callInvitations)
    .where(sql`${callInvitations.details} ->> 'kind' in ('inbound', 'cold_transfer')`)
    .orderBy(callInvitations.createdAt, callInvitations.id)
  return invitations.map(({ taskId, queueId, agentId, createdAt, details }) => ({
    taskId,
    customerE164: details.customerE164,
    customerName: details.customerName,
    numberLabel: details.numberLabel,
    queueId,
    queueName: details.queueName,
    agentId,
    waitingSince: createdAt,
  }))
}
