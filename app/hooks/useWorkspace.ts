import type { Agent } from "@jackfield/protocol/accounts"
import { useQuery } from "@tanstack/react-query"

import { createWorkspaceQuery, type Workspace } from "@/models/workspace/workspaceQueries"

import { useAgentSession } from "./useAgentSession"
import { useProfile } from "./useProfile"

interface AgentWorkspace extends Workspace {
  agent: Agent
  /** The region in which typed numbers are read. */
  region: string
}

interface WorkspaceResult {
  data: AgentWorkspace | undefined
  error: Error | null
  refetch: () => Promise<unknown>
}

/** The agent, their tenant, and the numbers that they may use. */
export function useWorkspace(): WorkspaceResult {
  const profileQuery = useProfile()
  const workspaceQuery = useQuery(createWorkspaceQuery(useAgentSession().api))
  const agent = profileQuery.data
  const workspace = workspaceQuery.data

  return {
    data:
      agent && workspace
        ? { ...workspace, agent, region: agent.defaultRegion ?? workspace.tenant.defaultRegion }
        : undefined,
    error: profileQuery.error ?? workspaceQuery.error,
    refetch: () => Promise.all([profileQuery.refetch(), workspaceQuery.refetch()]),
  }
}
