import { once } from "node:events"
import { readFile } from "node:fs/promises"
import http from "node:http"
import https from "node:https"
import { type AddressInfo, isIPv6 } from "node:net"

import { getRequestListener } from "@hono/node-server"
import type { Env, Hono } from "hono"

import type { Settings } from "../settings/settings"

export interface HttpListener {
  server: http.Server
  url: string
  close: () => Promise<void>
}

const REQUEST_DRAIN_TIMEOUT_MS = 2000
// Above the usual 60 s of a proxy, which answers 502 if it reuses a connection as we close it.
const KEEP_ALIVE_TIMEOUT_MS = 65_000

export async function startHttpListener(app: Hono<Env>, settings: Settings): Promise<HttpListener> {
  const { HTTP_HOST, HTTP_PORT, TLS_CERT_FILE, TLS_KEY_FILE } = settings
  const tlsOptions =
    TLS_CERT_FILE && TLS_KEY_FILE
      ? { cert: await readFile(TLS_CERT_FILE), key: await readFile(TLS_KEY_FILE) }
      : undefined
  const server = tlsOptions ? https.createServer(tlsOptions) : http.createServer()
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS
  const handleRequest = getRequestListener(app.fetch)
  server.on(
    "request",
    (request: http.IncomingMessage, response: http.ServerResponse) =>
      void handleRequest(request, response),
  )
  await once(server.listen(HTTP_PORT, HTTP_HOST), "listening")

  const { address, port } = server.address() as AddressInfo
  return {
    server,
    url: `${tlsOptions ? "https" : "http"}://${isIPv6(address) ? `[${address}]` : address}:${port}`,
    async close() {
      const drainTimer = setTimeout(() => server.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS)
      await once(server.close(), "close")
      clearTimeout(drainTimer)
    },
  }
}
