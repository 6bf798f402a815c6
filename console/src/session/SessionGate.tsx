import type { Agent } from "@jackfield/protocol/accounts"
import { settingsAdminRoutes } from "@jackfield/protocol/admin/settings"
import { useSuspenseQuery } from "@tanstack/react-query"
import { type ReactNode, Suspense, useMemo, useState } from "react"

import { useApiData } from "../api/useApiData"
import { ConsoleLayout } from "../layout/ConsoleLayout"
import { SignInPage } from "../pages/SignInPage/SignInPage"
import { SessionContext } from "./sessionContext"
import { sessionQuery } from "./sessionQuery"

/** Shows sign-in in place of the requested page, so that a shared link survives signing in. */
export function SessionGate(): ReactNode {
  return (
    <Suspense>
      <SessionSwitch />
    </Suspense>
  )
}

function SessionSwitch(): ReactNode {
  const { data: admin } = useSuspenseQuery(sessionQuery)
  const [wasSignedIn, setWasSignedIn] = useState(false)
  if (admin && !wasSignedIn) setWasSignedIn(true)
  return admin ? <SignedInConsole admin={admin} /> : <SignInPage hasSessionEnded={wasSignedIn} />
}

function SignedInConsole({ admin }: { admin: Agent }): ReactNode {
  const workspace = useApiData(settingsAdminRoutes.getSettings)
  const session = useMemo(() => ({ admin, workspace }), [admin, workspace])
  return (
    <SessionContext value={session}>
      <ConsoleLayout />
    </SessionContext>
  )
}
