import { DEVICE_PLATFORMS, RING_TEST_FAILURES } from "@jackfield/protocol/devices"
import { PUSH_FAILURES, PUSH_REGISTRATION_KINDS } from "@jackfield/protocol/push"
import { index, integer, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core"

import {
  createIdColumn,
  createLookupPolicy,
  createTenantForeignKey,
  createTenantIdColumn,
  createTenantPolicy,
  createTimestampColumn,
} from "../columns"
import { sessions } from "./accounts"
import { agents } from "./workspace"

/** Deleted with its session, so no push follows sign-out. An iPhone has two: VoIP and alert. */
export const deviceRegistrations = pgTable(
  "device_registrations",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn(),
    agentId: uuid().notNull(),
    sessionId: uuid().notNull(),
    platform: text({ enum: DEVICE_PLATFORMS }).notNull(),
    model: text().notNull(),
    appVersion: text().notNull(),
    kind: text({ enum: PUSH_REGISTRATION_KINDS }).notNull(),
    pushToken: text().notNull(),
    /** The Web Push encryption keys. Empty for APNs. */
    publicKey: text().notNull().default(""),
    authSecret: text().notNull().default(""),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
    lastPushAt: createTimestampColumn(),
    /** Null when the push service accepted the last push. */
    lastPushFailure: text({ enum: PUSH_FAILURES }),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    unique("device_registrations_session_unique").on(table.tenantId, table.sessionId, table.kind),
    index("device_registrations_agent_idx").on(table.agentId),
    index("device_registrations_token_idx").on(table.pushToken),
    createTenantForeignKey(
      "device_registrations_agent_fk",
      [table.tenantId, table.agentId],
      agents,
    ),
    createTenantForeignKey(
      "device_registrations_session_fk",
      [table.tenantId, table.sessionId],
      sessions,
    ).onDelete("cascade"),
    createTenantPolicy(),
    createLookupPolicy(),
  ],
)

export const ringTests = pgTable(
  "ring_tests",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn(),
    sessionId: uuid().notNull(),
    scheduledAt: createTimestampColumn().notNull(),
    sentAt: createTimestampColumn(),
    timeToRingMs: integer(),
    failure: text({ enum: RING_TEST_FAILURES }),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    index("ring_tests_session_idx").on(table.tenantId, table.sessionId, table.scheduledAt),
    createTenantForeignKey(
      "ring_tests_session_fk",
      [table.tenantId, table.sessionId],
      sessions,
    ).onDelete("cascade"),
    createTenantPolicy(),
  ],
)
