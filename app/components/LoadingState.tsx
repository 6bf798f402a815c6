import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, type ViewStyle } from "react-native"

import { spacing, useTheme } from "@/theme"

export function LoadingState(): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <ActivityIndicator aria-label={t("common.loading")} color={colors.textMuted} style={$spinner} />
  )
}

const $spinner: ViewStyle = { flexGrow: 1, padding: spacing.xl }
