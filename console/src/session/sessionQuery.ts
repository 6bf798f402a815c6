import { accountRoutes, type Agent, type Credentials } from "@jackfield/protocol/accounts"
import { type QueryClient, queryOptions } from "@tanstack/react-query"

import { callApi } from "../api/apiClient"

/** Resolves to the signed-in administrator, or null. */
export const sessionQuery = queryOptions({
  queryKey: ["session"],
  queryFn: async () => (await callApi(accountRoutes.getConsoleSession)).admin,
})

/** Also drops every cached response, which may belong to another workspace. */
export function replaceSession(queryClient: QueryClient, admin: Agent | null): void {
  queryClient.setQueryData(sessionQuery.queryKey, admin)
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== sessionQuery.queryKey[0],
  })
}

export async function signIn(queryClient: QueryClient, credentials: Credentials): Promise<void> {
  replaceSession(
    queryClient,
    await callApi(accountRoutes.createConsoleSession, { body: credentials }),
  )
}

export async function signOut(queryClient: QueryClient): Promise<void> {
  await callApi(accountRoutes.deleteConsoleSession)
  replaceSession(queryClient, null)
}
