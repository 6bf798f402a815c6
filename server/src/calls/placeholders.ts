import { type SQL, sql } from "drizzle-orm"

/**
 * Placeholders that are wrapped in `sql`, so that `pg` encodes their values: Drizzle's encoders throw
 * when a placeholder is filled with null.
 */
export function createNullablePlaceholders<Name extends string>(
  ...names: Name[]
): Record<Name, SQL> {
  const entries = names.map((name) => [name, sql`${sql.placeholder(name)}`])
  return Object.fromEntries(entries) as Record<Name, SQL>
}
