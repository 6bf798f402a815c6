import { ChevronDown, Search } from "lucide-react"
import { type ComponentProps, type ReactNode, useId } from "react"

import styles from "./controls.module.css"

export interface Option<Value extends string = string> {
  value: Value
  label: string
  detail?: string
}

export function Input(props: ComponentProps<"input">): ReactNode {
  return <input className={styles.input} autoComplete="off" spellCheck={false} {...props} />
}

export function TextArea(props: ComponentProps<"textarea">): ReactNode {
  return <textarea className={styles.input} spellCheck={false} {...props} />
}

export function SearchInput(props: ComponentProps<"input">): ReactNode {
  return (
    <div className={styles.search}>
      <Input type="search" {...props} />
      <Search size={16} />
    </div>
  )
}

export function Select({
  options,
  ...props
}: ComponentProps<"select"> & { options: Option[] }): ReactNode {
  return (
    <div className={styles.select}>
      <select className={styles.input} {...props}>
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown size={16} />
    </div>
  )
}

type CheckboxProps = ComponentProps<"input"> & { label: string; detail?: ReactNode }

export function Checkbox({ label, detail, ...props }: CheckboxProps): ReactNode {
  return (
    <label className={styles.checkbox}>
      <input type="checkbox" {...props} />
      <span>
        {label} <small>{detail}</small>
      </span>
    </label>
  )
}

interface SegmentedControlProps<Value extends string> {
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** Radio buttons. Render it inside a labelled fieldset. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const groupName = useId()
  return (
    <div className={styles.segments}>
      {options.map((option) => (
        <label key={option.value}>
          <input
            type="radio"
            name={groupName}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.label}
        </label>
      ))}
    </div>
  )
}
