import { OpenAPIHono } from "@hono/zod-openapi"
import { type ErrorBody, HTTP_STATUS_BY_ERROR_CODE } from "@jackfield/protocol/errors"
import type { Context, MiddlewareHandler } from "hono"
import { cors } from "hono/cors"
import { HTTPException } from "hono/http-exception"
import { routePath } from "hono/route"
import type { Logger } from "pino"
import { Histogram, type Registry } from "prom-client"

import packageJson from "../../package.json" with { type: "json" }
import { BEARER_SCHEME } from "./openApi"
import { convertToErrorBody } from "./requestError"

export function createHttpApp(
  corsOrigins: string[],
  metrics: Registry,
  logger: Logger,
): OpenAPIHono {
  const app = new OpenAPIHono()

  app.use("/api/*", createRequestObserver(metrics, logger))
  app.use("/api/*", (http, next) => {
    http.header("cache-control", "no-store")
    http.header("x-content-type-options", "nosniff")
    return next()
  })
  if (corsOrigins.length > 0) app.use(cors({ origin: corsOrigins, maxAge: 3600 }))

  app.openAPIRegistry.registerComponent("securitySchemes", BEARER_SCHEME, {
    type: "http",
    scheme: "bearer",
  })
  app.doc31("/api/openapi.json", {
    openapi: "3.1.0",
    info: { title: "Jackfield", version: packageJson.version },
  })

  app.notFound((http) =>
    sendError(http, {
      code: "not_found",
      message: `No route for ${http.req.method} ${http.req.path}`,
    }),
  )
  app.onError((error, http) => {
    if (error instanceof HTTPException) return error.getResponse()
    return sendError(http, convertToErrorBody(error, logger))
  })
  return app
}

function sendError(http: Context, error: ErrorBody): Response {
  if (error.code === "rate_limited")
    http.header("retry-after", String(error.details?.retryAfterSec ?? 1))
  return http.json({ error }, HTTP_STATUS_BY_ERROR_CODE[error.code])
}

/** Records the route pattern, not the URL, which can hold a search term or a signed link. */
function createRequestObserver(metrics: Registry, logger: Logger): MiddlewareHandler {
  const requestDuration = new Histogram({
    name: "jackfield_http_request_duration_seconds",
    help: "API response time",
    labelNames: ["method", "route", "status"],
    registers: [metrics],
  })
  return async (http, next) => {
    const stopTimer = requestDuration.startTimer()
    await next()
    const labels = { method: http.req.method, route: routePath(http), status: http.res.status }
    logger.debug({ ...labels, durationSec: stopTimer(labels) }, "Request completed")
  }
}
