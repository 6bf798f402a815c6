import { getQualityLevel, type QualityLevel } from "@jackfield/protocol/mos"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { StatusDot } from "@/components/StatusDot"
import { Text } from "@/components/Text"
import { useCall } from "@/hooks/useCall"
import type { CallStoreState } from "@/models/call/call.types"
import { $row } from "@/theme"
import { QUALITY_TONES } from "@/utils/qualityTones"

export function QualityIndicator(): ReactElement | null {
  const { t } = useTranslation()
  const level = useCall(selectQualityLevel)
  if (!level) return null
  const levelName = t(`calls.quality.${level}`)

  return (
    <View
      accessible
      role="img"
      aria-label={t("calls.quality.label", { level: levelName })}
      style={$row}
    >
      <StatusDot tone={QUALITY_TONES[level]} />
      <Text preset="detail">{levelName}</Text>
    </View>
  )
}

function selectQualityLevel({ call }: CallStoreState): QualityLevel | null {
  if (call?.isMediaInterrupted) return "poor"
  return call?.quality ? getQualityLevel(call.quality.mos) : null
}
