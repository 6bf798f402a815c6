export interface TableRow {
  line: number
  /** Cleaned by `cleanText`. */
  cells: string[]
}

/** The file cannot be imported. The message tells the administrator what to change. */
export class UnreadableFileError extends Error {}

/** Removes the differences in spacing and accent encoding that a spreadsheet does not show. */
export function cleanText(text: string): string {
  return text.normalize("NFC").replaceAll("\u200b", "").replace(/\s+/g, " ").trim()
}

export function hasContent(row: TableRow): boolean {
  return row.cells.some((cell) => cell !== "")
}
