import type { CommandPayload } from "@jackfield/protocol/socket"

import { createCallError } from "../../callErrors"
import { leaveCall } from "../../legs/agentLegs"
import { listCarrierLegs } from "../../legs/carrierLegs"
import { dropCarrierLeg } from "../../legs/dropCarrierLeg"
import { closeInvitation } from "../../routing/invitations"
import { AGENT_HUNG_UP } from "../../task/outcomes"
import type { AgentCall } from "../../task/taskLookups"
import { updateTask } from "../../task/updateTask"
import { requireEstablished } from "../preconditions"

/** Any agent may remove any other party, whether it has joined or is still ringing. */
export function removeParty(
  call: AgentCall,
  { partyId }: CommandPayload<"call.removeParty">,
): void {
  const { task } = call
  requireEstablished(call)
  const carrierLeg = listCarrierLegs(task).find(({ id }) => id === partyId)
  const agentLeg = task.agentLegs.find((leg) => leg.id === partyId && leg !== call.leg)
  const invitation = task.invitations.find(({ id }) => id === partyId)

  updateTask(task, () => {
    if (carrierLeg) dropCarrierLeg(task, carrierLeg, AGENT_HUNG_UP)
    else if (agentLeg) leaveCall(task, agentLeg, { state: "ended", reason: "removed" })
    else if (invitation) closeInvitation(task, invitation, "cancelled")
    else throw createCallError("invalid_state", `Party ${partyId} is not another party of the call`)
  })
}
