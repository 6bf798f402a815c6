import { SearchX } from "lucide-react"
import type { ReactNode } from "react"
import { useRouteError } from "react-router"

import { ApiError } from "../../api/apiClient"
import { Button, ButtonLink } from "../../components/Button"
import { EmptyState } from "../../components/EmptyState"
import { Page } from "../../components/Page"
import { AuthLayout } from "../../layout/AuthLayout"

export function NotFoundPage(): ReactNode {
  return (
    <Page title="Not found">
      <EmptyState
        icon={SearchX}
        title="There is no such page"
        message="The link may be mistyped, or what it led to has been removed."
        action={<ButtonLink to="/">Go to Home</ButtonLink>}
      />
    </Page>
  )
}

export function CrashPage(): ReactNode {
  const error = useRouteError()
  const description =
    error instanceof ApiError
      ? error.message
      : "Calls and texts are not affected. Reload to carry on."
  return (
    <AuthLayout title="The console didn’t load" description={description}>
      <Button variant="primary" onClick={() => location.reload()}>
        Reload
      </Button>
    </AuthLayout>
  )
}
