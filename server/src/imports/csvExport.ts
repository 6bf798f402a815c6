import type { Page } from "@jackfield/protocol/common"
import type { Context } from "hono"
import Papa from "papaparse"

import { streamText } from "../http/streamText"
import { escapeFormula } from "./formulaEscaping"

type Cell = string | number | null

/** Cell values by column heading. */
export type CsvColumns<Row> = Record<string, (row: Row) => Cell>

export type LoadPage<Row> = (cursor: string | undefined) => Promise<Page<Row>>

/** Streams every page as CSV, holding one page in memory at a time. */
export function sendCsv<Row>(
  http: Context,
  fileName: string,
  columns: CsvColumns<Row>,
  loadPage: LoadPage<Row>,
): Response {
  return streamText(http, serializePages(columns, loadPage), {
    "content-type": "text/csv; charset=utf-8",
    "content-disposition": `attachment; filename="${fileName}"`,
  })
}

async function* serializePages<Row>(
  columns: CsvColumns<Row>,
  loadPage: LoadPage<Row>,
): AsyncGenerator<string> {
  // Without the byte order mark, Excel reads UTF-8 as the system's code page.
  yield Papa.BYTE_ORDER_MARK + serializeRows([Object.keys(columns)])
  let cursor: string | null | undefined
  while (cursor !== null) {
    const { items, nextCursor } = await loadPage(cursor)
    if (items.length > 0)
      yield serializeRows(items.map((row) => Object.values(columns).map((getCell) => getCell(row))))
    cursor = nextCursor
  }
}

function serializeRows(rows: Cell[][]): string {
  const escapedRows = rows.map((row) =>
    row.map((cell) => (typeof cell === "string" ? escapeFormula(cell) : cell)),
  )
  // Quoted, so that a spreadsheet that splits at semicolons cannot start a cell inside a name.
  return `${Papa.unparse(escapedRows, { quotes: (cell) => /[;\t]/.test(String(cell)) })}\r\n`
}
