import type { ReactElement } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"

import { fonts, radii, spacing, type Tone, useTheme } from "@/theme"

import { Text } from "./Text"

interface BadgeProps {
  label: string
  tone?: Exclude<Tone, "onFill">
  preset?: "filled" | "outlined"
}

export function Badge({ label, tone = "default", preset = "filled" }: BadgeProps): ReactElement {
  const color = useTheme().toneColors[tone]
  const isFilled = preset === "filled"

  return (
    <View style={[$badge, { borderColor: color }, isFilled && { backgroundColor: color }]}>
      <Text preset="caption" tone={isFilled ? "onFill" : tone} style={isFilled && $filledLabel}>
        {label}
      </Text>
    </View>
  )
}

const $badge: ViewStyle = {
  minWidth: 20,
  alignItems: "center",
  paddingHorizontal: spacing.xxs,
  paddingVertical: 1,
  borderWidth: 1,
  borderRadius: radii.sm,
}
const $filledLabel: TextStyle = { fontFamily: fonts.bold }
