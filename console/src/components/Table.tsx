import type { ReactNode } from "react"
import { Link, type LinkProps } from "react-router"

import type { PagedData } from "../api/useApiData"
import { Banner } from "./Banner"
import { Button } from "./Button"
import { Stack } from "./Stack"
import styles from "./Table.module.css"

export interface Column<Item> {
  header: string
  renderCell: (item: Item) => ReactNode
  /** `number` aligns to the end. `actions` holds buttons, and hides its header. */
  kind?: "number" | "actions"
}

interface TableProps<Item> {
  label: string
  columns: Column<Item>[]
  items: Item[]
  /** Shown in place of the table when there are no items. */
  emptyState?: ReactNode
}

export function Table<Item extends { id: string }>({
  label,
  columns,
  items,
  emptyState,
}: TableProps<Item>): ReactNode {
  if (items.length === 0) return emptyState
  return (
    // Focusable, so that a keyboard can scroll it in a narrow window.
    <div className={styles.scroller} role="group" aria-label={label} tabIndex={0}>
      <table className={styles.table} aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ header, kind }) => (
              <th key={header} scope="col" className="overline" data-kind={kind}>
                <span className={kind === "actions" ? "visually-hidden" : undefined}>{header}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {items.map((item) => (
            <tr key={item.id}>
              {columns.map(({ header, kind, renderCell }) => (
                <td key={header} data-kind={kind} data-header={header}>
                  <div>{renderCell(item)}</div>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  )
}

export function PagedTable<Item extends { id: string }>({
  data,
  ...tableProps
}: Omit<TableProps<Item>, "items"> & { data: PagedData<Item> }): ReactNode {
  return (
    <Stack>
      <Table items={data.items} {...tableProps} />
      {data.nextPageError && <Banner tone="danger">{data.nextPageError.message}</Banner>}
      {data.hasNextPage && (
        <Button isBusy={data.isFetchingNextPage} onClick={data.fetchNextPage}>
          Show older
        </Button>
      )}
    </Stack>
  )
}

/** A link that makes its whole table row clickable. */
export function RowLink(props: LinkProps): ReactNode {
  return <Link className={styles.rowLink} {...props} />
}
