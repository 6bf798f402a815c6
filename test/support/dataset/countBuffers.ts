import { randomUUID } from "node:crypto"

import pg from "pg"
import { vi } from "vitest"

import { TENANT_SETTING } from "../../../server/src/db/columns"
import { type Database, runAsTenant, type Transaction } from "../../../server/src/db/database"

/** PostgreSQL may keep one generic plan for a prepared statement after five executions. */
const WARM_UP_COUNT = 6
const EXPLAIN = "explain (analyze, buffers, format json)"

/**
 * Returns the buffers that the queries of `runQueries` read as `tenantId`. Tenants share
 * connections, so the cached plans are first made for the worst case: a tenant with no rows.
 */
export function countBuffers(
  database: Database,
  tenantId: string,
  runQueries: (tx: Transaction) => Promise<unknown>,
) {
  return runAsTenant(database, randomUUID(), async (tx) => {
    const client = (tx as Transaction & { $client: pg.PoolClient }).$client
    for (let count = 0; count < WARM_UP_COUNT; count++) await runQueries(tx)
    await client.query("select set_config($1, $2, true)", [TENANT_SETTING, tenantId])

    const querySpy = vi.spyOn(client, "query")
    await runQueries(tx)
    const statements = [...querySpy.mock.calls] as unknown as [pg.QueryConfig, unknown[]][]
    querySpy.mockRestore()

    let bufferCount = 0
    for (const [{ name, text }, values] of statements) {
      if (!text.startsWith("select")) continue
      const { rows } = name
        ? await client.query(`${EXPLAIN} execute ${name} (${values.map(formatLiteral)})`)
        : await client.query(`${EXPLAIN} ${text}`, values)
      const [{ Plan: plan }] = rows[0]["QUERY PLAN"]
      bufferCount += plan["Shared Hit Blocks"] + plan["Shared Read Blocks"]
    }
    return bufferCount
  })
}

function formatLiteral(value: unknown): string {
  return pg.escapeLiteral(value instanceof Date ? value.toISOString() : String(value))
}
