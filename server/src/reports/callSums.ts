import { type SQL, sql } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { callRecords } from "../db/schema/callRecords"
import { dailyCallSums } from "../db/schema/reports"
import type { ReportIntervals } from "./reportIntervals"

const SUM_COLUMNS = sql`starts_at, ends_at, dimension, key, answered_count, missed_count,
  outbound_count, handled_count, scored_count, total_wait_sec, total_handling_sec, total_mos`

/**
 * Returns a query for the sums of each interval's call records, once by queue and once by agent.
 * An unfiltered day's records are read only once: its sums are then cached in `daily_call_sums`.
 */
export async function prepareCallSums(
  tx: Transaction,
  { unit, starts, ends }: ReportIntervals,
  filter: SQL | undefined,
): Promise<SQL> {
  const intervals = sql`
    select * from unnest(${sql.param(starts)}::timestamptz[], ${sql.param(ends)}::timestamptz[])
      as bounds (starts_at, ends_at)`
  if (filter || unit === "hour") return selectRecordSums(intervals, filter)

  // With stale statistics, NOT EXISTS is planned as a join after every day has been summed.
  const uncachedDays = sql`${intervals} where (
    select 1 from ${dailyCallSums} where starts_at = bounds.starts_at and ends_at = bounds.ends_at
    limit 1
  ) is null`
  await cacheFinishedDays(tx, uncachedDays)
  return sql`
    select ${SUM_COLUMNS} from ${dailyCallSums} join (${intervals}) as days using (starts_at, ends_at)
    union all
    select ${SUM_COLUMNS} from (${selectRecordSums(uncachedDays)}) as sums`
}

/** The hour's delay covers records written late. The order keeps two requests from deadlocking. */
async function cacheFinishedDays(tx: Transaction, days: SQL): Promise<void> {
  const pastDays = sql`select * from (${days}) as days where ends_at < now() - interval '1 hour'`
  await tx.execute(sql`
    with sums as (${selectRecordSums(pastDays)})
    insert into ${dailyCallSums} (${SUM_COLUMNS})
    select ${SUM_COLUMNS} from sums
    where starts_at not in (select starts_at from sums where has_live_call)
    order by starts_at, dimension, key
    on conflict do nothing`)
}

function selectRecordSums(intervals: SQL, filter: SQL = sql`true`): SQL {
  return sql`
    select * from (${intervals}) as intervals, lateral (
      select
        case when grouping(queue_id) = 0 then 'queue' else 'agent' end as dimension,
        coalesce(queue_id::text, agent_id::text, '') as key,
        count(answered_at) filter (where origin = 'initial' and direction = 'inbound')::int as answered_count,
        count(*) filter (where state = 'missed' and origin = 'initial')::int as missed_count,
        count(*) filter (where direction = 'outbound' and origin = 'initial')::int as outbound_count,
        count(answered_at) filter (where ended_at is not null)::int as handled_count,
        count(avg_mos)::int as scored_count,
        date_part('epoch', sum(answered_at - started_at)
          filter (where origin = 'initial' and direction = 'inbound')) as total_wait_sec,
        sum(duration_sec)
          filter (where answered_at is not null and ended_at is not null)::float8 as total_handling_sec,
        sum(avg_mos)::float8 as total_mos,
        bool_or(ended_at is null) as has_live_call
      from ${callRecords}
      where started_at >= starts_at and started_at < ends_at and ${filter}
      group by grouping sets (queue_id, agent_id)
    ) as sums`
}
