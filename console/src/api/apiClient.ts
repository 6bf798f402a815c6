import { type ErrorBody, errorResponseSchema } from "@jackfield/protocol/errors"
import {
  buildRouteUrl,
  type Route,
  type RouteRequest,
  type RouteResponse,
  type RouteUrlParts,
} from "@jackfield/protocol/route"

const UNREACHABLE_ERROR: ErrorBody = {
  code: "unavailable",
  message: "The server can't be reached. Check your connection and try again.",
}

const NOT_FOUND_ERROR: ErrorBody = {
  code: "not_found",
  message: "This no longer exists. Someone else may have removed it.",
}

export class ApiError extends Error {
  readonly body: ErrorBody

  constructor(body: ErrorBody) {
    super(body.message)
    this.body = body
  }
}

/** Calls a route with the session cookie. `file` is the body of an upload route. */
export async function callApi<R extends Route>(
  route: R,
  input?: RouteRequest<R> & { file?: Blob },
): Promise<RouteResponse<R>> {
  const { body, file, ...urlParts } = (input ?? {}) as RouteUrlParts & {
    body?: unknown
    file?: Blob
  }
  const response = await fetch(buildRouteUrl(route, urlParts), {
    method: route.method.toUpperCase(),
    headers: { "content-type": route.uploadContentType ?? "application/json" },
    body: file ? await readFile(file) : JSON.stringify(body),
  }).catch(() => {
    throw new ApiError(UNREACHABLE_ERROR)
  })

  if (!response.ok) {
    // A proxy's error page is not in the API's format.
    const errorResponse = errorResponseSchema.safeParse(await response.json().catch(() => null))
    const error = errorResponse.data?.error ?? UNREACHABLE_ERROR
    throw new ApiError(error.code === "not_found" ? NOT_FOUND_ERROR : error)
  }
  return route.response?.parse(await response.json()) as RouteResponse<R>
}

/** A file that changed on disk cannot be read, which `fetch` would report as a network error. */
function readFile(file: Blob): Promise<ArrayBuffer> {
  return file.arrayBuffer().catch(() => {
    throw new ApiError({
      code: "invalid_request",
      message: "The file has changed or moved since you chose it. Choose it again.",
    })
  })
}

export function hasErrorCode(error: unknown, code: ErrorBody["code"]): boolean {
  return error instanceof ApiError && error.body.code === code
}
