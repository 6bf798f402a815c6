import type { z } from "zod"

/** `agent` routes accept any signed-in account, administrators included. */
export type RouteAccess = "public" | "agent" | "admin"

export interface Route {
  method: "get" | "post" | "put" | "patch" | "delete"
  /** Path parameters are written as `:name` and described by `params`. */
  path: string
  summary: string
  access: RouteAccess
  params?: z.ZodObject
  query?: z.ZodObject
  body?: z.ZodType
  /** Set instead of `body` when the request body is a file. */
  uploadContentType?: string
  /** Overrides the server's default request body limit. */
  maxBodyBytes?: number
  /** Omitted when the route answers 204 or sends a file. */
  response?: z.ZodType
  /** Set instead of `response` when the response body is a file. */
  downloadContentType?: string
  /** Defaults to 200. */
  status?: 201 | 202
}

type RequestPart = "params" | "query" | "body"

/** What a client passes to call `R`. */
export type RouteRequest<R extends Route> = {
  -readonly [Part in keyof R & RequestPart]: z.input<R[Part]>
}

/** What the server's handler for `R` receives after validation. */
export type ParsedRouteRequest<R extends Route> = {
  [Part in keyof R & RequestPart]: z.output<R[Part]>
}

export type RouteResponse<R extends Route> = R extends { response: infer Schema }
  ? z.output<Schema>
  : undefined

export function defineRoute<const R extends Route>(route: R): R {
  return route
}

export interface RouteUrlParts {
  params?: Record<string, string | number>
  query?: Record<string, string | number | boolean | null | undefined>
}

/** Returns the path and query string of a request, with every value percent-encoded. */
export function buildRouteUrl(route: Route, { params = {}, query = {} }: RouteUrlParts): string {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ""),
  )
  const queryPairs = Object.entries(query).flatMap(([name, value]) =>
    value === null || value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  )
  return queryPairs.length === 0 ? path : `${path}?${queryPairs.join("&")}`
}
