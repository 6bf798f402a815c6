import type { CommandPayload } from "@jackfield/protocol/socket"
import { and, eq } from "drizzle-orm"

import { runAsTenant } from "../../../db/database"
import { cannedResponses } from "../../../db/schema/workspace"
import { createCallError } from "../../callErrors"
import { stopScriptPlayback } from "../../legs/customerAudio"
import type { Task } from "../../task/task.types"
import type { AgentCall } from "../../task/taskLookups"
import { handleTaskEvent, updateTask } from "../../task/updateTask"
import { requireCustomer, requireEstablished, requireState } from "../preconditions"

/** Replaces the agent's own script, if one is playing. Asking for the same one again does nothing. */
export async function playScript(
  call: AgentCall,
  { scriptId }: CommandPayload<"call.playScript">,
): Promise<void> {
  const { task, leg } = call
  requirePlayable(call)
  if (task.script?.id === scriptId) return
  const { title, fileKey } = await requireScript(task, scriptId)

  const player = await task.media.addPlayer({
    id: scriptId,
    sound: { filePath: task.context.files.getFilePath(fileKey) },
    onFinished: () => handleTaskEvent(task, () => (task.script = null)),
  })
  try {
    requirePlayable(call)
  } catch (error) {
    player.close()
    throw error
  }
  updateTask(task, () => {
    stopScriptPlayback(task)
    task.script = { id: scriptId, title, startedAt: new Date(), agentLegId: leg.id, player }
  })
}

function requirePlayable(call: AgentCall): void {
  requireState(call, ["active"])
  requireEstablished(call)
  requireCustomer(call)
  const { script } = call.task
  if (script && script.agentLegId !== call.leg.id) {
    throw createCallError("invalid_state", "Another agent is playing a script")
  }
}

async function requireScript(
  { context, tenant }: Task,
  scriptId: string,
): Promise<typeof cannedResponses.$inferSelect> {
  const [script] = await runAsTenant(context.database, tenant.id, (tx) =>
    tx
      .select()
      .from(cannedResponses)
      .where(and(eq(cannedResponses.id, scriptId), eq(cannedResponses.active, true))),
  )
  if (!script)
    throw createCallError("script_not_found", `Script ${scriptId} is not an active script`)
  return script
}
