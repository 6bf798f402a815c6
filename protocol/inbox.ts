import { z } from "zod"

import { callRecordSchema, DIRECTIONS } from "./callRecords"
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from "./common"
import { noteSchema } from "./customers"
import { MESSAGE_STATUSES } from "./messaging"
import { defineRoute } from "./route"

export const INBOX_FILTERS = ["all", "calls", "messages", "missed"] as const
export type InboxFilter = (typeof INBOX_FILTERS)[number]

/** Counting stops here, and the app shows "99+". */
export const MAX_UNREAD_COUNT = 100

const partiesShape = {
  customerId: idSchema.nullable(),
  customerName: z.string().nullable(),
  /** E.164, a short code or an alphanumeric sender. */
  customerE164: z.string(),
  numberId: idSchema,
  numberLabel: z.string(),
}

const callItemSchema = callRecordSchema
  .pick({
    id: true,
    direction: true,
    state: true,
    endReason: true,
    agentId: true,
    startedAt: true,
    lastActivityAt: true,
    durationSec: true,
    recorded: true,
  })
  .extend({
    kind: z.literal("call"),
    ...partiesShape,
    /** Null when the caller withheld their number. */
    customerE164: z.string().nullable(),
    agentName: z.string().nullable(),
    hasVoicemail: z.boolean(),
    /** For a missed call: `outbound` if an agent called back, `inbound` if the customer got through. */
    followUp: z
      .object({
        direction: z.enum(DIRECTIONS),
        agentId: idSchema.nullable(),
        agentName: z.string().nullable(),
      })
      .nullable(),
  })
export type CallItem = z.infer<typeof callItemSchema>

const messageContentSchema = z.object({
  direction: z.enum(DIRECTIONS),
  status: z.enum(MESSAGE_STATUSES),
  body: z.string(),
})

const conversationItemSchema = z.object({
  kind: z.literal("conversation"),
  id: idSchema,
  ...partiesShape,
  lastActivityAt: timestampSchema,
  unreadCount: z.number().int(),
  /** Its `body` is truncated. */
  lastMessage: messageContentSchema.nullable(),
})
export type ConversationItem = z.infer<typeof conversationItemSchema>

const messageItemSchema = messageContentSchema.extend({
  kind: z.literal("message"),
  id: idSchema,
  ...partiesShape,
  conversationId: idSchema,
  agentId: idSchema.nullable(),
  agentName: z.string().nullable(),
  createdAt: timestampSchema,
})
export type MessageItem = z.infer<typeof messageItemSchema>

const inboxItemSchema = z.discriminatedUnion("kind", [callItemSchema, conversationItemSchema])
export type InboxItem = z.infer<typeof inboxItemSchema>

const timelineItemSchema = z.discriminatedUnion("kind", [callItemSchema, messageItemSchema])
export type TimelineItem = z.infer<typeof timelineItemSchema>

/** Whose history a timeline shows. `callId` is for a caller who withheld their number. */
export type TimelineSubject = { customerId: string } | { e164: string } | { callId: string }

export function getCallSubject(call: {
  id: string
  customerId: string | null
  customerE164: string | null
}): TimelineSubject {
  if (call.customerId) return { customerId: call.customerId }
  return call.customerE164 ? { e164: call.customerE164 } : { callId: call.id }
}

export const inboxRoutes = {
  listInbox: defineRoute({
    method: "get",
    path: "/api/inbox",
    access: "agent",
    summary: "List the calls and conversations of the agent and their queues, newest first",
    query: pageQuerySchema.extend({ filter: z.enum(INBOX_FILTERS).default("all") }),
    response: createPageSchema(inboxItemSchema),
  }),
  countUnread: defineRoute({
    method: "get",
    path: "/api/inbox/unread-count",
    access: "agent",
    summary: `Count the conversations in the inbox with unread messages, up to ${MAX_UNREAD_COUNT}`,
    response: z.object({ conversationCount: z.number().int() }),
  }),
  listTimeline: defineRoute({
    method: "get",
    path: "/api/timeline",
    access: "agent",
    summary: "List the tenant's calls and messages for one of customerId, e164 or callId",
    query: pageQuerySchema.extend({
      customerId: idSchema.optional(),
      e164: z.string().min(1).max(100).optional(),
      callId: idSchema.optional(),
    }),
    response: createPageSchema(timelineItemSchema),
  }),
  getCallContext: defineRoute({
    method: "get",
    path: "/api/calls/:id/context",
    access: "agent",
    summary:
      "Get the latest note on a call's customer, and their last contact apart from this call",
    params: idParamsSchema,
    response: z.object({
      latestNote: noteSchema.nullable(),
      lastContact: timelineItemSchema.nullable(),
    }),
  }),
}

export const inboxEvents = {
  "inbox.changed": z.object({ kind: z.enum(["call", "conversation"]), id: idSchema }),
}
