import { and, eq, type SQL, sql } from "drizzle-orm"

import { getOnlyRow, type Transaction } from "../db/database"
import { agents, tenants } from "../db/schema/workspace"

export interface AgentKey {
  tenantId: string
  agentId: string
}

export function matchAgent({ tenantId, agentId }: AgentKey): SQL | undefined {
  return and(eq(agents.tenantId, tenantId), eq(agents.id, agentId))
}

export async function getAgent(
  tx: Transaction,
  agentKey: AgentKey,
): Promise<typeof agents.$inferSelect> {
  return getOnlyRow(await tx.select().from(agents).where(matchAgent(agentKey)))
}

/** The region in which the agent's typed numbers are read: their own, or else the tenant's. */
export async function getDialingRegion(tx: Transaction, agentKey: AgentKey): Promise<string> {
  const rows = await tx
    .select({ region: sql<string>`coalesce(${agents.defaultRegion}, ${tenants.defaultRegion})` })
    .from(agents)
    .innerJoin(tenants, eq(tenants.id, agents.tenantId))
    .where(matchAgent(agentKey))
  return getOnlyRow(rows).region
}
