import { doublePrecision, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core"

import { createTenantIdColumn, createTenantPolicy, createTimestampColumn } from "../columns"
import { tenants } from "./workspace"

/**
 * A cache of the sums of each finished day's call records. Rows may be deleted at any time. A day
 * is identified by its bounds, so a change of the tenant's time zone needs no invalidation.
 */
export const dailyCallSums = pgTable(
  "daily_call_sums",
  {
    tenantId: createTenantIdColumn().references(() => tenants.id),
    startsAt: createTimestampColumn().notNull(),
    endsAt: createTimestampColumn().notNull(),
    dimension: text({ enum: ["queue", "agent"] }).notNull(),
    /** The queue's or agent's id, or "" for the records that have none. */
    key: text().notNull(),
    answeredCount: integer().notNull(),
    missedCount: integer().notNull(),
    outboundCount: integer().notNull(),
    handledCount: integer().notNull(),
    scoredCount: integer().notNull(),
    totalWaitSec: doublePrecision(),
    totalHandlingSec: doublePrecision(),
    totalMos: doublePrecision(),
  },
  (table) => [
    primaryKey({
      name: "daily_call_sums_pk",
      columns: [table.tenantId, table.startsAt, table.endsAt, table.dimension, table.key],
    }),
    createTenantPolicy(),
  ],
)
