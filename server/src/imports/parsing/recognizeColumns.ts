import type { ColumnField } from "@jackfield/protocol/imports"

import type { TableRow } from "./table"

export const HEADER_SEARCH_ROW_COUNT = 30

// Tried in order against a heading in lower case, with no accents, digits or punctuation.
const HEADING_PATTERNS: [ColumnField, RegExp][] = [
  // "Phone type" and "Email consent" describe a value. "Assistant's phone" is someone else's.
  [
    "ignored",
    /\b(type|label|fax|pager|assistants?|company main|ext|extension|code|consent|opt|opted|status|verified|marketing|model)\b|mail display name/,
  ],
  ["email", /\b(e ?mails?|emailaddress|courriel|correo)\b|^mail$/],
  [
    "phone",
    /\b((tele|cell|mobile|home|work)?phones?(number)?|telefon\w*|tel|mobile?|mob|cell|movil|handy|msisdn|landline)\b|^(contact )?numbers?$|^contact no$/,
  ],
  ["first_name", /^((contact|customer) )?((first|given) ?names?|forenames?|first|vorname|prenom)$/],
  ["middle_name", /^(middle|additional) ?names?$/],
  [
    "last_name",
    /^((contact|customer) )?((last|family) ?name|surname|last|nachname|apellidos?|cognome)$/,
  ],
  ["name", /^((contact|customer|client) ?)?((full|display) ?)?names?$|^(nom|nombre|nome)$/],
]
const GENERIC_NAME_PATTERN = /^(customer|client|contact)$/

function normalizeHeading(heading: string): string {
  return heading
    .normalize("NFKD")
    .replace(/\p{M}|'s?\b|\(.*?\)/gu, "")
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace(/[^a-z]+/g, " ")
    .trim()
}

function isContactDetail(cell: string): boolean {
  return /\S@\S|\d{7}/.test(cell.replace(/[ ().-]/g, ""))
}

export function recognizeFields(headings: string[]): ColumnField[] {
  const normalizedHeadings = headings.map(normalizeHeading)
  const fields = normalizedHeadings.map(
    (heading) => HEADING_PATTERNS.find(([, pattern]) => pattern.test(heading))?.[0] ?? "ignored",
  )

  // Beside "Surname" alone, "Name" is the first name. Beside "First name" alone, it is the last.
  const plainNameIndex = normalizedHeadings.findIndex(
    (heading, index) => fields[index] === "name" && /^n[ao]m/.test(heading),
  )
  if (plainNameIndex >= 0 && fields.includes("first_name") !== fields.includes("last_name")) {
    fields[plainNameIndex] = fields.includes("first_name") ? "last_name" : "first_name"
  }

  // "Customer" can also head an account number, so it counts only when nothing else is a name.
  const genericNameIndex = normalizedHeadings.findIndex((heading) =>
    GENERIC_NAME_PATTERN.test(heading),
  )
  if (genericNameIndex >= 0 && !fields.some((field) => field.endsWith("name")))
    fields[genericNameIndex] = "name"
  return fields
}

export function countRecognizedColumns(row: TableRow | undefined): number {
  return recognizeFields(row?.cells ?? []).filter((field) => field !== "ignored").length
}

/** Skips title rows: the header is the early row with the most recognised headings. */
export function findHeaderRow(rows: TableRow[]): TableRow | undefined {
  const countFilledCells = (row: TableRow): number => row.cells.filter(Boolean).length
  const [headerRow] = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .filter(
      (row, index) =>
        !row.cells.some(isContactDetail) && (index === 0 || countRecognizedColumns(row) > 0),
    )
    .sort(
      (left, right) =>
        countRecognizedColumns(right) - countRecognizedColumns(left) ||
        countFilledCells(right) - countFilledCells(left),
    )
  return headerRow
}
