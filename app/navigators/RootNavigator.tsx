import { QueryClientProvider } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useStore } from "zustand"

import { LoadingState } from "@/components/LoadingState"
import { AgentSessionProvider } from "@/hooks/useAgentSession"
import { useRuntime } from "@/hooks/useRuntime"

import { SignedInNavigator } from "./SignedInNavigator"
import { SignedOutNavigator } from "./SignedOutNavigator"

export function RootNavigator(): ReactElement {
  const session = useStore(useRuntime().session.store)
  if (session.status === "restoring") return <LoadingState />
  if (session.status === "signedOut") return <SignedOutNavigator />

  return (
    <AgentSessionProvider value={session.agentSession}>
      <QueryClientProvider client={session.agentSession.queryClient}>
        <SignedInNavigator />
      </QueryClientProvider>
    </AgentSessionProvider>
  )
}
