import { type ReactNode, useState } from "react"

import { Button } from "../components/Button"
import { SearchInput } from "./controls"
import styles from "./Form.module.css"

interface SearchFormProps {
  label: string
  /** The search in effect. A change to it replaces the typed text. */
  appliedText?: string
  /** Also called with "" when the text is cleared. */
  onSearch: (searchText: string) => void
}

export function SearchForm({ label, appliedText = "", onSearch }: SearchFormProps): ReactNode {
  const [searchText, setSearchText] = useState(appliedText)
  const [previousAppliedText, setPreviousAppliedText] = useState(appliedText)
  if (appliedText !== previousAppliedText) {
    setPreviousAppliedText(appliedText)
    setSearchText(appliedText)
  }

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
