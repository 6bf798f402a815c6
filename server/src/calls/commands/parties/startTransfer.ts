import type { CommandPayload } from "@jackfield/protocol/socket"

import { createCallError } from "../../callErrors"
import { stopScriptPlayback } from "../../legs/customerAudio"
import { changeCallState } from "../../records/changeCallState"
import { openInvitation } from "../../routing/invitations"
import { requireAvailableTarget } from "../../routing/targets"
import { listParties } from "../../task/liveCall"
import type { AgentCall } from "../../task/taskLookups"
import { updateTask } from "../../task/updateTask"
import { requireCustomer, requireEstablished } from "../preconditions"

/** In both modes the sender stays until the target answers, so that the call can come back. */
export async function startTransfer(
  call: AgentCall,
  payload: CommandPayload<"call.startTransfer">,
): Promise<void> {
  const { task, leg: sender } = call
  const { mode } = payload
  requireTransferable(call)
  const target = await requireAvailableTarget(call, payload.target)
  requireTransferable(call)

  updateTask(task, () => {
    stopScriptPlayback(task)
    const detail = { transferMode: mode, targetName: target.name }
    changeCallState(task, sender.record, { state: "transferring", detail })
    const invitation = openInvitation(task, { kind: `${mode}_transfer`, target, sender })
    task.transfer = { mode, sender, invitation, receiver: null }
  })
}

function requireTransferable(call: AgentCall): void {
  requireEstablished(call)
  requireCustomer(call)
  if (listParties(call.task).length > 2) {
    throw createCallError("invalid_state", "A conference cannot be transferred")
  }
}
