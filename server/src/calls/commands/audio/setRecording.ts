import type { CommandPayload } from "@jackfield/protocol/socket"

import { markRecorded, stopRecording } from "../../legs/customerAudio"
import { CALL_RECORDER_ID } from "../../task/audioRoutes"
import type { AgentCall } from "../../task/taskLookups"
import { handleTaskEvent, updateTask } from "../../task/updateTask"
import { requireCustomer, requireState } from "../preconditions"

export async function setRecording(
  call: AgentCall,
  { recording }: CommandPayload<"call.setRecording">,
): Promise<void> {
  const { task } = call
  requireRecordable(call)
  if (!recording) updateTask(task, () => stopRecording(task))
  else if (!task.recorder) await startRecording(call)
}

/** A call has one file, which a restarted recording continues. */
async function startRecording(call: AgentCall): Promise<void> {
  const { task } = call
  const { files } = task.context
  const fileKey =
    task.recordingFileKey ?? (await files.allocateFileKey(task.tenant.id, "recordings", "wav"))
  const recorder = await task.media.addRecorder({
    id: CALL_RECORDER_ID,
    filePath: files.getFilePath(fileKey),
    onFailure: () => handleTaskEvent(task, () => stopRecording(task)),
  })
  try {
    requireRecordable(call)
  } catch (error) {
    if (!task.isEnded) await recorder.close()
    if (task.recordingFileKey === null) await files.deleteFile(fileKey)
    throw error
  }
  updateTask(task, () => {
    task.recorder = recorder
    task.recordingFileKey = fileKey
    for (const leg of task.agentLegs) markRecorded(task, leg)
  })
}

function requireRecordable(call: AgentCall): void {
  requireState(call, ["active", "held", "transferring"])
  requireCustomer(call)
}
