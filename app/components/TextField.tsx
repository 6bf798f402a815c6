import { type ReactElement, type ReactNode, type Ref, useState } from "react"
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
  type ViewStyle,
} from "react-native"

import { fonts, MIN_TOUCH_SIZE, radii, spacing, useTheme } from "@/theme"

import { Text } from "./Text"

export interface TextFieldProps extends TextInputProps {
  label: string
  /** Keeps `label` for screen readers only, as in a search box or composer. */
  isLabelHidden?: boolean
  hint?: string
  /** Replaces `hint`. */
  error?: string
  leading?: ReactNode
  trailing?: ReactNode
  containerStyle?: StyleProp<ViewStyle>
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const validBorderColor = isFocused ? colors.text : colors.borderStrong
  const borderColor = error ? colors.danger : validBorderColor

  return (
    <View style={[$field, containerStyle]}>
      {!isLabelHidden && (
        <Text preset="label" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[$frame, { backgroundColor: colors.surface, borderColor }]}>
        {leading && <View style={$leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.text}
          {...inputProps}
          style={[$input, { color: colors.text }, inputProps.multiline && $multiline, style]}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
        />
        {trailing}
      </View>
      {error ? (
        <Text preset="detail" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : (
        Boolean(hint) && <Text preset="detail">{hint}</Text>
      )}
    </View>
  )
}

const $field: ViewStyle = { gap: spacing.xs }
const $frame: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  borderWidth: 1,
  borderRadius: radii.md,
}
const $leading: ViewStyle = { paddingStart: spacing.sm }
const $input: TextStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: MIN_TOUCH_SIZE,
  padding: spacing.sm,
  fontFamily: fonts.regular,
  fontSize: 15,
  // The frame shows focus.
  outlineStyle: "solid",
  outlineWidth: 0,
}
const $multiline: TextStyle = { lineHeight: 22, textAlignVertical: "top" }
