import { normalizePhoneNumber, parseE164 } from "@jackfield/protocol/phoneNumbers"

import type { SmsAddress } from "../smpp/smpp.types"

const MAX_SHORT_CODE_LENGTH = 6
const UNNAMED_SENDER = "Unknown"

/** Returns E.164 for a phone number. A short code or an alphanumeric sender is kept as received. */
export function normalizeSmsAddress({ value, type }: SmsAddress, region: string): string {
  const address = value.trim()
  if (isAlphanumericAddress(address)) return address || UNNAMED_SENDER
  const digits = address.replace("+", "")
  if (digits.length <= MAX_SHORT_CODE_LENGTH) return digits

  const asInternational = normalizePhoneNumber(`+${digits}`, region)
  const asNational = normalizePhoneNumber(address, region)
  if (type === "national") return asNational ?? asInternational ?? address
  // Most providers leave the type unknown and mean international; some mean national.
  const isOnlyValidNationally = type === "other" && isValid(asNational) && !isValid(asInternational)
  return (isOnlyValidNationally ? asNational : (asInternational ?? asNational)) ?? address
}

export function isAlphanumericAddress(address: string): boolean {
  return !/^\+?\d+$/.test(address)
}

function isValid(e164: string | null): boolean {
  return e164 !== null && parseE164(e164)?.isValid() === true
}
