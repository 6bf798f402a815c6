import { messagingRoutes, SEND_RESTRICTIONS } from "@jackfield/protocol/messaging"

import { describeError } from "@/i18n/describeError"
import { getErrorBody, isTransientError } from "@/services/api/apiFailure"

import type { SessionContext } from "../session/session.types"
import { cacheMessage, createMessagesQuery, messagingKeys } from "./messagingQueries"
import {
  type MessagingStore,
  movePendingMessageToDraft,
  type PendingMessage,
  removePendingMessage,
} from "./messagingStore"

/** Returns a function that sends pending messages one at a time, so that they keep their order. */
export function createMessageSender(
  context: SessionContext,
  store: MessagingStore,
): (pendingMessage: PendingMessage) => Promise<void> {
  let lastRequest = Promise.resolve()

  return (pendingMessage) => {
    store.setState(({ sendingIds }) => ({ sendingIds: [...sendingIds, pendingMessage.id] }))
    lastRequest = lastRequest.then(async () => {
      await postMessage(context, store, pendingMessage)
      store.setState(({ sendingIds }) => ({
        sendingIds: sendingIds.filter((id) => id !== pendingMessage.id),
      }))
    })
    return lastRequest
  }
}

export function showSendError({ toasts, t, queryClient }: SessionContext, error: unknown): void {
  const restriction = SEND_RESTRICTIONS.find((reason) => reason === getErrorBody(error)?.reason)
  if (restriction) void queryClient.invalidateQueries({ queryKey: messagingKeys.threads })
  toasts.show({
    tone: "danger",
    message: t("messaging.notSent"),
    detail: restriction ? t(`messaging.restrictions.${restriction}`) : describeError(t, error),
  })
}

async function postMessage(
  context: SessionContext,
  store: MessagingStore,
  pendingMessage: PendingMessage,
): Promise<void> {
  const { api, queryClient } = context
  try {
    const message = await api.request(messagingRoutes.sendMessage, { body: pendingMessage })
    // A first message starts a conversation. Its pending copy stays until the screen can show that.
    await Promise.allSettled([
      queryClient.ensureInfiniteQueryData(createMessagesQuery(api, message.conversationId)),
      queryClient.invalidateQueries({ queryKey: messagingKeys.threads }),
    ])
    cacheMessage(queryClient, message)
    removePendingMessage(store, message.id)
  } catch (error) {
    // The server may have the message, so it stays pending under its id and Retry cannot double it.
    if (isTransientError(error) || context.signal.aborted) return
    movePendingMessageToDraft(store, pendingMessage)
    showSendError(context, error)
  }
}
