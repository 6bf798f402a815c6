import { accountRoutes } from "@jackfield/protocol/accounts"
import type { ReactNode } from "react"
import { Link, useNavigate } from "react-router"

import { callApi } from "../../api/apiClient"
import { Form } from "../../forms/Form"
import { TextField } from "../../forms/TextField"
import { useApiForm } from "../../forms/useApiForm"
import { AuthLayout } from "../../layout/AuthLayout"
import { EMAIL_FIELD_PROPS } from "../../session/emailField"

export function ResetPasswordPage(): ReactNode {
  const navigate = useNavigate()
  const form = useApiForm({
    schema: accountRoutes.requestPasswordReset.body,
    defaultValues: { email: "" },
    submit: (body) => callApi(accountRoutes.requestPasswordReset, { body }),
    successMessage: "If that address has an account, a code is on its way",
    onSuccess: (_result, { email }) => navigate("/set-password", { state: email }),
  })

  return (
    <AuthLayout
      title="Reset your password"
      description="We’ll email you a code with which to choose a new one."
      links={<Link to="/">Back to sign-in</Link>}
    >
      <Form form={form} submitLabel="Send code">
        <TextField control={form.control} {...EMAIL_FIELD_PROPS} />
      </Form>
    </AuthLayout>
  )
}
