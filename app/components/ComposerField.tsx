import type { ComponentProps, ReactElement } from "react"
import type { TextStyle, ViewStyle } from "react-native"

import { radii, spacing } from "@/theme"

import { IconButton } from "./IconButton"
import { TextField, type TextFieldProps } from "./TextField"

interface ComposerFieldProps extends TextFieldProps {
  submitButton: ComponentProps<typeof IconButton>
}

/** A field that grows to five lines, with its submit button inside. */
export function ComposerField({
  submitButton,
  style,
  ...fieldProps
}: ComposerFieldProps): ReactElement {
  return (
    <TextField
      isLabelHidden
      multiline
      {...fieldProps}
      style={[$input, style]}
      trailing={<IconButton {...submitButton} style={$submitButton} />}
    />
  )
}

const $input: TextStyle = { maxHeight: 134 }
const $submitButton: ViewStyle = {
  alignSelf: "flex-end",
  margin: spacing.xxs,
  borderRadius: radii.sm,
}
