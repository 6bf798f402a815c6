import type { Page } from "@jackfield/protocol/common"
import { type SQL, sql } from "drizzle-orm"
import type { PgColumn } from "drizzle-orm/pg-core"

import type { Transaction } from "../db/database"
import { definePreparedQuery } from "../db/preparedQuery"
import { buildPage, decodeCursor, timeCursorSchema } from "../http/pagination"
import { type ActivityItem, selectItemJson } from "./activityItems"

const FIRST_PAGE_KEY = ["infinity", "ffffffff-ffff-ffff-ffff-ffffffffffff"]
const NO_ENTRIES = sql`select null::text as kind, null::timestamptz as at, null::uuid as id where false`
const ROW_COUNT = sql`${sql.placeholder("rowCount")}::integer`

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

export type MergedPageQuery<Item> = (
  tx: Transaction,
  values: object,
  page: PageRequest,
) => Promise<Page<Item>>

/**
 * Defines a keyset-paged list that merges the sources of `stages` by time. A page reads at most
 * `limit + 1` index entries for each owner and loads only the rows it returns, however long the
 * history is. The sources may refer to `withClause`, and `values` fills their placeholders.
 */
export function defineMergedPage<Item extends ActivityItem>(
  name: string,
  stages: ActivitySource<Item["kind"]>[][],
  withClause: SQL = sql``,
): MergedPageQuery<Item> {
  const kinds = [...new Set(stages.flat().map((source) => source.kind))]
  const entries = sql`(${withClause} select * from (${stages.reduce(mergeStage, NO_ENTRIES)}) merged) entry`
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

/** Once `entries` fill a page, the scans of `sources` stop at the time of the oldest of them. */
function mergeStage(entries: SQL, sources: ActivitySource<string>[]): SQL {
  return sql`
    with merged as (${entries}),
    cutoff as (select case count(*) when ${ROW_COUNT} then min(at) else '-infinity' end from merged)
    select distinct on (at, id) * from (
      select * from merged union all ${sql.join(sources.map(selectNewestEntries), sql` union all `)}
    ) candidate
    order by at desc, id desc limit ${ROW_COUNT}`
}

function selectNewestEntries(source: ActivitySource<string>): SQL {
  const { kind, timeColumn, owners = sql`select`, condition, nullColumns = [] } = source
  const order = [...nullColumns, timeColumn, sql`id`].map((column) => sql`${column} desc`)
  // The constant limit exceeds every page size. Without it the planner assumes that a parameter
  // selects a tenth of the table, and plans the statement again on each execution.
  return sql`
    select ${sql.raw(`'${kind}'`)}, newest.* from (${owners}) owner, lateral (
      select * from (
        select ${timeColumn}, id from ${timeColumn.table}
        where ${condition}
          and (${timeColumn}, id) < (${sql.placeholder("beforeAt")}, ${sql.placeholder("beforeId")})
          and ${timeColumn} >= (select * from cutoff)
        order by ${sql.join(order, sql`, `)} limit 101
      ) bounded limit ${ROW_COUNT}
    ) newest`
}
