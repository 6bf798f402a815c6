import { z } from "zod"

import { callEventSchema } from "./callRecords"
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from "./common"
import { defineRoute } from "./route"

export const MAX_BUNDLE_EVENT_COUNT = 500
const MAX_BUNDLE_NOTE_LENGTH = 1000

export const bundleNoteSchema = z
  .string()
  .trim()
  .max(MAX_BUNDLE_NOTE_LENGTH, `Use at most ${MAX_BUNDLE_NOTE_LENGTH} characters`)

export const callQualitySummarySchema = z.object({
  /** The agent's latest finished call that has a score. */
  lastCall: z.object({ id: idSchema, mos: z.number(), endedAt: timestampSchema }).nullable(),
  averageMos: z.number().nullable(),
  /** How many calls `averageMos` covers. */
  callCount: z.number().int(),
})

const labelSchema = z.string().max(200).nullable()

/** Lists every field of a bundle. Parsing drops any other, on the phone and again on the server. */
export const bundleContentSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  note: bundleNoteSchema.nullable(),
  /** The call in progress, or else the latest one. */
  callId: idSchema.nullable(),
  app: z.object({ version: labelSchema, locale: labelSchema }),
  device: z.object({
    platform: labelSchema,
    manufacturer: labelSchema,
    model: labelSchema,
    osVersion: labelSchema,
    /** The state of each item of the onboarding checklist. */
    checklist: z.record(z.string().max(50), z.string().max(50)),
  }),
  network: z.object({
    connectionType: labelSchema,
    isSocketConnected: z.boolean(),
    /** Null when it was not measured. */
    isMediaServerReachable: z.boolean().nullable(),
    roundTripMs: z.number().nullable(),
  }),
  quality: callQualitySummarySchema.extend({ currentCallMos: z.number().nullable() }),
  callEvents: z.array(callEventSchema).max(MAX_BUNDLE_EVENT_COUNT),
})
export type BundleContent = z.infer<typeof bundleContentSchema>

/** A bundle that is `pending` or `failed` exists only on the phone. */
export const diagnosticBundleSchema = z.object({
  id: idSchema,
  agentId: idSchema,
  agentName: z.string(),
  callId: idSchema.nullable(),
  note: z.string().nullable(),
  createdAt: timestampSchema,
  sizeBytes: z.number().int(),
  uploadStatus: z.literal("uploaded").default("uploaded"),
})
export type DiagnosticBundle = z.infer<typeof diagnosticBundleSchema>

export const diagnosticRoutes = {
  getCallQuality: defineRoute({
    method: "get",
    path: "/api/diagnostics/call-quality",
    access: "agent",
    summary: "Get the MOS of the agent's last call, and the average over their last calls",
    response: callQualitySummarySchema,
  }),
  listCallEvents: defineRoute({
    method: "get",
    path: "/api/diagnostics/call-events",
    access: "agent",
    summary: `List the last ${MAX_BUNDLE_EVENT_COUNT} events of the agent's calls, oldest first`,
    response: z.object({ items: z.array(callEventSchema) }),
  }),
  uploadBundle: defineRoute({
    method: "post",
    path: "/api/diagnostics/bundles",
    access: "agent",
    summary: "Upload a diagnostics bundle; repeating the request with the same id stores it once",
    body: bundleContentSchema,
    maxBodyBytes: 1024 * 1024,
    response: diagnosticBundleSchema,
    status: 201,
  }),
  listBundles: defineRoute({
    method: "get",
    path: "/api/admin/diagnostic-bundles",
    access: "admin",
    summary: "List the uploaded diagnostics bundles, newest first",
    query: pageQuerySchema,
    response: createPageSchema(diagnosticBundleSchema),
  }),
  getBundle: defineRoute({
    method: "get",
    path: "/api/admin/diagnostic-bundles/:id",
    access: "admin",
    summary: "Get a diagnostics bundle with its content",
    params: idParamsSchema,
    response: diagnosticBundleSchema.extend({ content: bundleContentSchema }),
  }),
}
