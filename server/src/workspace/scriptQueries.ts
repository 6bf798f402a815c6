import type { CannedResponse } from "@jackfield/protocol/workspace"
import type { SQL } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { cannedResponses } from "../db/schema/workspace"
import type { FileStore } from "../files/fileStore"

export type ScriptRow = typeof cannedResponses.$inferSelect

export async function serializeScript(
  files: FileStore,
  script: ScriptRow,
): Promise<CannedResponse> {
  return {
    ...script,
    audioUrl: await files.createDownloadUrl(script.fileKey),
    durationSec: Math.max(1, Math.round(script.durationMs / 1000)),
  }
}

export async function listScripts(
  tx: Transaction,
  files: FileStore,
  condition?: SQL,
): Promise<CannedResponse[]> {
  const scripts = await tx
    .select()
    .from(cannedResponses)
    .where(condition)
    .orderBy(cannedResponses.title, cannedResponses.id)
  return Promise.all(scripts.map((script) => serializeScript(files, script)))
}
