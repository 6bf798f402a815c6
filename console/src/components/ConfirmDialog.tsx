import { useMutation } from "@tanstack/react-query"
import type { ReactNode } from "react"

import { Banner } from "./Banner"
import { Button } from "./Button"
import { Dialog } from "./Dialog"
import { useDialog } from "./DialogProvider"
import { useToast } from "./Toast"

interface Confirmation {
  title: string
  /** What will happen, and what is kept. */
  message: string
  confirmLabel: string
  successMessage: string
  action: () => Promise<unknown>
}

/** Returns a function that asks before it runs a destructive action. */
export function useConfirmation(): (confirmation: Confirmation) => void {
  const { openDialog } = useDialog()
  return (confirmation) => openDialog(<ConfirmDialog {...confirmation} />)
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  successMessage,
  action,
}: Confirmation): ReactNode {
  const { closeDialog } = useDialog()
  const showToast = useToast()
  const { mutate, isPending, error } = useMutation({
    mutationFn: action,
    onSuccess() {
      closeDialog()
      showToast(successMessage)
    },
  })

  return (
    <Dialog
      title={title}
      onDismiss={closeDialog}
      footer={
        <>
          <Button onClick={closeDialog}>Cancel</Button>
          <Button variant="danger" isBusy={isPending} onClick={() => mutate()}>
            {confirmLabel}
          </Button>
        </>
      }
    >
      <p>{message}</p>
      {error && <Banner tone="danger">{error.message}</Banner>}
    </Dialog>
  )
}
