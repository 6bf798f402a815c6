import { type ReactNode, useId } from "react"
import type { Control, FieldPath, FieldValues } from "react-hook-form"

import styles from "./Field.module.css"

/** The props of every component that edits one value of a form. */
export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  label: string
  hint?: ReactNode
}

interface ControlProps {
  "id": string
  "aria-describedby": string
  "aria-invalid": boolean
}

interface FieldProps {
  label: string
  hint?: ReactNode
  error?: string
}

/** Ties a label, and a hint or an error, to the control that `children` renders. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: (controlProps: ControlProps) => ReactNode }): ReactNode {
  const id = useId()
  const messageId = useId()
  return (
    <div className={styles.field}>
      <label htmlFor={id} className={styles.label}>
        {label}
      </label>
      {children({ id, "aria-describedby": messageId, "aria-invalid": Boolean(error) })}
      <FieldMessage id={messageId} hint={hint} error={error} />
    </div>
  )
}

/** `Field` for a group of controls. */
export function FieldGroup({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const messageId = useId()
  return (
    <fieldset className={styles.field} aria-describedby={messageId}>
      <legend className={styles.label}>{label}</legend>
      {children}
      <FieldMessage id={messageId} hint={hint} error={error} />
    </fieldset>
  )
}

export function FieldMessage({
  id,
  hint,
  error,
}: Omit<FieldProps, "label"> & { id: string }): ReactNode {
  return (
    <small id={id} className={styles.message} role={error ? "alert" : undefined}>
      {error ?? hint}
    </small>
  )
}
