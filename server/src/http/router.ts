import type { OpenAPIHono } from "@hono/zod-openapi"
import type { ParsedRouteRequest, Route } from "@jackfield/protocol/route"
import type { Context, Env } from "hono"
import { z } from "zod"

import type { Transaction } from "../db/database"
import type { Authenticator, Principal } from "./authenticator.types"
import { createBodyLimit } from "./bodyLimit"
import { describeRoute } from "./openApi"
import { parseInput, parseJsonInput, RequestError } from "./requestError"

type HttpContext = Context<Env, string>
type PublicRoute = Route & { access: "public" }
type ProtectedRoute = Route & { access: "agent" | "admin" }

type HandlerResult<R extends Route> = R extends { response: infer Schema }
  ? z.input<Schema> | Response
  : R extends { downloadContentType: string }
    ? Response
    : void

type Handler<R extends Route, Extras = unknown> = (
  request: ParsedRouteRequest<R> & { http: HttpContext } & Extras,
) => Promise<HandlerResult<R>> | HandlerResult<R>

/** Binds `protocol/` routes to handlers. Input is validated, and output is cut to its schema. */
export interface Router {
  /** The handler runs in `tx`, the tenant's transaction. It must not open a second one. */
  addRoute: <R extends ProtectedRoute>(
    route: R,
    handler: Handler<R, { principal: Principal; tx: Transaction }>,
  ) => void
  /** For slow work such as uploads. No database connection is held while the handler runs. */
  addNonTransactionalRoute: <R extends ProtectedRoute>(
    route: R,
    handler: Handler<R, { principal: Principal }>,
  ) => void
  addPublicRoute: <R extends PublicRoute>(route: R, handler: Handler<R>) => void
}

const compiledSchemas = new Map<z.ZodType, z.ZodType>()

export function createRouter(app: OpenAPIHono, authenticator: Authenticator): Router {
  function registerRoute(
    route: Route,
    respond: (http: HttpContext, bodyBytes: ArrayBuffer) => Promise<Response>,
  ): void {
    app.openAPIRegistry.registerPath(describeRoute(route))
    // The limit buffers a chunked body, and only an authorised client may have a file buffered.
    if (route.uploadContentType) {
      app.on(route.method, route.path, async (http, next) => {
        await runAuthorized(route, http, () => null)
        await next()
      })
    }
    app.on(route.method, route.path, createBodyLimit(route.maxBodyBytes))
    // The body is read first, so that a slow client never holds a database connection.
    app.on(route.method, route.path, async (http) =>
      respond(http, route.body ? await http.req.arrayBuffer() : new ArrayBuffer(0)),
    )
  }

  function runAuthorized<Result>(
    route: Route,
    http: HttpContext,
    work: (principal: Principal, tx: Transaction) => Promise<Result> | Result,
  ): Promise<Result> {
    return authenticator.runAuthenticated(authenticator.readAccessToken(http), (principal, tx) => {
      if (route.access === "admin" && principal.role !== "admin") {
        throw new RequestError("forbidden", `${route.path} requires the admin role`)
      }
      return work(principal, tx)
    })
  }

  return {
    addRoute(route, handler) {
      registerRoute(route, (http, bodyBytes) =>
        runAuthorized(route, http, async (principal, tx) => {
          const request = parseRequest(route, http, bodyBytes)
          return buildResponse(route, http, await handler({ ...request, principal, tx }))
        }),
      )
    },
    addNonTransactionalRoute(route, handler) {
      registerRoute(route, async (http, bodyBytes) => {
        const principal = await runAuthorized(route, http, (authorized) => authorized)
        const request = parseRequest(route, http, bodyBytes)
        return buildResponse(route, http, await handler({ ...request, principal }))
      })
    },
    addPublicRoute(route, handler) {
      registerRoute(route, async (http, bodyBytes) =>
        buildResponse(route, http, await handler(parseRequest(route, http, bodyBytes))),
      )
    },
  }
}

function parseRequest<R extends Route>(
  route: R,
  http: HttpContext,
  bodyBytes: ArrayBuffer,
): ParsedRouteRequest<R> & { http: HttpContext } {
  if (http.req.url.includes("%00")) {
    throw new RequestError("invalid_request", "The URL must not contain the NUL character (%00)")
  }
  const request: Record<string, unknown> = {
    params: route.params && parseInput(route.params, http.req.param(), "path"),
    query: route.query && parseInput(route.query, http.req.query(), "query"),
    body: route.body && parseInput(route.body, parseJsonInput(bodyBytes, "body"), "body"),
  }
  return { ...(request as ParsedRouteRequest<R>), http }
}

function buildResponse(route: Route, http: HttpContext, result: unknown): Response {
  if (result instanceof Response) return result
  if (!route.response) return http.body(null, 204)
  // Parsing drops the keys that the schema lacks, so a handler cannot leak a column.
  return http.json(getCompiledSchema(route.response).parse(result), route.status ?? 200)
}

function getCompiledSchema(schema: z.ZodType): z.ZodType {
  const compiledSchema = compiledSchemas.get(schema) ?? z.compile(schema)
  compiledSchemas.set(schema, compiledSchema)
  return compiledSchema
}
