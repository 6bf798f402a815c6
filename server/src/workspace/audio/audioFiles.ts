import type { HonoRequest } from "hono"

import { runAsTenant, type Transaction } from "../../db/database"
import { RequestError } from "../../http/requestError"
import type { JobType } from "../../jobs/jobQueue"
import { convertSamplesToMs } from "../../media/audio/pcm"
import { WavAppender } from "../../media/audio/wavFiles"
import type { ServerContext } from "../../serverContext.types"
import { convertToTelephonePcm } from "./convertAudio"

/** A job, so that the file is deleted only if the transaction that released it commits. */
export const deleteAudioFileJob: JobType<{ fileKey: string }> = {
  name: "delete_audio_file",
  maxAttempts: 10,
}

interface AudioUpload {
  tenantId: string
  category: string
  request: Pick<HonoRequest, "arrayBuffer">
}

/** Converts and stores the request's audio, then runs `saveReference` in the tenant's transaction. */
export async function storeAudioUpload<Result>(
  { files, database }: Pick<ServerContext, "files" | "database">,
  { tenantId, category, request }: AudioUpload,
  saveReference: (
    tx: Transaction,
    audio: { fileKey: string; durationMs: number },
  ) => Promise<Result>,
): Promise<Result> {
  const samples = await convertToTelephonePcm(new Uint8Array(await request.arrayBuffer()))
  const durationMs = convertSamplesToMs(samples.length)
  const fileKey = await files.allocateFileKey(tenantId, category, "wav")
  const wavFile = await WavAppender.open(files.getFilePath(fileKey))
  await wavFile.appendSamples(samples).finally(() => wavFile.close())

  try {
    return await runAsTenant(database, tenantId, (tx) => saveReference(tx, { fileKey, durationMs }))
  } catch (error) {
    // After any other error the commit may have succeeded, so the file stays.
    if (error instanceof RequestError) await files.deleteFile(fileKey)
    throw error
  }
}
