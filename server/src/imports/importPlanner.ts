import { randomUUID } from "node:crypto"

import { MAX_CUSTOMER_PHONES } from "@jackfield/protocol/customers"

import type { CustomerDraft } from "../customers/saveCustomers"
import type { ParsedRow, PlannedRow } from "../db/schema/imports"
import type { MatchCandidates } from "./matchCandidates"
import { cleanText } from "./parsing/table"

/** Decides what each row does, in file order. A dry run and an import share it, so they agree. */
export interface ImportPlanner {
  planRow: (row: ParsedRow, candidates: MatchCandidates) => PlannedRow
  /** Replays a row that was saved before the import was interrupted. */
  recordRow: (row: PlannedRow) => void
}

export function createImportPlanner(): ImportPlanner {
  // The accepted row that first used each phone, email and customer id. The three cannot collide.
  const acceptedRowByKey = new Map<string, Pick<PlannedRow, "line" | "email">>()

  function recordRow({ line, customerId, email, phones }: PlannedRow): void {
    if (customerId === null) return
    for (const key of [customerId, email, ...phones])
      if (key) acceptedRowByKey.set(key, { line, email })
  }

  function findMatches({ phones, email }: ParsedRow, candidates: MatchCandidates): CustomerDraft[] {
    const phoneHolders = phones.flatMap((phone) => candidates.customerByPhone.get(phone) ?? [])
    // Customers can share an address, so it is ignored when the phone's holder has it too.
    if (!email || phoneHolders.some((holder) => holder.email === email))
      return [...new Set(phoneHolders)]

    // An earlier row may have given the holder another address.
    const emailHolders = (candidates.customersByEmail.get(email) ?? []).filter(
      ({ id }) => (acceptedRowByKey.get(id)?.email ?? email) === email,
    )
    return [...new Set([...phoneHolders, ...emailHolders])]
  }

  function findDuplicate(row: ParsedRow, matches: CustomerDraft[]): string | undefined {
    const isNewEmail = !matches.some((match) => match.email === row.email)
    for (const key of row.email && isNewEmail ? [...row.phones, row.email] : row.phones) {
      const earlierRow = acceptedRowByKey.get(key)
      if (earlierRow) return `${key} is already on line ${earlierRow.line}.`
    }
    const earlierRow = matches.length === 1 && matches[0] && acceptedRowByKey.get(matches[0].id)
    return earlierRow ? `The row matches the same customer as line ${earlierRow.line}.` : undefined
  }

  function decideOutcome(row: ParsedRow, candidates: MatchCandidates): PlannedRow {
    if (row.error) return rejectRow(row, row.error)
    const matches = findMatches(row, candidates)
    const duplicateError = findDuplicate(row, matches)
    if (duplicateError) return rejectRow(row, duplicateError)

    const [match, otherMatch] = matches
    if (match && otherMatch)
      return rejectRow(row, `The row matches two customers: ${match.name} and ${otherMatch.name}.`)
    if (!match && !row.name) return rejectRow(row, "A new customer needs a name.")

    const plannedRow: PlannedRow = match
      ? mergeRow(row, match)
      : { ...row, outcome: "created", customerId: randomUUID() }
    if (plannedRow.phones.length <= MAX_CUSTOMER_PHONES) return plannedRow
    return rejectRow(row, `A customer can have at most ${MAX_CUSTOMER_PHONES} phone numbers.`)
  }

  return {
    recordRow,
    planRow(row, candidates) {
      const plannedRow = decideOutcome(row, candidates)
      recordRow(plannedRow)
      return plannedRow
    },
  }
}

function rejectRow(row: ParsedRow, error: string): PlannedRow {
  return { ...row, outcome: "rejected", error, customerId: null }
}

/** A blank cell erases nothing, and phones are only added. */
function mergeRow(row: ParsedRow, customer: CustomerDraft): PlannedRow {
  const name = row.name === "" || row.name === cleanText(customer.name) ? customer.name : row.name
  const email = row.email ?? customer.email
  const phones = [...new Set([...customer.phones, ...row.phones])]
  const isUnchanged =
    name === customer.name && email === customer.email && phones.length === customer.phones.length
  return {
    line: row.line,
    outcome: isUnchanged ? "unchanged" : "updated",
    name,
    email,
    phones,
    customerId: customer.id,
  }
}
