import { emailSchema } from "@jackfield/protocol/common"
import { MAX_CUSTOMER_NAME_LENGTH } from "@jackfield/protocol/customers"
import type { ColumnField } from "@jackfield/protocol/imports"

import type { ParsedRow } from "../../db/schema/imports"
import { unescapeFormula } from "../formulaEscaping"
import { parsePhoneCell } from "./parsePhoneCell"
import type { TableRow } from "./table"

const NAME_PART_FIELDS: ColumnField[] = ["first_name", "middle_name", "last_name"]
const MISSING_VALUE_PATTERN = /^(#?n\/?a|none|null|nan|unknown|\p{Pd}+)$/iu
const REPLACEMENT_CHARACTER = "\ufffd"

export function parseRow(
  { line, cells }: TableRow,
  fields: ColumnField[],
  region: string,
): ParsedRow {
  const listValues = (field: ColumnField): string[] =>
    cells.filter((cell, index) => cell !== "" && fields[index] === field).map(unescapeFormula)
  const isPresent = (value: string): boolean => !MISSING_VALUE_PATTERN.test(value)

  const name = listValues("name")[0] ?? NAME_PART_FIELDS.flatMap(listValues).join(" ")
  const emailText = listValues("email").find(isPresent) ?? null
  const phoneCells = listValues("phone").filter(isPresent)
  const rejectRow = (error: string): ParsedRow => ({
    line,
    name,
    email: emailText,
    phones: phoneCells,
    error,
  })

  if (cells.slice(fields.length).some(Boolean)) {
    return rejectRow(
      "The row has more cells than the header. Put quotation marks around a value that contains a comma.",
    )
  }
  if (name.length > MAX_CUSTOMER_NAME_LENGTH)
    return rejectRow(`The name is longer than ${MAX_CUSTOMER_NAME_LENGTH} characters.`)
  if (`${name}${emailText}`.includes(REPLACEMENT_CHARACTER)) {
    return rejectRow(
      `A letter has been replaced by "${REPLACEMENT_CHARACTER}". Correct it, and save the file as "CSV UTF-8".`,
    )
  }

  const email = emailText && parseEmailCell(emailText)
  if (email === undefined) return rejectRow(`"${emailText}" is not an email address.`)

  const phones = new Set<string>()
  for (const result of phoneCells.flatMap((cell) => parsePhoneCell(cell, region))) {
    if ("error" in result) return rejectRow(result.error)
    phones.add(result.e164)
  }
  if (phones.size === 0 && !email)
    return rejectRow("The row has no phone number and no email address.")
  return { line, name, email, phones: [...phones] }
}

/** Accepts `mailto:`, `Name <address>`, and Google Contacts' list, whose first entry is primary. */
function parseEmailCell(cell: string): string | undefined {
  const address = cell.replace(/ :::.*/, "").replace(/^mailto:|^[^<]*<|>$/gi, "")
  return emailSchema.safeParse(address).data
}
