/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle derives each table's row type from the inferred builder types. */
import { sql } from "drizzle-orm"
import { type AnyPgColumn, foreignKey, pgPolicy, timestamp, uuid } from "drizzle-orm/pg-core"

export const TENANT_SETTING = "jackfield.tenant_id"
export const LOOKUP_SETTING = "jackfield.cross_tenant_lookup"

// A transaction-local setting reads as '' once its transaction has ended.
const currentTenantId = sql.raw(`nullif(current_setting('${TENANT_SETTING}', true), '')::uuid`)

export const createIdColumn = () => uuid().notNull().defaultRandom()

/** Defaults to the transaction's tenant, so inserts need not repeat it. */
export const createTenantIdColumn = () => uuid().notNull().default(currentTenantId)

/** Millisecond precision, so that a value survives the round trip through a `Date` in a cursor. */
export const createTimestampColumn = () => timestamp({ withTimezone: true, precision: 3 })

/**
 * The sub-select hides the tenant from the planner. Otherwise a statement prepared for a small
 * tenant keeps a plan that is slow for a large one.
 */
export const createTenantPolicy = (columnName = "tenant_id") =>
  pgPolicy("tenant_isolation", {
    using: sql`${sql.identifier(columnName)} = (select ${currentTenantId})`,
  })

/** Lets `crossTenantLookups.ts` read, but never write, a table. For small tables only. */
export const createLookupPolicy = () =>
  pgPolicy("cross_tenant_lookup", {
    for: "select",
    using: sql.raw(`current_setting('${LOOKUP_SETTING}', true) = 'on'`),
  })

/** Includes `tenant_id`, because foreign key checks ignore row-level security. */
export function createTenantForeignKey(
  name: string,
  columns: [tenantId: AnyPgColumn, foreignId: AnyPgColumn],
  target: { tenantId: AnyPgColumn; id: AnyPgColumn },
) {
  return foreignKey({ name, columns, foreignColumns: [target.tenantId, target.id] })
}
