import { FileCheck, Upload } from "lucide-react"
import type { ReactNode } from "react"
import { type FieldValues, useController } from "react-hook-form"

import { Field, type FormFieldProps } from "./Field"
import styles from "./FileField.module.css"

/** Edits a `File`. The input covers the drop zone, so the browser handles dropping. */
export function FileField<Values extends FieldValues, Output>({
  accept,
  onFileChosen,
  ...props
}: FormFieldProps<Values, Output> & {
  accept: string
  onFileChosen?: (file: File) => void
}): ReactNode {
  const { field, fieldState } = useController(props)
  const { value, onChange, ...inputProps } = field
  const chosenFile = value as File | null

  function chooseFile(input: HTMLInputElement): void {
    const file = input.files?.[0]
    if (!file) return
    // Otherwise choosing the same path again, after correcting the file, emits no change event.
    input.value = ""
    onChange(file)
    onFileChosen?.(file)
  }

  return (
    <Field label={props.label} hint={props.hint} error={fieldState.error?.message}>
      {(controlProps) => (
        <div className={styles.dropZone} aria-live="polite">
          <input
            type="file"
            accept={accept}
            onChange={(event) => chooseFile(event.target)}
            {...inputProps}
            {...controlProps}
          />
          {chosenFile ? <FileCheck size={20} /> : <Upload size={20} className="muted" />}
          {chosenFile ? (
            <strong>{chosenFile.name}</strong>
          ) : (
            <small>Choose a file, or drop it here</small>
          )}
        </div>
      )}
    </Field>
  )
}
