import { exportRoutes } from "@jackfield/protocol/imports"
import { type ReactNode, useState } from "react"
import { useSearchParams } from "react-router"

import { DownloadLink } from "../../components/Button"
import { Page } from "../../components/Page"
import { ImportPreview } from "./ImportPreview"
import { ImportStatus } from "./ImportStatus"
import { type ChosenFile, UploadForm } from "./UploadForm"

export function CustomersPage(): ReactNode {
  return (
    <Page
      title="Customers"
      description="The address book that every agent shares."
      actions={<DownloadLink href={exportRoutes.exportCustomers.path}>Export CSV</DownloadLink>}
    >
      <ImportSteps />
    </Page>
  )
}

function ImportSteps(): ReactNode {
  const [chosenFile, setChosenFile] = useState<ChosenFile | null>(null)
  // In the address, so that a reload still shows a running import.
  const [searchParams, setSearchParams] = useSearchParams()
  const importId = searchParams.get("import")

  function showImport(id: string): void {
    setSearchParams({ import: id })
    setChosenFile(null)
  }

  if (importId) return <ImportStatus importId={importId} />
  if (!chosenFile) return <UploadForm onFileRead={setChosenFile} />
  return (
    <ImportPreview {...chosenFile} onStarted={showImport} onCancel={() => setChosenFile(null)} />
  )
}
