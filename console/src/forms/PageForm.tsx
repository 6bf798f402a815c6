import type { PropsWithChildren, ReactNode } from "react"
import { useBeforeUnload, useBlocker } from "react-router"

import { Button } from "../components/Button"
import { DiscardDialog } from "./DiscardDialog"
import { Form } from "./Form"
import styles from "./Form.module.css"
import type { FormSubmission } from "./useApiForm"

/** A form that fills a page, with a save bar. It asks before unsaved changes are left behind. */
export function PageForm({
  form,
  children,
}: PropsWithChildren<{ form: FormSubmission }>): ReactNode {
  const blocker = useBlocker(form.isDirty)
  useBeforeUnload((event) => {
    if (form.isDirty) event.preventDefault()
  })

  return (
    <Form form={form}>
      {children}
      <div className={styles.saveBar}>
        {form.isDirty && (
          <>
            <small>Unsaved changes</small>
            <Button onClick={form.resetForm}>Undo</Button>
          </>
        )}
        <Button type="submit" variant="primary" isBusy={form.isSubmitting}>
          Save changes
        </Button>
      </div>
      {blocker.state === "blocked" && (
        <DiscardDialog onKeep={() => blocker.reset()} onDiscard={() => blocker.proceed()} />
      )}
    </Form>
  )
}
