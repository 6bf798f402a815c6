// Controls that each edit parameters of the page's address.
import type { ReactNode } from "react"

import { Row } from "../components/Stack"
import { useUrlFilters } from "../utils/useUrlFilters"
import { Input, type Option, Select } from "./controls"

interface SelectFilterProps {
  name: string
  label: string
  /** The label of the option that turns the filter off. */
  anyLabel: string
  options: Option[]
}

export function SelectFilter({ name, label, anyLabel, options }: SelectFilterProps): ReactNode {
  const [filters, updateFilters] = useUrlFilters()
  return (
    <Select
      aria-label={label}
      style={{ width: "10rem" }}
      options={[{ value: "", label: anyLabel }, ...options]}
      value={filters[name] ?? ""}
      onChange={(event) => updateFilters({ [name]: event.target.value })}
    />
  )
}

export function DateRangeFilter(): ReactNode {
  const [filters, updateFilters] = useUrlFilters()
  const renderDateInput = (name: "from" | "to", label: string): ReactNode => (
    <Input
      type="date"
      aria-label={label}
      // Uncontrolled, because the address changes too late to keep a half-typed date.
      ref={(input) => {
        if (input && input !== document.activeElement) input.value = filters[name] ?? ""
      }}
      onChange={(event) => updateFilters({ [name]: event.target.value })}
    />
  )
  return (
    <Row>
      {renderDateInput("from", "From")}
      <small>to</small>
      {renderDateInput("to", "To")}
    </Row>
  )
}
