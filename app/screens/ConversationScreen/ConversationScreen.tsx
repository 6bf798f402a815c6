import type { Thread } from "@jackfield/protocol/messaging"
import { useInfiniteQuery, useQuery } from "@tanstack/react-query"
import MessageSquareOff from "lucide-react-native/icons/message-square-off"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/EmptyState"
import { Header } from "@/components/Header"
import { PendingScreen } from "@/components/PendingScreen"
import { Screen } from "@/components/Screen"
import { useAgentSession } from "@/hooks/useAgentSession"
import { createMessagesQuery, createThreadsQuery } from "@/models/messaging/messagingQueries"
import type { StackScreenProps } from "@/navigators/navigation.types"
import { LIVE_STALE_TIME_MS } from "@/utils/liveStaleTime"

import { Composer } from "./Composer"
import { FromNumberBar } from "./FromNumberBar"
import { MessageList } from "./MessageList"
import { RestrictionNotice } from "./RestrictionNotice"
import { ThreadHeader } from "./ThreadHeader"

export function ConversationScreen({
  route,
  navigation,
}: StackScreenProps<"Conversation">): ReactElement {
  const { t } = useTranslation()
  const { api } = useAgentSession()
  const { data: threads, error, refetch } = useQuery(createThreadsQuery(api, route.params))
  // Loads the messages beside the thread, not a round trip after it.
  const conversationId = "conversationId" in route.params ? route.params.conversationId : null
  useInfiniteQuery({
    ...createMessagesQuery(api, conversationId),
    staleTime: LIVE_STALE_TIME_MS,
    notifyOnChangeProps: [],
  })
  if (!threads)
    return <PendingScreen title={t("messaging.title")} error={error} onRetry={refetch} />

  const [firstThread] = threads
  if (firstThread) return <ThreadView threads={threads} defaultThread={firstThread} />

  return (
    <Screen header={<Header title={t("messaging.title")} onBack={() => navigation.goBack()} />}>
      <EmptyState
        icon={MessageSquareOff}
        title={t("messaging.noNumber.title")}
        message={t("messaging.noNumber.message")}
      />
    </Screen>
  )
}

function ThreadView({
  threads,
  defaultThread,
}: {
  threads: Thread[]
  defaultThread: Thread
}): ReactElement {
  // In state, so that a refetch that reorders the threads does not switch the number mid-sentence.
  const [numberId, setNumberId] = useState(defaultThread.numberId)
  const thread = threads.find((each) => each.numberId === numberId) ?? defaultThread
  const { sendRestriction, customerE164 } = thread

  return (
    <Screen
      preset="fixedWithInput"
      header={<ThreadHeader thread={thread} />}
      footer={
        sendRestriction ? (
          <RestrictionNotice restriction={sendRestriction} customerE164={customerE164} />
        ) : (
          <Composer thread={thread} />
        )
      }
    >
      <FromNumberBar thread={thread} choices={threads} onSelect={setNumberId} />
      <MessageList key={thread.numberId} thread={thread} />
    </Screen>
  )
}
