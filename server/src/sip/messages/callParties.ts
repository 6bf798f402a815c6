import { getHeaderUri, getUriUser, listHeaderItems, splitAddress } from "./headerValues"
import type { SipRequest } from "./parseMessage"

const WITHHOLDING_PRIVACY = /\b(?:id|user|header)\b/i
const ANONYMOUS_USER = /^(?:anonymous|restricted|private|withheld)$/i
const UNKNOWN_USER = /^(?:unavailable|unknown)$/i
const TELEPHONE_USER = /^\+?[\d().-]+$/

export function listCalledUsers(invite: SipRequest): string[] {
  const users = [invite.requestUri, getHeaderUri(invite, "to")].map(getUriUser)
  return [...new Set(users.filter((user) => user !== null))]
}

/** Null when withheld, even though a carrier may still assert the number (RFC 3325). */
export function getCallingUser(invite: SipRequest): string | null {
  const fromUser = getUriUser(getHeaderUri(invite, "from"))
  const isWithheld =
    WITHHOLDING_PRIVACY.test(invite.getHeaders("privacy").join()) ||
    ANONYMOUS_USER.test(fromUser ?? "")
  if (isWithheld) return null

  const assertedNumber = listHeaderItems(invite, "p-asserted-identity")
    .map((identity) => getUriUser(splitAddress(identity).uri))
    .find((user) => TELEPHONE_USER.test(user ?? ""))
  return assertedNumber ?? (UNKNOWN_USER.test(fromUser ?? "") ? null : fromUser)
}
