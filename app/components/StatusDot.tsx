import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"

import { type Tone, useTheme } from "@/theme"

/** Always placed beside a word, since colour alone carries no meaning. */
export function StatusDot({ tone }: { tone: Tone }): ReactElement {
  const { toneColors } = useTheme()
  return <View style={[$dot, { backgroundColor: toneColors[tone] }]} />
}

const $dot: ViewStyle = { width: 8, height: 8, borderRadius: 4 }
