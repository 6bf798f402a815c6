import { runAsTenant } from "../db/database"
import type { Principal } from "../http/authenticator.types"
import { listViewerIds } from "../inbox/activityViewers"
import type { ServerContext } from "../serverContext.types"
import { requireConversation } from "./conversationQueries"
import { requireMessage } from "./messageQueries"
import { messageTopic } from "./messageTopics"

/** Sends each change of a message to the agents whose inbox shows it, and to those who watch it. */
export function registerMessageEvents({ database, changes, sockets }: ServerContext): void {
  // Each socket has its own principal object, so an entry lasts as long as its socket.
  const watchedConversationIds = new WeakMap<Principal, string>()

  sockets.addCommand("conversation.watch", async ({ conversationId }, principal) => {
    watchedConversationIds.set(principal, conversationId)
    await runAsTenant(database, principal.tenantId, (tx) => requireConversation(tx, conversationId))
    return null
  })

  changes.subscribe(messageTopic, async ({ type, tenantId, conversationId, messageId }) => {
    if (sockets.listTenantSockets(tenantId).length === 0) return
    const { message, viewerIds } = await runAsTenant(database, tenantId, async (tx) => ({
      message: await requireMessage(tx, messageId),
      viewerIds: new Set(await listViewerIds(tx, { kind: "conversation", id: conversationId })),
    }))
    for (const { principal, sendEvent } of sockets.listTenantSockets(tenantId)) {
      const isWatching = watchedConversationIds.get(principal) === conversationId
      if (isWatching || viewerIds.has(principal.agentId)) sendEvent({ type, payload: message })
    }
  })
}
