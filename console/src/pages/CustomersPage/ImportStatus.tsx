import { importRoutes } from "@jackfield/protocol/imports"
import { useSuspenseQuery } from "@tanstack/react-query"
import type { ReactNode } from "react"

import { createQueryOptions } from "../../api/useApiData"
import { Banner } from "../../components/Banner"
import { ButtonLink } from "../../components/Button"
import { Section } from "../../components/Page"
import { formatCount, formatQuantity } from "../../utils/format"
import { ReportView } from "./ReportView"

const PROGRESS_POLL_INTERVAL_MS = 500

export function ImportStatus({ importId }: { importId: string }): ReactNode {
  const { data: progress } = useSuspenseQuery({
    ...createQueryOptions(importRoutes.getProgress, { params: { id: importId } }),
    refetchInterval: ({ state }) => state.data?.status === "running" && PROGRESS_POLL_INTERVAL_MS,
  })
  const { status, processedRowCount, rowCount } = progress
  const progressText = `${formatCount(processedRowCount)} of ${formatQuantity(rowCount, "row")}`

  if (status === "running") {
    return (
      <Section title="Importing">
        <progress
          aria-label="Import progress"
          value={processedRowCount}
          max={rowCount}
          style={{ width: "100%" }}
        />
        <small>{progressText}. The import continues if you leave this page.</small>
      </Section>
    )
  }
  return (
    <Section
      title={status === "finished" ? "Import finished" : "Import stopped"}
      actions={<ButtonLink to="?">Import another file</ButtonLink>}
    >
      {status === "failed" && (
        <Banner tone="danger">
          A server error stopped the import after {progressText}. Import the file again to finish
          it; no customer is added twice.
        </Banner>
      )}
      <SavedReport importId={importId} />
    </Section>
  )
}

function SavedReport({ importId }: { importId: string }): ReactNode {
  const { data: report } = useSuspenseQuery({
    ...createQueryOptions(importRoutes.getReport, { params: { id: importId } }),
    staleTime: "static",
    refetchInterval: false,
  })
  return <ReportView report={report} />
}
