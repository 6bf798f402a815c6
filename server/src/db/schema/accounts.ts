import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"

import {
  createIdColumn,
  createLookupPolicy,
  createTenantForeignKey,
  createTenantIdColumn,
  createTenantPolicy,
  createTimestampColumn,
} from "../columns"
import { agents } from "./workspace"

/** A sign-in on one device. Ending a session deletes its row. */
export const sessions = pgTable(
  "sessions",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn(),
    agentId: uuid().notNull(),
    /** Null for a console session, which cannot be refreshed. */
    refreshTokenHash: text().unique("sessions_refresh_token_unique"),
    /** Still accepted, so that a refresh whose response was lost can be repeated. */
    previousRefreshTokenHash: text().unique("sessions_previous_refresh_token_unique"),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    index("sessions_agent_idx").on(table.agentId),
    createTenantForeignKey("sessions_agent_fk", [table.tenantId, table.agentId], agents),
    createTenantPolicy(),
    createLookupPolicy(),
  ],
)

/** The one outstanding invitation or password reset code of an agent. */
export const accountCodes = pgTable(
  "account_codes",
  {
    tenantId: createTenantIdColumn(),
    agentId: uuid().notNull(),
    codeHash: text().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.agentId] }),
    createTenantForeignKey("account_codes_agent_fk", [table.tenantId, table.agentId], agents),
    createTenantPolicy(),
  ],
)
