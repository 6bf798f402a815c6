import { diagnosticRoutes } from "@jackfield/protocol/diagnostics"

import type { ServerContext } from "../serverContext.types"
import { listRecentCallEvents, summarizeCallQuality } from "./agentCallHistory"
import { registerBundleExpiryJob } from "./bundleExpiry"
import { registerBundleRoutes } from "./bundleRoutes"

export function registerDiagnostics(context: ServerContext): void {
  context.router.addRoute(diagnosticRoutes.getCallQuality, ({ tx, principal }) =>
    summarizeCallQuality(tx, principal.agentId),
  )
  context.router.addRoute(diagnosticRoutes.listCallEvents, async ({ tx, principal }) => ({
    items: await listRecentCallEvents(tx, principal.agentId),
  }))
  registerBundleRoutes(context)
  registerBundleExpiryJob(context)
}
