import { agentAdminRoutes, type ManagedAgent, ROLE_LABELS } from "@jackfield/protocol/admin/agents"
import { SearchX } from "lucide-react"
import { type ReactNode, useState } from "react"

import { useLiveApiData } from "../../api/useApiData"
import { CreateButton } from "../../components/CreateButton"
import { EmptyState } from "../../components/EmptyState"
import { Page } from "../../components/Page"
import { Status, type StatusProps } from "../../components/Status"
import { PRESENCE_STATUSES } from "../../components/statuses"
import { type Column, Table } from "../../components/Table"
import { SearchInput } from "../../forms/controls"
import { matchesSearch } from "../../utils/matchesSearch"
import { AgentActions } from "./AgentActions"
import { AgentDevices } from "./AgentDevices"
import { InviteDialog } from "./InviteDialog"

const POLL_INTERVAL_MS = 5000

const COLUMNS: Column<ManagedAgent>[] = [
  {
    header: "Name",
    renderCell: (agent) => (
      <>
        <strong>{agent.displayName}</strong> <small>{agent.email}</small>
      </>
    ),
  },
  { header: "Role", renderCell: (agent) => ROLE_LABELS[agent.role] },
  { header: "Status", renderCell: (agent) => <Status {...getAgentStatus(agent)} /> },
  { header: "Phones", renderCell: (agent) => <AgentDevices agent={agent} /> },
  { header: "Actions", kind: "actions", renderCell: (agent) => <AgentActions agent={agent} /> },
]

export function AgentsPage(): ReactNode {
  const [searchText, setSearchText] = useState("")
  return (
    <Page
      title="Agents"
      description="Who can sign in, and whether their phone will ring."
      actions={
        <>
          <SearchInput
            aria-label="Search agents"
            placeholder="Name or email"
            value={searchText}
            onChange={(event) => setSearchText(event.target.value)}
          />
          <CreateButton label="Invite agents" dialog={<InviteDialog />} />
        </>
      }
    >
      <AgentTable searchText={searchText} />
    </Page>
  )
}

function AgentTable({ searchText }: { searchText: string }): ReactNode {
  const { items } = useLiveApiData(agentAdminRoutes.listAgents, POLL_INTERVAL_MS)
  return (
    <Table
      label="Agents"
      columns={COLUMNS}
      items={items.filter((agent) =>
        matchesSearch(`${agent.displayName} ${agent.email}`, searchText),
      )}
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No agent matches"
          message="Try part of a name or an email address."
        />
      }
    />
  )
}

function getAgentStatus({ status, presence }: ManagedAgent): StatusProps {
  if (presence) return PRESENCE_STATUSES[presence]
  return status === "disabled"
    ? { tone: "muted", label: "Disabled" }
    : { tone: "warning", label: "Invited" }
}
