import { type Invitee, inviteeSchema } from "@jackfield/protocol/admin/agents"

// The capturing group makes split() keep the addresses, at the odd indexes.
const ADDRESS_PATTERN = /([^\s<>(),;:"]+@[^\s<>(),;:"]+)/
const HEADER_ROW_PATTERN = /^[^@]*\be-?mail\b[^@]*$/i
// Outlook wraps names and addresses in single quotes, and a copied link starts with its scheme.
const DECORATION_PATTERN = /mailto:|(?<![\p{L}\d])'|'(?![\p{L}\d@])/giu

export type ParsedInvitees =
  { invitees: Invitee[]; error?: never } | { invitees?: never; error: string }

/** Reads people as typed, or as pasted from a spreadsheet or a mail's To field. */
export function parseInvitees(text: string): ParsedInvitees {
  const inviteeByEmail = new Map<string, Invitee>()
  for (const [lineIndex, line] of text.split("\n").entries()) {
    if (cleanName(line) === "" || (lineIndex === 0 && HEADER_ROW_PATTERN.test(line))) continue
    const entries = splitLine(line)
    if (entries.length === 0) return { error: `Line ${lineIndex + 1} has no email address` }

    for (const entry of entries) {
      const { data: invitee, error } = inviteeSchema.safeParse(entry)
      if (error)
        return { error: `Line ${lineIndex + 1}, ${entry.email}: ${error.issues[0]?.message}` }
      if (!inviteeByEmail.has(invitee.email)) inviteeByEmail.set(invitee.email, invitee)
    }
  }
  return { invitees: [...inviteeByEmail.values()] }
}

/** A name stands before its address, or on either side when the line has only one address. */
function splitLine(line: string): Invitee[] {
  const parts = line.replace(DECORATION_PATTERN, "").split(ADDRESS_PATTERN)
  const emails = parts.filter((_, index) => index % 2 === 1)
  const names = parts.filter((_, index) => index % 2 === 0).map(cleanName)
  const trailingName = emails.length === 1 ? names[1] : undefined
  return emails.map((email, index) => ({
    email,
    displayName: names[index] || trailingName || deriveName(email),
  }))
}

function cleanName(text: string): string {
  return text.replace(/[\s<>(),;:"]+/g, " ").trim()
}

/** "alex.morgan@example.com" becomes "Alex Morgan". */
function deriveName(email: string): string {
  const words = email.replace(/[+@].*/, "").split(/[._]/)
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(" ")
}
