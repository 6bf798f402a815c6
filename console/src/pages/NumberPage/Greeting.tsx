import { type ManagedNumber, numberAdminRoutes } from "@jackfield/protocol/admin/numbers"
import { Trash2, Upload } from "lucide-react"
import type { ReactNode } from "react"
import { z } from "zod"

import { callApi } from "../../api/apiClient"
import { AudioPlayer } from "../../components/AudioPlayer"
import { Button, IconButton } from "../../components/Button"
import { useConfirmation } from "../../components/ConfirmDialog"
import { useDialog } from "../../components/DialogProvider"
import { Row } from "../../components/Stack"
import { AUDIO_FILE_FIELD_PROPS, audioFileSchema } from "../../forms/audioFile"
import { FieldGroup } from "../../forms/Field"
import { FileField } from "../../forms/FileField"
import { FormDialog } from "../../forms/FormDialog"
import { useApiForm } from "../../forms/useApiForm"

const greetingFormSchema = z.object({ file: audioFileSchema })

export function Greeting({ number: { id, greetingUrl } }: { number: ManagedNumber }): ReactNode {
  const { openDialog } = useDialog()
  const requestConfirmation = useConfirmation()

  function confirmRemoval(): void {
    requestConfirmation({
      title: "Remove the greeting?",
      message: "Callers who reach voicemail will hear only the tone.",
      confirmLabel: "Remove",
      successMessage: "Greeting removed",
      action: () => callApi(numberAdminRoutes.removeGreeting, { params: { id } }),
    })
  }

  return (
    <FieldGroup label="Greeting" hint={!greetingUrl && "Without one, callers hear only the tone."}>
      <Row>
        {greetingUrl && <AudioPlayer label="the greeting" url={greetingUrl} />}
        <Button icon={Upload} onClick={() => openDialog(<GreetingDialog numberId={id} />)}>
          {greetingUrl ? "Replace" : "Upload greeting"}
        </Button>
        {greetingUrl && (
          <IconButton icon={Trash2} label="Remove the greeting" onClick={confirmRemoval} />
        )}
      </Row>
    </FieldGroup>
  )
}

function GreetingDialog({ numberId }: { numberId: string }): ReactNode {
  const form = useApiForm({
    schema: greetingFormSchema,
    defaultValues: { file: null },
    submit: ({ file }) =>
      callApi(numberAdminRoutes.uploadGreeting, { params: { id: numberId }, file }),
    successMessage: "Greeting saved",
    onSuccess: useDialog().closeDialog,
  })
  return (
    <FormDialog title="Upload a greeting" submitLabel="Upload" form={form}>
      <FileField control={form.control} name="file" {...AUDIO_FILE_FIELD_PROPS} />
    </FormDialog>
  )
}
