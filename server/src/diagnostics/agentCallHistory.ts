import type { CallEvent } from "@jackfield/protocol/callRecords"
import {
  type callQualitySummarySchema,
  MAX_BUNDLE_EVENT_COUNT,
} from "@jackfield/protocol/diagnostics"
import { desc, eq, sql } from "drizzle-orm"
import type { z } from "zod"

import { getOnlyRow, type Transaction } from "../db/database"
import { formatTimestamp } from "../db/formatTimestamp"
import { callRecords } from "../db/schema/callRecords"

const AVERAGED_CALL_COUNT = 20
/** Every call but a live one has two or more events, so these calls fill a bundle. */
const RECENT_CALL_COUNT = MAX_BUNDLE_EVENT_COUNT / 2 + 1

export async function summarizeCallQuality(
  tx: Transaction,
  agentId: string,
): Promise<z.input<typeof callQualitySummarySchema>> {
  const recentCalls = await tx
    .select({ id: callRecords.id, avgMos: callRecords.avgMos, endedAt: callRecords.endedAt })
    .from(callRecords)
    .where(eq(callRecords.agentId, agentId))
    .orderBy(desc(callRecords.lastActivityAt))
    .limit(RECENT_CALL_COUNT)
  const scoredCalls = recentCalls
    .flatMap(({ id, avgMos, endedAt }) => (avgMos && endedAt ? { id, mos: avgMos, endedAt } : []))
    .slice(0, AVERAGED_CALL_COUNT)
  const mosSum = scoredCalls.reduce((sum, call) => sum + call.mos, 0)
  return {
    lastCall: scoredCalls[0] ?? null,
    averageMos: scoredCalls.length === 0 ? null : mosSum / scoredCalls.length,
    callCount: scoredCalls.length,
  }
}

/** Oldest first. PostgreSQL builds the JSON, because mapping 500 rows in Node takes longer. */
export async function listRecentCallEvents(tx: Transaction, agentId: string): Promise<CallEvent[]> {
  const { rows } = await tx.execute<{ events: CallEvent[] }>(sql`
    select array_to_json(array(
      select event from (
        select id, call_id as "callId", task_id as "taskId", sequence, from_state as "fromState",
          to_state as "toState", ${sql.raw(formatTimestamp("at"))} as at, detail
        from call_events
        where call_id = any (array(
          select id from call_records where agent_id = ${agentId}
          order by last_activity_at desc limit ${RECENT_CALL_COUNT}
        ))
        order by call_events.at desc, sequence desc limit ${MAX_BUNDLE_EVENT_COUNT}
      ) event
    )) as events`)
  return getOnlyRow(rows).events.reverse()
}
