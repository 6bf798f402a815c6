import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  Suspense,
  useMemo,
  useState,
} from "react"

import { useRequiredContext } from "../utils/useRequiredContext"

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
  return (
    <DialogContext value={controls}>
      {children}
      <Suspense>{dialog}</Suspense>
    </DialogContext>
  )
}
