import { DIRECTIONS } from "@jackfield/protocol/callRecords"
import { MESSAGE_FAILURE_REASONS, MESSAGE_STATUSES } from "@jackfield/protocol/messaging"
import { sql } from "drizzle-orm"
import { index, integer, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core"

import type { TextEncoding } from "../../smpp/smpp.types"
import {
  createIdColumn,
  createTenantForeignKey,
  createTenantIdColumn,
  createTenantPolicy,
  createTimestampColumn,
} from "../columns"
import { customers } from "./customers"
import { agents, tenantNumbers, tenants } from "./workspace"

export const conversations = pgTable(
  "conversations",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn(),
    customerId: uuid(),
    /** E.164, or a short code or alphanumeric sender as received. */
    customerE164: text("customer_e164").notNull(),
    numberId: uuid().notNull(),
    /** The agent who last wrote. Replies to an outbound-only number go to them. */
    lastAuthorAgentId: uuid(),
    lastActivityAt: createTimestampColumn().notNull().defaultNow(),
    unreadCount: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    unique("conversations_thread_unique").on(table.tenantId, table.customerE164, table.numberId),
    index("conversations_number_idx").on(
      table.tenantId,
      table.numberId,
      table.lastActivityAt,
      table.id,
    ),
    index("conversations_author_idx").on(
      table.tenantId,
      table.numberId,
      table.lastAuthorAgentId,
      table.lastActivityAt,
      table.id,
    ),
    index("conversations_unread_idx")
      .on(table.tenantId, table.numberId, table.lastAuthorAgentId)
      .where(sql`unread_count > 0`),
    index("conversations_customer_idx").on(table.tenantId, table.customerId),
    createTenantForeignKey(
      "conversations_customer_fk",
      [table.tenantId, table.customerId],
      customers,
    ),
    createTenantForeignKey(
      "conversations_number_fk",
      [table.tenantId, table.numberId],
      tenantNumbers,
    ),
    createTenantForeignKey(
      "conversations_author_fk",
      [table.tenantId, table.lastAuthorAgentId],
      agents,
    ),
    createTenantPolicy(),
  ],
)

export const messages = pgTable(
  "messages",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn(),
    conversationId: uuid().notNull(),
    direction: text({ enum: DIRECTIONS }).notNull(),
    authorAgentId: uuid(),
    body: text().notNull(),
    status: text({ enum: MESSAGE_STATUSES }).notNull(),
    failureReason: text({ enum: MESSAGE_FAILURE_REASONS }),
    /** The provider's id of the first segment. */
    providerId: text(),
    /** Increases with every change of status, so it also identifies one attempt at sending. */
    revision: integer().notNull().default(1),
    /** Committed before the first segment leaves, so that a crash cannot cause a second send. */
    submitStartedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    index("messages_conversation_idx").on(
      table.tenantId,
      table.conversationId,
      table.createdAt,
      table.id,
    ),
    index("messages_outbox_idx")
      .on(table.tenantId, table.createdAt)
      .where(sql`status = 'queued'`),
    createTenantForeignKey(
      "messages_conversation_fk",
      [table.tenantId, table.conversationId],
      conversations,
    ),
    createTenantForeignKey("messages_author_fk", [table.tenantId, table.authorAgentId], agents),
    createTenantPolicy(),
  ],
)

/** Matches delivery receipts to messages. */
export const outboundSegments = pgTable(
  "outbound_segments",
  {
    tenantId: createTenantIdColumn().references(() => tenants.id),
    providerId: text().notNull(),
    /** Null when the receipt arrived before the provider's response to the submission. */
    messageId: uuid(),
    /** Null until a final receipt arrives. */
    outcome: text({ enum: ["delivered", "failed"] }),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.providerId] }),
    index("outbound_segments_message_idx").on(table.tenantId, table.messageId),
    index("outbound_segments_created_idx").on(table.tenantId, table.createdAt),
    createTenantForeignKey(
      "outbound_segments_message_fk",
      [table.tenantId, table.messageId],
      messages,
    ),
    createTenantPolicy(),
  ],
)

/** The acknowledged segments of long inbound messages that are not yet complete. */
export const inboundSegments = pgTable(
  "inbound_segments",
  {
    tenantId: createTenantIdColumn(),
    numberId: uuid().notNull(),
    customerE164: text("customer_e164").notNull(),
    reference: integer().notNull(),
    segmentCount: integer().notNull(),
    /** Counts from 1. */
    sequence: integer().notNull(),
    encoding: text().$type<TextEncoding>().notNull(),
    /** Undecoded, because a character can straddle two segments. */
    payloadHex: text().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({
      name: "inbound_segments_pk",
      columns: [
        table.tenantId,
        table.numberId,
        table.customerE164,
        table.reference,
        table.segmentCount,
        table.sequence,
      ],
    }),
    createTenantForeignKey(
      "inbound_segments_number_fk",
      [table.tenantId, table.numberId],
      tenantNumbers,
    ).onDelete("cascade"),
    createTenantPolicy(),
  ],
)

/** Addresses that have sent STOP to any of the tenant's numbers, and no START since. */
export const smsOptOuts = pgTable(
  "sms_opt_outs",
  {
    tenantId: createTenantIdColumn().references(() => tenants.id),
    customerE164: text("customer_e164").notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.tenantId, table.customerE164] }), createTenantPolicy()],
)
