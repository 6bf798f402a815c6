import { type ErrorBody, type ErrorCode, errorResponseSchema } from "@jackfield/protocol/errors"
import type { ApiErrorResponse } from "apisauce"

export type ApiFailure =
  /** The server gave no verdict, so the request may or may not have taken effect. */
  | { kind: "network" | "timeout" | "bad_response" }
  /** A 5xx status. It has no `error` when a proxy sent it. */
  | { kind: "server"; error?: ErrorBody }
  /** The server refused the request. `rejected` covers invalid input and conflicts. */
  | {
      kind: "unauthorized" | "forbidden" | "not_found" | "rate_limited" | "rejected"
      error: ErrorBody
    }

/** Thrown by HTTP requests and socket commands alike. */
export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`Request failed: ${failure.kind}`)
    this.name = "ApiError"
  }
}

const FAILURE_KIND_BY_ERROR_CODE = {
  invalid_request: "rejected",
  conflict: "rejected",
  payload_too_large: "rejected",
  unauthorized: "unauthorized",
  forbidden: "forbidden",
  not_found: "not_found",
  rate_limited: "rate_limited",
  internal: "server",
  unavailable: "server",
} as const satisfies Record<ErrorCode, ApiFailure["kind"]>

export function classifyErrorBody(error: ErrorBody): ApiFailure {
  return { kind: FAILURE_KIND_BY_ERROR_CODE[error.code], error }
}

export function classifyResponse({ problem, data }: ApiErrorResponse<unknown>): ApiFailure {
  // Only our own error body counts as a refusal. A bare 401 or 404 comes from a proxy or a
  // captive portal, and must not sign the agent out or drop a queued note.
  const parsedBody = errorResponseSchema.safeParse(data)
  if (parsedBody.success) return classifyErrorBody(parsedBody.data.error)
  if (problem === "TIMEOUT_ERROR") return { kind: "timeout" }
  return { kind: problem === "SERVER_ERROR" ? "server" : "network" }
}

/** The server's error body, if `error` carries one. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  return error instanceof ApiError && "error" in error.failure ? error.failure.error : undefined
}

/** True when repeating the same request later may succeed. */
export function isTransientError(error: unknown): boolean {
  const transientKinds = ["network", "timeout", "server", "bad_response", "rate_limited"]
  return error instanceof ApiError && transientKinds.includes(error.failure.kind)
}
