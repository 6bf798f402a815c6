import {
  type callQualitySummarySchema,
  MAX_BUNDLE_EVENT_COUNT,
} from "@jackfield/protocol/diagnostics"
import { desc, eq, sql } from "drizzle-orm"
import type { z } from "zod"

import type { Transaction } from "../db/database"
import { callEvents, callRecords } from "../db/schema/callRecords"

const AVERAGED_CALL_COUNT = 20

type RecentCall = Pick<typeof callRecords.$inferSelect, "id" | "avgMos" | "endedAt">

export async function summarizeCallQuality(
  tx: Transaction,
  agentId: string,
): Promise<z.input<typeof callQualitySummarySchema>> {
  const scoredCalls = (await listRecentCalls(tx, agentId))
    .flatMap(({ id, avgMos, endedAt }) => (avgMos && endedAt ? { id, mos: avgMos, endedAt } : []))
    .slice(0, AVERAGED_CALL_COUNT)
  const mosSum = scoredCalls.reduce((sum, call) => sum + call.mos, 0)
  return {
    lastCall: scoredCalls[0] ?? null,
    averageMos: scoredCalls.length === 0 ? null : mosSum / scoredCalls.length,
    callCount: scoredCalls.length,
  }
}

/** Oldest first. */
export async function listRecentCallEvents(
  tx: Transaction,
  agentId: string,
): Promise<(typeof callEvents.$inferSelect)[]> {
  const callIds = (await listRecentCalls(tx, agentId)).map((call) => call.id)
  const events = await tx
    .select()
    .from(callEvents)
    .where(sql`${callEvents.callId} = any (${sql.param(callIds)})`)
    .orderBy(desc(callEvents.at), desc(callEvents.sequence))
    .limit(MAX_BUNDLE_EVENT_COUNT)
  return events.reverse()
}

/** Every call but a live one has two or more events, so these calls fill a bundle. */
function listRecentCalls(tx: Transaction, agentId: string): Promise<RecentCall[]> {
  return tx
    .select({ id: callRecords.id, avgMos: callRecords.avgMos, endedAt: callRecords.endedAt })
    .from(callRecords)
    .where(eq(callRecords.agentId, agentId))
    .orderBy(desc(callRecords.lastActivityAt))
    .limit(MAX_BUNDLE_EVENT_COUNT / 2 + 1)
}
