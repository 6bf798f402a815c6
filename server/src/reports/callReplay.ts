import type { callReplayRoutes } from "@jackfield/protocol/admin/callReplay"
import { eq, inArray } from "drizzle-orm"
import type { z } from "zod"

import type { Transaction } from "../db/database"
import { callEvents, callQualitySamples, callRecords } from "../db/schema/callRecords"
import type { FileStore } from "../files/fileStore"
import { requireRow } from "../http/requestError"
import { listNamedCallRecords } from "./namedCallRecords"

const MAX_RECORDS_PER_TASK = 1000

export async function buildCallReplay(
  tx: Transaction,
  files: FileStore,
  taskId: string,
): Promise<z.input<typeof callReplayRoutes.getReplay.response>> {
  const records = await listNamedCallRecords(
    tx,
    eq(callRecords.taskId, taskId),
    MAX_RECORDS_PER_TASK,
  )
  requireRow(records, `Call ${taskId}`)
  const callIds = records.map((record) => record.id)
  const createUrl = async (fileKey: string | null): Promise<string | null> =>
    fileKey && (await files.createDownloadUrl(fileKey))

  return {
    records: await Promise.all(
      records.toReversed().map(async (record) => ({
        ...record,
        recordingUrl: await createUrl(record.recordingFileKey),
        voicemailUrl: await createUrl(record.voicemailFileKey),
      })),
    ),
    events: await tx
      .select()
      .from(callEvents)
      .where(inArray(callEvents.callId, callIds))
      .orderBy(callEvents.at, callEvents.sequence),
    qualitySamples: await tx
      .select()
      .from(callQualitySamples)
      .where(inArray(callQualitySamples.callId, callIds))
      .orderBy(callQualitySamples.at),
  }
}
