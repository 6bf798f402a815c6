import type { Env, Hono } from "hono"
import { bearerAuth } from "hono/bearer-auth"
import type { Registry } from "prom-client"

import type { Database } from "../db/database"
import { RequestError } from "../http/requestError"

interface OperationsOptions {
  database: Database
  metrics: Registry
  /** Without it, /metrics is not served. */
  metricsToken: string | undefined
  isAcceptingWork: () => boolean
}

export function registerOperationsRoutes(app: Hono<Env>, options: OperationsOptions): void {
  const { database, metrics, metricsToken, isAcceptingWork } = options

  app.get("/healthz", (http) => http.json({ status: "ok" }))

  app.get("/readyz", async (http) => {
    if (!isAcceptingWork())
      throw new RequestError("unavailable", "The node is starting or draining")
    await database.pool.query("select 1").catch(() => {
      throw new RequestError("unavailable", "The database is unreachable")
    })
    return http.json({ status: "ok" })
  })

  if (metricsToken !== undefined) {
    app.get("/metrics", bearerAuth({ token: metricsToken }), async (http) =>
      http.body(await metrics.metrics(), 200, { "content-type": metrics.contentType }),
    )
  }
}
