import { sql } from "drizzle-orm"

import type { Transaction } from "./database"
import { definePreparedQuery } from "./preparedQuery"

const prepareLockQuery = definePreparedQuery((tx) =>
  tx
    .select({})
    .from(sql`pg_advisory_xact_lock(hashtextextended(${sql.placeholder("lockName")}, 0))`)
    .prepare("acquire_advisory_lock"),
)

/** Transactions that take the same `lockName` run one at a time, on any node, until each ends. */
export async function acquireAdvisoryLock(tx: Transaction, lockName: string): Promise<void> {
  await prepareLockQuery(tx).execute({ lockName })
}
