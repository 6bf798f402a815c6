import type { Thread } from "@jackfield/protocol/messaging"
import { useIsFocused } from "@react-navigation/native"
import { useInfiniteQuery } from "@tanstack/react-query"
import { isSameDay } from "date-fns/isSameDay"
import MessageSquare from "lucide-react-native/icons/message-square"
import { type ReactElement, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, type ViewStyle } from "react-native"

import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { ErrorState } from "@/components/ErrorState"
import { LoadingState } from "@/components/LoadingState"
import { useAgentSession } from "@/hooks/useAgentSession"
import { createMessagesQuery } from "@/models/messaging/messagingQueries"
import { spacing } from "@/theme"
import { LIVE_STALE_TIME_MS } from "@/utils/liveStaleTime"

import { MessageRow } from "./MessageRow"
import { type ThreadItem, useThreadItems } from "./useThreadItems"
import { useVisibleConversation } from "./useVisibleConversation"

/** At the end of the thread, a new message scrolls into view. Further up, it moves nothing. */
const CONTENT_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 }
/** In screen heights. The default of 21 mounts the whole first page as the thread opens. */
const WINDOW_SIZE = 5

export function MessageList({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation()
  const isFocused = useIsFocused()
  const query = useInfiniteQuery({
    ...createMessagesQuery(useAgentSession().api, thread.conversationId),
    staleTime: LIVE_STALE_TIME_MS,
  })
  const items = useThreadItems(thread, query.data)
  useVisibleConversation(thread.conversationId, query.data)

  const listRef = useRef<FlatList<ThreadItem>>(null)
  const lastPendingId = items[0]?.pendingMessage?.id
  useEffect(() => {
    if (lastPendingId) listRef.current?.scrollToOffset({ offset: 0 })
  }, [lastPendingId])

  function loadEarlierMessages(): void {
    if (isFocused && query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false })
  }

  if (items.length === 0) {
    if (query.isPending) return <LoadingState />
    if (!query.data) return <ErrorState error={query.error} onRetry={query.refetch} />
    return (
      <EmptyState
        icon={MessageSquare}
        title={t("messaging.empty.title")}
        message={thread.sendRestriction ? undefined : t("messaging.empty.message")}
      />
    )
  }

  // FlashList 2.0 cannot invert, and only an inverted list stays at its end as the keyboard opens.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={items}
      renderItem={({ item, index }) => (
        <MessageRow
          item={item}
          isFirstOfDay={!isSameDay(item.createdAt, items[index + 1]?.createdAt ?? 0)}
        />
      )}
      windowSize={WINDOW_SIZE}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadEarlierMessages}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            preset="plain"
            tone="muted"
            label={t("messaging.loadEarlier")}
            isLoading={query.isFetchingNextPage}
            onPress={loadEarlierMessages}
          />
        ) : null
      }
      contentContainerStyle={$content}
    />
  )
}

const $content: ViewStyle = { paddingHorizontal: spacing.md }
