import { type ReactNode, useId, useState } from "react"

import { Button } from "../components/Button"
import { Dialog } from "../components/Dialog"
import { useDialog } from "../components/DialogProvider"
import { DiscardDialog } from "./DiscardDialog"
import { Form } from "./Form"
import { NavigationGuard } from "./NavigationGuard"
import type { FormSubmission } from "./useApiForm"

interface FormDialogProps {
  title: string
  submitLabel: string
  form: FormSubmission
  children: ReactNode
}

export function FormDialog({ title, submitLabel, form, children }: FormDialogProps): ReactNode {
  const formId = useId()
  const { closeDialog } = useDialog()
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const requestClose = (): void => (form.isDirty ? setIsConfirmingDiscard(true) : closeDialog())

  return (
    <>
      <Dialog
        title={title}
        onDismiss={requestClose}
        footer={
          <>
            <Button onClick={requestClose}>Cancel</Button>
            <Button type="submit" form={formId} variant="primary" isBusy={form.isSubmitting}>
              {submitLabel}
            </Button>
          </>
        }
      >
        <Form id={formId} form={form}>
          {children}
        </Form>
      </Dialog>
      {form.isDirty && <NavigationGuard />}
      {isConfirmingDiscard && (
        <DiscardDialog onKeep={() => setIsConfirmingDiscard(false)} onDiscard={closeDialog} />
      )}
    </>
  )
}
