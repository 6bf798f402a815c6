import { boolean, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core"

import {
  createLookupPolicy,
  createTenantIdColumn,
  createTenantPolicy,
  createTimestampColumn,
} from "../columns"
import { tenants } from "./workspace"

export const trunks = pgTable(
  "trunks",
  {
    tenantId: createTenantIdColumn()
      .primaryKey()
      .references(() => tenants.id),
    host: text().notNull(),
    /** Null looks `host` up in DNS SRV. */
    port: integer(),
    secondaryHost: text(),
    secondaryPort: integer(),
    transport: text({ enum: ["tls", "tcp", "udp"] })
      .notNull()
      .default("tls"),
    mediaEncryption: text({ enum: ["srtp", "none"] })
      .notNull()
      .default("srtp"),
    /** Addresses and CIDR ranges that may send calls. Empty allows the addresses of the hosts. */
    inboundAddresses: text().array().notNull().default([]),
    username: text(),
    encryptedPassword: text(),
    registrationEnabled: boolean().notNull().default(false),
    /** PEM, for a carrier with a private certificate authority. */
    caCertificate: text(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  () => [createTenantPolicy(), createLookupPolicy()],
)

export const smsAccounts = pgTable(
  "sms_accounts",
  {
    tenantId: createTenantIdColumn()
      .primaryKey()
      .references(() => tenants.id),
    host: text().notNull(),
    port: integer().notNull(),
    transport: text({ enum: ["tls", "tcp"] })
      .notNull()
      .default("tls"),
    systemId: text().notNull(),
    encryptedPassword: text().notNull(),
    maxSegmentsPerSecond: integer().notNull().default(10),
    /** PEM, for a provider with a private certificate authority. */
    caCertificate: text(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  () => [createTenantPolicy(), createLookupPolicy()],
)

/** Written by the node that holds the link's lease. */
export const carrierLinkStatuses = pgTable(
  "carrier_link_statuses",
  {
    tenantId: createTenantIdColumn().references(() => tenants.id),
    link: text({ enum: ["trunk", "sms_account"] }).notNull(),
    status: text({ enum: ["connecting", "up", "down"] }).notNull(),
    /** Why the link is down, for the administrator. */
    reason: text(),
    changedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.tenantId, table.link] }), createTenantPolicy()],
)
