import {
  accountRoutes,
  MIN_PASSWORD_LENGTH,
  passwordChangeSchema,
} from "@jackfield/protocol/accounts"
import { useQueryClient } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { Link, type Location, useLocation, useNavigate } from "react-router"

import { callApi } from "../../api/apiClient"
import { Form } from "../../forms/Form"
import { TextField } from "../../forms/TextField"
import { useApiForm } from "../../forms/useApiForm"
import { AuthLayout } from "../../layout/AuthLayout"
import { EMAIL_FIELD_PROPS } from "../../session/emailField"
import { signIn } from "../../session/sessionQuery"

export function SetPasswordPage(): ReactNode {
  const queryClient = useQueryClient()
  const navigate = useNavigate()
  const { state: requestedEmail } = useLocation() as Location<string | null>
  const form = useApiForm({
    schema: passwordChangeSchema,
    defaultValues: { email: requestedEmail ?? "", code: "", password: "" },
    async submit({ email, code, password }) {
      await callApi(accountRoutes.setPassword, { body: { email, code, password } })
      await signIn(queryClient, { email, password })
    },
    onSuccess: () => navigate("/", { replace: true }),
  })
  const { control } = form

  if (form.errorReason === "admin_required") {
    return (
      <AuthLayout title="Password set" description="Sign in with it in the Jackfield phone app." />
    )
  }
  return (
    <AuthLayout
      title="Choose a password"
      description="Enter the code from your invitation or reset email."
      links={
        <>
          <Link to="/">Back to sign-in</Link>
          <Link to="/reset-password">Send a new code</Link>
        </>
      }
    >
      <Form form={form} submitLabel="Set password">
        <TextField control={control} {...EMAIL_FIELD_PROPS} />
        <TextField
          control={control}
          name="code"
          label="Code"
          placeholder="XXXX-XXXX"
          autoComplete="one-time-code"
        />
        <TextField
          control={control}
          name="password"
          label="New password"
          type="password"
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        />
      </Form>
    </AuthLayout>
  )
}
