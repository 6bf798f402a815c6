import type { ErrorBody } from "@jackfield/protocol/errors"
import {
  buildRouteUrl,
  type Route,
  type RouteResponse,
  type RouteUrlParts,
} from "@jackfield/protocol/route"

import { type ApiClient, createApiError } from "./apiClient"
import { test as serverTest } from "./serverTest"
import { signInAgent, type TestAgent } from "./testTenant"

/** The server test's fixtures, with the tenant's administrator and a client signed in as them. */
export const test = serverTest.extend<{ admin: TestAgent; api: ApiClient }>({
  admin: async ({ tenant }, provide) =>
    provide(await tenant.createAgent({ role: "admin", displayName: "Robin Hale" })),
  api: async ({ server, admin }, provide) => provide((await signInAgent(server.url, admin)).api),
})

export async function uploadFile<R extends Route>(
  api: ApiClient,
  route: R,
  urlParts: RouteUrlParts,
  file: Uint8Array,
): Promise<RouteResponse<R>> {
  const method = route.method.toUpperCase()
  const response = await api.fetch(buildRouteUrl(route, urlParts), { method, body: file })
  const body = await response.json()
  if (!response.ok) throw createApiError((body as { error: ErrorBody }).error)
  return body as RouteResponse<R>
}
