import { type ReactNode, useEffect, useRef } from "react"

import { Banner } from "../components/Banner"
import { Button } from "../components/Button"
import styles from "./Form.module.css"
import type { FormSubmission } from "./useApiForm"

interface FormProps {
  form: FormSubmission
  id?: string
  /** Omit it when the submit button is rendered elsewhere. */
  submitLabel?: string
  children: ReactNode
}

export function Form({ form, id, submitLabel, children }: FormProps): ReactNode {
  const formRef = useRef<HTMLFormElement>(null)
  useEffect(() => {
    formRef.current?.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus()
  }, [form.submitCount])

  return (
    <form ref={formRef} id={id} className={styles.form} noValidate onSubmit={form.submitForm}>
      {form.formError && (
        <div ref={scrollIntoView}>
          <Banner tone="danger">{form.formError}</Banner>
        </div>
      )}
      {children}
      {submitLabel && (
        <Button type="submit" variant="primary" isBusy={form.isSubmitting}>
          {submitLabel}
        </Button>
      )}
    </form>
  )
}

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: "center" })
}
