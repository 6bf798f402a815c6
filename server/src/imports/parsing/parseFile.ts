import { type ColumnField, type ImportColumn, MAX_IMPORT_ROWS } from "@jackfield/protocol/imports"

import type { ParsedRow } from "../../db/schema/imports"
import { parseRow } from "./parseRow"
import { readCsv } from "./readCsv"
import { isZipArchive, readWorkbook } from "./readWorkbook"
import { findHeaderRow, recognizeFields } from "./recognizeColumns"
import { type TableRow, UnreadableFileError } from "./table"

/** Saving a batch holds the event loop, which also signals calls, for about 10 ms at a time. */
const BATCH_SIZE = 250
const EXAMPLE_SEARCH_ROW_COUNT = 100

export interface CustomerTable {
  columns: ImportColumn[]
  dataRows: TableRow[]
}

export async function readCustomerTable(content: Buffer): Promise<CustomerTable> {
  const rows = isZipArchive(content) ? await readWorkbook(content) : readCsv(content)
  const [firstRow] = rows
  if (!firstRow) throw new UnreadableFileError("The file is empty.")

  const headerRow = findHeaderRow(rows)
  const dataRows = rows.filter((row) => row.line > (headerRow?.line ?? 0))
  if (dataRows.length > MAX_IMPORT_ROWS) {
    throw new UnreadableFileError(
      `The file has ${dataRows.length} rows, and the limit is ${MAX_IMPORT_ROWS}. Split it into smaller files.`,
    )
  }

  const headings = headerRow?.cells ?? firstRow.cells.map(() => "")
  const exampleRows = dataRows.slice(0, EXAMPLE_SEARCH_ROW_COUNT)
  const columns = recognizeFields(headings).map((field, index) => ({
    heading: headings[index] ?? "",
    example: exampleRows.find((row) => row.cells[index])?.cells[index] ?? "",
    field,
  }))
  return { columns, dataRows }
}

/** `chosenFields` overrides the recognised field of every column. */
export function* parseRowBatches(
  { columns, dataRows }: CustomerTable,
  region: string,
  chosenFields?: ColumnField[],
): Generator<ParsedRow[]> {
  const fields = chosenFields ?? columns.map((column) => column.field)
  if (fields.length !== columns.length) {
    throw new UnreadableFileError(
      `The file has ${columns.length} columns, but fields were chosen for ${fields.length}.`,
    )
  }
  if (!fields.includes("phone") && !fields.includes("email")) {
    throw new UnreadableFileError(
      "No phone or email column was found. Add a header row such as Name, Email, Phone, or choose what each column holds.",
    )
  }
  for (let offset = 0; offset < dataRows.length; offset += BATCH_SIZE) {
    yield dataRows.slice(offset, offset + BATCH_SIZE).map((row) => parseRow(row, fields, region))
  }
}
