import { e164Schema } from "@jackfield/protocol/common"
import type { TimelineItem, TimelineSubject } from "@jackfield/protocol/inbox"
import { useNavigation } from "@react-navigation/native"
import type { FlashListRef } from "@shopify/flash-list"
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query"
import UserPlus from "lucide-react-native/icons/user-plus"
import { type ReactElement, useCallback, useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Header } from "@/components/Header"
import { PagedList } from "@/components/PagedList"
import { Screen } from "@/components/Screen"
import { SectionLabel } from "@/components/SectionLabel"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useCurrentTime } from "@/hooks/useCurrentTime"
import { choosePhone, listContactedNumberIds } from "@/models/customers/contactChoices"
import type { CustomerSummary } from "@/models/customers/customerQueries"
import { createTimelineQuery } from "@/models/inbox/inboxQueries"
import type { StackNavigation } from "@/navigators/navigation.types"

import { ContactActions } from "./ContactActions"
import { ContactCard } from "./ContactCard"
import { ContactMenu } from "./ContactMenu"
import { NoteComposer } from "./NoteComposer"
import { NoteList } from "./NoteList"
import { type CallAudio, PlaybackSheet } from "./PlaybackSheet"
import { SectionHint } from "./SectionHint"
import { TimelineRow } from "./TimelineRow"

interface CustomerDetailProps {
  subject: TimelineSubject
  customer: CustomerSummary | null
}

export function CustomerDetail({ subject, customer }: CustomerDetailProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation<StackNavigation>()
  const { api, queryClient } = useAgentSession()
  const now = useCurrentTime(60_000)
  const listRef = useRef<FlashListRef<TimelineItem>>(null)
  const [pickedPhone, setPickedPhone] = useState<string>()
  const [openAudio, setOpenAudio] = useState<CallAudio | null>(null)
  const timeline = useInfiniteQuery({
    ...createTimelineQuery(api, customer ? { customerId: customer.id } : subject),
    placeholderData: keepPreviousData,
  })
  const items = timeline.data ?? []
  const unknownPhones = "e164" in subject ? [subject.e164] : []
  const phone = choosePhone(customer?.phones ?? unknownPhones, items, pickedPhone)
  // A short code or an alphanumeric sender can be neither called nor saved.
  const e164 = e164Schema.safeParse(phone).data

  const renderItem = useCallback(
    ({ item }: { item: TimelineItem }) => (
      <TimelineRow item={item} now={now} onPlay={setOpenAudio} />
    ),
    [now],
  )

  const footer = customer ? (
    <NoteComposer customer={customer} onAdded={() => listRef.current?.scrollToTop()} />
  ) : (
    e164 && (
      <Button
        icon={UserPlus}
        label={t("customers.detail.saveAsCustomer")}
        onPress={() => navigation.navigate("CustomerForm", { e164 })}
      />
    )
  )

  return (
    <Screen
      preset="fixedWithInput"
      header={
        <Header
          title={t("customers.customer")}
          onBack={() => navigation.goBack()}
          trailing={<ContactMenu customer={customer} phone={phone} />}
        />
      }
      footer={footer}
    >
      <PagedList
        ref={listRef}
        query={timeline}
        defersRows
        renderItem={renderItem}
        getItemType={(item) => item.kind}
        onRefresh={() => queryClient.invalidateQueries()}
        emptyState={<SectionHint text={t("customers.detail.noActivity")} />}
        ListHeaderComponent={
          <>
            <ContactCard customer={customer} phone={phone} onPickPhone={setPickedPhone} />
            {e164 && (
              <ContactActions
                e164={e164}
                customerName={customer?.name}
                contactedNumberIds={listContactedNumberIds(items)}
              />
            )}
            {customer && <NoteList customerId={customer.id} now={now} />}
            <SectionLabel title={t("customers.detail.activity")} />
          </>
        }
      />
      {openAudio && <PlaybackSheet audio={openAudio} onClose={() => setOpenAudio(null)} />}
    </Screen>
  )
}
