import type { CallMetrics, ReportQuery } from "@jackfield/protocol/admin/reports"
import { and, eq, sql } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { callRecords } from "../db/schema/callRecords"
import { prepareCallSums } from "./callSums"
import type { ReportIntervals } from "./reportIntervals"

export type MetricsRow = CallMetrics & {
  dimension: "total" | "interval" | "queue" | "agent"
  /** The interval's start in Unix seconds, or the queue's or agent's id. */
  key: string | null
}

/** Returns the period's metrics along each dimension. */
export async function aggregateCalls(
  tx: Transaction,
  intervals: ReportIntervals,
  { queueId, agentId }: ReportQuery,
): Promise<MetricsRow[]> {
  const filter = and(
    queueId ? eq(callRecords.queueId, queueId) : undefined,
    agentId ? eq(callRecords.agentId, agentId) : undefined,
  )
  const sums = await prepareCallSums(tx, intervals, filter)

  // Every record is in exactly one row of the queue dimension, so those rows add up to the totals.
  const { rows } = await tx.execute<MetricsRow>(sql`
    select
      case
        when key is not null then dimension
        when starts_at is not null then 'interval'
        else 'total'
      end as dimension,
      coalesce(key, date_part('epoch', starts_at)::bigint::text) as key,
      sum(answered_count)::int as "answeredCount",
      sum(missed_count)::int as "missedCount",
      sum(outbound_count)::int as "outboundCount",
      sum(handled_count)::int as "handledCount",
      sum(total_wait_sec) / nullif(sum(answered_count), 0) as "avgWaitSec",
      sum(total_handling_sec) / nullif(sum(handled_count), 0) as "avgHandlingSec",
      sum(total_mos) / nullif(sum(scored_count), 0) as "avgMos"
    from (${sums}) as sums
    group by sums.dimension, grouping sets (sums.key, starts_at, ())
    having sums.dimension = 'queue' or grouping(sums.key) = 0`)
  return rows
}
