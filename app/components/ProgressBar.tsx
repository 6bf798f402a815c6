import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"

import { radii, useTheme } from "@/theme"

interface ProgressBarProps {
  /** The accessible name. */
  label: string
  /** From 0 to 1. */
  progress: number
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const { colors } = useTheme()
  const percentage = Math.min(Math.max(progress, 0), 1) * 100

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[$track, { backgroundColor: colors.border }]}
    >
      <View style={[$track, { width: `${percentage}%`, backgroundColor: colors.text }]} />
    </View>
  )
}

const $track: ViewStyle = { height: 4, borderRadius: radii.sm }
