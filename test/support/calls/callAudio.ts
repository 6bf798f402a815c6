import { statSync } from "node:fs"

import { callRoutes } from "@jackfield/protocol/calls"

import { liveTasks } from "../../../server/src/db/schema/liveCalls"
import { cannedResponses } from "../../../server/src/db/schema/workspace"
import type { FileStore } from "../../../server/src/files/fileStore"
import type { ApiClient } from "../apiClient"
import { type AudioListener, waitForTones } from "../audio/waitForAudio"
import { createToneWav } from "../audio/wav"
import type { TestTenant } from "../testTenant"
import { waitUntil } from "../waitUntil"

const RECORDING_BYTES_PER_SECOND = 16_000

/** The tone of every script and greeting. No party plays it. */
export const PROMPT_TONE_HZ = 2300

/** Waits until each party hears all of the others, and nobody else. */
export async function waitForConversation(...parties: (AudioListener & { toneHz: number })[]) {
  await Promise.all(
    parties.map((party) => {
      const otherParties = parties.filter((other) => other !== party)
      return waitForTones(
        party,
        otherParties.map((other) => other.toneHz),
      )
    }),
  )
}

export async function createPromptFile(files: FileStore, tenant: TestTenant, durationMs: number) {
  const fileKey = await files.allocateFileKey(tenant.id, "prompts", "wav")
  await files.writeFile(fileKey, createToneWav(PROMPT_TONE_HZ, durationMs))
  return fileKey
}

export async function createScript(files: FileStore, tenant: TestTenant, durationMs = 60_000) {
  const fileKey = await createPromptFile(files, tenant, durationMs)
  return tenant.insertRow(cannedResponses, { title: "Recording notice", fileKey, durationMs })
}

/** Downloads a call's audio as the agent behind `api` would play it. */
export async function downloadCallAudio(
  api: ApiClient,
  callId: string,
  link: "recordingUrl" | "voicemailUrl",
) {
  const url = (await api.request(callRoutes.getCall, { params: { id: callId } }))[link]
  if (url === null) throw new Error(`Call ${callId} has no ${link} for this agent`)
  return new Uint8Array(await (await api.fetch(url)).arrayBuffer())
}

/** Waits until the tenant's one caller has left enough of a message for it to be kept. */
export async function waitForVoicemailMessage(files: FileStore, tenant: TestTenant) {
  const fileKey = await waitUntil("voicemail is recording", async () => {
    const [task] = await tenant.runTransaction((tx) => tx.select().from(liveTasks))
    return task?.voicemailFileKey
  })
  await waitUntil(
    "the message is long enough",
    () => statSync(files.getFilePath(fileKey)).size > 1.2 * RECORDING_BYTES_PER_SECOND,
  )
}
