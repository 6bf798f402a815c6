import { COLUMN_FIELDS, type ColumnField, type ImportColumn } from "@jackfield/protocol/imports"
import type { ReactNode } from "react"

import { Select } from "../../forms/controls"
import { Field } from "../../forms/Field"
import styles from "./ColumnPicker.module.css"

const FIELD_LABELS: Record<ColumnField, string> = {
  name: "Full name",
  first_name: "First name",
  middle_name: "Middle name",
  last_name: "Last name",
  email: "Email",
  phone: "Phone",
  ignored: "Don't import",
}
const FIELD_OPTIONS = COLUMN_FIELDS.map((field) => ({ value: field, label: FIELD_LABELS[field] }))

interface ColumnPickerProps {
  columns: ImportColumn[]
  onChange: (columns: ImportColumn[]) => void
}

export function ColumnPicker({ columns, onChange }: ColumnPickerProps): ReactNode {
  return (
    <div className={styles.columns}>
      {columns.map((column, index) => (
        <Field key={index} label={column.heading || `Column ${index + 1}`} hint={column.example}>
          {(controlProps) => (
            <Select
              options={FIELD_OPTIONS}
              value={column.field}
              onChange={(event) =>
                onChange(
                  columns.with(index, { ...column, field: event.target.value as ColumnField }),
                )
              }
              {...controlProps}
            />
          )}
        </Field>
      ))}
    </div>
  )
}
