import type { CallMetrics, CallReport } from "@jackfield/protocol/admin/reports"
import type { ReactNode } from "react"

import { Chart, type ChartPoint } from "../../components/Chart"
import { MosChart } from "../../components/MosChart"
import { Columns } from "../../components/Stack"
import { useSession } from "../../session/sessionContext"
import { formatCount, formatDuration, formatInTimeZone } from "../../utils/format"

const LABEL_PATTERNS = { hour: "HH:mm", day: "d MMM" }
const TICK_STEPS_SEC = [1, 2, 5, 10, 15, 30]
const TICK_INDEXES = [0, 1, 2, 3, 4]

export function ReportCharts({ report }: { report: CallReport }): ReactNode {
  const { timeZone } = useSession().workspace
  const selectPoints = (...metrics: (keyof CallMetrics)[]): ChartPoint[] =>
    report.intervals.map((interval) => ({
      label: formatInTimeZone(interval.startsAt, timeZone, LABEL_PATTERNS[report.intervalUnit]),
      values: metrics.map((metric) => interval[metric]),
    }))

  return (
    <>
      <Chart
        title={`Inbound calls by ${report.intervalUnit}`}
        mark="bar"
        series={[
          { label: "Answered", tone: "neutral" },
          { label: "Missed", tone: "danger" },
        ]}
        points={selectPoints("answeredCount", "missedCount")}
        formatValue={formatCount}
      />
      <Columns minWidthRem={16}>
        <DurationChart title="Average wait" points={selectPoints("avgWaitSec")} />
        <DurationChart title="Average handling" points={selectPoints("avgHandlingSec")} />
        <MosChart points={selectPoints("avgMos")} />
      </Columns>
    </>
  )
}

/** Puts its ticks on round seconds or whole minutes. */
function DurationChart({ title, points }: { title: string; points: ChartPoint[] }): ReactNode {
  const minStepSec =
    Math.max(...points.map(({ values }) => values[0] ?? 0)) / (TICK_INDEXES.length - 1)
  const stepSec =
    TICK_STEPS_SEC.find((step) => step >= minStepSec) ?? 60 * Math.ceil(minStepSec / 60)
  const ticks = TICK_INDEXES.map((index) => index * stepSec)
  return (
    <Chart title={title} mark="line" points={points} formatValue={formatDuration} ticks={ticks} />
  )
}
