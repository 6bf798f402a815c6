import { workspaceRoutes } from "@jackfield/protocol/workspace"
import { eq } from "drizzle-orm"

import { cannedResponses } from "../db/schema/workspace"
import type { ServerContext } from "../serverContext.types"
import { listScripts } from "./scriptQueries"
import { getTenant } from "./tenantQueries"
import { listUsableNumbers } from "./usableNumbers"

export function registerWorkspaceRoutes({ router, files }: ServerContext): void {
  router.addRoute(workspaceRoutes.getWorkspace, async ({ tx, principal }) => ({
    tenant: await getTenant(tx, principal.tenantId),
    numbers: await listUsableNumbers(tx, principal),
  }))

  router.addRoute(workspaceRoutes.listScripts, async ({ tx }) => ({
    items: await listScripts(tx, files, eq(cannedResponses.active, true)),
  }))
}
