import { type SQL, sql } from "drizzle-orm"

/**
 * Placeholders for a prepared insert, each named after its column. They are wrapped in `sql` so that
 * `pg` encodes the values: Drizzle's encoders throw when a placeholder is filled with null.
 */
export function createPlaceholders<const Name extends string>(names: Name[]): Record<Name, SQL> {
  const entries = names.map((name) => [name, sql`${sql.placeholder(name)}`])
  return Object.fromEntries(entries) as Record<Name, SQL>
}
