import { Plus } from "lucide-react"
import type { ReactNode } from "react"

import { Button } from "./Button"
import { useDialog } from "./DialogProvider"

/** A page's main action, which opens `dialog`. */
export function CreateButton({ label, dialog }: { label: string; dialog: ReactNode }): ReactNode {
  const { openDialog } = useDialog()
  return (
    <Button variant="primary" icon={Plus} onClick={() => openDialog(dialog)}>
      {label}
    </Button>
  )
}
