import { accountRoutes, type Agent } from "@jackfield/protocol/accounts"
import type { RouteResponse } from "@jackfield/protocol/route"
import { type WorkspaceResource, workspaceRoutes } from "@jackfield/protocol/workspace"
import type { QueryKey, UseQueryOptions } from "@tanstack/react-query"

import type { ApiClient } from "@/services/api/api.types"

import type { SessionContext } from "../session/session.types"

export type Workspace = RouteResponse<typeof workspaceRoutes.getWorkspace>

export const workspaceKeys = {
  profile: ["profile"],
  workspace: ["workspace"],
  scripts: ["scripts"],
} as const

const KEYS_BY_RESOURCE: Partial<Record<WorkspaceResource, QueryKey[]>> = {
  tenant: [workspaceKeys.workspace],
  agents: [workspaceKeys.profile],
  numbers: [workspaceKeys.workspace, workspaceKeys.profile],
  queues: [workspaceKeys.workspace],
  scripts: [workspaceKeys.scripts],
}

export function createProfileQuery(api: ApiClient): UseQueryOptions<Agent> {
  return {
    queryKey: workspaceKeys.profile,
    queryFn: () => api.request(accountRoutes.getProfile),
    meta: { persistence: "pinned" },
    staleTime: Infinity,
    gcTime: Infinity,
  }
}

export function createWorkspaceQuery(api: ApiClient): UseQueryOptions<Workspace> {
  return {
    queryKey: workspaceKeys.workspace,
    queryFn: () => api.request(workspaceRoutes.getWorkspace),
    meta: { persistence: "pinned" },
    staleTime: Infinity,
    gcTime: Infinity,
  }
}

/** Loads what the Dialer needs before it opens, and follows the administrator's changes. */
export function startWorkspaceSync({ api, socket, queryClient }: SessionContext): void {
  void queryClient.prefetchQuery(createProfileQuery(api))
  void queryClient.prefetchQuery(createWorkspaceQuery(api))
  socket.subscribe("workspace.changed", ({ resource }) => {
    for (const queryKey of KEYS_BY_RESOURCE[resource] ?? [])
      void queryClient.invalidateQueries({ queryKey, refetchType: "all" })
  })
}
