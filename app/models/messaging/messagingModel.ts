import { messagingRoutes, type Thread } from "@jackfield/protocol/messaging"
import { randomUUID } from "expo-crypto"

import { createThrottledInvalidation } from "../queryCache/throttledInvalidation"
import type { SessionContext } from "../session/session.types"
import { createMessageSender, showSendError } from "./messageSender"
import { cacheMessage, messagingKeys } from "./messagingQueries"
import {
  createMessagingStore,
  EMPTY_MESSAGING_STATE,
  type MessagingStore,
  type PendingMessage,
} from "./messagingStore"

export interface MessagingModel {
  store: MessagingStore
  sendMessage: (thread: Pick<Thread, "numberId" | "customerE164">, body: string) => Promise<void>
  /** Repeats the request for a message that the server has not confirmed. */
  sendPendingMessage: (pendingMessage: PendingMessage) => Promise<void>
  /** Asks the server to send a failed message again. */
  retryMessage: (messageId: string) => Promise<void>
}

export function startMessagingModel(context: SessionContext): MessagingModel {
  const { api, queryClient } = context
  const store = createMessagingStore(context.storage)
  const sendPendingMessage = createMessageSender(context, store)
  subscribeToChanges(context)
  context.onEnd((reason) => {
    if (reason === "signed_out") store.setState(EMPTY_MESSAGING_STATE)
  })

  return {
    store,
    sendPendingMessage,
    sendMessage({ numberId, customerE164 }, body) {
      const createdAt = new Date().toISOString()
      const pendingMessage = { id: randomUUID(), numberId, to: customerE164, body, createdAt }
      store.setState(({ pendingMessages }) => ({
        pendingMessages: [...pendingMessages, pendingMessage],
      }))
      return sendPendingMessage(pendingMessage)
    },
    retryMessage: (id) =>
      api.request(messagingRoutes.retryMessage, { params: { id } }).then(
        (message) => cacheMessage(queryClient, message),
        (error: unknown) => showSendError(context, error),
      ),
  }
}

function subscribeToChanges(context: SessionContext): void {
  const { socket, queryClient } = context
  const refetchThreads = createThrottledInvalidation(context, { queryKey: messagingKeys.threads })

  socket.subscribe("message.updated", (message) => cacheMessage(queryClient, message))
  socket.subscribe("message.created", (message) => {
    cacheMessage(queryClient, message)
    // The message may have started the conversation, or be STOP or START.
    refetchThreads()
  })
  socket.subscribe("customer.changed", refetchThreads)
  socket.subscribe("workspace.changed", refetchThreads)
}
