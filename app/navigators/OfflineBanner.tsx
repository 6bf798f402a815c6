import WifiOff from "lucide-react-native/icons/wifi-off"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { useStore } from "zustand"

import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { useRuntime } from "@/hooks/useRuntime"
import { $row, fonts, spacing, useTheme } from "@/theme"

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { isOnline, network } = useStore(useRuntime().connectivity.store)
  if (isOnline) return null

  return (
    <View role="alert" aria-live="polite" style={[$banner, { backgroundColor: colors.surface }]}>
      <Icon icon={WifiOff} size={16} tone="warning" />
      <Text preset="detail" tone="warning" style={$title}>
        {t("common.offline")}
      </Text>
      <Text preset="caption" numberOfLines={1} style={$cause}>
        {t(
          network?.isOnline === false
            ? "common.offlineCauses.network"
            : "common.offlineCauses.server",
        )}
      </Text>
    </View>
  )
}

const $banner: ViewStyle = { ...$row, paddingHorizontal: spacing.md, paddingVertical: spacing.xs }
const $title: TextStyle = { fontFamily: fonts.bold }
const $cause: TextStyle = { flex: 1, textAlign: "right" }
