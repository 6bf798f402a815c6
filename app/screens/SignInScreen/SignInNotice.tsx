import type { AccountErrorReason } from "@jackfield/protocol/accounts"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { Banner } from "@/components/Banner"
import { useRuntime } from "@/hooks/useRuntime"
import { describeError } from "@/i18n/describeError"
import { getErrorBody } from "@/services/api/apiFailure"

/** Says why signing in failed, or why the agent is back on this screen. */
export function SignInNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation()
  const hasExpired = useStore(
    useRuntime().session.store,
    (state) => state.status === "signedOut" && state.hasExpired,
  )

  if (getErrorBody(error)?.reason === ("account_not_active" satisfies AccountErrorReason)) {
    return (
      <Banner
        preset="boxed"
        tone="danger"
        message={t("accounts.signIn.notActive")}
        detail={t("accounts.signIn.notActiveHint")}
      />
    )
  }
  if (error) return <Banner preset="boxed" tone="danger" message={describeError(t, error)} />
  return hasExpired ? <Banner preset="boxed" message={t("accounts.signIn.sessionExpired")} /> : null
}
