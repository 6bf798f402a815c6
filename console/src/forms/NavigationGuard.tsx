import type { ReactNode } from "react"
import { useBeforeUnload, useBlocker } from "react-router"

import { DiscardDialog } from "./DiscardDialog"

/** Asks before the page is left. Mount it only for a changed form: a router takes one blocker. */
export function NavigationGuard(): ReactNode {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname,
  )
  useBeforeUnload((event) => event.preventDefault())

  if (blocker.state !== "blocked") return null
  return <DiscardDialog onKeep={() => blocker.reset()} onDiscard={() => blocker.proceed()} />
}
