import { getCallSubject, type InboxFilter, type InboxItem } from "@jackfield/protocol/inbox"
import { useNavigation, useScrollToTop } from "@react-navigation/native"
import type { FlashListRef } from "@shopify/flash-list"
import { useInfiniteQuery } from "@tanstack/react-query"
import Inbox from "lucide-react-native/icons/inbox"
import MessageSquareText from "lucide-react-native/icons/message-square-text"
import Phone from "lucide-react-native/icons/phone"
import PhoneMissed from "lucide-react-native/icons/phone-missed"
import { type ReactElement, useCallback, useLayoutEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"

import { EmptyState } from "@/components/EmptyState"
import { PagedList } from "@/components/PagedList"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useCurrentTime } from "@/hooks/useCurrentTime"
import { resumeInboxUpdates } from "@/models/inbox/activitySync"
import { createInboxQuery, filterCachedInbox, refreshInbox } from "@/models/inbox/inboxQueries"
import type { StackNavigation } from "@/navigators/navigation.types"
import { LIVE_STALE_TIME_MS } from "@/utils/liveStaleTime"

import { InboxRow } from "./InboxRow"

const EMPTY_ICONS = { all: Inbox, calls: Phone, messages: MessageSquareText, missed: PhoneMissed }

export function InboxList({ filter }: { filter: InboxFilter }): ReactElement {
  const { t } = useTranslation()
  const { api, queryClient } = useAgentSession()
  const navigation = useNavigation<StackNavigation>()
  const query = useInfiniteQuery({
    ...createInboxQuery(api, filter),
    initialData: () => filterCachedInbox(queryClient, filter),
    initialDataUpdatedAt: 0,
    staleTime: LIVE_STALE_TIME_MS,
  })
  const now = useCurrentTime(30_000)
  const listRef = useRef<FlashListRef<InboxItem>>(null)
  useScrollToTop(listRef)
  // One list serves every filter, so that its rows are recycled instead of mounted again.
  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [filter])

  const openItem = useCallback(
    (item: InboxItem) => {
      if (item.kind === "call") navigation.navigate("CustomerDetail", getCallSubject(item))
      else navigation.navigate("Conversation", { conversationId: item.id })
    },
    [navigation],
  )
  const renderItem = useCallback(
    ({ item }: { item: InboxItem }) => <InboxRow item={item} now={now} onPress={openItem} />,
    [now, openItem],
  )

  return (
    <PagedList
      ref={listRef}
      query={query}
      renderItem={renderItem}
      onRefresh={() => refreshInbox(queryClient)}
      onStartReached={() => resumeInboxUpdates(queryClient)}
      contentContainerStyle={$content}
      emptyState={
        <EmptyState
          icon={EMPTY_ICONS[filter]}
          title={t(`inbox.empty.${filter}.title`)}
          message={t(`inbox.empty.${filter}.message`)}
        />
      }
    />
  )
}

// The padding lets the last row scroll clear of the dial button.
const $content: ViewStyle = { flexGrow: 1, paddingBottom: 96 }
