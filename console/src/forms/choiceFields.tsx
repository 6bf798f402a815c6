import type { ReactNode } from "react"
import { type FieldValues, useController } from "react-hook-form"

import { Checkbox, type Option, SegmentedControl, Select } from "./controls"
import { Field, FieldGroup, type FormFieldProps } from "./Field"

type OptionFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  options: Option[]
}

/** An option whose value is "" stands for null. */
export function SelectField<Values extends FieldValues, Output>({
  options,
  ...props
}: OptionFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController(props)
  return (
    <Field label={props.label} hint={props.hint} error={fieldState.error?.message}>
      {(controlProps) => (
        <Select
          {...field}
          {...controlProps}
          options={options}
          value={field.value ?? ""}
          onChange={(event) => field.onChange(event.target.value || null)}
        />
      )}
    </Field>
  )
}

/** The selected option's `detail` is the hint. */
export function SegmentedField<Values extends FieldValues, Output>({
  options,
  ...props
}: OptionFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController(props)
  const hint = options.find((option) => option.value === field.value)?.detail
  return (
    <FieldGroup label={props.label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl<string> options={options} value={field.value} onChange={field.onChange} />
    </FieldGroup>
  )
}

export function CheckboxField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  const { value, ...field } = useController(props).field
  return <Checkbox {...field} label={props.label} detail={props.hint} checked={Boolean(value)} />
}
