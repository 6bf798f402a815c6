import {
  type CountryCode,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from "libphonenumber-js/max"

export type ParsedPhoneNumber =
  { kind: "dialable"; e164: string } | { kind: "emergency"; digits: string } | { kind: "invalid" }

const MAX_INPUT_LENGTH = 100
const UNIVERSAL_EMERGENCY_NUMBERS = ["112", "911"]

// libphonenumber-js has no short-number metadata. Police, fire and ambulance numbers by region.
const EMERGENCY_NUMBERS_BY_REGION: Record<string, string[]> = {
  AE: ["997", "998", "999"],
  AR: ["100", "101", "107"],
  AT: ["122", "133", "144"],
  AU: ["000", "106"],
  BD: ["999"],
  BE: ["100", "101"],
  BR: ["190", "192", "193"],
  CH: ["117", "118", "144"],
  CL: ["131", "132", "133"],
  CN: ["110", "119", "120"],
  CO: ["123"],
  CZ: ["150", "155", "158"],
  DE: ["110"],
  EG: ["122", "123", "180"],
  ES: ["061", "080", "091"],
  FR: ["15", "17", "18"],
  GB: ["999"],
  GG: ["999"],
  GR: ["100", "166", "199"],
  HK: ["999"],
  HU: ["104", "105", "107"],
  ID: ["110", "113", "118", "119"],
  IE: ["999"],
  IL: ["100", "101", "102"],
  IM: ["999"],
  IN: ["100", "101", "102", "108"],
  IT: ["113", "115", "118"],
  JE: ["999"],
  JP: ["110", "118", "119"],
  KE: ["999"],
  KR: ["119"],
  MY: ["999"],
  NG: ["199"],
  NO: ["110", "113"],
  NZ: ["111"],
  PK: ["15", "16", "115", "1122"],
  PL: ["997", "998", "999"],
  RU: ["101", "102", "103"],
  SA: ["997", "998", "999"],
  SG: ["995", "999"],
  TH: ["191", "199", "1669"],
  TW: ["110", "119"],
  UA: ["101", "102", "103"],
  VN: ["113", "114", "115"],
  ZA: ["10111", "10177"],
}

export function isSupportedRegion(region: string): region is CountryCode {
  return isSupportedCountry(region)
}

/** Reads a number as a person in `region` types or pastes it. */
export function parseTypedNumber(input: string, region: string): ParsedPhoneNumber {
  const dialString = extractDialString(input)
  if (dialString === null) return { kind: "invalid" }

  const emergencyNumbers = [
    ...UNIVERSAL_EMERGENCY_NUMBERS,
    ...(EMERGENCY_NUMBERS_BY_REGION[region] ?? []),
  ]
  if (emergencyNumbers.includes(dialString)) return { kind: "emergency", digits: dialString }

  const defaultCountry = isSupportedRegion(region) ? region : undefined
  for (const candidate of listCandidates(dialString)) {
    const phoneNumber = parsePhoneNumberFromString(candidate, { defaultCountry, extract: false })
    // Length, not validity: ranges newer than the metadata must stay callable.
    if (phoneNumber?.isPossible()) return { kind: "dialable", e164: phoneNumber.number }
  }
  return { kind: "invalid" }
}

/** Returns the E.164 form of a typed number, or null if it must not be sent to a trunk. */
export function normalizePhoneNumber(input: string, region: string): string | null {
  const parsed = parseTypedNumber(input, region)
  return parsed.kind === "dialable" ? parsed.e164 : null
}

/** Groups an E.164 number for display. Short codes and alphanumeric senders are unchanged. */
export function formatPhoneNumber(address: string): string {
  return parseE164(address)?.formatInternational() ?? address
}

export function parseE164(e164: string): PhoneNumber | undefined {
  return parsePhoneNumberFromString(e164, { extract: false })
}

/** Returns ASCII digits with an optional leading "+", or null if `input` holds anything but a number. */
function extractDialString(input: string): string | null {
  if (input.length > MAX_INPUT_LENGTH) return null
  const compactInput = input
    .normalize("NFKC")
    .replace(/[\s\p{Cf}\p{Pd}\u2212()[\]./]/gu, "")
    .replace(/^tel:/i, "")
    .replace(/(;[a-z].*|,?(extension|ext|x|#):?\d{1,6})$/i, "")
  const prefix = compactInput.startsWith("+") ? "+" : ""
  const dialString = prefix + parseDigits(compactInput)
  return dialString.length === compactInput.length ? dialString : null
}

/** Interpretations of `dialString`, most likely first. */
function listCandidates(dialString: string): string[] {
  // "00" is international in every region; the second candidate applies the region's own exit code.
  if (dialString.startsWith("00")) return [`+${dialString.slice(2)}`, dialString]
  // The library strips trunk prefixes itself, and keeps the 0 where it is significant (Italy).
  if (dialString.startsWith("0")) return [dialString, dialString.slice(1)]
  return [dialString]
}
