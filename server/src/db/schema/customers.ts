import { sql } from "drizzle-orm"
import { customType, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"

import {
  createIdColumn,
  createTenantForeignKey,
  createTenantIdColumn,
  createTenantPolicy,
  createTimestampColumn,
} from "../columns"
import { agents, tenants } from "./workspace"

/** Compared by bytes, so that all values with one prefix are adjacent in an index. */
const createBytewiseTextColumn = customType<{ data: string }>({
  dataType: () => 'text COLLATE "C"',
})

export const customers = pgTable(
  "customers",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn().references(() => tenants.id),
    name: text().notNull(),
    /** Trimmed and lower-case. */
    email: text(),
    /** Increases with every edit, so that a save over a newer edit is refused. */
    version: integer().notNull().default(1),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    index("customers_email_idx")
      .on(table.tenantId, table.email)
      .where(sql`email is not null`),
    createTenantPolicy(),
  ],
)

/** Rows rather than an array: under row-level security PostgreSQL will not use a GIN index. */
export const customerPhones = pgTable(
  "customer_phones",
  {
    tenantId: createTenantIdColumn(),
    e164: text().notNull(),
    customerId: uuid().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.e164] }),
    index("customer_phones_customer_idx").on(table.tenantId, table.customerId),
    createTenantForeignKey(
      "customer_phones_customer_fk",
      [table.tenantId, table.customerId],
      customers,
    ),
    createTenantPolicy(),
  ],
)

/**
 * Derived from a customer's name and phones on every save. It has no foreign key: customers are
 * never deleted, and a check for each term would dominate a large import.
 */
export const customerSearchTerms = pgTable(
  "customer_search_terms",
  {
    tenantId: createTenantIdColumn(),
    customerId: uuid().notNull(),
    term: createBytewiseTextColumn().notNull(),
    /** The whole name without case or accents, to order results and match a query's other words. */
    searchName: createBytewiseTextColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.customerId, table.term] }),
    index("customer_search_terms_term_idx").on(
      table.tenantId,
      table.term,
      table.searchName,
      table.customerId,
    ),
    createTenantPolicy(),
  ],
)

export const notes = pgTable(
  "notes",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn(),
    customerId: uuid().notNull(),
    authorAgentId: uuid().notNull(),
    body: text().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    index("notes_customer_idx").on(table.tenantId, table.customerId, table.createdAt, table.id),
    createTenantForeignKey("notes_customer_fk", [table.tenantId, table.customerId], customers),
    createTenantForeignKey("notes_author_fk", [table.tenantId, table.authorAgentId], agents),
    createTenantPolicy(),
  ],
)
