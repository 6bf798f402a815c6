import { eq } from "drizzle-orm"

import type { Transaction } from "../../db/database"
import { callRecords } from "../../db/schema/callRecords"
import type { PlayerOptions } from "../../media/media.types"
import { answerCustomer, listCarrierLegs } from "../legs/carrierLegs"
import { publishCallActivity } from "../records/recordQueries"
import { storeLiveTask } from "../routing/ownership"
import { VOICEMAIL_PROMPT_ID, VOICEMAIL_RECORDER_ID } from "../task/audioRoutes"
import { endTask } from "../task/endTask"
import { CUSTOMER_HUNG_UP } from "../task/outcomes"
import type { Task, Voicemail } from "../task/task.types"
import { handleTaskEvent } from "../task/updateTask"

const MAX_MESSAGE_MS = 180_000
/** Anything shorter is a caller who hung up at the beep. */
const MIN_MESSAGE_MS = 1000

/** Answers with the number's greeting and a beep, then records until the caller hangs up. */
export function startVoicemail(task: Task, recordId: string): void {
  const voicemail: Voicemail = { recordId, message: null, timer: undefined }
  task.voicemail = voicemail
  answerCustomer(task)
  recordMessage(task, voicemail).catch((error: unknown) => {
    if (!task.isEnded) task.context.logger.error({ err: error }, "Voicemail failed")
    hangUpVoicemail(task)
  })
}

/** Attaches the message, if the caller left one, to the missed call. Never rejects. */
export async function storeVoicemail(task: Task, voicemail: Voicemail): Promise<void> {
  const { logger, files } = task.context
  clearTimeout(voicemail.timer)
  if (!voicemail.message) return
  const { fileKey, recorder } = voicemail.message
  try {
    const { durationMs } = await recorder.close()
    if (durationMs < MIN_MESSAGE_MS) return await files.deleteFile(fileKey)
  } catch (error) {
    logger.warn({ err: error }, "Voicemail was cut short; keeping what was recorded")
  }
  task.writes.addRecordWrite((tx) =>
    attachVoicemail(tx, task.tenant.id, voicemail.recordId, fileKey),
  )
}

export async function attachVoicemail(
  tx: Transaction,
  tenantId: string,
  recordId: string,
  voicemailFileKey: string,
): Promise<void> {
  await tx.update(callRecords).set({ voicemailFileKey }).where(eq(callRecords.id, recordId))
  await publishCallActivity(tx, tenantId, recordId)
}

async function recordMessage(task: Task, voicemail: Voicemail): Promise<void> {
  const { files, logger } = task.context
  const { greetingFileKey } = task.number
  const fileKey = await files.allocateFileKey(task.tenant.id, "voicemail", "wav")
  if (greetingFileKey) {
    await playPrompt(task, { filePath: files.getFilePath(greetingFileKey) }).catch(
      (error: unknown) => logger.warn({ err: error }, "Skipped a voicemail greeting"),
    )
  }
  await playPrompt(task, "beep")

  const recorder = await task.media.addRecorder({
    id: VOICEMAIL_RECORDER_ID,
    filePath: files.getFilePath(fileKey),
    onFailure: () => hangUpVoicemail(task),
  })
  if (task.isEnded) return files.deleteFile(fileKey)
  handleTaskEvent(task, () => {
    voicemail.message = { fileKey, recorder }
    voicemail.timer = setTimeout(() => hangUpVoicemail(task), MAX_MESSAGE_MS)
    task.writes.addRoutingWrite((routing) =>
      storeLiveTask(routing, task, listCarrierLegs(task).length),
    )
  })
}

/** Resolves when the sound has finished, and never if the call ends first. */
function playPrompt(task: Task, sound: PlayerOptions["sound"]): Promise<void> {
  return new Promise((resolve, reject) => {
    task.media.addPlayer({ id: VOICEMAIL_PROMPT_ID, sound, onFinished: resolve }).catch(reject)
  })
}

function hangUpVoicemail(task: Task): void {
  handleTaskEvent(task, () => endTask(task, CUSTOMER_HUNG_UP))
}
