import type { NamedCallRecord } from "@jackfield/protocol/admin/callReplay"

import { QualityScore } from "../../components/QualityScore"
import { Status } from "../../components/Status"
import { CALL_STATUSES, END_REASON_LABELS } from "../../components/statuses"
import { type Column, RowLink } from "../../components/Table"
import { Timestamp } from "../../components/Timestamp"
import { formatCaller, formatDuration, NO_VALUE } from "../../utils/format"

const ORIGIN_LABELS = { initial: null, transfer: "By transfer", conference: "In conference" }

/** One agent's part in a call. */
export const RECORD_COLUMNS: Column<NamedCallRecord>[] = [
  {
    header: "Agent",
    renderCell: ({ agentName, origin, queueName }) => (
      <>
        {agentName ?? "Nobody"} <small>{ORIGIN_LABELS[origin] ?? queueName}</small>
      </>
    ),
  },
  {
    header: "Started",
    renderCell: ({ startedAt }) => (
      <>
        <Timestamp value={startedAt} pattern="HH:mm:ss" />{" "}
        <small>
          <Timestamp value={startedAt} pattern="d MMM yyyy" />
        </small>
      </>
    ),
  },
  {
    header: "Outcome",
    renderCell: ({ state, endReason }) => (
      <>
        <Status {...CALL_STATUSES[state]} />{" "}
        <small className="nowrap">{endReason && END_REASON_LABELS[endReason]}</small>
      </>
    ),
  },
  {
    header: "Length",
    kind: "number",
    renderCell: (call) =>
      call.answeredAt && call.endedAt ? formatDuration(call.durationSec) : NO_VALUE,
  },
  { header: "MOS", kind: "number", renderCell: (call) => <QualityScore mos={call.avgMos} /> },
]

export const CALL_COLUMNS: Column<NamedCallRecord>[] = [
  {
    header: "Customer",
    renderCell: (call) => (
      <>
        <RowLink to={encodeURIComponent(call.taskId)}>{formatCaller(call)}</RowLink>{" "}
        <small>{describeDirection(call)}</small>
      </>
    ),
  },
  ...RECORD_COLUMNS,
]

export function describeDirection({ direction, numberLabel }: NamedCallRecord): string {
  return direction === "inbound" ? `Inbound to ${numberLabel}` : `Outbound from ${numberLabel}`
}
