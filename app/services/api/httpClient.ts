import {
  buildRouteUrl,
  type Route,
  type RouteResponse,
  type RouteUrlParts,
} from "@jackfield/protocol/route"
import { type ApiResponse, create } from "apisauce"

import type { HttpClient, RequestObserver, RequestOutcome } from "./api.types"
import { ApiError, classifyResponse } from "./apiFailure"

const DEFAULT_TIMEOUT_MS = 15_000
const GATEWAY_ERROR_STATUSES = [502, 503, 504]

export function createHttpClient(serverUrl: string, observer: RequestObserver): HttpClient {
  const http = create({ baseURL: serverUrl })

  return {
    async request(route, input, options = {}) {
      const { accessToken, signal, upload, timeoutMs = DEFAULT_TIMEOUT_MS } = options
      const { body, ...urlParts } = (input ?? {}) as RouteUrlParts & { body?: unknown }

      const reportOutcome = observer.trackRequest(timeoutMs)
      const response = await http.any({
        method: route.method,
        url: buildRouteUrl(route, urlParts),
        data: upload ?? body,
        headers: {
          "Content-Type": route.uploadContentType ?? "application/json",
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        },
        timeout: timeoutMs,
        signal,
      })
      reportOutcome(getOutcome(response))

      if (!response.ok) throw new ApiError(classifyResponse(response))
      return parseResponse(route, response.data)
    },
  }
}

function getOutcome({ problem, status }: ApiResponse<unknown>): RequestOutcome {
  if (problem === "CANCEL_ERROR") return "cancelled"
  return !status || GATEWAY_ERROR_STATUSES.includes(status) ? "unanswered" : "answered"
}

function parseResponse<R extends Route>(route: R, data: unknown): RouteResponse<R> {
  const parsed = route.response?.safeParse(data)
  if (parsed?.error) throw new ApiError({ kind: "bad_response" })
  return parsed?.data as RouteResponse<R>
}
