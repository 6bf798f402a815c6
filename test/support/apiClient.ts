import type { ErrorBody } from "@jackfield/protocol/errors"
import {
  buildRouteUrl,
  type Route,
  type RouteRequest,
  type RouteResponse,
  type RouteUrlParts,
} from "@jackfield/protocol/route"

/** Exposes the fields of the error body, for `rejects.toMatchObject({ code, reason })`. */
export function createApiError(errorBody: ErrorBody): Error & ErrorBody {
  return Object.assign(new Error(errorBody.message), errorBody)
}

export interface ApiClient {
  /** Resolves to the validated response, and rejects for any error status. */
  request: <R extends Route>(route: R, input?: RouteRequest<R>) => Promise<RouteResponse<R>>
  fetch: (path: string, init?: RequestInit) => Promise<Response>
}

export function createApiClient(serverUrl: string, accessToken?: string): ApiClient {
  function fetchWithToken(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = new Headers(init.headers)
    if (accessToken) headers.set("authorization", `Bearer ${accessToken}`)
    return fetch(serverUrl + path, { ...init, headers })
  }

  return {
    fetch: fetchWithToken,
    async request<R extends Route>(route: R, input?: RouteRequest<R>) {
      const { body, ...urlParts } = (input ?? {}) as RouteUrlParts & { body?: unknown }
      const response = await fetchWithToken(buildRouteUrl(route, urlParts), {
        method: route.method.toUpperCase(),
        headers: { "content-type": "application/json" },
        body: JSON.stringify(body),
      })
      return readResponse(route, response)
    },
  }
}

export async function readResponse<R extends Route>(
  route: R,
  response: Response,
): Promise<RouteResponse<R>> {
  if (!response.ok) throw createApiError(((await response.json()) as { error: ErrorBody }).error)
  return route.response?.parse(await response.json()) as RouteResponse<R>
}
