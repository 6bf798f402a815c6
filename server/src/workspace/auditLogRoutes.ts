import { auditLogRoutes } from "@jackfield/protocol/admin/auditLog"
import { and, desc, eq, getTableColumns } from "drizzle-orm"

import { auditEntries } from "../db/schema/audit"
import { agents } from "../db/schema/workspace"
import { buildPage, matchOlderRows } from "../http/pagination"
import type { ServerContext } from "../serverContext.types"

export function registerAuditLogRoutes({ router }: ServerContext): void {
  router.addRoute(auditLogRoutes.listEntries, async ({ tx, query }) => {
    const entries = await tx
      .select({ ...getTableColumns(auditEntries), actorName: agents.displayName })
      .from(auditEntries)
      .innerJoin(
        agents,
        and(eq(agents.tenantId, auditEntries.tenantId), eq(agents.id, auditEntries.actorAgentId)),
      )
      .where(matchOlderRows(query.cursor, auditEntries.at, auditEntries.id))
      .orderBy(desc(auditEntries.at), desc(auditEntries.id))
      .limit(query.limit + 1)
    return buildPage(entries, query.limit, (entry) => [entry.at, entry.id])
  })
}
