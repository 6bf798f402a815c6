import { useNavigation } from "@react-navigation/native"
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list"
import type { UseInfiniteQueryResult } from "@tanstack/react-query"
import { type ReactElement, type Ref, useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"
import { RefreshControl } from "react-native"

import { useTheme } from "@/theme"

import { Button } from "./Button"
import { ErrorState } from "./ErrorState"
import { LoadingState } from "./LoadingState"

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, "data" | "onRefresh"> {
  query: UseInfiniteQueryResult<Item[]>
  emptyState: ReactElement
  /** Runs on pull-to-refresh. Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>
  /** Shows the header a frame before the rows, so that a new screen opens sooner. */
  defersRows?: boolean
  ref?: Ref<FlashListRef<Item>>
}

/** By default FlashList follows its first visible row, which hides the new rows above it. */
const CONTENT_POSITION = { disabled: true }
/** Rows that wait off screen to be recycled render again whenever the data changes. */
const MAX_POOLED_ROW_COUNT = 4
/** About three rows beyond each edge. They too must render before new data is shown. */
const DRAW_DISTANCE = 200

/** An endless list with pull-to-refresh. Cached rows stay when a refetch fails. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { query, emptyState, onRefresh = query.refetch, defersRows = false, ...listProps } = props
  const { colors } = useTheme()
  const navigation = useNavigation()
  const [isRefreshing, setIsRefreshing] = useState(false)
  const showsRows = useDeferredValue(true, !defersRows)
  const items = showsRows ? query.data : undefined

  function refreshList(): void {
    setIsRefreshing(true)
    void onRefresh().finally(() => setIsRefreshing(false))
  }

  async function loadNextPage(): Promise<void> {
    // `useIsFocused` would render and measure the list again on every change of screen.
    if (!navigation.isFocused() || !query.hasNextPage) return
    // A query runs one fetch at a time, so a live update must finish first.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false })
    await query.fetchNextPage({ cancelRefetch: false })
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={CONTENT_POSITION}
      drawDistance={DRAW_DISTANCE}
      maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={1}
      ListEmptyComponent={items ? emptyState : <FirstPageStatus query={query} />}
      ListFooterComponent={items && query.hasNextPage ? <NextPageStatus query={query} /> : null}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.textMuted}
          colors={[colors.text]}
          progressBackgroundColor={colors.surface}
        />
      }
      {...listProps}
    />
  )
}

function getItemKey(item: { id: string }): string {
  return item.id
}

function FirstPageStatus({ query }: { query: UseInfiniteQueryResult }): ReactElement {
  return query.isLoadingError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  )
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }): ReactElement {
  const { t } = useTranslation()
  if (query.isFetching) return <LoadingState />
  return (
    <Button
      preset="plain"
      tone="muted"
      label={t(query.isError ? "inbox.loadMoreFailed" : "inbox.loadMore")}
      onPress={() => void query.fetchNextPage()}
    />
  )
}
