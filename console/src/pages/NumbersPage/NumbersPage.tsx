import { type ManagedNumber, numberAdminRoutes } from "@jackfield/protocol/admin/numbers"
import { summarizeOpeningHours } from "@jackfield/protocol/admin/summarizeOpeningHours"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import { Hash, Pencil, Trash2 } from "lucide-react"
import type { ReactNode } from "react"

import { callApi } from "../../api/apiClient"
import { useApiData } from "../../api/useApiData"
import { useAgentOptions, useQueueOptions } from "../../api/useOptions"
import { ButtonLink, IconButton } from "../../components/Button"
import { useConfirmation } from "../../components/ConfirmDialog"
import { CreateButton } from "../../components/CreateButton"
import { EmptyState } from "../../components/EmptyState"
import { Page } from "../../components/Page"
import { type Column, RowLink, Table } from "../../components/Table"
import { NewNumberDialog } from "./NewNumberDialog"

const COLUMNS: Column<ManagedNumber>[] = [
  {
    header: "Number",
    renderCell: ({ id, label, e164 }) => (
      <>
        <RowLink to={id}>{label}</RowLink>{" "}
        <small className="nowrap">{formatPhoneNumber(e164)}</small>
      </>
    ),
  },
  { header: "Rings", renderCell: (number) => <RoutingTarget number={number} /> },
  {
    header: "Hours",
    renderCell: ({ openingHours }) =>
      summarizeOpeningHours(openingHours).map((line) => (
        <p key={line} style={{ minWidth: "20ch" }}>
          {line}
        </p>
      )),
  },
  { header: "Voicemail", renderCell: (number) => <OnOff isOn={number.voicemailEnabled} /> },
  { header: "Texts", renderCell: (number) => <OnOff isOn={number.smsCapable} /> },
  { header: "Actions", kind: "actions", renderCell: (number) => <NumberActions number={number} /> },
]

export function NumbersPage(): ReactNode {
  return (
    <Page
      title="Numbers"
      description="What customers dial, and what agents call out from."
      actions={<CreateButton label="Add number" dialog={<NewNumberDialog />} />}
    >
      <NumberTable />
    </Page>
  )
}

function NumberTable(): ReactNode {
  return (
    <Table
      label="Numbers"
      columns={COLUMNS}
      items={useApiData(numberAdminRoutes.listNumbers).items}
      emptyState={
        <EmptyState
          icon={Hash}
          title="No numbers yet"
          message="Add each number that your carrier sends to this workspace, and choose whom it rings."
        />
      }
    />
  )
}

function OnOff({ isOn }: { isOn: boolean }): ReactNode {
  return isOn ? "On" : <span className="muted">Off</span>
}

function RoutingTarget({ number }: { number: ManagedNumber }): ReactNode {
  const options = [...useQueueOptions(), ...useAgentOptions()]
  const target = options.find(({ value }) => value === (number.queueId ?? number.boundAgentId))
  const bindingLabels = { queue: "Queue", agent: "Agent", outbound_only: "Outbound only" }
  return (
    <>
      {target?.label ?? "Nobody"} <small>{bindingLabels[number.binding]}</small>
    </>
  )
}

function NumberActions({ number: { id, label, e164 } }: { number: ManagedNumber }): ReactNode {
  const requestConfirmation = useConfirmation()

  function confirmRemoval(): void {
    requestConfirmation({
      title: `Remove ${label}?`,
      message: `${formatPhoneNumber(e164)} stops ringing, and agents can no longer call or text from it. Its calls and conversations are kept.`,
      confirmLabel: "Remove",
      successMessage: `${label} is removed`,
      action: () => callApi(numberAdminRoutes.removeNumber, { params: { id } }),
    })
  }

  return (
    <>
      <ButtonLink
        to={id}
        variant="ghost"
        icon={Pencil}
        aria-label={`Edit ${label}`}
        title={`Edit ${label}`}
      />
      <IconButton icon={Trash2} label={`Remove ${label}`} onClick={confirmRemoval} />
    </>
  )
}
