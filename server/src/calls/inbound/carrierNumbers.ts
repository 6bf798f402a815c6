import { normalizePhoneNumber, parseE164 } from "@jackfield/protocol/phoneNumbers"

/**
 * Lists the E.164 readings of a number as a carrier in `region` wrote it, most likely first.
 * Unlike a person, a carrier may send an international number with no prefix at all.
 */
export function parseCarrierNumber(user: string, region: string): string[] {
  const national = normalizePhoneNumber(user, region)
  const international = /^[1-9]\d*$/.test(user) ? normalizePhoneNumber(`+${user}`, region) : null
  if (national === null) return international === null ? [] : [international]
  if (international === null || international === national) return [national]
  return isNationalForm(user, national) && (isValid(national) || !isValid(international))
    ? [national, international]
    : [international, national]
}

/** Whether `digits` is how the number is written at home, with the trunk prefix if it has one. */
function isNationalForm(digits: string, e164: string): boolean {
  return parseE164(e164)?.formatNational().replace(/\D/g, "") === digits
}

function isValid(e164: string): boolean {
  return parseE164(e164)?.isValid() ?? false
}
