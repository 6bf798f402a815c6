import type { CommandPayload } from "@jackfield/protocol/socket"

import { changeHold } from "../../legs/customerAudio"
import type { AgentCall } from "../../task/taskLookups"
import { updateTask } from "../../task/updateTask"
import { requireCustomer, requireEstablished } from "../preconditions"

export function setHeld(call: AgentCall, { held }: CommandPayload<"call.setHeld">): void {
  requireEstablished(call)
  requireCustomer(call)
  updateTask(call.task, () => changeHold(call.task, held))
}
