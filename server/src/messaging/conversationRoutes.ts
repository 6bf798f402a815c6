import { messagingRoutes } from "@jackfield/protocol/messaging"
import { and, eq } from "drizzle-orm"

import { messages } from "../db/schema/messaging"
import { buildPage, matchOlderRows } from "../http/pagination"
import type { Router } from "../http/router"
import {
  describeCustomer,
  listThreads,
  markConversationRead,
  requireConversation,
} from "./conversationQueries"
import { listMessages } from "./messageQueries"
import { resolveRecipient } from "./resolveRecipient"
import { findSendRestriction } from "./sendRestrictions"

/** Any agent of the tenant may read a conversation, because a customer's timeline shows them all. */
export function registerConversationRoutes(router: Router): void {
  router.addRoute(messagingRoutes.listThreads, async ({ tx, principal, query }) => ({
    items: await listThreads(tx, principal, await resolveRecipient(tx, principal, query.to)),
  }))

  router.addRoute(messagingRoutes.getConversation, async ({ tx, principal, params }) => {
    const conversation = await requireConversation(tx, params.id)
    return {
      ...conversation,
      ...(await describeCustomer(tx, conversation.customerE164)),
      sendRestriction: await findSendRestriction(tx, principal, conversation),
    }
  })

  router.addRoute(messagingRoutes.listMessages, async ({ tx, params, query }) => {
    const isOlder = matchOlderRows(query.cursor, messages.createdAt, messages.id)
    const rows = await listMessages(
      tx,
      and(eq(messages.conversationId, params.id), isOlder),
      query.limit + 1,
    )
    if (rows.length === 0) await requireConversation(tx, params.id)
    return buildPage(rows, query.limit, (message) => [message.createdAt, message.id])
  })

  router.addRoute(messagingRoutes.markConversationRead, ({ tx, principal, params, body }) =>
    markConversationRead(tx, principal, params.id, body.lastReadMessageId),
  )
}
