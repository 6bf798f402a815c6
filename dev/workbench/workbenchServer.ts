import { once } from "node:events"
import type { Server } from "node:http"
import type { AddressInfo } from "node:net"
import { fileURLToPath } from "node:url"

import { serve } from "@hono/node-server"
import { serveStatic } from "@hono/node-server/serve-static"
import { Hono } from "hono"
import { csrf } from "hono/csrf"
import { build } from "vite"

import logins from "../logins.json" with { type: "json" }
import { DEV_HOST } from "../ports"
import { listSampleNumbers, SAMPLE_TENANTS } from "../seed/sampleTenants"
import { createCustomerSimulator, type SimulatedPeers } from "./customerSimulator"
import type { CustomerCommand, WorkbenchConfig } from "./workbench.types"

interface WorkbenchOptions {
  port: number
  /** Where the page is built. */
  pageDirectory: string
  phoneUrl: string
  consoleUrl: string
  peers: SimulatedPeers
}

export async function startWorkbench({
  port,
  pageDirectory,
  phoneUrl,
  consoleUrl,
  peers,
}: WorkbenchOptions): Promise<{ url: string; stop: () => void }> {
  await build({
    root: fileURLToPath(new URL("page", import.meta.url)),
    logLevel: "error",
    build: { outDir: pageDirectory, emptyOutDir: true },
  })

  const simulator = createCustomerSimulator(peers)
  const config: WorkbenchConfig = {
    phoneUrl,
    consoleUrl,
    logins,
    tenantNumbers: SAMPLE_TENANTS.flatMap(listSampleNumbers),
    customerNumbers: SAMPLE_TENANTS.flatMap((tenant) => tenant.customers).map(
      ({ name, phones }) => ({ e164: phones[0], label: name }),
    ),
  }

  const app = new Hono()
    .use(csrf())
    .get("/config", (http) => http.json(config))
    .get("/activity", (http) => http.json(simulator.getActivity()))
    .post("/commands", async (http) =>
      http.json(await simulator.runCommand(await http.req.json<CustomerCommand>())),
    )
    .use(serveStatic({ root: pageDirectory }))
    .onError((error, http) => http.text(error.message, 400))

  const server = serve({ fetch: app.fetch, hostname: DEV_HOST, port }) as Server
  await once(server, "listening")
  return {
    url: `http://${DEV_HOST}:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  }
}
