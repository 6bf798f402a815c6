import type { PropsWithChildren, ReactNode } from "react"

import { Button } from "../components/Button"
import { Form } from "./Form"
import styles from "./Form.module.css"
import { NavigationGuard } from "./NavigationGuard"
import type { FormSubmission } from "./useApiForm"

/** A form that fills a page, with a save bar. It asks before unsaved changes are left behind. */
export function PageForm({
  form,
  children,
}: PropsWithChildren<{ form: FormSubmission }>): ReactNode {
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
      {form.isDirty && <NavigationGuard />}
    </Form>
  )
}
