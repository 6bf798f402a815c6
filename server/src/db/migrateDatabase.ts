import { drizzle } from "drizzle-orm/node-postgres"
import { migrate } from "drizzle-orm/node-postgres/migrator"
import type pg from "pg"
import type { Logger } from "pino"

import { migrateJobTables } from "../jobs/jobWorkers"
import { MIGRATIONS_DIRECTORY } from "../paths"
import { openPool, RESTRICTED_ROLE } from "./database"

/** Applies pending migrations. Nodes that start together are serialised by an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  // Unlike a request's, these statements have no timeout.
  const pool = openPool(databaseUrl, {}, logger)
  const client = await pool.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${cause.message || cause.code}`,
      { cause },
    )
  })
  try {
    await assertDatabaseOwner(client)
    await client.query("select pg_advisory_lock(hashtext('jackfield.migrations'))")
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY })
    await migrateJobTables(pool, logger)
  } finally {
    // Closing the connection releases the lock.
    client.release(true)
    await pool.end()
  }
}

async function assertDatabaseOwner(client: pg.PoolClient): Promise<void> {
  const { rowCount } = await client.query("select where pg_has_role($1, 'member')", [
    RESTRICTED_ROLE,
  ])
  if (rowCount === 0)
    throw new Error(
      "The user in DATABASE_URL must own its database: run ALTER DATABASE ... OWNER TO",
    )
}
