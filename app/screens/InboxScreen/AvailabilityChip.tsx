import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"

import { Chip } from "@/components/Chip"
import { StatusDot } from "@/components/StatusDot"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useProfile, useUpdateProfile } from "@/hooks/useProfile"
import { spacing } from "@/theme"

export function AvailabilityChip(): ReactElement | null {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const { data: profile } = useProfile()
  const { mutate: updateProfile } = useUpdateProfile()
  if (!profile) return null
  const isAvailable = profile.availability === "available"

  return (
    <View style={$container}>
      <Chip
        label={t(`inbox.availability.${profile.availability}`)}
        accessibilityHint={t("inbox.availabilityHint")}
        leading={<StatusDot tone={isAvailable ? "positive" : "warning"} />}
        disabled={!isOnline}
        onPress={() => updateProfile({ availability: isAvailable ? "away" : "available" })}
      />
    </View>
  )
}

const $container: ViewStyle = { paddingEnd: spacing.sm }
