import { zodResolver } from "@hookform/resolvers/zod"
import {
  accountRoutes,
  MIN_PASSWORD_LENGTH,
  passwordChangeSchema,
} from "@jackfield/protocol/accounts"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { EmailFormField, FormField, PasswordFormField } from "@/components/FormField"
import { useRuntime } from "@/hooks/useRuntime"
import { describeError } from "@/i18n/describeError"
import { getErrorBody } from "@/services/api/apiFailure"

import { SubmitSection } from "./SubmitSection"

interface PasswordFormProps {
  initialEmail: string
  onRequestCode: (email: string) => void
  /** The password was saved and the code is spent, so the agent must sign in as usual. */
  onSignInFailed: () => void
}

export function PasswordForm(props: PasswordFormProps): ReactElement {
  const { t } = useTranslation()
  const { http, session, toasts } = useRuntime()
  const { control, handleSubmit, getValues, setError, setFocus, formState } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { email: props.initialEmail, code: "", password: "" },
  })

  const submitForm = handleSubmit(async (body) => {
    try {
      await http.request(accountRoutes.setPassword, { body })
    } catch (error) {
      const codeError = getErrorBody(error)?.fields?.code
      return setError(codeError ? "code" : "root", {
        message: codeError ?? describeError(t, error),
      })
    }
    await session.signIn({ email: body.email, password: body.password }).catch(() => {
      toasts.show({ tone: "positive", message: t("accounts.setPassword.passwordSaved") })
      props.onSignInFailed()
    })
  })

  return (
    <>
      <EmailFormField
        control={control}
        name="email"
        label={t("accounts.email")}
        autoComplete="username"
        onNext={() => setFocus("code")}
      />
      <FormField
        control={control}
        name="code"
        label={t("accounts.setPassword.code")}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        onNext={() => setFocus("password")}
      />
      <PasswordFormField
        control={control}
        name="password"
        label={t("accounts.setPassword.newPassword")}
        hint={t("accounts.setPassword.passwordHint", { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <SubmitSection
        label={t("accounts.setPassword.submit")}
        formState={formState}
        onSubmit={submitForm}
      />
      <Button
        preset="plain"
        tone="muted"
        label={t("accounts.setPassword.requestNewCode")}
        onPress={() => props.onRequestCode(getValues("email"))}
      />
    </>
  )
}
