import type { LucideIcon } from "lucide-react-native"
import { memo, type ReactElement } from "react"
import type { ViewStyle } from "react-native"

import { type Tone, useTheme } from "@/theme"

interface IconProps {
  /** Import each icon by its own path, such as "lucide-react-native/icons/phone". */
  icon: LucideIcon
  size?: number
  tone?: Tone
}

/** Decorative: the text or control beside it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  tone = "default",
}: IconProps): ReactElement {
  const { toneColors } = useTheme()
  return <Glyph aria-hidden size={size} color={toneColors[tone]} strokeWidth={1.75} style={$icon} />
})

const $icon: ViewStyle = { flexShrink: 0 }
