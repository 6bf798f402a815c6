import type { QualityLevel } from "@jackfield/protocol/mos"

import type { Tone } from "@/theme"

export const QUALITY_TONES: Record<QualityLevel, Tone> = {
  good: "positive",
  fair: "warning",
  poor: "danger",
}
