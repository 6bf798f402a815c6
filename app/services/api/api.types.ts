import type { Route, RouteRequest, RouteResponse } from "@jackfield/protocol/route"

export interface RequestOptions {
  signal?: AbortSignal
  timeoutMs?: number
  /** The body of a route that declares `uploadContentType`. */
  upload?: string
}

export interface ApiClient<Options = RequestOptions> {
  /** Resolves to the validated response, or rejects with an `ApiError`. */
  request: <R extends Route>(
    route: R,
    input?: RouteRequest<R>,
    options?: Options,
  ) => Promise<RouteResponse<R>>
}

export type HttpClient = ApiClient<RequestOptions & { accessToken?: string }>

export interface AccessTokenSource {
  getAccessToken: () => string
  /** Resolves to a token newer than `rejectedToken`. Concurrent callers share one refresh. */
  refreshAccessToken: (rejectedToken: string) => Promise<string>
}

export interface RequestObserver {
  /** Called when a request starts. The returned function is called with its outcome. */
  trackRequest: (timeoutMs: number) => (outcome: RequestOutcome) => void
}

export type RequestOutcome = "answered" | "unanswered" | "cancelled"
