import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native"

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radii, type Tone, useTheme } from "@/theme"

import { Icon } from "./Icon"

interface IconButtonProps extends Omit<PressableProps, "children" | "style"> {
  icon: LucideIcon
  /** The accessible name. */
  label: string
  preset?: "plain" | "primary"
  tone?: Tone
  style?: StyleProp<ViewStyle>
}

export function IconButton({
  icon,
  label,
  preset = "plain",
  tone,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme()
  const isPrimary = preset === "primary"

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [
        $button,
        isPrimary && { backgroundColor: colors.reversed },
        pressed && { backgroundColor: isPrimary ? colors.reversedPressed : colors.surfacePressed },
        pressableProps.disabled && { opacity: DISABLED_OPACITY },
        style,
      ]}
    >
      <Icon icon={icon} size={22} tone={isPrimary ? "onFill" : tone} />
    </Pressable>
  )
}

const $button: ViewStyle = {
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  alignItems: "center",
  justifyContent: "center",
  borderRadius: radii.md,
}
