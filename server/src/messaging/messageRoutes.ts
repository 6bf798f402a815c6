import { messagingRoutes } from "@jackfield/protocol/messaging"
import { eq } from "drizzle-orm"

import { acquireAdvisoryLock } from "../db/advisoryLock"
import { messages, outboundSegments } from "../db/schema/messaging"
import { createRateLimiter } from "../http/rateLimiter"
import { RequestError } from "../http/requestError"
import type { ServerContext } from "../serverContext.types"
import { requireConversation } from "./conversationQueries"
import { insertMessage } from "./insertMessage"
import { changeMessageStatus, findMessage, requireMessage } from "./messageQueries"
import { scheduleQueueTimeout } from "./queueTimeout"
import { resolveRecipient } from "./resolveRecipient"
import { requireSendPermission } from "./sendRestrictions"

export function registerMessageRoutes({ router, settings }: ServerContext): void {
  const rateLimiter = createRateLimiter("texts", settings.TEXTS_PER_MINUTE, 60)

  router.addRoute(messagingRoutes.sendMessage, async ({ tx, principal, body: request }) => {
    const { id, numberId, to, body } = request
    // A repeat that overtakes the first request waits here, and then finds its message.
    await acquireAdvisoryLock(tx, `message:${id}`)
    const existingMessage = await findMessage(tx, id)
    if (existingMessage) {
      if (existingMessage.authorAgentId === principal.agentId && existingMessage.body === body)
        return existingMessage
      throw new RequestError("conflict", `Message ${id} already exists with another author or body`)
    }

    const thread = { numberId, customerE164: await resolveRecipient(tx, principal, to) }
    await requireSendPermission(tx, principal, thread)
    await rateLimiter.consumeAttempt(principal.agentId)
    const message = await insertMessage(tx, thread, {
      id,
      body,
      direction: "outbound",
      status: "queued",
      authorAgentId: principal.agentId,
    })
    await scheduleQueueTimeout(tx, message)
    return requireMessage(tx, id)
  })

  router.addRoute(messagingRoutes.retryMessage, async ({ tx, principal, params: { id } }) => {
    const { conversationId } = await requireMessage(tx, id)
    await requireSendPermission(tx, principal, await requireConversation(tx, conversationId))

    const [queuedMessage] = await changeMessageStatus(tx, eq(messages.id, id), { status: "queued" })
    if (queuedMessage) {
      await rateLimiter.consumeAttempt(principal.agentId)
      // A late receipt for the earlier attempt must not decide this one.
      await tx.delete(outboundSegments).where(eq(outboundSegments.messageId, id))
      await scheduleQueueTimeout(tx, queuedMessage)
    }
    return requireMessage(tx, id)
  })
}
