import { runInBackground } from "../../observability/backgroundTask"
import { createCallEndedError } from "../callErrors"
import { deriveAudioRoutes } from "./audioRoutes"
import { buildLiveCall } from "./liveCall"
import type { AgentLeg, Task } from "./task.types"

/**
 * The only way to change a task. `change` is synchronous, so it never interleaves with another; it
 * refuses by throwing before it has changed anything. The audio and the agents' views then follow
 * from the new state.
 */
export function updateTask<Result>(task: Task, change: () => Result): Result {
  if (task.isEnded) throw createCallEndedError()
  const previousLegs = task.agentLegs
  const result = change()
  task.revision += 1
  if (!task.isEnded) task.media.setRoutes(deriveAudioRoutes(task))
  publishUpdates(task, [...new Set([...previousLegs, ...task.agentLegs])])
  return result
}

/** `updateTask` for a timer, SIP or media event, which has no caller to report a failure to. */
export function handleTaskEvent(task: Task, change: () => void): void {
  if (task.isEnded) return
  runInBackground(task.context.logger, `Updating task ${task.id}`, () => updateTask(task, change))
}

function publishUpdates(task: Task, legs: AgentLeg[]): void {
  if (legs.length === 0) return
  const updates = legs.map((leg) => ({ leg, payload: buildLiveCall(task, leg) }))
  runInBackground(task.context.logger, "Publishing a call update", async () => {
    await task.writes.waitForAttempt()
    for (const { leg, payload } of updates) {
      task.context.sendSessionEvent(leg.session, { type: "call.updated", taskId: task.id, payload })
    }
  })
}
