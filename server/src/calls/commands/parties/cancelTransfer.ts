import { endAgentLeg } from "../../legs/agentLegs"
import { returnCallToSender } from "../../legs/transfers"
import { closeInvitation } from "../../routing/invitations"
import type { AgentCall } from "../../task/taskLookups"
import { updateTask } from "../../task/updateTask"
import { requireOwnTransfer } from "../preconditions"

export function cancelTransfer(call: AgentCall): void {
  const { task } = call
  const transfer = requireOwnTransfer(call)
  updateTask(task, () => {
    const { receiver, invitation } = transfer
    if (receiver) endAgentLeg(task, receiver, { state: "ended", reason: "cancelled" })
    else closeInvitation(task, invitation, "cancelled")
    returnCallToSender(task, transfer, "cancelled")
  })
}
