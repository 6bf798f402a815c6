import { credentialsSchema } from "@jackfield/protocol/accounts"
import { useQueryClient } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { Link } from "react-router"

import { Form } from "../../forms/Form"
import { TextField } from "../../forms/TextField"
import { useApiForm } from "../../forms/useApiForm"
import { AuthLayout } from "../../layout/AuthLayout"
import { EMAIL_FIELD_PROPS } from "../../session/emailField"
import { signIn } from "../../session/sessionQuery"

export function SignInPage({ hasSessionEnded }: { hasSessionEnded: boolean }): ReactNode {
  const queryClient = useQueryClient()
  const form = useApiForm({
    schema: credentialsSchema,
    defaultValues: { email: "", password: "" },
    submit: (credentials) => signIn(queryClient, credentials),
  })
  const { control } = form

  return (
    <AuthLayout
      title="Sign in"
      description={
        hasSessionEnded
          ? "Your session has ended. Any unsaved changes were not kept."
          : "This console is for administrators. Agents sign in with the phone app."
      }
      links={
        <>
          <Link to="/reset-password">Forgot password?</Link>
          <Link to="/set-password">I have a code</Link>
        </>
      }
    >
      <Form form={form} submitLabel="Sign in">
        <TextField control={control} {...EMAIL_FIELD_PROPS} />
        <TextField
          control={control}
          name="password"
          label="Password"
          type="password"
          autoComplete="current-password"
          hint={
            form.errorReason === "account_not_active" &&
            "Check your password too, or reset it below."
          }
        />
      </Form>
    </AuthLayout>
  )
}
