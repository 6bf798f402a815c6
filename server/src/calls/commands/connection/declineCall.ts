import { eq, sql } from "drizzle-orm"

import { callInvitations } from "../../../db/schema/liveCalls"
import { getInvitationPresences } from "../../routing/candidates"
import { failInvitation } from "../../routing/invitations"
import { takeOffer } from "../../routing/offerQueries"
import { runRoutingTransaction } from "../../routing/routingTransaction"
import { handleTaskEvent } from "../../task/updateTask"
import { type OfferedCall, requireInvitation } from "../preconditions"

/** Ends this agent's offer. The invitation fails once nobody is left who could answer it. */
export async function declineCall(offeredCall: OfferedCall): Promise<void> {
  const { task, session, storedOffer } = offeredCall
  const invitation = requireInvitation(offeredCall)
  const presences = await runRoutingTransaction(task.context, session.tenantId, async (routing) => {
    await takeOffer(routing, storedOffer, {
      reason: "declined",
      excludedSessionId: session.sessionId,
    })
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
