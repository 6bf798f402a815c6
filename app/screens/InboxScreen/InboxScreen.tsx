import type { InboxFilter } from "@jackfield/protocol/inbox"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { Header } from "@/components/Header"
import { Screen } from "@/components/Screen"
import type { TabScreenProps } from "@/navigators/navigation.types"

import { AvailabilityChip } from "./AvailabilityChip"
import { DialButton } from "./DialButton"
import { FilterBar } from "./FilterBar"
import { InboxList } from "./InboxList"
import { RingingWarning } from "./RingingWarning"

export function InboxScreen({ navigation }: TabScreenProps<"Inbox">): ReactElement {
  const { t } = useTranslation()
  const [filter, setFilter] = useState<InboxFilter>("all")

  return (
    <Screen header={<Header title={t("common.tabs.inbox")} trailing={<AvailabilityChip />} />}>
      <FilterBar selectedFilter={filter} onSelect={setFilter} />
      <RingingWarning />
      <InboxList filter={filter} />
      <DialButton onPress={() => navigation.navigate("Dialer")} />
    </Screen>
  )
}
