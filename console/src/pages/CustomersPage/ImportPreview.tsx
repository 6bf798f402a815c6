import { importRoutes } from "@jackfield/protocol/imports"
import { useMutation, useQuery } from "@tanstack/react-query"
import { type ReactNode, useId, useState } from "react"

import { callApi } from "../../api/apiClient"
import { Banner } from "../../components/Banner"
import { Button } from "../../components/Button"
import { Section } from "../../components/Page"
import { formatQuantity } from "../../utils/format"
import { ColumnPicker } from "./ColumnPicker"
import { ReportView } from "./ReportView"
import type { ChosenFile } from "./UploadForm"

interface ImportPreviewProps extends ChosenFile {
  onStarted: (importId: string) => void
  onCancel: () => void
}

export function ImportPreview({
  file,
  columns: recognizedColumns,
  onStarted,
  onCancel,
}: ImportPreviewProps): ReactNode {
  const [columns, setColumns] = useState(recognizedColumns)
  const query = { columns: columns.map((column) => column.field).join(",") }
  const previewId = useId()

  const preview = useQuery({
    queryKey: [importRoutes.importCustomers.path, previewId, query],
    queryFn: () =>
      callApi(importRoutes.importCustomers, { file, query: { ...query, dryRun: "true" } }),
    // Each fetch uploads the whole file.
    staleTime: "static",
    refetchInterval: false,
    gcTime: 0,
  })
  const start = useMutation({
    mutationFn: () => callApi(importRoutes.startImport, { file, query }),
    onSuccess: ({ id }) => onStarted(id),
  })
  const changeCount = preview.data ? preview.data.created + preview.data.updated : 0
  const error = preview.error ?? start.error

  const actions = (
    <>
      <Button onClick={onCancel}>Choose another file</Button>
      <Button
        variant="primary"
        disabled={changeCount === 0}
        isBusy={start.isPending}
        onClick={() => start.mutate()}
      >
        {changeCount === 0 ? "Import" : `Import ${formatQuantity(changeCount, "customer")}`}
      </Button>
    </>
  )
  return (
    <>
      <Section title={`Columns of ${file.name}`}>
        <ColumnPicker columns={columns} onChange={setColumns} />
      </Section>
      <Section title="Preview: nothing is saved yet" actions={actions}>
        {error && <Banner tone="danger">{error.message}</Banner>}
        {preview.isPending && <Banner tone="muted">Checking every row…</Banner>}
        {preview.data && <ReportView key={query.columns} report={preview.data} />}
      </Section>
    </>
  )
}
