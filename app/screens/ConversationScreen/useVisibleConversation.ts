import { type Message, messagingRoutes } from "@jackfield/protocol/messaging"
import { useEffect } from "react"

import { useAgentSession } from "@/hooks/useAgentSession"
import { useCall } from "@/hooks/useCall"
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible"
import { messagingKeys } from "@/models/messaging/messagingQueries"

/** While the agent can see the conversation: keeps it live, marks it read and mutes its notifications. */
export function useVisibleConversation(id: string | null, messages: Message[] | undefined): void {
  const { api, socket, queryClient, adapters } = useAgentSession()
  const isSocketConnected = useCall((state) => state.isSocketConnected)
  const conversationId = useIsScreenVisible() ? id : null
  const lastReadMessageId = messages?.find(({ direction }) => direction === "inbound")?.id

  useEffect(() => {
    if (!conversationId) return
    adapters.pushGateway.setVisibleConversation(conversationId)
    return () => adapters.pushGateway.setVisibleConversation(null)
  }, [conversationId, adapters])

  // A failure of either request needs no message: both are repeated on the next connection.
  useEffect(() => {
    if (!conversationId || !isSocketConnected) return
    socket.sendCommand("conversation.watch", { conversationId }).then(
      () =>
        queryClient.invalidateQueries({ queryKey: [...messagingKeys.messages, conversationId] }),
      () => null,
    )
  }, [conversationId, isSocketConnected, socket, queryClient])

  useEffect(() => {
    if (!conversationId || !lastReadMessageId || !isSocketConnected) return
    const request = { params: { id: conversationId }, body: { lastReadMessageId } }
    api.request(messagingRoutes.markConversationRead, request).catch(() => null)
  }, [conversationId, lastReadMessageId, isSocketConnected, api])
}
