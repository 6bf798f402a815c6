import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { Pressable, type TextStyle, type ViewStyle } from "react-native"

import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { DISABLED_OPACITY, radii, spacing, useTheme } from "@/theme"
import { playImpactHaptic } from "@/utils/haptics"

interface ControlButtonProps {
  icon: LucideIcon
  label: string
  /** Defaults to `label`. */
  accessibleName?: string
  isOn?: boolean
  isEnabled?: boolean
  onPress: () => void
}

export function ControlButton(props: ControlButtonProps): ReactElement {
  const { icon, label, accessibleName, isOn = false, isEnabled = true } = props
  const { colors } = useTheme()
  const tone = isOn ? "onFill" : "default"
  const restingColor = isOn ? colors.reversed : colors.surface
  const pressedColor = isOn ? colors.reversedPressed : colors.surfacePressed

  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      disabled={!isEnabled}
      onPress={() => {
        playImpactHaptic()
        props.onPress()
      }}
      style={({ pressed }) => [
        $control,
        { backgroundColor: pressed ? pressedColor : restingColor, borderColor: colors.border },
        !isEnabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      <Icon icon={icon} size={22} tone={tone} />
      <Text preset="caption" tone={tone} numberOfLines={1} adjustsFontSizeToFit style={$label}>
        {label}
      </Text>
    </Pressable>
  )
}

const $control: ViewStyle = {
  flex: 1,
  aspectRatio: 1.1,
  maxHeight: 80,
  alignItems: "center",
  justifyContent: "center",
  gap: spacing.xxs,
  borderWidth: 1,
  borderRadius: radii.md,
}
// Nine characters must fit a quarter of a 320 px screen.
const $label: TextStyle = { letterSpacing: -0.6 }
