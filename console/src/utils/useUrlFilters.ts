import { useSearchParams } from "react-router"

type Filters = Record<string, string | undefined>

/** Keeps a page's filters in the address, so that a view can be bookmarked and shared. */
export function useUrlFilters(): [Filters, (changes: Filters) => void] {
  const [searchParams, setSearchParams] = useSearchParams()
  const filters = Object.fromEntries(searchParams)

  function updateFilters(changes: Filters): void {
    const entries = Object.entries({ ...filters, ...changes })
    const filledEntries = entries.filter((entry): entry is [string, string] => Boolean(entry[1]))
    setSearchParams(filledEntries, { replace: true, preventScrollReset: true })
  }

  return [filters, updateFilters]
}
