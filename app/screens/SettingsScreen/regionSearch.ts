import type { DialingRegion } from "@jackfield/protocol/regions"

import { foldText } from "@/utils/foldText"

export interface NamedRegion extends DialingRegion {
  name: string
}

/** Matches the start of a word of the name, the ISO code, or the start of the calling code. */
export function searchRegions(regions: NamedRegion[], query: string): NamedRegion[] {
  const term = foldText(query.trim())
  const callingCodePrefix = `+${term.replace(/^(\+|00)/, "")}`
  return regions.filter(
    ({ name, code, callingCode }) =>
      ` ${foldText(name)}`.includes(` ${term}`) ||
      code.toLowerCase() === term ||
      callingCode.startsWith(callingCodePrefix),
  )
}
