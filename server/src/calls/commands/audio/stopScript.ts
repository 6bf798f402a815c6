import { stopScriptPlayback } from "../../legs/customerAudio"
import type { AgentCall } from "../../task/taskLookups"
import { updateTask } from "../../task/updateTask"

/** Stopping a script that has just finished is not an error. */
export function stopScript({ task, leg }: AgentCall): void {
  if (task.script?.agentLegId === leg.id) updateTask(task, () => stopScriptPlayback(task))
}
