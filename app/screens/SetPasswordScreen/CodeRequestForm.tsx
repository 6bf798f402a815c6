import { zodResolver } from "@hookform/resolvers/zod"
import { accountRoutes } from "@jackfield/protocol/accounts"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { EmailFormField } from "@/components/FormField"
import { useRuntime } from "@/hooks/useRuntime"
import { describeError } from "@/i18n/describeError"

import { SubmitSection } from "./SubmitSection"

interface CodeRequestFormProps {
  initialEmail: string
  onCodeSent: (email: string) => void
}

export function CodeRequestForm({ initialEmail, onCodeSent }: CodeRequestFormProps): ReactElement {
  const { t } = useTranslation()
  const { http } = useRuntime()
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(accountRoutes.requestPasswordReset.body),
    defaultValues: { email: initialEmail },
  })

  const submitForm = handleSubmit(async (body) => {
    try {
      await http.request(accountRoutes.requestPasswordReset, { body })
      onCodeSent(body.email)
    } catch (error) {
      setError("root", { message: describeError(t, error) })
    }
  })

  return (
    <>
      <EmailFormField
        control={control}
        name="email"
        label={t("accounts.email")}
        autoComplete="username"
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      <SubmitSection
        label={t("accounts.setPassword.sendCode")}
        formState={formState}
        onSubmit={submitForm}
      />
    </>
  )
}
