import type { CommandPayload } from "@jackfield/protocol/socket"

import type { AgentCall } from "../../task/taskLookups"
import { updateTask } from "../../task/updateTask"

export function setMuted(
  { task, leg }: AgentCall,
  { muted }: CommandPayload<"call.setMuted">,
): void {
  updateTask(task, () => (leg.isMuted = muted))
}
