import { getCountries, getCountryCallingCode } from "libphonenumber-js/max"

export interface DialingRegion {
  /** ISO 3166 alpha-2. */
  code: string
  /** Such as "+44". */
  callingCode: string
}

export function listDialingRegions(): DialingRegion[] {
  return getCountries().map((code) => ({ code, callingCode: `+${getCountryCallingCode(code)}` }))
}
