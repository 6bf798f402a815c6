import type { Message, MessageFailureReason, Thread } from "@jackfield/protocol/messaging"
import { useEffect, useMemo } from "react"
import { useStore } from "zustand"

import { useAgentSession } from "@/hooks/useAgentSession"
import { type PendingMessage, removePendingMessage } from "@/models/messaging/messagingStore"

export interface ThreadItem extends Pick<
  Message,
  "id" | "body" | "status" | "createdAt" | "authorAgentId" | "authorName"
> {
  failureReason: MessageFailureReason | "unconfirmed" | null
  /** Set while the message is known only to this phone. */
  pendingMessage?: PendingMessage
}

/** The thread's pending messages, then its stored ones, newest first and each of them once. */
export function useThreadItems(
  { numberId, customerE164 }: Thread,
  messages: Message[] | undefined,
): ThreadItem[] {
  const { agentId, messagingModel } = useAgentSession()
  const { store } = messagingModel
  const pendingMessages = useStore(store, (state) => state.pendingMessages)
  const sendingIds = useStore(store, (state) => state.sendingIds)
  const storedIds = useMemo(() => new Set(messages?.map(({ id }) => id)), [messages])

  // The list confirms a message whose own response was lost.
  useEffect(() => {
    for (const { id } of pendingMessages) if (storedIds.has(id)) removePendingMessage(store, id)
  }, [pendingMessages, storedIds, store])

  return useMemo(() => {
    const pendingItems = pendingMessages
      .filter(
        (each) => each.numberId === numberId && each.to === customerE164 && !storedIds.has(each.id),
      )
      .map((each) => convertPendingMessage(each, agentId, sendingIds.includes(each.id)))
    return [...pendingItems.reverse(), ...(messages ?? [])]
  }, [pendingMessages, sendingIds, storedIds, messages, numberId, customerE164, agentId])
}

function convertPendingMessage(
  pendingMessage: PendingMessage,
  agentId: string,
  isSending: boolean,
): ThreadItem {
  return {
    ...pendingMessage,
    pendingMessage,
    authorAgentId: agentId,
    authorName: null,
    status: isSending ? "queued" : "failed",
    failureReason: isSending ? null : "unconfirmed",
  }
}
