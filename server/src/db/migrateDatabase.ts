import { drizzle } from "drizzle-orm/node-postgres"
import { migrate } from "drizzle-orm/node-postgres/migrator"

import type { Database } from "./database"

/** Applies pending migrations. Nodes that start together are serialised by an advisory lock. */
export async function migrateDatabase(
  database: Database,
  migrationsDirectory: string,
  migrateJobTables: () => Promise<void>,
): Promise<void> {
  const client = await database.pool.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${cause.message || cause.code}`,
      { cause },
    )
  })
  try {
    await client.query("select pg_advisory_lock(hashtext('jackfield.migrations'))")
    await migrate(drizzle({ client }), { migrationsFolder: migrationsDirectory })
    await migrateJobTables()
  } finally {
    // Closing the connection releases the lock.
    client.release(true)
  }
}
