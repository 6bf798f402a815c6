// A hang-up does not wait for the command that is running, so a command that awaits anything checks
// its preconditions again afterwards.
import type { CallState } from "@jackfield/protocol/callStates"

import type { AgentSession } from "../callContext.types"
import { createCallEndedError, createCallError } from "../callErrors"
import { createOfferWithdrawnError, type StoredOffer } from "../routing/offerQueries"
import type { Invitation, Task, Transfer } from "../task/task.types"
import type { AgentCall } from "../task/taskLookups"

/** A call that is ringing on an agent's phone. */
export interface OfferedCall {
  task: Task
  session: AgentSession
  storedOffer: StoredOffer
}

export function requireInvitation({ task, storedOffer }: OfferedCall): Invitation {
  const invitation = task.invitations.find(({ id }) => id === storedOffer.invitationId)
  if (!invitation) throw createOfferWithdrawnError(storedOffer.offer.id)
  return invitation
}

export function requireState({ leg }: AgentCall, allowedStates: CallState[]): void {
  const { state } = leg.record
  if (allowedStates.includes(state)) return
  const message = `The call is ${state}; this command needs it to be ${allowedStates.join(" or ")}`
  throw createCallError("invalid_state", message)
}

export function requireOnCall({ task, leg }: AgentCall): void {
  if (!task.agentLegs.includes(leg)) throw createCallEndedError()
}

/** The call has been answered, and is not being transferred. */
export function requireEstablished(call: AgentCall): void {
  requireState(call, ["active", "held"])
  if (call.task.transfer) throw createCallError("invalid_state", "The call is being transferred")
}

export function requireCustomer({ task }: AgentCall): void {
  if (!task.customerLeg) throw createCallError("invalid_state", "The customer has left the call")
}

export function requireOwnTransfer({ task, leg }: AgentCall): Transfer {
  if (task.transfer?.sender === leg) return task.transfer
  throw createCallError("invalid_state", "This agent is not transferring the call")
}
