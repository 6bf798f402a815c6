import { leaveCall } from "../../legs/agentLegs"
import type { AgentCall } from "../../task/taskLookups"
import { updateTask } from "../../task/updateTask"

/** Hanging up a call that has just ended is not an error. */
export function hangUpCall({ task, leg }: AgentCall): void {
  if (!task.agentLegs.includes(leg)) return
  const reason = leg.record.answeredAt ? "agent_hung_up" : "cancelled"
  updateTask(task, () => leaveCall(task, leg, { state: "ended", reason }))
}
