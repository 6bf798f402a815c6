import { type CallMetrics, type ReportQuery, reportRoutes } from "@jackfield/protocol/admin/reports"
import { getQualityLevel } from "@jackfield/protocol/mos"
import { ChartNoAxesColumn } from "lucide-react"
import type { ReactNode } from "react"

import { useLiveApiData } from "../../api/useApiData"
import { EmptyState } from "../../components/EmptyState"
import { Stack } from "../../components/Stack"
import { type Stat, StatGrid } from "../../components/StatGrid"
import { formatCount, formatDuration, formatMos, formatShare } from "../../utils/format"
import { ReportCharts } from "./ReportCharts"
import { ReportTables } from "./ReportTables"

const POLL_INTERVAL_MS = 60_000

export function Report({ query }: { query: ReportQuery }): ReactNode {
  const report = useLiveApiData(reportRoutes.getCallReport, POLL_INTERVAL_MS, { query })
  const { answeredCount, missedCount, outboundCount, handledCount } = report.totals
  if (answeredCount + missedCount + outboundCount + handledCount === 0) {
    return (
      <EmptyState
        icon={ChartNoAxesColumn}
        title="No calls in this period"
        message="Calls answered and missed, wait, handling time and quality are charted here."
      />
    )
  }
  return (
    <Stack>
      <StatGrid stats={describeTotals(report.totals)} />
      <ReportCharts report={report} />
      <ReportTables report={report} query={query} />
    </Stack>
  )
}

function describeTotals(totals: CallMetrics): Stat[] {
  const { answeredCount, missedCount, avgMos } = totals
  const describeShare = (count: number): string =>
    `${formatShare(count, answeredCount + missedCount)} of inbound`
  return [
    { label: "Answered", value: formatCount(answeredCount), detail: describeShare(answeredCount) },
    { label: "Missed", value: formatCount(missedCount), detail: describeShare(missedCount) },
    { label: "Outbound", value: formatCount(totals.outboundCount), detail: "calls placed" },
    { label: "Wait", value: formatDuration(totals.avgWaitSec), detail: "on average" },
    { label: "Handling", value: formatDuration(totals.avgHandlingSec), detail: "on average" },
    {
      label: "Quality",
      value: formatMos(avgMos),
      detail: avgMos === null ? "MOS" : `MOS, ${getQualityLevel(avgMos)}`,
    },
  ]
}
