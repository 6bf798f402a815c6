import { z } from "zod"

import { agentPresenceSchema } from "../calls"
import { idSchema, timestampSchema } from "../common"
import { defineRoute } from "../route"

const MAX_REPORT_DAYS = 366
const DAY_MS = 24 * 60 * 60 * 1000

/** A calendar date in the tenant's time zone. */
export const dateSchema = z.iso
  .date("Enter a date")
  .refine((date) => date >= "2000" && date < "3000", "Enter a year from 2000 to 2999")

/** Both dates are included. */
export const reportPeriodSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ["to"], error: "The period ends before it starts" })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < MAX_REPORT_DAYS * DAY_MS, {
    path: ["to"],
    error: `Choose at most ${MAX_REPORT_DAYS} days`,
  })
export type ReportPeriod = z.infer<typeof reportPeriodSchema>

const reportQuerySchema = reportPeriodSchema.safeExtend({
  queueId: idSchema.optional(),
  agentId: idSchema.optional(),
})
export type ReportQuery = z.infer<typeof reportQuerySchema>

/** An average is null when there is nothing to average. */
const callMetricsSchema = z.object({
  answeredCount: z.number().int(),
  missedCount: z.number().int(),
  outboundCount: z.number().int(),
  /** Finished, answered call records. A transferred call counts once for each agent. */
  handledCount: z.number().int(),
  avgWaitSec: z.number().nullable(),
  avgHandlingSec: z.number().nullable(),
  avgMos: z.number().nullable(),
})
export type CallMetrics = z.infer<typeof callMetricsSchema>

const namedMetricsSchema = callMetricsSchema.extend({ id: idSchema, name: z.string() })
export type NamedMetrics = z.infer<typeof namedMetricsSchema>

const callReportSchema = z.object({
  totals: callMetricsSchema,
  /** `hour` for a period of one day. */
  intervalUnit: z.enum(["hour", "day"]),
  intervals: z.array(callMetricsSchema.extend({ startsAt: timestampSchema })),
  queues: z.array(namedMetricsSchema),
  agents: z.array(namedMetricsSchema),
})
export type CallReport = z.infer<typeof callReportSchema>

const liveStatusSchema = z.object({
  waitingCalls: z.array(
    z.object({
      taskId: z.string(),
      customerE164: z.string().nullable(),
      customerName: z.string().nullable(),
      queueName: z.string().nullable(),
      numberLabel: z.string(),
      /** A duration, because the browser's clock may be wrong. */
      waitSec: z.number().int(),
    }),
  ),
  agents: z.array(
    z.object({ id: idSchema, displayName: z.string(), presence: agentPresenceSchema }),
  ),
})
export type LiveStatus = z.infer<typeof liveStatusSchema>

export const reportRoutes = {
  getLiveStatus: defineRoute({
    method: "get",
    path: "/api/admin/reports/live",
    access: "admin",
    summary: "Get who is waiting, oldest first, and which agents are free",
    response: liveStatusSchema,
  }),
  getCallReport: defineRoute({
    method: "get",
    path: "/api/admin/reports/calls",
    access: "admin",
    summary: "Get call figures for a period, by day or hour, queue and agent",
    query: reportQuerySchema,
    response: callReportSchema,
  }),
}
