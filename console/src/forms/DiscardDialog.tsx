import type { ReactNode } from "react"

import { Button } from "../components/Button"
import { Dialog } from "../components/Dialog"

interface DiscardDialogProps {
  onKeep: () => void
  onDiscard: () => void
}

export function DiscardDialog({ onKeep, onDiscard }: DiscardDialogProps): ReactNode {
  return (
    <Dialog
      title="Discard your changes?"
      onDismiss={onKeep}
      footer={
        <>
          <Button onClick={onKeep}>Keep editing</Button>
          <Button variant="danger" onClick={onDiscard}>
            Discard
          </Button>
        </>
      }
    >
      <p>What you changed has not been saved.</p>
    </Dialog>
  )
}
