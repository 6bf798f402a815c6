import { createCallError } from "../../callErrors"
import { handOverCall } from "../../legs/transfers"
import { TRANSFERRED } from "../../task/outcomes"
import type { AgentCall } from "../../task/taskLookups"
import { updateTask } from "../../task/updateTask"
import { requireOwnTransfer } from "../preconditions"

export function completeTransfer(call: AgentCall): void {
  const transfer = requireOwnTransfer(call)
  if (!transfer.receiver) throw createCallError("invalid_state", "The target has not answered yet")
  updateTask(call.task, () => handOverCall(call.task, transfer, TRANSFERRED))
}
