import { getQualityLevel, type QualityLevel } from "@jackfield/protocol/mos"
import type { ReactNode } from "react"

import type { Tone } from "../theme/tone"
import { formatMos, NO_VALUE } from "../utils/format"
import { Status } from "./Status"

const TONE_BY_LEVEL = { fair: "warning", poor: "danger" } satisfies Partial<
  Record<QualityLevel, Tone>
>

/** A MOS, flagged only when it needs attention. */
export function QualityScore({ mos }: { mos: number | null }): ReactNode {
  if (mos === null) return NO_VALUE
  const level = getQualityLevel(mos)
  if (level === "good") return formatMos(mos)
  return <Status tone={TONE_BY_LEVEL[level]} label={`${level} ${formatMos(mos)}`} />
}
