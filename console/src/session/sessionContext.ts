import type { Agent } from "@jackfield/protocol/accounts"
import type { WorkspaceSettings } from "@jackfield/protocol/admin/settings"
import { createContext } from "react"

import { useRequiredContext } from "../utils/useRequiredContext"

interface Session {
  admin: Agent
  workspace: WorkspaceSettings
}

export const SessionContext = createContext<Session | null>(null)

export function useSession(): Session {
  return useRequiredContext(SessionContext, "SessionGate")
}
