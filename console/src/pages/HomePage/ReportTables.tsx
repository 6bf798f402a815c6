import type { CallReport, NamedMetrics, ReportQuery } from "@jackfield/protocol/admin/reports"
import type { ReactNode } from "react"

import { Panel } from "../../components/Panel"
import { QualityScore } from "../../components/QualityScore"
import { type Column, RowLink, Table } from "../../components/Table"
import { formatCount, formatDuration } from "../../utils/format"
import styles from "./ReportTables.module.css"

type CountMetric = keyof NamedMetrics & `${string}Count`

const AVERAGE_COLUMNS: Column<NamedMetrics>[] = [
  { header: "Wait", kind: "number", renderCell: (row) => formatDuration(row.avgWaitSec) },
  { header: "Handling", kind: "number", renderCell: (row) => formatDuration(row.avgHandlingSec) },
  { header: "MOS", kind: "number", renderCell: (row) => <QualityScore mos={row.avgMos} /> },
]

export function ReportTables({
  report: { queues, agents },
  query,
}: {
  report: CallReport
  query: ReportQuery
}): ReactNode {
  const queueColumns: Column<NamedMetrics>[] = [
    { header: "Queue", renderCell: (row) => <strong>{row.name}</strong> },
    createVolumeColumn(queues),
    createCountColumn("Answered", "answeredCount"),
    createCountColumn("Missed", "missedCount"),
    ...AVERAGE_COLUMNS,
  ]
  const agentColumns: Column<NamedMetrics>[] = [
    {
      header: "Agent",
      renderCell: ({ id, name }) => (
        <RowLink to={`/calls?agentId=${id}&from=${query.from}&to=${query.to}`}>{name}</RowLink>
      ),
    },
    createVolumeColumn(agents),
    createCountColumn("Answered", "answeredCount"),
    createCountColumn("Missed", "missedCount"),
    createCountColumn("Outbound", "outboundCount"),
    ...AVERAGE_COLUMNS,
  ]

  return (
    <>
      {queues.length > 0 && (
        <Panel title="By queue">
          <Table label="Calls by queue" columns={queueColumns} items={queues} />
        </Panel>
      )}
      {agents.length > 0 && (
        <Panel title="By agent">
          <Table label="Calls by agent" columns={agentColumns} items={agents} />
        </Panel>
      )}
    </>
  )
}

function createCountColumn(header: string, metric: CountMetric): Column<NamedMetrics> {
  return { header, kind: "number", renderCell: (row) => formatCount(row[metric]) }
}

/** Draws each row's answered and missed calls as a bar, scaled to the busiest row. */
function createVolumeColumn(rows: NamedMetrics[]): Column<NamedMetrics> {
  const maxCount = Math.max(1, ...rows.map((row) => row.answeredCount + row.missedCount))
  return {
    header: "Inbound",
    renderCell: ({ answeredCount, missedCount }) => (
      <div className={styles.volume}>
        <span className={styles.answered} style={{ flexGrow: answeredCount / maxCount }} />
        <span className={styles.missed} style={{ flexGrow: missedCount / maxCount }} />
      </div>
    ),
  }
}
