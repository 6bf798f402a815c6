import type { ColorTokens } from "@jackfield/protocol/designTokens"
import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from "react-native"

import {
  $row,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  type Tone,
  useTheme,
} from "@/theme"

import { Icon } from "./Icon"
import { Text } from "./Text"

type ButtonPreset = "primary" | "secondary" | "plain" | "positive" | "danger"

interface ButtonProps extends Omit<PressableProps, "children" | "style"> {
  label: string
  preset?: ButtonPreset
  icon?: LucideIcon
  /** Colours the label of a `secondary` or `plain` button. */
  tone?: Tone
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
  style?: StyleProp<ViewStyle>
}

const FILL_TOKENS: Partial<Record<ButtonPreset, keyof ColorTokens>> = {
  primary: "reversed",
  positive: "positive",
  danger: "danger",
}

export function Button({
  label,
  preset = "secondary",
  icon,
  tone = "default",
  isLoading = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors, toneColors } = useTheme()
  const fillToken = FILL_TOKENS[preset]
  const contentTone = fillToken ? "onFill" : tone

  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      {...pressableProps}
      style={({ pressed }) => [
        $button,
        fillToken && { backgroundColor: colors[fillToken] },
        preset === "secondary" && { backgroundColor: colors.surface, borderColor: colors.border },
        pressed && (fillToken ? $pressedFill : { backgroundColor: colors.surfacePressed }),
        disabled && { opacity: DISABLED_OPACITY },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={toneColors[contentTone]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} tone={contentTone} />}
      <Text preset={preset === "plain" ? "body" : "strong"} tone={contentTone} style={$label}>
        {label}
      </Text>
    </Pressable>
  )
}

const $button: ViewStyle = {
  ...$row,
  justifyContent: "center",
  minHeight: MIN_TOUCH_SIZE,
  paddingHorizontal: spacing.sm,
  paddingVertical: spacing.xs,
  borderRadius: radii.md,
  borderWidth: 1,
  borderColor: "transparent",
}
const $pressedFill: ViewStyle = { opacity: 0.8 }
const $label: TextStyle = { flexShrink: 1, textAlign: "center" }
