import type { LucideIcon } from "lucide-react-native"
import type { ReactElement, ReactNode } from "react"
import { Pressable, type PressableProps, type TextStyle, View, type ViewStyle } from "react-native"

import { $row, DISABLED_OPACITY, fonts, MIN_TOUCH_SIZE, radii, spacing, useTheme } from "@/theme"

import { Icon } from "./Icon"
import { Text } from "./Text"

interface ChipProps extends Omit<PressableProps, "children" | "style"> {
  label: string
  /** When defined, the chip is one option of a single choice. */
  isSelected?: boolean
  leading?: ReactNode
  trailingIcon?: LucideIcon
}

export function Chip(props: ChipProps): ReactElement {
  const { label, isSelected, leading, trailingIcon, ...pressableProps } = props
  const { colors } = useTheme()
  const tone = isSelected ? "onFill" : "default"

  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      {...pressableProps}
      style={[$touchTarget, props.disabled && { opacity: DISABLED_OPACITY }]}
    >
      {({ pressed }) => (
        <View
          style={[
            $chip,
            { backgroundColor: pressed ? colors.surfacePressed : colors.surface },
            isSelected && { backgroundColor: pressed ? colors.reversedPressed : colors.reversed },
          ]}
        >
          {leading}
          <Text preset="detail" tone={tone} numberOfLines={1} style={$label}>
            {label}
          </Text>
          {trailingIcon && <Icon icon={trailingIcon} size={16} tone={tone} />}
        </View>
      )}
    </Pressable>
  )
}

const $touchTarget: ViewStyle = {
  minHeight: MIN_TOUCH_SIZE,
  minWidth: MIN_TOUCH_SIZE,
  maxWidth: "100%",
  justifyContent: "center",
}
const $chip: ViewStyle = {
  ...$row,
  justifyContent: "center",
  paddingHorizontal: spacing.sm,
  paddingVertical: spacing.xs,
  borderRadius: radii.sm,
}
const $label: TextStyle = { flexShrink: 1, fontFamily: fonts.medium }
