import { type SQL, sql } from "drizzle-orm"

import type { Transaction } from "./database"

/**
 * For a hot query: builds its SQL once for each connection. `prepareQuery` ends in Drizzle's
 * `.prepare(name)`, which also lets PostgreSQL reuse the plan.
 */
export function definePreparedQuery<Query>(
  prepareQuery: (tx: Transaction) => Query,
): (tx: Transaction) => Query {
  const queryByTransaction = new WeakMap<Transaction, Query>()
  return (tx) => {
    const query = queryByTransaction.get(tx) ?? prepareQuery(tx)
    queryByTransaction.set(tx, query)
    return query
  }
}

/** Each is wrapped in `sql` so that `pg` encodes its value: Drizzle's encoders throw on null. */
export function createPlaceholders<Name extends string>(...names: Name[]): Record<Name, SQL> {
  const entries = names.map((name) => [name, sql`${sql.placeholder(name)}`])
  return Object.fromEntries(entries) as Record<Name, SQL>
}
