import { isUtf8 } from "node:buffer"

import Papa from "papaparse"

import { countRecognizedColumns, findHeaderRow, HEADER_SEARCH_ROW_COUNT } from "./recognizeColumns"
import { cleanText, hasContent, type TableRow, UnreadableFileError } from "./table"

const DELIMITERS = [",", ";", "\t", "|"]

export function readCsv(content: Uint8Array): TableRow[] {
  const text = decodeUtf8(content).replace(/\r\n?/g, "\n")
  const rows: TableRow[] = []
  let line = 1
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text),
    step({ data: cells, errors }) {
      // An unclosed quote swallows the rows after it, so none of the file can be trusted.
      if (errors.some((error) => error.type === "Quotes")) {
        throw new UnreadableFileError(
          `Line ${line} has a quotation mark (") that is not closed. Correct it and try again.`,
        )
      }
      const row = { line, cells: cells.map(cleanText) }
      if (hasContent(row)) rows.push(row)
      line += cells.join("").split("\n").length
    },
  })
  return rows
}

function decodeUtf8(content: Uint8Array): string {
  if (!isUtf8(content) || content.includes(0)) {
    throw new UnreadableFileError(
      'The file is neither UTF-8 text nor an .xlsx workbook. In your spreadsheet, choose Save As, then "CSV UTF-8" or "Excel Workbook (.xlsx)".',
    )
  }
  return new TextDecoder().decode(content)
}

/** Prefers the delimiter that yields a header: title rows mislead Papa Parse's own guess. */
function chooseDelimiter(text: string): string | undefined {
  return DELIMITERS.find((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
      fastMode: false,
    })
    return (
      countRecognizedColumns(
        findHeaderRow(data.map((cells, index) => ({ line: index + 1, cells }))),
      ) >= 2
    )
  })
}
