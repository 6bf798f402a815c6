import type { Customer } from "@jackfield/protocol/customers"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import { useNavigation, useScrollToTop } from "@react-navigation/native"
import type { FlashListRef } from "@shopify/flash-list"
import { useInfiniteQuery } from "@tanstack/react-query"
import type { TFunction } from "i18next"
import SearchX from "lucide-react-native/icons/search-x"
import Users from "lucide-react-native/icons/users"
import { memo, type ReactElement, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"

import { EmptyState } from "@/components/EmptyState"
import { ListRow } from "@/components/ListRow"
import { PagedList } from "@/components/PagedList"
import { useAgentSession } from "@/hooks/useAgentSession"
import { createSearchQuery } from "@/models/customers/customerQueries"
import type { StackNavigation } from "@/navigators/navigation.types"

export const CustomerList = memo(function CustomerList({
  searchText,
}: {
  searchText: string
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation<StackNavigation>()
  const query = useInfiniteQuery(createSearchQuery(useAgentSession().api, searchText))
  const listRef = useRef<FlashListRef<Customer>>(null)
  useScrollToTop(listRef)
  useEffect(() => listRef.current?.scrollToTop(), [searchText])

  return (
    <PagedList
      ref={listRef}
      query={query}
      contentContainerStyle={$content}
      renderItem={({ item }) => (
        <ListRow
          title={item.name}
          subtitle={describeContact(t, item)}
          onPress={() => navigation.navigate("CustomerDetail", { customerId: item.id })}
        />
      )}
      emptyState={
        searchText ? (
          <EmptyState
            icon={SearchX}
            title={t("customers.search.noMatchTitle")}
            message={t("customers.search.noMatchMessage")}
          />
        ) : (
          <EmptyState
            icon={Users}
            title={t("customers.search.emptyTitle")}
            message={t("customers.search.emptyMessage")}
          />
        )
      }
    />
  )
})

function describeContact(t: TFunction, { phones, email }: Customer): string | undefined {
  if (!phones[0]) return email ?? undefined
  const phone = formatPhoneNumber(phones[0])
  return phones.length > 1
    ? t("customers.search.morePhones", { phone, count: phones.length - 1 })
    : phone
}

const $content: ViewStyle = { flexGrow: 1 }
