import { DrizzleQueryError } from "drizzle-orm"
import pg from "pg"

/** No connection was available, or it was lost. If lost during COMMIT, the commit may have succeeded. */
export class DatabaseUnavailableError extends Error {
  constructor(thrownValue: unknown) {
    const cause = unwrapQueryError(thrownValue)
    super(`The database is unavailable: ${String(cause)}`, { cause })
  }
}

/** Removes Drizzle's wrapper, whose message includes the query's parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error
}

export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = unwrapQueryError(error)
  return cause instanceof pg.DatabaseError ? cause : undefined
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return getDatabaseError(error)?.constraint === constraintName
}
