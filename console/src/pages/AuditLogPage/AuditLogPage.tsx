import {
  type AuditAction,
  type AuditChange,
  type AuditEntry,
  auditLogRoutes,
} from "@jackfield/protocol/admin/auditLog"
import { History } from "lucide-react"
import type { ReactNode } from "react"

import { callApi } from "../../api/apiClient"
import { usePagedData } from "../../api/useApiData"
import { EmptyState } from "../../components/EmptyState"
import { Page } from "../../components/Page"
import { type Column, PagedTable } from "../../components/Table"
import { Timestamp } from "../../components/Timestamp"

/** Each is followed by the entry's subject, if it has one. */
const ACTION_LABELS: Record<AuditAction, string> = {
  "agent.invited": "Invited",
  "agent.invitation_resent": "Resent the invitation to",
  "agent.updated": "Changed the account of",
  "number.added": "Added the number",
  "number.updated": "Changed the number",
  "number.removed": "Removed the number",
  "number.greeting_uploaded": "Uploaded a greeting for",
  "number.greeting_removed": "Removed the greeting of",
  "queue.added": "Added the queue",
  "queue.updated": "Changed the queue",
  "queue.removed": "Removed the queue",
  "script.added": "Added the script",
  "script.updated": "Changed the script",
  "script.removed": "Deleted the script",
  "trunk.saved": "Saved the SIP trunk",
  "trunk.removed": "Removed the SIP trunk",
  "sms_account.saved": "Saved the SMS account",
  "sms_account.removed": "Removed the SMS account",
  "settings.updated": "Changed the settings of",
  "customers.imported": "Imported customers",
  "customers.exported": "Exported customers",
  "calls.exported": "Exported calls",
}

const COLUMNS: Column<AuditEntry>[] = [
  {
    header: "Who and when",
    renderCell: ({ actorName, at }) => (
      <>
        {actorName}{" "}
        <small>
          <Timestamp value={at} />
        </small>
      </>
    ),
  },
  {
    header: "Change",
    renderCell: ({ action, subject }) => (
      <>
        <small>{ACTION_LABELS[action]}</small> <strong>{subject}</strong>
      </>
    ),
  },
  {
    header: "Details",
    renderCell: ({ changes }) =>
      changes.map((change) => <small key={change.field}>{formatChange(change)}</small>),
  },
]

export function AuditLogPage(): ReactNode {
  return (
    <Page title="Change log" description="Who changed what in this console.">
      <AuditTable />
    </Page>
  )
}

function AuditTable(): ReactNode {
  const data = usePagedData(["audit-log"], (cursor) =>
    callApi(auditLogRoutes.listEntries, { query: { cursor } }),
  )
  return (
    <PagedTable
      label="Changes"
      columns={COLUMNS}
      data={data}
      emptyState={
        <EmptyState
          icon={History}
          title="No changes yet"
          message="Each change that an administrator saves is listed here."
        />
      }
    />
  )
}

function formatChange({ field, from, to }: AuditChange): string {
  return from === null ? `${field}: ${to}` : `${field}: ${from} → ${to ?? "none"}`
}
