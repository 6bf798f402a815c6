import { getAgent } from "../../../accounts/agentQueries"
import { addAgentLeg, type AgentMedia, openAgentMedia } from "../../legs/agentLegs"
import { answerCustomer } from "../../legs/carrierLegs"
import { changeHold, isHeld } from "../../legs/customerAudio"
import { handOverCall } from "../../legs/transfers"
import { changeCallState } from "../../records/changeCallState"
import { createInvitationRecord } from "../../records/createRecord"
import { removeInvitation } from "../../routing/invitations"
import { createOfferWithdrawnError, deleteInvitations } from "../../routing/offerQueries"
import { claimAgent } from "../../routing/ownership"
import { runRoutingTransaction } from "../../routing/routingTransaction"
import { TRANSFERRED } from "../../task/outcomes"
import type { AgentLeg } from "../../task/task.types"
import { updateTask } from "../../task/updateTask"
import { type OfferedCall, requireInvitation } from "../preconditions"

export async function answerCall(offeredCall: OfferedCall, sdpOffer: string): Promise<AgentLeg> {
  const { task } = offeredCall
  // Media comes first, so that a phone with an unusable offer does not stop the others ringing.
  const agentMedia = await openAgentMedia(task, requireInvitation(offeredCall).id, sdpOffer)
  try {
    const agentName = await winOffer(offeredCall)
    return updateTask(task, () => joinCall(offeredCall, agentMedia, agentName))
  } catch (error) {
    agentMedia.media.close()
    throw error
  }
}

/** The atomic step in which the first answer wins. Resolves to the agent's name. */
function winOffer({ task, session, storedOffer }: OfferedCall): Promise<string> {
  const { tenantId, agentId, sessionId } = session
  const { invitationId, offer } = storedOffer
  const withdrawal = { reason: "answered_elsewhere", excludedSessionId: sessionId } as const
  return runRoutingTransaction(task.context, tenantId, async (routing) => {
    const withdrawnOffers = await deleteInvitations(routing, { invitationId }, withdrawal)
    if (!withdrawnOffers.some((row) => row.agentId === agentId && row.offerId === offer.id)) {
      throw createOfferWithdrawnError(offer.id)
    }
    await claimAgent(routing, { agentId, sessionId, callId: invitationId, taskId: task.id })
    return (await getAgent(routing.tx, session)).displayName
  })
}

function joinCall(offeredCall: OfferedCall, agentMedia: AgentMedia, agentName: string): AgentLeg {
  const { task, session } = offeredCall
  const { transfer, unansweredRecord } = task
  const invitation = requireInvitation(offeredCall)
  removeInvitation(task, invitation)

  const record = unansweredRecord ?? createInvitationRecord(task, invitation)
  record.agentId = session.agentId
  changeCallState(task, record, { state: "active" })
  const { queueName } = invitation
  const leg = addAgentLeg(task, { ...agentMedia, record, agentName, session, queueName })

  if (unansweredRecord) {
    task.unansweredRecord = null
    leg.transferredByName = invitation.sender?.agentName ?? null
    answerCustomer(task)
    task.customerLeg?.media.startMediaTimeout()
  } else if (transfer) {
    transfer.receiver = leg
    if (transfer.mode === "cold") handOverCall(task, transfer, TRANSFERRED)
  } else if (isHeld(task)) {
    changeHold(task, true)
  }
  return leg
}
