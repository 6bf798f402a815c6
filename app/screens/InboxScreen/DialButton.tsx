import Grip from "lucide-react-native/icons/grip"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"

import { IconButton } from "@/components/IconButton"
import { useIsOnline } from "@/hooks/useIsOnline"
import { radii, spacing, useTheme } from "@/theme"

export function DialButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isOnline = useIsOnline()

  // The backing keeps rows from showing through while the button is dimmed.
  return (
    <View style={[$backing, { backgroundColor: colors.background }]}>
      <IconButton
        preset="primary"
        icon={Grip}
        label={t("inbox.dial")}
        disabled={!isOnline}
        onPress={onPress}
        style={$button}
      />
    </View>
  )
}

const $backing: ViewStyle = {
  position: "absolute",
  end: spacing.md,
  bottom: spacing.md,
  borderRadius: radii.md,
}
const $button: ViewStyle = { width: 60, height: 60 }
