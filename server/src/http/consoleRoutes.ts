import { serveStatic } from "@hono/node-server/serve-static"
import type { Env, Hono } from "hono"
import { secureHeaders } from "hono/secure-headers"

const CONSOLE_PATH = "/console"

/** Serves the built console. Every path but an asset's gets the page, which routes in the browser. */
export function registerConsoleRoutes(app: Hono<Env>, consoleDirectory: string): void {
  app.get("/", (http) => http.redirect(`${CONSOLE_PATH}/`))
  app.use(
    `${CONSOLE_PATH}/*`,
    secureHeaders({
      contentSecurityPolicy: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:"],
        fontSrc: ["'self'", "data:"],
        frameAncestors: ["'none'"],
      },
    }),
  )
  app.get(
    `${CONSOLE_PATH}/assets/*`,
    serveStatic({
      root: consoleDirectory,
      rewriteRequestPath: (path) => path.slice(CONSOLE_PATH.length),
    }),
    (http) => http.notFound(),
  )
  app.get(
    `${CONSOLE_PATH}/*`,
    (http, next) => {
      http.header("cache-control", "no-cache")
      return next()
    },
    serveStatic({ root: consoleDirectory, path: "index.html" }),
  )
}
