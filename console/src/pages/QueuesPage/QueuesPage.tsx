import { agentAdminRoutes } from "@jackfield/protocol/admin/agents"
import { numberAdminRoutes } from "@jackfield/protocol/admin/numbers"
import { type Queue, queueAdminRoutes } from "@jackfield/protocol/admin/queues"
import { ListOrdered, Pencil, Trash2 } from "lucide-react"
import type { ReactNode } from "react"
import { Link } from "react-router"

import { callApi } from "../../api/apiClient"
import { useApiData } from "../../api/useApiData"
import { IconButton } from "../../components/Button"
import { useConfirmation } from "../../components/ConfirmDialog"
import { CreateButton } from "../../components/CreateButton"
import { useDialog } from "../../components/DialogProvider"
import { EmptyState } from "../../components/EmptyState"
import { Page } from "../../components/Page"
import { Status } from "../../components/Status"
import { type Column, Table } from "../../components/Table"
import { formatDuration, formatQuantity } from "../../utils/format"
import { QueueDialog } from "./QueueDialog"

const NAMED_MEMBER_COUNT = 3

const COLUMNS: Column<Queue>[] = [
  { header: "Name", renderCell: (queue) => <strong>{queue.name}</strong> },
  { header: "Members", renderCell: (queue) => <QueueMembers queue={queue} /> },
  { header: "Numbers", renderCell: (queue) => <QueueNumbers queue={queue} /> },
  {
    header: "Longest wait",
    kind: "number",
    renderCell: (queue) => formatDuration(queue.maxWaitSec),
  },
  { header: "Actions", kind: "actions", renderCell: (queue) => <QueueActions queue={queue} /> },
]

export function QueuesPage(): ReactNode {
  return (
    <Page
      title="Queues"
      description="A queue rings all of its free members at once."
      actions={<CreateButton label="Add queue" dialog={<QueueDialog />} />}
    >
      <QueueTable />
    </Page>
  )
}

function QueueTable(): ReactNode {
  return (
    <Table
      label="Queues"
      columns={COLUMNS}
      items={useApiData(queueAdminRoutes.listQueues).items}
      emptyState={
        <EmptyState
          icon={ListOrdered}
          title="No queues yet"
          message="Add one for each team that shares calls, such as Support or Billing, then point a number at it."
        />
      }
    />
  )
}

function QueueMembers({ queue }: { queue: Queue }): ReactNode {
  const { items: agents } = useApiData(agentAdminRoutes.listAgents)
  const memberIds = new Set(queue.memberAgentIds)
  const names = agents
    .filter((agent) => agent.status === "active" && memberIds.has(agent.id))
    .map((agent) => agent.displayName)

  if (names.length === 0) return <Status tone="warning" label="Nobody to ring" />
  return (
    <>
      {formatQuantity(names.length, "agent")}{" "}
      <small>
        {names.slice(0, NAMED_MEMBER_COUNT).join(", ")}
        {names.length > NAMED_MEMBER_COUNT && ` and ${names.length - NAMED_MEMBER_COUNT} more`}
      </small>
    </>
  )
}

function QueueNumbers({ queue }: { queue: Queue }): ReactNode {
  const { items } = useApiData(numberAdminRoutes.listNumbers)
  const numbers = items.filter((number) => number.queueId === queue.id)
  if (numbers.length === 0) return <small>Transfers only</small>
  return numbers.map(({ id, label }) => (
    <p key={id}>
      <Link to={`/numbers/${id}`}>{label}</Link>
    </p>
  ))
}

function QueueActions({ queue }: { queue: Queue }): ReactNode {
  const { openDialog } = useDialog()
  const requestConfirmation = useConfirmation()

  function confirmRemoval(): void {
    requestConfirmation({
      title: `Remove ${queue.name}?`,
      message: "Agents can no longer transfer to it. Its past calls stay in inboxes and reports.",
      confirmLabel: "Remove",
      successMessage: `${queue.name} is removed`,
      action: () => callApi(queueAdminRoutes.removeQueue, { params: { id: queue.id } }),
    })
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={`Edit ${queue.name}`}
        onClick={() => openDialog(<QueueDialog queue={queue} />)}
      />
      <IconButton icon={Trash2} label={`Remove ${queue.name}`} onClick={confirmRemoval} />
    </>
  )
}
