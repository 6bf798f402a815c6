// Hold, scripts and recording concern what the customer hears, so a call's agents share them.
import { runInBackground } from "../../observability/backgroundTask"
import { changeAgentStates } from "../records/changeCallState"
import { updateRecord } from "../records/recordQueries"
import type { AgentLeg, Task } from "../task/task.types"

export function isHeld(task: Task): boolean {
  return task.agentLegs.some((leg) => leg.record.state === "held")
}

export function changeHold(task: Task, held: boolean): void {
  if (held) stopScriptPlayback(task)
  changeAgentStates(task, held ? "held" : "active")
}

export function stopScriptPlayback(task: Task): void {
  task.script?.player.close()
  task.script = null
}

export function markRecorded(task: Task, leg: AgentLeg): void {
  updateRecord(task, leg.record, { recorded: true, recordingFileKey: task.recordingFileKey })
}

export function stopRecording(task: Task): void {
  const { recorder } = task
  task.recorder = null
  runInBackground(task.context.logger, "Closing a recording", () => recorder?.close())
}
