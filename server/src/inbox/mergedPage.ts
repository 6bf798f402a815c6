import type { Page } from "@jackfield/protocol/common"
import { type SQL, sql } from "drizzle-orm"
import type { PgColumn } from "drizzle-orm/pg-core"

import type { Transaction } from "../db/database"
import { definePreparedQuery } from "../db/preparedQuery"
import { buildPage, decodeCursor, timeCursorSchema } from "../http/pagination"
import { type ActivityItem, selectItemJson } from "./activityItems"

const FIRST_PAGE_KEY = ["infinity", "ffffffff-ffff-ffff-ffff-ffffffffffff"]
const NO_ENTRIES = sql`select null::text as kind, null::timestamptz as at, null::uuid as id where false`

/** Rows of one table, read newest first from one range of an index for each owner. */
export interface ActivitySource<Kind> {
  kind: Kind
  timeColumn: PgColumn
  /** A query. `condition` refers to each of its rows as `owner`. Omitted for a single range. */
  owners?: SQL
  condition: SQL
  /** Index columns that `condition` tests with IS NULL, which the planner does not see as constant. */
  nullColumns?: PgColumn[]
}

export interface PageRequest {
  cursor?: string
  limit: number
}

/**
 * Defines a keyset-paged list that merges `sources` by time. A page reads at most `limit + 1` index
 * entries for each owner and loads only the rows it returns, however long the history is.
 * `values` fills the placeholders in `sources`.
 */
export function defineMergedPage<Item extends ActivityItem>(
  name: string,
  sources: ActivitySource<Item["kind"]>[],
): (tx: Transaction, values: object, page: PageRequest) => Promise<Page<Item>> {
  const kinds = [...new Set(sources.map((source) => source.kind))]
  const entries = sql`(${sources.reduce(mergeSource, NO_ENTRIES)}) entry`
  const prepareQuery = definePreparedQuery((tx) =>
    tx
      .select({ at: sql<string>`entry.at`, item: selectItemJson<Item>(kinds) })
      .from(entries)
      .orderBy(sql`entry.at desc, entry.id desc`)
      .prepare(name),
  )

  return async (tx, values, { cursor, limit }) => {
    const [beforeAt, beforeId] = decodeCursor(cursor, timeCursorSchema) ?? FIRST_PAGE_KEY
    const rows = await prepareQuery(tx).execute({
      ...values,
      beforeAt,
      beforeId,
      rowCount: limit + 1,
    })
    const { items, nextCursor } = buildPage(rows, limit, ({ at, item }) => [new Date(at), item.id])
    return { items: items.map((row) => row.item), nextCursor }
  }
}

/** Once `entries` fill a page, a scan of `source` stops at the time of the oldest of them. */
function mergeSource(entries: SQL, source: ActivitySource<string>): SQL {
  const { kind, timeColumn, owners = sql`select`, condition, nullColumns = [] } = source
  const rowCount = sql`${sql.placeholder("rowCount")}::integer`
  const order = [...nullColumns, timeColumn, sql`id`].map((column) => sql`${column} desc`)
  // The constant limit exceeds every page size. Without it the planner assumes that a parameter
  // selects a tenth of the table, and plans the statement again on each execution.
  return sql`
    with merged as (${entries})
    select distinct on (at, id) * from (
      select * from merged
      union all
      select ${sql.raw(`'${kind}'`)}, newest.* from (${owners}) owner, lateral (
        select * from (
          select ${timeColumn}, id from ${timeColumn.table}
          where ${condition}
            and (${timeColumn}, id) < (${sql.placeholder("beforeAt")}, ${sql.placeholder("beforeId")})
            and ${timeColumn} >= (
              select case count(*) when ${rowCount} then min(at) else '-infinity' end from merged
            )
          order by ${sql.join(order, sql`, `)} limit 101
        ) bounded limit ${rowCount}
      ) newest
    ) candidate
    order by at desc, id desc limit ${rowCount}`
}
