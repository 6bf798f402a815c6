import { AGENT_ROLES, AGENT_STATUSES, AVAILABILITIES } from "@jackfield/protocol/accounts"
import { DEFAULT_MAX_WAIT_SEC } from "@jackfield/protocol/admin/queues"
import type { OpeningHours } from "@jackfield/protocol/openingHours"
import { NUMBER_BINDINGS } from "@jackfield/protocol/workspace"
import { sql } from "drizzle-orm"
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  type PgTableExtraConfigValue,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core"

import {
  createIdColumn,
  createLookupPolicy,
  createTenantForeignKey,
  createTenantIdColumn,
  createTenantPolicy,
  createTimestampColumn,
} from "../columns"

export const tenants = pgTable(
  "tenants",
  {
    id: createTenantIdColumn().primaryKey(),
    name: text().notNull(),
    defaultRegion: text().notNull(),
    timeZone: text().notNull().default("UTC"),
    phoneCodec: text({ enum: ["opus", "g711"] })
      .notNull()
      .default("opus"),
    allowPremiumRate: boolean().notNull().default(false),
    /** Empty allows every country. */
    allowedCountries: text().array().notNull().default([]),
    maxConcurrentCalls: integer(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  () => [createTenantPolicy("id"), createLookupPolicy()],
)

export const agents = pgTable(
  "agents",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn().references(() => tenants.id),
    /** Trimmed and lower-case. */
    email: text().notNull().unique(),
    displayName: text().notNull(),
    role: text({ enum: AGENT_ROLES }).notNull().default("agent"),
    status: text({ enum: AGENT_STATUSES }).notNull().default("active"),
    availability: text({ enum: AVAILABILITIES }).notNull().default("available"),
    /** Null until the invitation is accepted. */
    passwordHash: text(),
    defaultRegion: text(),
    defaultNumberId: uuid(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table): PgTableExtraConfigValue[] => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    createTenantForeignKey(
      "agents_default_number_fk",
      [table.tenantId, table.defaultNumberId],
      tenantNumbers,
    ),
    createTenantPolicy(),
    createLookupPolicy(),
  ],
)

export const queues = pgTable(
  "queues",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn().references(() => tenants.id),
    name: text().notNull(),
    maxWaitSec: integer().notNull().default(DEFAULT_MAX_WAIT_SEC),
    /** A removed queue keeps its row and its members, so that its calls stay in their inboxes. */
    removedAt: createTimestampColumn(),
  },
  (table) => [primaryKey({ columns: [table.tenantId, table.id] }), createTenantPolicy()],
)

export const queueMembers = pgTable(
  "queue_members",
  { tenantId: createTenantIdColumn(), queueId: uuid().notNull(), agentId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.queueId, table.agentId] }),
    index("queue_members_agent_idx").on(table.tenantId, table.agentId),
    createTenantForeignKey(
      "queue_members_queue_fk",
      [table.tenantId, table.queueId],
      queues,
    ).onDelete("cascade"),
    createTenantForeignKey("queue_members_agent_fk", [table.tenantId, table.agentId], agents),
    createTenantPolicy(),
  ],
)

export const tenantNumbers = pgTable(
  "tenant_numbers",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn().references(() => tenants.id),
    e164: text().notNull(),
    label: text().notNull(),
    binding: text({ enum: NUMBER_BINDINGS }).notNull(),
    boundAgentId: uuid(),
    queueId: uuid(),
    smsCapable: boolean().notNull().default(false),
    /** Null means always open. */
    openingHours: jsonb().$type<OpeningHours>(),
    voicemailEnabled: boolean().notNull().default(false),
    /** An 8 kHz mono 16-bit WAV in the file store. */
    greetingFileKey: text(),
    /** A removed number keeps its row, as outbound-only, for the calls and texts that refer to it. */
    removedAt: createTimestampColumn(),
  },
  (table): PgTableExtraConfigValue[] => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    // Unique in the installation, because it identifies the tenant of an inbound call.
    uniqueIndex("tenant_numbers_e164_unique")
      .on(table.e164)
      .where(sql`removed_at is null`),
    createTenantForeignKey("tenant_numbers_agent_fk", [table.tenantId, table.boundAgentId], agents),
    createTenantForeignKey("tenant_numbers_queue_fk", [table.tenantId, table.queueId], queues),
    check(
      "tenant_numbers_binding_check",
      sql`(binding = 'agent') = (bound_agent_id is not null) and (binding = 'queue') = (queue_id is not null)`,
    ),
    createTenantPolicy(),
    createLookupPolicy(),
  ],
)

export const cannedResponses = pgTable(
  "canned_responses",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn().references(() => tenants.id),
    title: text().notNull(),
    /** An 8 kHz mono 16-bit WAV in the file store. */
    fileKey: text().notNull(),
    durationMs: integer().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [primaryKey({ columns: [table.tenantId, table.id] }), createTenantPolicy()],
)
