import { and, eq, sql } from "drizzle-orm"

import { callInvitations, callOffers } from "../../../db/schema/liveCalls"
import { getInvitationPresences } from "../../routing/candidates"
import { failInvitation } from "../../routing/invitations"
import { createOfferWithdrawnError, withdrawOffers } from "../../routing/offerQueries"
import { runRoutingTransaction } from "../../routing/routingTransaction"
import { handleTaskEvent } from "../../task/updateTask"
import { type OfferedCall, requireInvitation } from "../preconditions"

/** Ends this agent's offer. The invitation fails once nobody is left who could answer it. */
export async function declineCall(offeredCall: OfferedCall): Promise<void> {
  const { task, session, storedOffer } = offeredCall
  const invitation = requireInvitation(offeredCall)
  const offerId = storedOffer.offer.id
  const isAgentOffer = and(eq(callOffers.agentId, session.agentId), eq(callOffers.offerId, offerId))
  const withdrawal = { reason: "declined", excludedSessionId: session.sessionId } as const
  const presences = await runRoutingTransaction(task.context, session.tenantId, async (routing) => {
    const withdrawnCount = await withdrawOffers(routing, isAgentOffer, withdrawal)
    if (withdrawnCount === 0) throw createOfferWithdrawnError(offerId)
    await routing.tx
      .update(callInvitations)
      .set({
        excludedAgentIds: sql`array_append(${callInvitations.excludedAgentIds}, ${session.agentId})`,
      })
      .where(eq(callInvitations.id, invitation.id))
    return getInvitationPresences(routing.tx, invitation.id)
  })
  if (presences.get(invitation.id) === "away") {
    handleTaskEvent(task, () => failInvitation(task, invitation, "declined"))
  }
}
