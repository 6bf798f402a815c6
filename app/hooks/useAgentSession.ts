import { createContext, useContext } from "react"

import type { AgentSession } from "@/models/session/agentSession"

export const AgentSessionProvider = createContext<AgentSession | null>(null)

export function useAgentSession(): AgentSession {
  const agentSession = useContext(AgentSessionProvider)
  if (!agentSession) throw new Error("useAgentSession was called while no agent is signed in")
  return agentSession
}
