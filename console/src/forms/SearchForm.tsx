import { type ReactNode, useState } from "react"

import { Button } from "../components/Button"
import { SearchInput } from "./controls"
import styles from "./Form.module.css"

interface SearchFormProps {
  label: string
  defaultValue?: string
  /** Also called with "" when the text is cleared. */
  onSearch: (searchText: string) => void
}

export function SearchForm({ label, defaultValue = "", onSearch }: SearchFormProps): ReactNode {
  const [searchText, setSearchText] = useState(defaultValue)
  return (
    <form
      role="search"
      className={styles.searchForm}
      onSubmit={(event) => {
        event.preventDefault()
        onSearch(searchText.trim())
      }}
    >
      <SearchInput
        aria-label={label}
        placeholder={label}
        maxLength={100}
        value={searchText}
        onChange={({ target }) => {
          setSearchText(target.value)
          if (target.value === "") onSearch("")
        }}
      />
      <Button type="submit">Find</Button>
    </form>
  )
}
