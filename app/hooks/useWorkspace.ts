import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { createWorkspaceQuery, type Workspace } from "@/models/workspace/workspaceQueries"

import { useAgentSession } from "./useAgentSession"
import { useProfile } from "./useProfile"

/** The tenant, and the numbers that the agent may use. */
export function useWorkspace(): UseQueryResult<Workspace> {
  return useQuery(createWorkspaceQuery(useAgentSession().api))
}

/** The region in which typed numbers are read. Undefined until it is known. */
export function useRegion(): string | undefined {
  const { data: profile } = useProfile()
  const { data: workspace } = useWorkspace()
  return profile && (profile.defaultRegion ?? workspace?.tenant.defaultRegion)
}
