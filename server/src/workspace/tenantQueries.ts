import { eq, sql } from "drizzle-orm"

import { getOnlyRow, type Transaction } from "../db/database"
import { definePreparedQuery } from "../db/preparedQuery"
import { tenants } from "../db/schema/workspace"

export type TenantRow = typeof tenants.$inferSelect

const prepareTenantQuery = definePreparedQuery((tx) =>
  tx
    .select()
    .from(tenants)
    .where(eq(tenants.id, sql.placeholder("tenantId")))
    .prepare("get_tenant"),
)

export async function getTenant(tx: Transaction, tenantId: string): Promise<TenantRow> {
  return getOnlyRow(await prepareTenantQuery(tx).execute({ tenantId }))
}

/**
 * Serializes administrators' changes until `tx` ends, so that a rule that spans rows, such as
 * "at least one administrator", holds under concurrent requests. Foreign key checks are not blocked.
 */
export async function lockTenant(tx: Transaction, tenantId: string): Promise<TenantRow> {
  return getOnlyRow(
    await tx.select().from(tenants).where(eq(tenants.id, tenantId)).for("no key update"),
  )
}
