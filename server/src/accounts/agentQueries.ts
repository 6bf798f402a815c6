import { and, eq, type SQL, sql } from "drizzle-orm"

import { getOnlyRow, type Transaction } from "../db/database"
import { createPlaceholders, definePreparedQuery } from "../db/preparedQuery"
import { agents, tenants } from "../db/schema/workspace"

export interface AgentKey {
  tenantId: string
  agentId: string
}

const AGENT_KEY_PLACEHOLDERS = createPlaceholders("tenantId", "agentId")

export function matchAgent({
  tenantId,
  agentId,
}: AgentKey | Record<keyof AgentKey, SQL>): SQL | undefined {
  return and(eq(agents.tenantId, tenantId), eq(agents.id, agentId))
}

const prepareAgentQuery = definePreparedQuery((tx) =>
  tx.select().from(agents).where(matchAgent(AGENT_KEY_PLACEHOLDERS)).prepare("get_agent"),
)

export async function getAgent(
  tx: Transaction,
  { tenantId, agentId }: AgentKey,
): Promise<typeof agents.$inferSelect> {
  return getOnlyRow(await prepareAgentQuery(tx).execute({ tenantId, agentId }))
}

const prepareRegionQuery = definePreparedQuery((tx) =>
  tx
    .select({ region: sql<string>`coalesce(${agents.defaultRegion}, ${tenants.defaultRegion})` })
    .from(agents)
    .innerJoin(tenants, eq(tenants.id, agents.tenantId))
    .where(matchAgent(AGENT_KEY_PLACEHOLDERS))
    .prepare("get_dialing_region"),
)

/** The region in which the agent's typed numbers are read: their own, or else the tenant's. */
export async function getDialingRegion(
  tx: Transaction,
  { tenantId, agentId }: AgentKey,
): Promise<string> {
  return getOnlyRow(await prepareRegionQuery(tx).execute({ tenantId, agentId })).region
}
