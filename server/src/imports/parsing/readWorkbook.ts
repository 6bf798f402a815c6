import { unzipSync } from "fflate"
import readExcelFile from "read-excel-file/node"

import { countRecognizedColumns, findHeaderRow } from "./recognizeColumns"
import { cleanText, hasContent, type TableRow, UnreadableFileError } from "./table"

const MAX_UNCOMPRESSED_MEGABYTES = 300

export function isZipArchive(content: Buffer): boolean {
  return content.toString("latin1", 0, 4) === "PK\x03\x04"
}

/** Returns the rows of the one worksheet that lists customers. */
export async function readWorkbook(content: Buffer): Promise<TableRow[]> {
  const worksheets = await readWorksheets(content).catch((cause: unknown) => {
    if (cause instanceof UnreadableFileError) throw cause
    throw new UnreadableFileError(
      'The file is not a readable .xlsx workbook. Save it again as "Excel Workbook (.xlsx)" or "CSV UTF-8".',
      { cause },
    )
  })

  const customerSheets = worksheets.filter(
    ({ rows }) => countRecognizedColumns(findHeaderRow(rows)) >= 2,
  )
  if (customerSheets.length > 1) {
    const names = customerSheets.map(({ name }) => `"${name}"`).join(", ")
    throw new UnreadableFileError(
      `The sheets ${names} all list customers. Save each as its own file.`,
    )
  }
  return (customerSheets[0] ?? worksheets.find(({ rows }) => rows.length > 0))?.rows ?? []
}

async function readWorksheets(content: Buffer): Promise<{ name: string; rows: TableRow[] }[]> {
  assertUncompressedSize(content)
  const worksheets = await readExcelFile(content)
  return worksheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((cells, index) => ({
        line: index + 1,
        cells: cells.map((cell) => cleanText(String(cell ?? ""))),
      }))
      .filter(hasContent),
  }))
}

/** Reads only the archive's directory. */
function assertUncompressedSize(content: Buffer): void {
  let totalBytes = 0
  unzipSync(content, {
    filter(entry) {
      totalBytes += entry.originalSize
      return false
    },
  })
  if (totalBytes > MAX_UNCOMPRESSED_MEGABYTES * 1024 * 1024) {
    throw new UnreadableFileError(
      `The workbook unpacks to more than ${MAX_UNCOMPRESSED_MEGABYTES} MB. Split it into smaller files.`,
    )
  }
}
