import { type PropsWithChildren, type ReactNode, useId, useLayoutEffect, useRef } from "react"

import styles from "./Dialog.module.css"

interface DialogProps {
  title: string
  /** Called on Escape. The dialog stays open until it is unmounted. */
  onDismiss: () => void
  footer: ReactNode
}

/** A native modal dialog, which traps the focus and returns it on closing. */
export function Dialog({
  title,
  onDismiss,
  footer,
  children,
}: PropsWithChildren<DialogProps>): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null)
  const titleId = useId()

  useLayoutEffect(() => {
    const dialog = dialogRef.current
    dialog?.showModal()
    // A body that scrolls would otherwise take the focus from its first field.
    dialog?.querySelector<HTMLElement>("input, textarea")?.focus()
    return () => dialog?.close()
  }, [])

  return (
    <dialog
      ref={dialogRef}
      className={styles.dialog}
      aria-labelledby={titleId}
      onCancel={(event) => {
        // A file input also emits "cancel", when its picker is dismissed.
        if (event.target !== event.currentTarget) return
        event.preventDefault()
        onDismiss()
      }}
      // Browsers ignore preventDefault() on a second Escape in a row.
      onClose={() => dialogRef.current?.showModal()}
    >
      <h2 id={titleId} className={styles.title}>
        {title}
      </h2>
      <div className={styles.body}>{children}</div>
      <div className={styles.footer}>{footer}</div>
    </dialog>
  )
}
