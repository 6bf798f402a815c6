import { z } from "zod"

import { callEventSchema, callRecordSchema } from "../callRecords"
import { qualitySampleSchema } from "../calls"
import { createPageSchema, idSchema, pageQuerySchema, timestampSchema } from "../common"
import { defineRoute } from "../route"
import { dateSchema } from "./reports"

const namedCallRecordSchema = callRecordSchema.extend({
  origin: z.enum(["initial", "transfer", "conference"]),
  /** Null when the caller withheld their number. */
  customerE164: z.string().nullable(),
  customerName: z.string().nullable(),
  agentName: z.string().nullable(),
  queueName: z.string().nullable(),
  numberLabel: z.string(),
})
export type NamedCallRecord = z.infer<typeof namedCallRecordSchema>

const callSearchSchema = pageQuerySchema.extend({
  /** A task id, a call record's id, or a customer's or the tenant's number as typed. */
  q: z.string().trim().max(100, "Use at most 100 characters").optional(),
  agentId: idSchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
})
export type CallSearch = z.infer<typeof callSearchSchema>

const callReplaySchema = z.object({
  /** Oldest first. */
  records: z.array(
    namedCallRecordSchema.extend({
      recordingUrl: z.string().nullable(),
      voicemailUrl: z.string().nullable(),
    }),
  ),
  events: z.array(callEventSchema),
  qualitySamples: z.array(
    qualitySampleSchema.extend({ callId: idSchema, at: timestampSchema, mos: z.number() }),
  ),
})
export type CallReplay = z.infer<typeof callReplaySchema>

export const callReplayRoutes = {
  searchCalls: defineRoute({
    method: "get",
    path: "/api/admin/calls",
    access: "admin",
    summary: "Find call records by task id, number, agent or date, newest first",
    query: callSearchSchema,
    response: createPageSchema(namedCallRecordSchema),
  }),
  getReplay: defineRoute({
    method: "get",
    path: "/api/admin/tasks/:taskId",
    access: "admin",
    summary: "Get one customer call across transfers: records, events, quality and audio",
    params: z.object({ taskId: z.string().max(100) }),
    response: callReplaySchema,
  }),
}
