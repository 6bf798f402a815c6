import { desc, getTableColumns, type SQL, sql } from "drizzle-orm"
import type { PgColumn } from "drizzle-orm/pg-core"

import type { Transaction } from "../db/database"
import { callRecords } from "../db/schema/callRecords"
import { customers } from "../db/schema/customers"
import { agents, queues, tenantNumbers } from "../db/schema/workspace"

export type NamedCallRecordRow = typeof callRecords.$inferSelect & {
  customerName: string | null
  agentName: string | null
  queueName: string | null
  numberLabel: string
}

/** Lists call records, newest first, with the names of what they refer to. */
export function listNamedCallRecords(
  tx: Transaction,
  condition: SQL | undefined,
  limit: number,
): Promise<NamedCallRecordRow[]> {
  return tx
    .select({
      ...getTableColumns(callRecords),
      customerName: selectName(customers.name, "customer_id"),
      agentName: selectName(agents.displayName, "agent_id"),
      queueName: selectName(queues.name, "queue_id"),
      numberLabel: selectName(tenantNumbers.label, "number_id"),
    })
    .from(callRecords)
    .where(condition)
    .orderBy(desc(callRecords.startedAt), desc(callRecords.id))
    .limit(limit)
}

/** A subquery rather than a join, so that it runs only for the rows within the limit. */
function selectName(nameColumn: PgColumn, foreignKeyName: string): SQL<string> {
  return sql`(select ${nameColumn} from ${nameColumn.table}
    where tenant_id = ${callRecords}.tenant_id and id = ${callRecords}.${sql.identifier(foreignKeyName)})`
}
