import { type CallEvent, DIRECTIONS, END_REASONS } from "@jackfield/protocol/callRecords"
import { CALL_STATES } from "@jackfield/protocol/callStates"
import { sql } from "drizzle-orm"
import {
  boolean,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  real,
  text,
  uuid,
} from "drizzle-orm/pg-core"

import {
  createIdColumn,
  createTenantForeignKey,
  createTenantIdColumn,
  createTenantPolicy,
  createTimestampColumn,
} from "../columns"
import { customers } from "./customers"
import { agents, queues, tenantNumbers } from "./workspace"

/** One agent's part in a call. Every record of one customer call has the same `taskId`. */
export const callRecords = pgTable(
  "call_records",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn(),
    taskId: text().notNull(),
    /** How the agent came into the call. Each task has exactly one `initial` record. */
    origin: text({ enum: ["initial", "transfer", "conference"] })
      .notNull()
      .default("initial"),
    direction: text({ enum: DIRECTIONS }).notNull(),
    /** Null when the caller withheld their number. */
    fromE164: text("from_e164"),
    toE164: text("to_e164").notNull(),
    customerE164: text("customer_e164").generatedAlwaysAs(
      sql`case when direction = 'inbound' then from_e164 else to_e164 end`,
    ),
    numberId: uuid().notNull(),
    queueId: uuid(),
    customerId: uuid(),
    /** Null for a queue call that nobody has answered. */
    agentId: uuid(),
    /** The node that owns, or owned, the call. */
    nodeId: uuid(),
    state: text({ enum: CALL_STATES }).notNull(),
    startedAt: createTimestampColumn().notNull().defaultNow(),
    answeredAt: createTimestampColumn(),
    endedAt: createTimestampColumn(),
    lastActivityAt: createTimestampColumn().notNull().defaultNow(),
    durationSec: integer().notNull().default(0),
    recorded: boolean().notNull().default(false),
    recordingFileKey: text(),
    voicemailFileKey: text(),
    avgMos: numeric({ precision: 3, scale: 2, mode: "number" }),
    endReason: text({ enum: END_REASONS }),
    /** For a missed call: the later call in which an agent called back or the customer got through. */
    followUpCallId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    index("call_records_task_idx").on(table.tenantId, table.taskId),
    index("call_records_started_idx").on(table.tenantId, table.startedAt, table.id),
    index("call_records_agent_idx").on(
      table.tenantId,
      table.agentId,
      table.lastActivityAt,
      table.id,
    ),
    index("call_records_queue_idx")
      .on(table.tenantId, table.queueId, table.lastActivityAt, table.id)
      .where(sql`queue_id is not null`),
    index("call_records_agent_missed_idx")
      .on(table.tenantId, table.agentId, table.lastActivityAt, table.id)
      .where(sql`state = 'missed'`),
    index("call_records_queue_missed_idx")
      .on(table.tenantId, table.queueId, table.lastActivityAt, table.id)
      .where(sql`state = 'missed'`),
    index("call_records_unowned_missed_idx")
      .on(table.tenantId, table.lastActivityAt, table.id)
      .where(sql`state = 'missed' and agent_id is null and queue_id is null`),
    index("call_records_agent_started_idx").on(
      table.tenantId,
      table.agentId,
      table.startedAt,
      table.id,
    ),
    index("call_records_number_started_idx").on(
      table.tenantId,
      table.numberId,
      table.startedAt,
      table.id,
    ),
    index("call_records_customer_idx").on(
      table.tenantId,
      table.customerId,
      table.startedAt,
      table.id,
    ),
    index("call_records_customer_e164_idx").on(
      table.tenantId,
      table.customerE164,
      table.startedAt,
      table.id,
    ),
    createTenantForeignKey(
      "call_records_number_fk",
      [table.tenantId, table.numberId],
      tenantNumbers,
    ),
    createTenantForeignKey("call_records_queue_fk", [table.tenantId, table.queueId], queues),
    createTenantForeignKey(
      "call_records_customer_fk",
      [table.tenantId, table.customerId],
      customers,
    ),
    createTenantForeignKey("call_records_agent_fk", [table.tenantId, table.agentId], agents),
    createTenantForeignKey(
      "call_records_follow_up_fk",
      [table.tenantId, table.followUpCallId],
      table,
    ),
    createTenantPolicy(),
  ],
)

export const callEvents = pgTable(
  "call_events",
  {
    id: createIdColumn(),
    tenantId: createTenantIdColumn(),
    callId: uuid().notNull(),
    taskId: text().notNull(),
    /** Counts from 1 within a call record. */
    sequence: integer().notNull(),
    fromState: text({ enum: CALL_STATES }),
    toState: text({ enum: CALL_STATES }).notNull(),
    at: createTimestampColumn().notNull(),
    detail: jsonb().$type<CallEvent["detail"]>().notNull().default({}),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.callId, table.sequence] }),
    createTenantForeignKey("call_events_call_fk", [table.tenantId, table.callId], callRecords),
    createTenantPolicy(),
  ],
)

export const callQualitySamples = pgTable(
  "call_quality_samples",
  {
    tenantId: createTenantIdColumn(),
    callId: uuid().notNull(),
    at: createTimestampColumn().notNull(),
    roundTripMs: real().notNull(),
    jitterMs: real().notNull(),
    lossRatio: real().notNull(),
    mos: real().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.callId, table.at] }),
    createTenantForeignKey(
      "call_quality_samples_call_fk",
      [table.tenantId, table.callId],
      callRecords,
    ),
    createTenantPolicy(),
  ],
)
