import type { WithdrawalReason } from "@jackfield/protocol/calls"
import { eq, ne, sql, sum } from "drizzle-orm"
import { unionAll } from "drizzle-orm/pg-core"

import { getOnlyRow, type Transaction } from "../../db/database"
import { createPlaceholders, definePreparedQuery } from "../../db/preparedQuery"
import { callRecords } from "../../db/schema/callRecords"
import { busyAgents, callInvitations, liveTasks } from "../../db/schema/liveCalls"
import { createCallError } from "../callErrors"
import type { Task } from "../task/task.types"
import { deleteInvitations } from "./offerQueries"
import type { RoutingTransaction } from "./routingTransaction"

const prepareTaskUpsert = definePreparedQuery((tx) => {
  const values = createPlaceholders("carrierLegCount", "voicemailFileKey")
  return tx
    .insert(liveTasks)
    .values({ ...createPlaceholders("id", "nodeId"), ...values })
    .onConflictDoUpdate({ target: [liveTasks.tenantId, liveTasks.id], set: values })
    .prepare("upsert_live_task")
})

const prepareTaskDelete = definePreparedQuery((tx) =>
  tx
    .delete(liveTasks)
    .where(eq(liveTasks.id, sql.placeholder("taskId")))
    .prepare("delete_live_task"),
)

const prepareClaimInsert = definePreparedQuery((tx) =>
  tx
    .insert(busyAgents)
    .values(createPlaceholders("agentId", "sessionId", "callId", "taskId"))
    .onConflictDoNothing()
    .prepare("insert_busy_agent"),
)

const prepareClaimDelete = definePreparedQuery((tx) =>
  tx
    .delete(busyAgents)
    .where(eq(busyAgents.callId, sql.placeholder("callId")))
    .prepare("delete_busy_agent"),
)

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
  if (!task.isEnded) await storeLiveTask(routing, task, carrierLegCount)
}

/**
 * Inserts or updates the row that names this node as the task's owner. It must not run after the
 * `deleteLiveTask` that `endTask` queues, because nothing would delete the row again.
 */
export async function storeLiveTask(
  { tx }: RoutingTransaction,
  task: Task,
  carrierLegCount: number,
): Promise<void> {
  await prepareTaskUpsert(tx).execute({
    id: task.id,
    nodeId: task.context.nodes.nodeId,
    carrierLegCount,
    voicemailFileKey: task.voicemail?.message?.fileKey,
  })
}

/** Also withdraws the task's offers and frees its agents. */
export async function deleteLiveTask(
  routing: RoutingTransaction,
  taskId: string,
  reason: WithdrawalReason,
): Promise<void> {
  await deleteInvitations(routing, { taskId }, { reason })
  await prepareTaskDelete(routing.tx).execute({ taskId })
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

/** Marks the agent busy, or refuses if they are busy already. */
export async function claimAgent(
  { tx }: RoutingTransaction,
  claim: typeof busyAgents.$inferInsert,
): Promise<void> {
  const { rowCount } = await prepareClaimInsert(tx).execute(claim)
  if (rowCount === 0) throw createCallError("agent_busy", "The agent is already on a call")
}

export async function releaseAgent({ tx }: RoutingTransaction, callId: string): Promise<void> {
  await prepareClaimDelete(tx).execute({ callId })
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
