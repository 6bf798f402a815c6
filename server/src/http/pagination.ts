import type { Page } from "@jackfield/protocol/common"
import { type Column, type SQL, sql } from "drizzle-orm"
import { z } from "zod"

import { parseInput, parseJsonInput } from "./requestError"

/** The sort key of a list ordered by time: `[date, id]`. */
export const timeCursorSchema = z.tuple([
  z.iso.datetime().transform((text) => new Date(text)),
  z.guid(),
])

/** Returns the sort key in `cursor`, or undefined for the first page. */
export function decodeCursor<Schema extends z.ZodType>(
  cursor: string | undefined,
  schema: Schema,
): z.output<Schema> | undefined {
  if (!cursor) return undefined
  const sortKey = parseJsonInput(Buffer.from(cursor, "base64url"), "cursor")
  return parseInput(schema, sortKey, "cursor")
}

/** Matches the rows that follow `cursor` in a list ordered by time and id, newest first. */
export function matchOlderRows(
  cursor: string | undefined,
  timeColumn: Column,
  idColumn: Column,
): SQL | undefined {
  const sortKey = decodeCursor(cursor, timeCursorSchema)
  return sortKey && sql`(${timeColumn}, ${idColumn}) < ${sortKey}`
}

/** `rows` comes from a query with `LIMIT limit + 1`; the extra row shows that another page exists. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[],
): Page<Row> {
  const items = rows.slice(0, limit)
  const lastItem = items.at(-1)
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null }
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString("base64url"),
  }
}
