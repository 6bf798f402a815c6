import { callRoutes } from "@jackfield/protocol/calls"
import { useQuery } from "@tanstack/react-query"
import Search from "lucide-react-native/icons/search"
import Users from "lucide-react-native/icons/users"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { SectionList, View, type ViewStyle } from "react-native"

import { EmptyState } from "@/components/EmptyState"
import { ErrorState } from "@/components/ErrorState"
import { Icon } from "@/components/Icon"
import { ListRow } from "@/components/ListRow"
import { LoadingState } from "@/components/LoadingState"
import { SectionLabel } from "@/components/SectionLabel"
import { StatusDot } from "@/components/StatusDot"
import { Text } from "@/components/Text"
import { TextField } from "@/components/TextField"
import { useAgentSession } from "@/hooks/useAgentSession"
import { $row, spacing } from "@/theme"

import type { TargetDirectory, TargetOption, TargetSection } from "./targetOptions"

const PRESENCE_REFRESH_INTERVAL_MS = 3000
const EMPTY_DIRECTORY: TargetDirectory = { agents: [], queues: [] }

interface TargetPickerProps<Target> {
  searchLabel: string
  emptyHint: string
  buildSections: (directory: TargetDirectory, searchText: string) => TargetSection<Target>[]
  onSelect: (option: TargetOption<Target>) => void
}

export function TargetPicker<Target>(props: TargetPickerProps<Target>): ReactElement {
  const { t } = useTranslation()
  const { api } = useAgentSession()
  const [searchText, setSearchText] = useState("")
  const {
    data: directory,
    error,
    refetch,
  } = useQuery({
    queryKey: ["transferTargets"],
    queryFn: () => api.request(callRoutes.listTransferTargets),
    refetchInterval: PRESENCE_REFRESH_INTERVAL_MS,
    meta: { persistence: "none" },
    gcTime: 0,
  })
  const sections = props.buildSections(directory ?? EMPTY_DIRECTORY, searchText)

  function renderPlaceholder(): ReactElement {
    if (!directory) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />
    return <EmptyState icon={Users} title={t("calls.targets.empty")} message={props.emptyHint} />
  }

  return (
    <>
      <TextField
        label={props.searchLabel}
        placeholder={props.searchLabel}
        isLabelHidden
        leading={<Icon icon={Search} size={18} tone="muted" />}
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
        containerStyle={$search}
      />
      <SectionList
        sections={sections.filter((section) => section.data.length > 0)}
        renderSectionHeader={({ section }) => <SectionLabel title={section.title} />}
        renderItem={({ item }) => <TargetRow option={item} onPress={() => props.onSelect(item)} />}
        ListEmptyComponent={renderPlaceholder()}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
      />
    </>
  )
}

function TargetRow(props: { option: TargetOption<unknown>; onPress: () => void }): ReactElement {
  const { name, status, isEnabled } = props.option

  return (
    <ListRow
      title={name}
      disabled={!isEnabled}
      onPress={props.onPress}
      trailing={
        status && (
          <View style={$row}>
            <Text preset="detail">{status.label}</Text>
            <StatusDot tone={status.tone} />
          </View>
        )
      }
    />
  )
}

const $search: ViewStyle = { padding: spacing.md, paddingBottom: 0 }
