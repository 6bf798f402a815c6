import {
  IMPORT_OUTCOMES,
  type ImportOutcome,
  type ImportReport,
  type ImportRow,
} from "@jackfield/protocol/imports"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import { type ReactNode, useState } from "react"

import { Button } from "../../components/Button"
import { Stack } from "../../components/Stack"
import { StatGrid } from "../../components/StatGrid"
import { Status, type StatusProps } from "../../components/Status"
import { type Column, Table } from "../../components/Table"
import { formatCount, NO_VALUE } from "../../utils/format"

const PAGE_SIZE = 100

const OUTCOME_STATUSES: Record<ImportOutcome, StatusProps> = {
  created: { tone: "positive", label: "New" },
  updated: { tone: "neutral", label: "Updated" },
  unchanged: { tone: "muted", label: "Unchanged" },
  rejected: { tone: "danger", label: "Rejected" },
}

/** The rows that need attention come first. */
const DISPLAY_ORDER: ImportOutcome[] = ["rejected", "updated", "created", "unchanged"]

const COLUMNS: Column<ImportRow>[] = [
  { header: "Line", kind: "number", renderCell: (row) => row.line },
  {
    header: "Customer",
    renderCell: (row) => (
      <>
        <strong>{row.name || NO_VALUE}</strong> <small>{row.email}</small>
      </>
    ),
  },
  {
    header: "Phones",
    renderCell: (row) =>
      row.phones.map((phone, index) => (
        <div key={index} className="nowrap">
          {formatPhoneNumber(phone)}
        </div>
      )),
  },
  {
    header: "Result",
    renderCell: (row) => (
      <>
        <Status {...OUTCOME_STATUSES[row.outcome]} /> <small>{row.error}</small>
      </>
    ),
  },
]

export function ReportView({ report }: { report: ImportReport }): ReactNode {
  const [visibleRowCount, setVisibleRowCount] = useState(PAGE_SIZE)
  const visibleRows = DISPLAY_ORDER.flatMap((outcome) =>
    report.rows.filter((row) => row.outcome === outcome),
  )
    .slice(0, visibleRowCount)
    .map((row) => ({ ...row, id: String(row.line) }))
  const stats = IMPORT_OUTCOMES.map((outcome) => ({
    label: OUTCOME_STATUSES[outcome].label,
    value: formatCount(report[outcome]),
  }))

  return (
    <Stack>
      <StatGrid stats={stats} />
      <Table
        label="Rows"
        columns={COLUMNS}
        items={visibleRows}
        emptyState={<small>The file has no rows under its header.</small>}
      />
      {report.rows.length > visibleRowCount && (
        <Button onClick={() => setVisibleRowCount(visibleRowCount + PAGE_SIZE)}>Show more</Button>
      )}
    </Stack>
  )
}
