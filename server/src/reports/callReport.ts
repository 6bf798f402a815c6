import type {
  CallMetrics,
  CallReport,
  NamedMetrics,
  ReportQuery,
} from "@jackfield/protocol/admin/reports"
import { getUnixTime } from "date-fns/getUnixTime"
import { eq } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { agents, queues } from "../db/schema/workspace"
import type { TenantRow } from "../workspace/tenantQueries"
import { aggregateCalls, type MetricsRow } from "./aggregateCalls"
import { splitPeriod } from "./reportIntervals"

const EMPTY_METRICS: CallMetrics = {
  answeredCount: 0,
  missedCount: 0,
  outboundCount: 0,
  handledCount: 0,
  avgWaitSec: null,
  avgHandlingSec: null,
  avgMos: null,
}

export async function buildCallReport(
  tx: Transaction,
  tenant: TenantRow,
  query: ReportQuery,
): Promise<CallReport> {
  const intervals = splitPeriod(query, tenant.timeZone)
  const rows = await aggregateCalls(tx, intervals, query)
  const queueNames = await tx.select({ id: queues.id, name: queues.name }).from(queues)
  const agentNames = await tx
    .select({ id: agents.id, name: agents.displayName })
    .from(agents)
    .where(eq(agents.tenantId, tenant.id))

  const metricsByInterval = indexByKey(rows, "interval")
  return {
    totals: rows.find((row) => row.dimension === "total") ?? EMPTY_METRICS,
    intervalUnit: intervals.unit,
    intervals: intervals.starts.map((startsAt) => ({
      ...(metricsByInterval.get(String(getUnixTime(startsAt))) ?? EMPTY_METRICS),
      startsAt: startsAt.toISOString(),
    })),
    queues: attachMetrics(queueNames, indexByKey(rows, "queue")),
    agents: attachMetrics(agentNames, indexByKey(rows, "agent")),
  }
}

function indexByKey(
  rows: MetricsRow[],
  dimension: MetricsRow["dimension"],
): Map<string | null, CallMetrics> {
  return new Map(rows.filter((row) => row.dimension === dimension).map((row) => [row.key, row]))
}

/** Leaves out the subjects with no calls, and puts the busiest first. */
function attachMetrics(
  subjects: { id: string; name: string }[],
  metricsById: Map<string | null, CallMetrics>,
): NamedMetrics[] {
  return subjects
    .flatMap((subject) => {
      const metrics = metricsById.get(subject.id)
      return metrics ? { ...metrics, ...subject } : []
    })
    .toSorted((a, b) => b.handledCount - a.handledCount || a.name.localeCompare(b.name))
}
