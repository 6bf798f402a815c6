import { z } from "zod"

import { DIRECTIONS } from "./callRecords"
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from "./common"
import { defineRoute } from "./route"

export const MAX_MESSAGE_LENGTH = 1600

export const MESSAGE_STATUSES = ["queued", "sent", "delivered", "failed", "received"] as const
export type MessageStatus = (typeof MESSAGE_STATUSES)[number]

export const MESSAGE_FAILURE_REASONS = [
  "rejected",
  "invalid_number",
  "undelivered",
  /** The link dropped before the provider answered, so the customer may have the message. */
  "link_lost",
  "provider_unavailable",
  "opted_out",
] as const
export type MessageFailureReason = (typeof MESSAGE_FAILURE_REASONS)[number]

/** Why an agent cannot write in a conversation. Also the `reason` of a refused send or retry. */
export const SEND_RESTRICTIONS = [
  "alphanumeric_sender",
  "opted_out",
  "premium_rate",
  "country_not_allowed",
  "no_sms_account",
  "number_not_sms_capable",
  "number_not_allowed",
] as const
export type SendRestriction = (typeof SEND_RESTRICTIONS)[number]

export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH)

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  direction: z.enum(DIRECTIONS),
  authorAgentId: idSchema.nullable(),
  authorName: z.string().nullable(),
  body: z.string(),
  status: z.enum(MESSAGE_STATUSES),
  failureReason: z.enum(MESSAGE_FAILURE_REASONS).nullable(),
  providerId: z.string().nullable(),
  /** Increases with every change of status, so a client can discard a stale update. */
  revision: z.number().int(),
  createdAt: timestampSchema,
})
export type Message = z.infer<typeof messageSchema>

/** A customer's address and a tenant number, whether or not they have exchanged a message yet. */
export const threadSchema = z.object({
  /** Null until the first message. */
  conversationId: idSchema.nullable(),
  customerId: idSchema.nullable(),
  customerName: z.string().nullable(),
  /** E.164, or a short code or alphanumeric sender as received. */
  customerE164: z.string(),
  numberId: idSchema,
  numberE164: z.string(),
  numberLabel: z.string(),
  /** For the agent who asks. */
  sendRestriction: z.enum(SEND_RESTRICTIONS).nullable(),
})
export type Thread = z.infer<typeof threadSchema>

const conversationSchema = threadSchema
  .omit({ conversationId: true })
  .extend({ id: idSchema, lastActivityAt: timestampSchema, unreadCount: z.number().int() })

const recipientSchema = z.string().min(1).max(100)

export const messagingRoutes = {
  listThreads: defineRoute({
    method: "get",
    path: "/api/threads",
    access: "agent",
    summary: "List the numbers from which the agent may text an address, last used first",
    query: z.object({ to: recipientSchema }),
    response: z.object({ items: z.array(threadSchema) }),
  }),
  getConversation: defineRoute({
    method: "get",
    path: "/api/conversations/:id",
    access: "agent",
    summary: "Get a conversation, and whether the agent may write in it",
    params: idParamsSchema,
    response: conversationSchema,
  }),
  listMessages: defineRoute({
    method: "get",
    path: "/api/conversations/:id/messages",
    access: "agent",
    summary: "List the messages of a conversation, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(messageSchema),
  }),
  markConversationRead: defineRoute({
    method: "post",
    path: "/api/conversations/:id/read",
    access: "agent",
    summary: "Mark a conversation in the agent's inbox as read, up to a message",
    params: idParamsSchema,
    body: z.object({ lastReadMessageId: idSchema }),
  }),
  sendMessage: defineRoute({
    method: "post",
    path: "/api/messages",
    access: "agent",
    summary: "Queue a text; repeating the request with the same id sends it once",
    body: z.object({
      id: idSchema,
      numberId: idSchema,
      /** A number as typed, or the `customerE164` of a conversation. */
      to: recipientSchema,
      body: messageBodySchema,
    }),
    response: messageSchema,
    status: 201,
  }),
  retryMessage: defineRoute({
    method: "post",
    path: "/api/messages/:id/retry",
    access: "agent",
    summary: "Queue a failed message again; any other message is returned unchanged",
    params: idParamsSchema,
    response: messageSchema,
  }),
}

export const messagingCommands = {
  /** Also sends this socket the events of one conversation that is outside the agent's inbox. */
  "conversation.watch": { payload: z.object({ conversationId: idSchema }), result: z.null() },
}

export const messagingEvents = {
  "message.created": messageSchema,
  "message.updated": messageSchema,
}
