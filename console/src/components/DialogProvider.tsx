import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  Suspense,
  useMemo,
  useState,
} from "react"

import { useRequiredContext } from "../utils/useRequiredContext"
import { Banner } from "./Banner"
import { Button } from "./Button"
import { Dialog } from "./Dialog"
import { QueryErrorBoundary } from "./QueryErrorBoundary"

interface DialogControls {
  /** `dialog` is an element that renders a `Dialog`. */
  openDialog: (dialog: ReactNode) => void
  closeDialog: () => void
}

const DialogContext = createContext<DialogControls | null>(null)

export function useDialog(): DialogControls {
  return useRequiredContext(DialogContext, "DialogProvider")
}

/** Holds the page's one open dialog, so that it outlives the table row that opened it. */
export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<ReactNode>(null)
  const controls = useMemo(
    () => ({ openDialog: setDialog, closeDialog: () => setDialog(null) }),
    [],
  )

  const renderError = (error: Error, retryLoading: () => void): ReactNode => (
    <Dialog
      title="This didn't load"
      onDismiss={controls.closeDialog}
      footer={
        <>
          <Button onClick={controls.closeDialog}>Cancel</Button>
          <Button variant="primary" onClick={retryLoading}>
            Try again
          </Button>
        </>
      }
    >
      <Banner tone="danger">{error.message}</Banner>
    </Dialog>
  )

  return (
    <DialogContext value={controls}>
      {children}
      {dialog && (
        <QueryErrorBoundary renderError={renderError}>
          <Suspense>{dialog}</Suspense>
        </QueryErrorBoundary>
      )}
    </DialogContext>
  )
}
