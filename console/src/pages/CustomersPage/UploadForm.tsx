import {
  type ImportColumn,
  importRoutes,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
} from "@jackfield/protocol/imports"
import type { ReactNode } from "react"
import { z } from "zod"

import { callApi } from "../../api/apiClient"
import { SplitSection } from "../../components/Page"
import { FileField } from "../../forms/FileField"
import { Form } from "../../forms/Form"
import { useApiForm } from "../../forms/useApiForm"
import { formatCount } from "../../utils/format"

const MAX_IMPORT_MEGABYTES = MAX_IMPORT_BYTES / 1024 / 1024

const uploadSchema = z.object({
  file: z
    .file()
    .nullable()
    .pipe(
      z
        .file("Choose a file")
        .max(MAX_IMPORT_BYTES, `The file is larger than ${MAX_IMPORT_MEGABYTES} MB`),
    ),
})

export interface ChosenFile {
  file: File
  columns: ImportColumn[]
}

export function UploadForm({
  onFileRead,
}: {
  onFileRead: (chosenFile: ChosenFile) => void
}): ReactNode {
  const form = useApiForm({
    schema: uploadSchema,
    defaultValues: { file: null },
    submit: ({ file }) => callApi(importRoutes.recognizeColumns, { file }),
    onSuccess: ({ columns }, { file }) => onFileRead({ file, columns }),
  })

  return (
    <SplitSection
      title="Import"
      description="A row updates the customer who has its phone number or email, and otherwise adds one. Blank cells erase nothing. You see a preview before anything is saved."
    >
      <Form form={form} submitLabel="Preview">
        <FileField
          control={form.control}
          name="file"
          label="Customer file"
          accept=".csv,.tsv,.txt,.xlsx"
          hint={`CSV or .xlsx with a name and a phone or email in each row. Up to ${formatCount(MAX_IMPORT_ROWS)} rows and ${MAX_IMPORT_MEGABYTES} MB.`}
        />
      </Form>
    </SplitSection>
  )
}
