import { AsYouType } from "libphonenumber-js/max"

import { isSupportedRegion } from "./phoneNumbers"

/** Separates the digits of a partly typed number with spaces, as `region` groups them. */
export function groupTypedDigits(dialString: string, region: string): string {
  const formatter = new AsYouType(isSupportedRegion(region) ? region : undefined)
  const grouped = formatter
    .input(dialString)
    .replace(/[^\d+]+/g, " ")
    .trim()
  // Grouping is only for display, so it must never change what is dialled.
  return grouped.replaceAll(" ", "") === dialString ? grouped : dialString
}
