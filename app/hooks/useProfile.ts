import { accountRoutes, type Agent } from "@jackfield/protocol/accounts"
import type { RouteRequest } from "@jackfield/protocol/route"
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"

import { describeError } from "@/i18n/describeError"
import { createProfileQuery, workspaceKeys } from "@/models/workspace/workspaceQueries"

import { useAgentSession } from "./useAgentSession"

type ProfileChanges = RouteRequest<typeof accountRoutes.updateProfile>["body"]

export function useProfile(): UseQueryResult<Agent> {
  return useQuery(createProfileQuery(useAgentSession().api))
}

/** Shows the change at once. A failure reverts it and shows a toast. */
export function useUpdateProfile(): UseMutationResult<Agent, Error, ProfileChanges> {
  const { api, queryClient, toasts, t } = useAgentSession()
  const queryKey = workspaceKeys.profile

  return useMutation({
    mutationFn: (body) => api.request(accountRoutes.updateProfile, { body }),
    scope: { id: "profile" },
    async onMutate(changes) {
      await queryClient.cancelQueries({ queryKey })
      const previousProfile = queryClient.getQueryData<Agent>(queryKey)
      queryClient.setQueryData(queryKey, previousProfile && { ...previousProfile, ...changes })
      return previousProfile
    },
    onSuccess: (profile) => queryClient.setQueryData(queryKey, profile),
    onError(error, _changes, previousProfile) {
      queryClient.setQueryData(queryKey, previousProfile)
      toasts.show({ tone: "danger", message: describeError(t, error) })
    },
  })
}
