import type { WithdrawalReason } from "@jackfield/protocol/calls"
import { eq, ne, sum } from "drizzle-orm"
import { unionAll } from "drizzle-orm/pg-core"

import { getOnlyRow, type Transaction } from "../../db/database"
import { callRecords } from "../../db/schema/callRecords"
import { busyAgents, callInvitations, callOffers, liveTasks } from "../../db/schema/liveCalls"
import { createCallError } from "../callErrors"
import type { Task } from "../task/task.types"
import { deleteInvitations, withdrawOffers } from "./offerQueries"
import type { RoutingTransaction } from "./routingTransaction"

/** Like `storeLiveTask`, but refuses if `carrierLegCount` legs would exceed the tenant's cap. */
export async function reserveCarrierLegs(
  routing: RoutingTransaction,
  task: Task,
  carrierLegCount: number,
): Promise<void> {
  const { maxConcurrentCalls } = task.tenant
  if (maxConcurrentCalls !== null) {
    const otherTasks = await routing.tx
      .select({ legCount: sum(liveTasks.carrierLegCount) })
      .from(liveTasks)
      .where(ne(liveTasks.id, task.id))
    if (Number(getOnlyRow(otherTasks).legCount) + carrierLegCount > maxConcurrentCalls) {
      const message = `The limit of ${maxConcurrentCalls} concurrent calls has been reached`
      throw createCallError("call_limit", message)
    }
  }
  await storeLiveTask(routing, task, { carrierLegCount })
}

/** Inserts or updates the row that names this node as the task's owner. */
export async function storeLiveTask(
  { tx }: RoutingTransaction,
  task: Task,
  values: { carrierLegCount: number } | { voicemailFileKey: string },
): Promise<void> {
  // The row of an ended task may already have been deleted, and nothing would delete it again.
  if (task.isEnded) return
  await tx
    .insert(liveTasks)
    .values({ id: task.id, nodeId: task.context.nodes.nodeId, ...values })
    .onConflictDoUpdate({ target: [liveTasks.tenantId, liveTasks.id], set: values })
}

/** Also withdraws the task's offers and frees its agents. */
export async function deleteLiveTask(
  routing: RoutingTransaction,
  taskId: string,
  reason: WithdrawalReason,
): Promise<void> {
  await deleteInvitations(routing, eq(callInvitations.taskId, taskId), { reason })
  await routing.tx.delete(liveTasks).where(eq(liveTasks.id, taskId))
}

/** The phone chooses the id of an outbound call, so it may repeat one or take another's. */
export async function isCallIdInUse({ tx }: RoutingTransaction, callId: string): Promise<boolean> {
  const rows = await unionAll(
    tx.select({ id: callRecords.id }).from(callRecords).where(eq(callRecords.id, callId)),
    tx.select({ id: busyAgents.callId }).from(busyAgents).where(eq(busyAgents.callId, callId)),
    tx
      .select({ id: callInvitations.id })
      .from(callInvitations)
      .where(eq(callInvitations.id, callId)),
  )
  return rows.length > 0
}

/** Marks the agent busy and stops their phone ringing, or refuses if they are busy already. */
export async function claimAgent(
  routing: RoutingTransaction,
  claim: typeof busyAgents.$inferInsert,
): Promise<void> {
  const { rowCount } = await routing.tx.insert(busyAgents).values(claim).onConflictDoNothing()
  if (rowCount === 0) throw createCallError("agent_busy", "The agent is already on a call")
  await withdrawOffers(routing, eq(callOffers.agentId, claim.agentId), { reason: "cancelled" })
}

export async function releaseAgent({ tx }: RoutingTransaction, callId: string): Promise<void> {
  await tx.delete(busyAgents).where(eq(busyAgents.callId, callId))
}

/** The agent's live call, the session that has it, and the node that owns it. */
export async function findAgentClaim(
  tx: Transaction,
  agentId: string,
): Promise<{ callId: string; sessionId: string; nodeId: string } | undefined> {
  const [claim] = await tx
    .select({
      callId: busyAgents.callId,
      sessionId: busyAgents.sessionId,
      nodeId: liveTasks.nodeId,
    })
    .from(busyAgents)
    .innerJoin(liveTasks, eq(liveTasks.id, busyAgents.taskId))
    .where(eq(busyAgents.agentId, agentId))
  return claim
}
