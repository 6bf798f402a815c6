import { type ErrorBody, HTTP_STATUS_BY_ERROR_CODE } from "@jackfield/protocol/errors"
import type { ParsedRouteRequest, Route } from "@jackfield/protocol/route"
import type { ApisauceConfig } from "apisauce"

export type ReceivedRequest<R extends Route = Route> = ParsedRouteRequest<R> & {
  accessToken: string | undefined
}
export type InMemoryServer = ReturnType<typeof createInMemoryServer>

type Handler<R extends Route> = (request: ReceivedRequest<R>) => unknown

/** A `status` alone stands for a proxy's reply, which has no error body of ours. */
type Fault =
  "network" | "timeout" | { status: number } | (Partial<ErrorBody> & Pick<ErrorBody, "code">)

/** Throw this from a handler to fail its request. */
export class ServerFault extends Error {
  constructor(readonly fault: Fault) {
    super(JSON.stringify(fault))
  }
}

/** Answers the app's HTTP requests with canned data, checked against the protocol's schemas. */
export function createInMemoryServer() {
  const handlers = new Map<Route, Handler<never>>()
  const requestLog: { route: Route; request: unknown }[] = []
  let isReachable = true

  async function runHandler({ method, url = "", data, headers }: ApisauceConfig) {
    if (!isReachable) throw new ServerFault("network")
    const [path = "", search] = url.split("?")
    if (path === "/healthz") return {}

    for (const [route, handler] of handlers) {
      const match = new RegExp(`^${route.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(path)
      if (!match || route.method !== method) continue
      const request = {
        params: route.params?.parse({ ...match.groups }),
        query: route.query?.parse(Object.fromEntries(new URLSearchParams(search))),
        body: route.body ? route.body.parse(JSON.parse(data)) : data,
        accessToken: (headers?.Authorization as string | undefined)?.replace("Bearer ", ""),
      }
      requestLog.push({ route, request })
      const response = await handler(request as never)
      return route.response?.parse(response)
    }
    throw new ServerFault({ code: "not_found", message: `No handler for ${method} ${path}` })
  }

  async function handleRequest(config: ApisauceConfig) {
    try {
      return { status: 200, data: await runHandler(config), headers: {}, config }
    } catch (error) {
      const fault: Fault =
        error instanceof ServerFault ? error.fault : { code: "internal", message: String(error) }
      throw Object.assign(
        new Error("Request failed"),
        { isAxiosError: true, config },
        convertFault(fault),
      )
    }
  }

  const server = {
    /** An axios adapter. */
    handleRequest,
    /** Replaces any earlier handler of `route`. */
    handle<R extends Route>(route: R, handler: Handler<R>) {
      handlers.set(route, handler)
    },
    fail(route: Route, fault: Fault) {
      server.handle(route, () => Promise.reject(new ServerFault(fault)))
    },
    listRequests: <R extends Route>(route: R) =>
      requestLog
        .filter((entry) => entry.route === route)
        .map(({ request }) => request as ReceivedRequest<R>),
    setReachable(reachable: boolean) {
      isReachable = reachable
    },
  }
  return server
}

function convertFault(fault: Fault) {
  if (fault === "network") return { code: "ERR_NETWORK", message: "Network Error" }
  if (fault === "timeout") return { code: "ECONNABORTED" }
  if ("status" in fault) return { response: { status: fault.status, data: "<html>" } }
  const data = { error: { message: fault.code, ...fault } }
  return { response: { status: HTTP_STATUS_BY_ERROR_CODE[fault.code], data } }
}
