import type { ComponentProps, ReactNode } from "react"
import { type FieldValues, useController } from "react-hook-form"

import { Input, TextArea } from "./controls"
import { Field, type FormFieldProps } from "./Field"

/** How typed text becomes the form's value. Text that cannot be converted is left to the schema. */
const PARSERS = {
  text: (text: string) => text,
  optionalText: (text: string) => text || null,
  integer: (text: string) => (/^\s*\d{1,9}\s*$/.test(text) ? Number(text) : text.trim() || null),
}

type TextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Pick<ComponentProps<"input">, "type" | "placeholder" | "autoComplete" | "autoFocus" | "list"> & {
    valueType?: keyof typeof PARSERS
    /** Makes it a text area. */
    rows?: number
  }

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  valueType = "text",
  rows,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  const valueProps = {
    ...field,
    ...inputProps,
    value: String(field.value ?? ""),
    onChange: (event: { target: { value: string } }) =>
      field.onChange(PARSERS[valueType](event.target.value)),
  }
  const inputMode = valueType === "integer" ? "numeric" : undefined

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {(controlProps) =>
        rows ? (
          <TextArea rows={rows} {...valueProps} {...controlProps} />
        ) : (
          <Input inputMode={inputMode} {...valueProps} {...controlProps} />
        )
      }
    </Field>
  )
}
