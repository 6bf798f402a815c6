import { PhoneNumber } from "libphonenumber-js/max"

// Each form of a number has its own marker. They all sort before the words of a name.
const NATIONAL_MARKER = "#"
const REVERSED_MARKER = "$"
const INTERNATIONAL_MARKER = "+"
/** Every customer has this term, and an empty query matches it. */
const UNIVERSAL_TERM = "*"

/** Keeps an index entry under PostgreSQL's size limit, however far NFKD expands a name. */
const MAX_FOLDED_LENGTH = 250

/** Letters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ς: "σ",
}

/** Matches the terms that start with `prefix`, if words of the name start with all `otherWords`. */
export interface TermRange {
  prefix: string
  otherWords: string[]
}

/** "Siobhán O'Brien" becomes "siobhan o brien obrien". */
export function buildSearchName(name: string): string {
  const words = splitWords(name)
  const joinedWords = splitWords(name.replace(/['’.\p{Pd}]/gu, ""))
  return [...new Set([...words, ...joinedWords])].join(" ")
}

export function listSearchTerms(searchName: string, phones: string[]): string[] {
  const phoneTerms = phones.flatMap((e164) => [
    e164,
    // Five times as fast as parsing, which also works out the country.
    NATIONAL_MARKER + extractDigits(new PhoneNumber(e164).formatNational()),
    REVERSED_MARKER + reverseDigits(extractDigits(e164)),
  ])
  return [...new Set([UNIVERSAL_TERM, ...searchName.split(" "), ...phoneTerms])]
}

/** A customer matches `query` if any of the returned ranges holds one of their terms. */
export function parseSearchQuery(query: string): TermRange[] {
  if (query === "") return [{ prefix: UNIVERSAL_TERM, otherWords: [] }]
  const numberRanges = listNumberPrefixes(query).map((prefix) => ({ prefix, otherWords: [] }))
  // The longest word is likely to be the rarest, so it selects the range.
  const [prefix, ...otherWords] = splitWords(query).sort((a, b) => b.length - a.length)
  return prefix === undefined ? [] : [...numberRanges, { prefix, otherWords }]
}

function listNumberPrefixes(query: string): string[] {
  const number = query.normalize("NFKC").replace(/^tel:|(?<=\d\s*)\(0\)/gi, "")
  const digits = extractDigits(number)
  if (!digits || /\p{L}/u.test(number)) return []
  if (number.includes("+")) return [INTERNATIONAL_MARKER + digits]
  return [
    INTERNATIONAL_MARKER + digits.replace(/^00(?=\d)/, ""),
    NATIONAL_MARKER + digits,
    ...(digits.startsWith("0") ? [] : [`${NATIONAL_MARKER}0${digits}`]),
    REVERSED_MARKER + reverseDigits(digits),
  ]
}

function splitWords(text: string): string[] {
  const foldedText = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, "")
    .replace(/\P{ASCII}/gu, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .slice(0, MAX_FOLDED_LENGTH)
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? []
}

function extractDigits(text: string): string {
  return text.replace(/\D/g, "")
}

function reverseDigits(digits: string): string {
  return [...digits].reverse().join("")
}
