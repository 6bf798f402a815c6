import { idSchema } from "@jackfield/protocol/common"
import { type DiagnosticBundle, diagnosticRoutes } from "@jackfield/protocol/diagnostics"
import { Activity } from "lucide-react"
import { type ReactNode, useState } from "react"
import { useNavigate } from "react-router"

import { callApi } from "../../api/apiClient"
import { usePagedData } from "../../api/useApiData"
import { Banner } from "../../components/Banner"
import { EmptyState } from "../../components/EmptyState"
import { Page } from "../../components/Page"
import { Row, Stack } from "../../components/Stack"
import { type Column, PagedTable, RowLink } from "../../components/Table"
import { Timestamp } from "../../components/Timestamp"
import { SearchForm } from "../../forms/SearchForm"
import { NO_VALUE } from "../../utils/format"

const COLUMNS: Column<DiagnosticBundle>[] = [
  {
    header: "Agent and bundle ID",
    renderCell: ({ id, agentName }) => (
      <>
        <RowLink to={id}>{agentName}</RowLink> <small>{id}</small>
      </>
    ),
  },
  { header: "Sent", renderCell: ({ createdAt }) => <Timestamp value={createdAt} /> },
  { header: "Note", renderCell: ({ note }) => note || NO_VALUE },
]

export function DiagnosticsPage(): ReactNode {
  return (
    <Page
      title="Diagnostics"
      description="What agents send from their phones when something is wrong."
    >
      <Stack>
        <BundleSearch />
        <BundleTable />
      </Stack>
    </Page>
  )
}

function BundleSearch(): ReactNode {
  const navigate = useNavigate()
  const [isIdInvalid, setIsIdInvalid] = useState(false)

  function openBundle(searchText: string): void {
    const bundleId = idSchema.safeParse(searchText).data
    setIsIdInvalid(searchText !== "" && !bundleId)
    if (bundleId) void navigate(bundleId)
  }

  return (
    <>
      <Row>
        <SearchForm label="Bundle ID" onSearch={openBundle} />
      </Row>
      {isIdInvalid && <Banner tone="danger">Enter the whole bundle ID: all 36 characters.</Banner>}
    </>
  )
}

function BundleTable(): ReactNode {
  const data = usePagedData(["bundles"], (cursor) =>
    callApi(diagnosticRoutes.listBundles, { query: { cursor } }),
  )
  return (
    <PagedTable
      label="Diagnostics bundles"
      columns={COLUMNS}
      data={data}
      emptyState={
        <EmptyState
          icon={Activity}
          title="Nothing sent yet"
          message="An agent with a problem opens Diagnostics in the app’s Settings and taps Send diagnostics."
        />
      }
    />
  )
}
