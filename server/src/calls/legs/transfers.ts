import type { EndReason } from "@jackfield/protocol/callRecords"

import { changeCallState } from "../records/changeCallState"
import { createInvitationRecord } from "../records/createRecord"
import type { CallOutcome, Task, Transfer } from "../task/task.types"
import { endAgentLeg } from "./agentLegs"

/**
 * Takes the sender off the call. If the target has yet to answer, the customer waits for them like
 * a new caller, and becomes their missed call if they never do.
 */
export function handOverCall(task: Task, transfer: Transfer, senderOutcome: CallOutcome): void {
  const { sender, receiver, invitation } = transfer
  task.transfer = null
  endAgentLeg(task, sender, senderOutcome)
  if (receiver) receiver.transferredByName = sender.agentName
  else task.unansweredRecord = createInvitationRecord(task, invitation)
}

export function returnCallToSender(task: Task, { sender }: Transfer, reason: EndReason): void {
  task.transfer = null
  changeCallState(task, sender.record, { state: "active", reason })
}
