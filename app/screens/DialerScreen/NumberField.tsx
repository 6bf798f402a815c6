import { groupTypedDigits } from "@jackfield/protocol/digitGrouping"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { type TextStyle, useWindowDimensions } from "react-native"
import MaskInput, { type MaskArray } from "react-native-mask-input"

import { fonts, MIN_TOUCH_SIZE, spacing, useTheme } from "@/theme"

const MIN_FONT_SIZE = 15
const MAX_FONT_SIZE = 34
const PLACEHOLDER_FONT_SIZE = 20
/** Every JetBrains Mono glyph is this wide, as a share of the font size. */
const GLYPH_WIDTH_RATIO = 0.6

interface NumberFieldProps {
  value: string
  region: string
  onChange: (value: string) => void
}

/** Takes pasted text and a hardware keyboard. The keypad replaces the on-screen keyboard. */
export function NumberField({ value, region, onChange }: NumberFieldProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const availableWidth = useWindowDimensions().width - spacing.xxl
  const fittingFontSize = availableWidth / (createMask(value, region).length * GLYPH_WIDTH_RATIO)
  const numberFontSize = Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE, fittingFontSize))
  const fontSize = value === "" ? PLACEHOLDER_FONT_SIZE : numberFontSize

  return (
    <MaskInput
      aria-label={t("calls.dialer.number")}
      value={value}
      mask={(text = "") => createMask(text, region)}
      onChangeText={(maskedText) => onChange(maskedText)}
      placeholder={t("calls.dialer.placeholder")}
      placeholderTextColor={colors.textMuted}
      inputMode="none"
      autoCorrect={false}
      allowFontScaling={false}
      style={[$input, { fontSize, color: colors.text }]}
    />
  )
}

/** Text with more than digits stays as typed: dropping "ext. 12" to "12" would change the number. */
function createMask(value: string, region: string): MaskArray {
  const dialString = value.replaceAll(" ", "")
  if (!/^\+?\d+$/.test(dialString)) return Array<RegExp>(value.length).fill(/[^]/)
  return [...groupTypedDigits(dialString, region)].map((character) =>
    character === " " ? " " : /\S/,
  )
}

const $input: TextStyle = {
  height: MIN_TOUCH_SIZE,
  padding: 0,
  fontFamily: fonts.medium,
  textAlign: "center",
  outlineStyle: "solid",
  outlineWidth: 0,
}
