import { listDialingRegions } from "@jackfield/protocol/regions"

import type { Option } from "../../forms/controls"

const REGION_NAMES = new Intl.DisplayNames("en", { type: "region" })

export function getRegionName(region: string): string {
  return REGION_NAMES.of(region) ?? region
}

export const REGION_OPTIONS: Option[] = listDialingRegions()
  .map(({ code }) => ({ value: code, label: getRegionName(code) }))
  .toSorted((a, b) => a.label.localeCompare(b.label))
