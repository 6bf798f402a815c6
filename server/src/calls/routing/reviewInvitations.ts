import type { AgentPresence } from "@jackfield/protocol/calls"

import { type PeriodicTask, startPeriodicTask } from "../../nodes/periodicTask"
import { workspaceTopic } from "../../workspace/workspaceTopic"
import type { CallContext } from "../callContext.types"
import { answerCustomer } from "../legs/carrierLegs"
import type { Invitation, Task } from "../task/task.types"
import { groupLiveTasksByTenant } from "../task/taskLookups"
import { handleTaskEvent } from "../task/updateTask"
import { withdrawStaleOffers } from "./assignOffers"
import { getInvitationPresences } from "./candidates"
import { failInvitation, restoreInvitation } from "./invitations"
import { runCallTransaction } from "./routingTransaction"

const REVIEW_INTERVAL_MS = 1000

/** Follows what no call on this node causes: expiring offers, and agents whose presence changes. */
export function startInvitationReview(context: CallContext): PeriodicTask {
  context.changes.subscribe(workspaceTopic, async ({ tenantId, resource }) => {
    if (resource !== "agents" && resource !== "queues") return
    await reviewTasks(context, tenantId, groupLiveTasksByTenant(context).get(tenantId) ?? [])
  })
  return startPeriodicTask(context.logger, "Invitation review", REVIEW_INTERVAL_MS, async () => {
    for (const [tenantId, tasks] of groupLiveTasksByTenant(context)) {
      await reviewTasks(context, tenantId, tasks)
    }
  })
}

async function reviewTasks(context: CallContext, tenantId: string, tasks: Task[]): Promise<void> {
  if (tasks.every((task) => task.invitations.length === 0)) return
  const presences = await runCallTransaction(context, tenantId, async (tx, lockRouting) => {
    const currentPresences = await getInvitationPresences(tx)
    await withdrawStaleOffers(await lockRouting())
    return currentPresences
  })
  for (const task of tasks) {
    for (const invitation of task.invitations) {
      const presence = presences.get(invitation.id)
      if (presence) reviewInvitation(task, invitation, presence)
      else if (task.writes.isIdle()) restoreInvitation(task, invitation)
    }
  }
}

function reviewInvitation(task: Task, invitation: Invitation, presence: AgentPresence): void {
  if (invitation.target.queueId === null) {
    if (presence === "free") return
    const reason = presence === "busy" ? "agent_busy" : "agent_unavailable"
    return handleTaskEvent(task, () => failInvitation(task, invitation, reason))
  }

  // Carriers cut off a call that rings for long, so a caller who has to wait is answered with music.
  const waitedMs = Date.now() - invitation.createdAt.getTime()
  const { RING_TIMEOUT_MS } = task.context.settings
  const hasRungOut = waitedMs >= RING_TIMEOUT_MS && invitation.target.timeoutMs > RING_TIMEOUT_MS
  if (task.customerLeg?.status !== "connected" && (presence === "busy" || hasRungOut)) {
    handleTaskEvent(task, () => answerCustomer(task))
  }
}
