import { normalizePhoneNumber, parseE164 } from "@jackfield/protocol/phoneNumbers"

export type PhoneResult = { e164: string } | { error: string }

const LIST_SEPARATOR = /:::|[;,|/]|\bor\b|(?<=\d) (?=\+)/
const SCIENTIFIC_NOTATION = /^\+?(\d)(?:[.,](\d+))?e\+?(\d+)$/i
const NUMBER_WITH_DECIMALS = /^(\d{9,}|\d{1,3}(?:,\d{3}){2,})(?:[.,]00?)?$/

/** Reads a cell that holds one or more phone numbers, which a spreadsheet may have reformatted. */
export function parsePhoneCell(cell: string, region: string): PhoneResult[] {
  const text = cell.replace(/^'/, "")

  const [, leadingDigit, fractionDigits = "", exponent] = SCIENTIFIC_NOTATION.exec(text) ?? []
  if (leadingDigit !== undefined) {
    if (fractionDigits.length === Number(exponent))
      return [parsePhone(leadingDigit + fractionDigits, region)]
    return [
      {
        error: `"${text}" has lost digits to scientific notation. Format the column as Text and enter the number again.`,
      },
    ]
  }

  const integerPart = NUMBER_WITH_DECIMALS.exec(text)?.[1]?.replaceAll(",", "")
  const result = parsePhone(integerPart ?? text, region)
  if ("e164" in result || integerPart) return [result]
  return text
    .split(LIST_SEPARATOR)
    .map((part) => part.trim())
    .filter(Boolean)
    .map((part) => parsePhone(part, region))
}

function parsePhone(text: string, region: string): PhoneResult {
  const e164 = normalizePhoneNumber(text, region)
  // A spreadsheet drops the "+" of an international number, as it drops the 0 of a national one.
  const mayHaveLostPlus =
    /^[1-9]\d+$/.test(text) && e164 !== `+${text}` && parseE164(`+${text}`)?.isValid()
  if (mayHaveLostPlus && !(e164 && parseE164(e164)?.isValid())) {
    return { error: `"${text}" is not a ${region} number. If it is +${text}, write it with the +.` }
  }
  if (e164) return { e164 }
  const isDigitsOnly = /^\+?[\d ().-]+$/.test(text)
  return {
    error: isDigitsOnly
      ? `"${text}" is too short or too long for a phone number.`
      : `"${text}" is not a phone number.`,
  }
}
