import { type ReactNode, useState } from "react"
import { type FieldValues, useController } from "react-hook-form"

import { matchesSearch } from "../utils/matchesSearch"
import { Checkbox, type Option, SearchInput } from "./controls"
import { FieldGroup, type FormFieldProps } from "./Field"
import styles from "./MultiSelectField.module.css"

const MIN_OPTIONS_FOR_SEARCH = 7

/** Edits an array of option values with a searchable list of checkboxes. */
export function MultiSelectField<Values extends FieldValues, Output>({
  options,
  ...props
}: FormFieldProps<Values, Output> & { options: Option[] }): ReactNode {
  const { field, fieldState } = useController(props)
  const [searchText, setSearchText] = useState("")
  const selectedValues: string[] = field.value
  const visibleOptions = options.filter(({ label, detail = "" }) =>
    matchesSearch(`${label} ${detail}`, searchText),
  )

  function setSelected(value: string, isSelected: boolean): void {
    const otherValues = selectedValues.filter((each) => each !== value)
    field.onChange(isSelected ? [...otherValues, value] : otherValues)
  }

  return (
    <FieldGroup label={props.label} hint={props.hint} error={fieldState.error?.message}>
      {options.length >= MIN_OPTIONS_FOR_SEARCH && (
        <SearchInput
          aria-label={`Search ${props.label.toLowerCase()}`}
          placeholder="Search"
          value={searchText}
          onChange={(event) => setSearchText(event.target.value)}
          onKeyDown={(event) => {
            // Enter would submit the surrounding form.
            if (event.key === "Enter") event.preventDefault()
          }}
        />
      )}
      <div className={styles.options}>
        {visibleOptions.map(({ value, label, detail }) => (
          <Checkbox
            key={value}
            label={label}
            detail={detail}
            checked={selectedValues.includes(value)}
            onChange={(event) => setSelected(value, event.target.checked)}
          />
        ))}
        {visibleOptions.length === 0 && <small>No matches</small>}
      </div>
    </FieldGroup>
  )
}
