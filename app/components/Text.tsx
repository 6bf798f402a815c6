import type { ReactElement } from "react"
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native"

import { fonts, type Tone, useTheme } from "@/theme"

export interface TextProps extends NativeTextProps {
  preset?: keyof typeof $presets
  /** Defaults to `muted` for the `detail`, `caption` and `label` presets. */
  tone?: Tone
}

const MUTED_PRESETS = ["detail", "caption", "label"]

export function Text({ preset = "body", tone, style, ...textProps }: TextProps): ReactElement {
  const { toneColors } = useTheme()
  const color = toneColors[tone ?? (MUTED_PRESETS.includes(preset) ? "muted" : "default")]
  return <NativeText {...textProps} style={[$text, $presets[preset], { color }, style]} />
}

const $text: TextStyle = { fontFamily: fonts.regular }

const $presets = {
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  body: { fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  detail: { fontSize: 13, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>
