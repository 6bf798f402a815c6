import { callReplayRoutes, type CallSearch } from "@jackfield/protocol/admin/callReplay"
import { dateSchema } from "@jackfield/protocol/admin/reports"
import { exportRoutes } from "@jackfield/protocol/imports"
import { buildRouteUrl } from "@jackfield/protocol/route"
import { Phone, SearchX } from "lucide-react"
import type { ReactNode } from "react"

import { callApi } from "../../api/apiClient"
import { usePagedData } from "../../api/useApiData"
import { useAgentOptions } from "../../api/useOptions"
import { DownloadLink } from "../../components/Button"
import { DataBoundary } from "../../components/DataBoundary"
import { EmptyState } from "../../components/EmptyState"
import { Page } from "../../components/Page"
import { Row, Stack } from "../../components/Stack"
import { PagedTable } from "../../components/Table"
import { DateRangeFilter, SelectFilter } from "../../forms/filters"
import { SearchForm } from "../../forms/SearchForm"
import { useUrlFilters } from "../../utils/useUrlFilters"
import { CALL_COLUMNS } from "./callColumns"

type CallFilters = Omit<CallSearch, "cursor" | "limit">

export function CallsPage(): ReactNode {
  const [{ q, agentId, from, to }] = useUrlFilters()
  // A date filter applies only once its year is fully typed.
  const filters = {
    q,
    agentId,
    from: dateSchema.safeParse(from).data,
    to: dateSchema.safeParse(to).data,
  }
  const exportUrl = buildRouteUrl(exportRoutes.exportCalls, { query: filters })

  return (
    <Page
      title="Calls"
      description="Open a call to replay what happened, across every transfer."
      actions={<DownloadLink href={exportUrl}>Export CSV</DownloadLink>}
    >
      <Stack>
        <CallFilterBar />
        <DataBoundary key={JSON.stringify(filters)}>
          <CallTable filters={filters} />
        </DataBoundary>
      </Stack>
    </Page>
  )
}

function CallFilterBar(): ReactNode {
  const [filters, updateFilters] = useUrlFilters()
  return (
    <Row>
      <SearchForm
        label="Phone number or task ID"
        appliedText={filters.q}
        onSearch={(q) => updateFilters({ q })}
      />
      <SelectFilter
        label="Agent"
        anyLabel="All agents"
        name="agentId"
        options={useAgentOptions()}
      />
      <DateRangeFilter />
    </Row>
  )
}

function CallTable({ filters }: { filters: CallFilters }): ReactNode {
  const data = usePagedData(["calls", filters], (cursor) =>
    callApi(callReplayRoutes.searchCalls, { query: { ...filters, cursor } }),
  )
  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon={SearchX}
      title="No call matches"
      message="Enter the whole number or task ID, or widen the dates."
    />
  ) : (
    <EmptyState
      icon={Phone}
      title="No calls yet"
      message="Every call is listed here as soon as it rings."
    />
  )
  return <PagedTable label="Calls" columns={CALL_COLUMNS} data={data} emptyState={emptyState} />
}
