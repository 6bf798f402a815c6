import { cp, stat } from "node:fs/promises"

import { eq } from "drizzle-orm"

import type { Transaction } from "../../server/src/db/database"
import { cannedResponses, tenantNumbers } from "../../server/src/db/schema/workspace"
import type { FileStore } from "../../server/src/files/fileStore"

// Spoken by eSpeak NG, as 8 kHz mono 16-bit WAV.
const AUDIO_DIRECTORY = new URL("audio/", import.meta.url)
const BYTES_PER_MILLISECOND = 16

const SCRIPT_TITLES_BY_FILE = {
  "recordingNotice.wav": "Recording notice",
  "securityCheck.wav": "Security check",
  "paymentTerms.wav": "Cancellation terms",
}

/** Runs on every start, because the database can outlive the checkout's files directory. */
export async function copySampleAudio(files: FileStore, tenantId: string): Promise<void> {
  await cp(AUDIO_DIRECTORY, files.getFilePath(`${tenantId}/samples`), { recursive: true })
}

export async function seedAudio(tx: Transaction, tenantId: string): Promise<void> {
  for (const [fileName, title] of Object.entries(SCRIPT_TITLES_BY_FILE)) {
    const { size } = await stat(new URL(fileName, AUDIO_DIRECTORY))
    await tx.insert(cannedResponses).values({
      title,
      fileKey: `${tenantId}/samples/${fileName}`,
      durationMs: Math.round(size / BYTES_PER_MILLISECOND),
    })
  }
  // Voicemail stays off, but needs only its switch in the console.
  await tx
    .update(tenantNumbers)
    .set({ greetingFileKey: `${tenantId}/samples/voicemailGreeting.wav` })
    .where(eq(tenantNumbers.binding, "queue"))
}
