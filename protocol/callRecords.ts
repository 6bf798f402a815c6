import { z } from "zod"

import { CALL_STATES } from "./callStates"
import { idSchema, timestampSchema } from "./common"

export const DIRECTIONS = ["inbound", "outbound"] as const

export const END_REASONS = [
  "agent_hung_up",
  "customer_hung_up",
  "transferred",
  "removed",
  "busy",
  "no_answer",
  "rejected",
  "invalid_number",
  "cancelled",
  "declined",
  "abandoned",
  "agent_busy",
  "agent_unavailable",
  "closed",
  "network",
  "media_error",
  "carrier_error",
  "server_error",
] as const
export type EndReason = (typeof END_REASONS)[number]

export const callRecordSchema = z.object({
  id: idSchema,
  taskId: z.string(),
  direction: z.enum(DIRECTIONS),
  /** Null when the caller withheld their number. */
  fromE164: z.string().nullable(),
  toE164: z.string(),
  numberId: idSchema,
  queueId: idSchema.nullable(),
  customerId: idSchema.nullable(),
  /** Null for a queue call that nobody has answered. */
  agentId: idSchema.nullable(),
  state: z.enum(CALL_STATES),
  startedAt: timestampSchema,
  answeredAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  lastActivityAt: timestampSchema,
  durationSec: z.number().int(),
  recorded: z.boolean(),
  avgMos: z.number().nullable(),
  endReason: z.enum(END_REASONS).nullable(),
})
export type CallRecord = z.infer<typeof callRecordSchema>

export const callEventSchema = z.object({
  id: idSchema,
  callId: idSchema,
  taskId: z.string(),
  sequence: z.number().int(),
  fromState: z.enum(CALL_STATES).nullable(),
  toState: z.enum(CALL_STATES),
  at: timestampSchema,
  detail: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
})
export type CallEvent = z.infer<typeof callEventSchema>
