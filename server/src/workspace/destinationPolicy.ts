import { parseE164 } from "@jackfield/protocol/phoneNumbers"

import type { TenantRow } from "./tenantQueries"

export type DestinationPolicy = Pick<TenantRow, "allowPremiumRate" | "allowedCountries">

/** Returns why the tenant may not call or text `address`. A short code has no restriction. */
export function findDestinationRestriction(
  address: string,
  { allowPremiumRate, allowedCountries }: DestinationPolicy,
): "premium_rate" | "country_not_allowed" | null {
  const phoneNumber = parseE164(address)
  if (!phoneNumber) return null
  if (!allowPremiumRate && phoneNumber.getType() === "PREMIUM_RATE") return "premium_rate"
  if (allowedCountries.length === 0) return null

  // Where countries share a calling code, a range that is newer than the metadata has no country.
  const countries = phoneNumber.country ? [phoneNumber.country] : phoneNumber.getPossibleCountries()
  return countries.some((each) => allowedCountries.includes(each)) ? null : "country_not_allowed"
}
