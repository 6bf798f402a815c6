import type { WithdrawalReason } from "@jackfield/protocol/calls"

import { runInBackground } from "../../observability/backgroundTask"
import { storeVoicemail } from "../inbound/voicemail"
import { endAgentLeg } from "../legs/agentLegs"
import { closeCarrierLeg, listCarrierLegs } from "../legs/carrierLegs"
import { changeCallState } from "../records/changeCallState"
import { removeInvitation } from "../routing/invitations"
import { deleteLiveTask } from "../routing/ownership"
import type { CallOutcome, Task } from "./task.types"

/** Ends the call for everyone at once. The database catches up afterwards. */
export function endTask(task: Task, outcome: CallOutcome): void {
  task.isEnded = true
  task.transfer = null
  for (const invitation of task.invitations) removeInvitation(task, invitation)
  endUnansweredRecord(task, outcome)
  for (const leg of task.agentLegs) endAgentLeg(task, leg, outcome)
  for (const leg of listCarrierLegs(task)) closeCarrierLeg(task, leg)
  runInBackground(task.context.logger, `Releasing task ${task.id}`, () =>
    releaseTask(task, outcome),
  )
}

/** A call goes on while it has an agent and a second party, or a customer who waits for an agent. */
export function endTaskIfTooFewParties(task: Task, outcome: CallOutcome): void {
  const connectedLegs = listCarrierLegs(task).filter((leg) => leg.status === "connected")
  const hasConversation =
    task.agentLegs.length > 0 && task.agentLegs.length + connectedLegs.length > 1
  const hasWaitingCustomer = task.customerLeg !== null && task.unansweredRecord !== null
  if (!hasConversation && !hasWaitingCustomer) endTask(task, outcome)
}

function endUnansweredRecord(task: Task, { state, reason, detail }: CallOutcome): void {
  const record = task.unansweredRecord
  if (!record) return
  task.unansweredRecord = null
  // Missed rather than failed wherever possible, so that somebody returns the call.
  changeCallState(task, record, {
    state: reason === "media_error" ? "failed" : "missed",
    reason: state === "ended" ? "abandoned" : reason,
    detail,
  })
}

async function releaseTask(task: Task, outcome: CallOutcome): Promise<void> {
  if (task.voicemail) await storeVoicemail(task, task.voicemail)
  task.writes.addRoutingWrite((routing) =>
    deleteLiveTask(routing, task.id, getWithdrawalReason(outcome)),
  )
  await task.media.close()
  await task.writes.waitUntilStored()
  task.context.tasks.delete(task.id)
}

function getWithdrawalReason({ state, reason }: CallOutcome): WithdrawalReason {
  if (state === "failed") return "failed"
  return reason === "customer_hung_up" ? "caller_hung_up" : "cancelled"
}
