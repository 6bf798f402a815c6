import {
  type BundleContent,
  bundleContentSchema,
  type DiagnosticBundle,
  diagnosticRoutes,
} from "@jackfield/protocol/diagnostics"
import type { UseMutationOptions } from "@tanstack/react-query"
import { randomUUID } from "expo-crypto"

import { isTransientError } from "@/services/api/apiFailure"
import type { CacheFile } from "@/services/device/device.types"

import { buildChecklist } from "../device/checklist"
import type { AgentSession } from "../session/agentSession"
import type { MediaPath } from "./mediaProbe"

export const MAX_UPLOAD_RETRIES = 3
const UPLOAD_TIMEOUT_MS = 60_000
// One name, so that a bundle that never uploads is overwritten by the next.
const BUNDLE_FILE_NAME = "diagnostics-bundle.json"

type PhoneSnapshot = Omit<BundleContent, "quality" | "callEvents"> & {
  currentCallMos: number | null
}

/** One attempt at an upload. Every attempt sends the same bundle under the same id. */
export type BundleUpload = () => Promise<DiagnosticBundle>

interface BundleDetails {
  note: string
  locale: string
  mediaPath: MediaPath | undefined
}

export const BUNDLE_UPLOAD_MUTATION = {
  mutationKey: ["diagnostics", "upload"],
  mutationFn: (upload) => upload(),
  retry: (failureCount, error) => failureCount < MAX_UPLOAD_RETRIES && isTransientError(error),
} satisfies UseMutationOptions<DiagnosticBundle, Error, BundleUpload>

/** Records the phone's state now, so that a retry still describes the moment of the problem. */
export function createBundleUpload(session: AgentSession, details: BundleDetails): BundleUpload {
  const snapshot = takeSnapshot(session, details)
  let file: CacheFile | undefined

  return async () => {
    file ??= await writeBundle(session, snapshot)
    const body = JSON.parse(await file.readText()) as BundleContent
    const bundle = await session.api.request(
      diagnosticRoutes.uploadBundle,
      { body },
      { timeoutMs: UPLOAD_TIMEOUT_MS },
    )
    file.delete()
    return bundle
  }
}

function takeSnapshot(
  session: AgentSession,
  { note, locale, mediaPath }: BundleDetails,
): PhoneSnapshot {
  const { appVersion, ...device } = session.adapters.device.getInfo()
  const { call } = session.callModel.store.getState()
  const checklist = buildChecklist(session.deviceModel.store.getState()).map(
    (item) => [item.id, "problem" in item ? item.problem : item.status] as const,
  )

  return {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    note: note || null,
    callId: call?.record?.id ?? null,
    currentCallMos: call?.quality?.mos ?? null,
    app: { version: appVersion, locale },
    device: { ...device, checklist: Object.fromEntries(checklist) },
    network: {
      connectionType: session.connectivity.store.getState().network?.connectionType ?? null,
      isSocketConnected: session.socket.isConnected(),
      isMediaServerReachable: mediaPath?.isReachable ?? null,
      roundTripMs: mediaPath?.roundTripMs ?? null,
    },
  }
}

async function writeBundle(
  { api, adapters }: AgentSession,
  { currentCallMos, ...snapshot }: PhoneSnapshot,
): Promise<CacheFile> {
  const [quality, callEvents] = await Promise.all([
    api.request(diagnosticRoutes.getCallQuality),
    api.request(diagnosticRoutes.listCallEvents),
  ])
  const content = bundleContentSchema.parse({
    ...snapshot,
    callId: snapshot.callId ?? callEvents.items.at(-1)?.callId ?? null,
    quality: { ...quality, currentCallMos },
    callEvents: callEvents.items,
  } satisfies BundleContent)
  return adapters.device.writeCacheFile(BUNDLE_FILE_NAME, JSON.stringify(content))
}
