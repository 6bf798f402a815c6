import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import { type ReactElement, useState } from "react"
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { IconButton } from "./IconButton"
import { TextField, type TextFieldProps } from "./TextField"

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  /** Makes the return key read Next, and keeps the keyboard open. */
  onNext?: () => void
}

/** A `TextField` bound to a string field of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  onNext,
  ...fieldProps
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })

  return (
    <TextField
      {...(onNext && { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: onNext })}
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  )
}

export function EmailFormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  return <FormField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
}

export function PasswordFormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation()
  const [isVisible, setIsVisible] = useState(false)

  return (
    <FormField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          tone="muted"
          label={t(isVisible ? "common.hideCharacters" : "common.showCharacters")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  )
}
