import { randomUUID } from "node:crypto"

import type { InvitationFailure, WithdrawalReason } from "@jackfield/protocol/calls"
import { addMilliseconds } from "date-fns/addMilliseconds"

import { createPlaceholders, definePreparedQuery } from "../../db/preparedQuery"
import { callInvitations } from "../../db/schema/liveCalls"
import { runInBackground } from "../../observability/backgroundTask"
import { missCall } from "../inbound/missCall"
import { returnCallToSender } from "../legs/transfers"
import type { Invitation, Task } from "../task/task.types"
import { handleTaskEvent } from "../task/updateTask"
import { deleteInvitations } from "./offerQueries"
import { releaseAgent } from "./ownership"
import { type RoutingTransaction, runRoutingTransaction } from "./routingTransaction"

const FAILURE_BY_UNANSWERED_REASON = {
  no_answer: "no_answer",
  declined: "declined",
  agent_busy: "busy",
  agent_unavailable: "busy",
} as const

export type UnansweredReason = keyof typeof FAILURE_BY_UNANSWERED_REASON

const prepareInvitationInsert = definePreparedQuery((tx) =>
  tx
    .insert(callInvitations)
    .values(
      createPlaceholders(
        "id",
        "taskId",
        "agentId",
        "queueId",
        "excludedAgentIds",
        "expiresAt",
        "details",
      ),
    )
    .onConflictDoNothing()
    .prepare("insert_call_invitation"),
)

/** Asks `target` to join the call. Routing rings its agents as they are, or come, free. */
export function openInvitation(
  task: Task,
  { kind, target, sender }: Pick<Invitation, "kind" | "target" | "sender">,
): Invitation {
  const invitation: Invitation = {
    id: task.unansweredRecord?.id ?? randomUUID(),
    kind,
    target,
    sender,
    queueName: target.queueId ? target.name : task.queueName,
    createdAt: new Date(),
    expiryTimer: setTimeout(
      () => handleTaskEvent(task, () => failInvitation(task, invitation, "no_answer")),
      target.timeoutMs,
    ),
  }
  task.invitations = [...task.invitations, invitation]
  task.writes.addRoutingWrite((routing) => storeInvitation(routing, task, invitation))
  return invitation
}

/** Undoes an answer that failed although its transaction committed, as when the reply is lost. */
export function restoreInvitation(task: Task, invitation: Invitation): void {
  // As a command, it cannot overlap an answer that is succeeding.
  const completion = task.commands.add(async () => {
    if (!task.invitations.includes(invitation)) return
    await runRoutingTransaction(task.context, task.tenant.id, async (routing) => {
      await releaseAgent(routing, invitation.id)
      await storeInvitation(routing, task, invitation)
    })
  })
  runInBackground(task.context.logger, "Restoring an invitation", () => completion)
}

/** Forgets an invitation whose row has been deleted, or is about to be. */
export function removeInvitation(task: Task, invitation: Invitation): void {
  clearTimeout(invitation.expiryTimer)
  task.invitations = task.invitations.filter((other) => other !== invitation)
}

/** Stops the phones that `invitation` is ringing. */
export function closeInvitation(
  task: Task,
  invitation: Invitation,
  reason: WithdrawalReason,
): void {
  removeInvitation(task, invitation)
  task.writes.addRoutingWrite(async (routing) => {
    await deleteInvitations(routing, { invitationId: invitation.id }, { reason })
    // An answer that is still in progress may already have claimed its agent.
    await releaseAgent(routing, invitation.id)
  })
}

/** Nobody will answer: the call goes back to its sender, or is missed if it has no agent. */
export function failInvitation(task: Task, invitation: Invitation, reason: UnansweredReason): void {
  if (!task.invitations.includes(invitation)) return
  closeInvitation(task, invitation, reason === "no_answer" ? "expired" : "cancelled")
  if (task.unansweredRecord) return missCall(task, task.unansweredRecord, reason)
  if (task.transfer) returnCallToSender(task, task.transfer, reason)
  reportInvitationFailure(task, invitation.target.name, FAILURE_BY_UNANSWERED_REASON[reason])
}

export function reportInvitationFailure(
  task: Task,
  targetName: string,
  reason: InvitationFailure,
): void {
  for (const leg of task.agentLegs) {
    task.context.sendSessionEvent(leg.session, {
      type: "call.invitationFailed",
      taskId: task.id,
      payload: { callId: leg.id, targetName, reason },
    })
  }
}

async function storeInvitation(
  { tx }: RoutingTransaction,
  task: Task,
  invitation: Invitation,
): Promise<void> {
  // A late or repeated write must not bring back an invitation that has since been closed.
  if (!task.invitations.includes(invitation)) return
  await prepareInvitationInsert(tx).execute(buildInvitationRow(task, invitation))
}

function buildInvitationRow(
  task: Task,
  { id, kind, target, sender, queueName, createdAt }: Invitation,
): typeof callInvitations.$inferInsert {
  return {
    id,
    taskId: task.id,
    agentId: target.agentId,
    queueId: target.queueId,
    excludedAgentIds: sender ? [sender.session.agentId] : [],
    expiresAt: addMilliseconds(createdAt, target.timeoutMs),
    details: {
      kind,
      customerE164: task.customerE164,
      customerName: task.customer?.name ?? null,
      numberE164: task.number.e164,
      numberLabel: task.number.label,
      queueName,
      senderName: sender?.agentName ?? null,
    },
  }
}
