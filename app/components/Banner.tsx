import type { LucideIcon } from "lucide-react-native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, type StyleProp, type TextStyle, View, type ViewStyle } from "react-native"

import { $row, DISABLED_OPACITY, fonts, MIN_TOUCH_SIZE, radii, spacing, useTheme } from "@/theme"

import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import { Text } from "./Text"

const MAX_SHORT_TEXT_LENGTH = 20
const TONE_ICONS = {
  default: Info,
  positive: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
}

interface BannerProps {
  message: string
  detail?: string
  tone?: keyof typeof TONE_ICONS
  icon?: LucideIcon
  /** `strip` spans the screen. `boxed` sits inside padded content. */
  preset?: "strip" | "boxed"
  action?: { label: string; onPress: () => void }
  onDismiss?: () => void
  style?: StyleProp<ViewStyle>
}

export function Banner(props: BannerProps): ReactElement {
  const { message, detail, tone = "default", icon, preset = "strip", action, onDismiss } = props
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isLongText = Math.max(message.length, detail?.length ?? 0) > MAX_SHORT_TEXT_LENGTH
  const $colors = { backgroundColor: colors.surface, borderColor: colors.border }

  return (
    <View role="alert" aria-live="polite" style={[$banner, $presets[preset], $colors, props.style]}>
      <Icon icon={icon ?? TONE_ICONS[tone]} tone={tone} size={18} />
      <View style={$body}>
        <View style={[$texts, isLongText && $longTexts]}>
          <Text preset="detail" tone="default">
            {message}
          </Text>
          {Boolean(detail) && (
            <Text preset="detail" numberOfLines={6}>
              {detail}
            </Text>
          )}
        </View>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            style={({ pressed }) => [$action, pressed && { opacity: DISABLED_OPACITY }]}
          >
            <Text preset="detail" tone="default" style={$actionLabel}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          tone="muted"
          label={t("common.dismiss")}
          onPress={() => onDismiss()}
          style={$dismissButton}
        />
      )}
    </View>
  )
}

const $banner: ViewStyle = { ...$row, gap: spacing.sm }
const $presets = {
  strip: { paddingHorizontal: spacing.md, borderBottomWidth: 1 },
  boxed: { paddingHorizontal: spacing.sm, borderWidth: 1, borderRadius: radii.md },
} satisfies Record<string, ViewStyle>
const $body: ViewStyle = { ...$row, flex: 1, flexWrap: "wrap", rowGap: 0, columnGap: spacing.sm }
const $texts: ViewStyle = {
  flexGrow: 1,
  flexShrink: 1,
  gap: spacing.xxs,
  paddingVertical: spacing.sm,
}
// Narrower than this, the action moves below the text.
const $longTexts: ViewStyle = { flexBasis: 160 }
const $action: ViewStyle = {
  minHeight: MIN_TOUCH_SIZE,
  minWidth: MIN_TOUCH_SIZE,
  justifyContent: "center",
}
const $actionLabel: TextStyle = { fontFamily: fonts.bold, textDecorationLine: "underline" }
const $dismissButton: ViewStyle = { marginHorizontal: -spacing.sm }
