import { scriptAdminRoutes, scriptTitleSchema } from "@jackfield/protocol/admin/scripts"
import type { CannedResponse } from "@jackfield/protocol/workspace"
import { type ReactNode, useState } from "react"

import { callApi } from "../../api/apiClient"
import { useDialog } from "../../components/DialogProvider"
import { AUDIO_FILE_FIELD_PROPS, audioFileSchema } from "../../forms/audioFile"
import { FileField } from "../../forms/FileField"
import { FormDialog } from "../../forms/FormDialog"
import { TextField } from "../../forms/TextField"
import { useApiForm } from "../../forms/useApiForm"

const newScriptSchema = scriptTitleSchema.extend({ file: audioFileSchema })

export function NewScriptDialog(): ReactNode {
  const form = useApiForm({
    schema: newScriptSchema,
    defaultValues: { title: "", file: null },
    submit: ({ title, file }) => callApi(scriptAdminRoutes.addScript, { query: { title }, file }),
    successMessage: "Script added",
    onSuccess: useDialog().closeDialog,
  })
  const [suggestedTitle, setSuggestedTitle] = useState("")

  function suggestTitle(file: File): void {
    if (!["", suggestedTitle].includes(form.getValues("title"))) return
    const title = file.name.replace(/\.\w+$/, "")
    setSuggestedTitle(title)
    form.setValue("title", title, { shouldValidate: true })
  }

  return (
    <FormDialog title="Add a script" submitLabel="Upload" form={form}>
      <FileField
        control={form.control}
        name="file"
        onFileChosen={suggestTitle}
        {...AUDIO_FILE_FIELD_PROPS}
      />
      <TextField
        control={form.control}
        name="title"
        label="Title"
        hint="Agents pick it by this name."
      />
    </FormDialog>
  )
}

export function RenameScriptDialog({ script }: { script: CannedResponse }): ReactNode {
  const form = useApiForm({
    schema: scriptTitleSchema,
    defaultValues: { title: script.title },
    submit: (body) => callApi(scriptAdminRoutes.updateScript, { params: { id: script.id }, body }),
    successMessage: "Script renamed",
    onSuccess: useDialog().closeDialog,
  })
  return (
    <FormDialog title={`Rename ${script.title}`} submitLabel="Save" form={form}>
      <TextField control={form.control} name="title" label="Title" />
    </FormDialog>
  )
}
