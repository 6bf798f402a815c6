import type { CallOffer } from "@jackfield/protocol/calls"
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"

import {
  createLookupPolicy,
  createTenantForeignKey,
  createTenantIdColumn,
  createTenantPolicy,
  createTimestampColumn,
} from "../columns"

/** One row for each customer call in progress, naming the node that owns it. */
export const liveTasks = pgTable(
  "live_tasks",
  {
    tenantId: createTenantIdColumn(),
    id: text().notNull(),
    nodeId: uuid().notNull(),
    /** The customer and each outside party. The tenant's cap on concurrent calls counts these. */
    carrierLegCount: integer().notNull().default(1),
    /** The message being recorded, so that it outlives a crash of the node. */
    voicemailFileKey: text(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    index("live_tasks_node_idx").on(table.nodeId),
    createTenantPolicy(),
    createLookupPolicy(),
  ],
)

/** The agents who are on a call. The primary key allows each of them only one. */
export const busyAgents = pgTable(
  "busy_agents",
  {
    tenantId: createTenantIdColumn(),
    agentId: uuid().notNull(),
    /** The device that has the call. */
    sessionId: uuid().notNull(),
    callId: uuid().notNull(),
    taskId: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.agentId] }),
    index("busy_agents_task_idx").on(table.tenantId, table.taskId),
    createTenantForeignKey(
      "busy_agents_task_fk",
      [table.tenantId, table.taskId],
      liveTasks,
    ).onDelete("cascade"),
    createTenantPolicy(),
  ],
)

/** A call, transfer or conference that is waiting for one agent, or for any member of a queue. */
export const callInvitations = pgTable(
  "call_invitations",
  {
    tenantId: createTenantIdColumn(),
    id: uuid().notNull(),
    taskId: text().notNull(),
    agentId: uuid(),
    queueId: uuid(),
    /** Agents who are not offered it: its sender, and those who have declined. */
    excludedAgentIds: uuid().array().notNull().default([]),
    /** What every offer of this invitation shows. */
    details: jsonb().$type<Omit<CallOffer, "id" | "taskId" | "expiresAt">>().notNull(),
    /** By the database's clock, so that the order of arrival is the same on every node. */
    createdAt: createTimestampColumn().notNull().defaultNow(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    index("call_invitations_task_idx").on(table.tenantId, table.taskId),
    createTenantForeignKey("call_invitations_task_fk", [table.tenantId, table.taskId], liveTasks),
    createTenantPolicy(),
  ],
)

/** The agents whose phones are ringing. The primary key allows each of them only one offer. */
export const callOffers = pgTable(
  "call_offers",
  {
    tenantId: createTenantIdColumn(),
    agentId: uuid().notNull(),
    /** Shared by the agents who were offered the invitation at the same time. */
    offerId: uuid().notNull(),
    invitationId: uuid().notNull(),
    taskId: text().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.agentId] }),
    index("call_offers_invitation_idx").on(table.tenantId, table.invitationId),
    createTenantForeignKey(
      "call_offers_invitation_fk",
      [table.tenantId, table.invitationId],
      callInvitations,
    ),
    createTenantPolicy(),
  ],
)
