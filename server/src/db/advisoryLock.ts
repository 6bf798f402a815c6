import { sql } from "drizzle-orm"

import type { Transaction } from "./database"

/** Transactions that take the same `lockName` run one at a time, on any node, until each ends. */
export async function acquireAdvisoryLock(tx: Transaction, lockName: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`)
}
