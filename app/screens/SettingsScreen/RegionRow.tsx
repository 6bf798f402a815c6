import { listDialingRegions } from "@jackfield/protocol/regions"
import Globe from "lucide-react-native/icons/globe"
import Search from "lucide-react-native/icons/search"
import { type ReactElement, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, type ViewStyle } from "react-native"

import { EmptyState } from "@/components/EmptyState"
import { Icon } from "@/components/Icon"
import { ListRow } from "@/components/ListRow"
import { Sheet } from "@/components/Sheet"
import { Text } from "@/components/Text"
import { TextField } from "@/components/TextField"
import { useRuntime } from "@/hooks/useRuntime"
import { spacing } from "@/theme"

import { type NamedRegion, searchRegions } from "./regionSearch"

interface RegionChoice {
  /** Null when the agent follows the tenant's region. */
  selectedCode: string | null
  tenantCode: string
  onChange: (code: string | null) => void
}

export function RegionRow({
  disabled,
  ...choice
}: RegionChoice & { disabled: boolean }): ReactElement {
  const { t } = useTranslation()
  const { device } = useRuntime().adapters
  const [isOpen, setIsOpen] = useState(false)
  const title = t("settings.region.title")

  function selectRegion(code: string | null): void {
    setIsOpen(false)
    choice.onChange(code)
  }

  return (
    <>
      <ListRow
        icon={Globe}
        title={title}
        subtitle={device.getRegionName(choice.selectedCode ?? choice.tenantCode)}
        hasChevron
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet preset="fixed" isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RegionPicker {...choice} onChange={selectRegion} />
      </Sheet>
    </>
  )
}

function RegionPicker({ selectedCode, tenantCode, onChange }: RegionChoice): ReactElement {
  const { t } = useTranslation()
  const { device } = useRuntime().adapters
  const [query, setQuery] = useState("")
  const regions = useNamedRegions(selectedCode)

  return (
    <>
      <TextField
        label={t("settings.region.search")}
        isLabelHidden
        placeholder={t("settings.region.searchHint")}
        leading={<Icon icon={Search} tone="muted" size={18} />}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
        containerStyle={$searchField}
      />
      <FlatList
        data={searchRegions(regions, query)}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          query ? null : (
            <ListRow
              title={t("settings.region.tenantDefault")}
              subtitle={device.getRegionName(tenantCode)}
              isSelected={selectedCode === null}
              onPress={() => onChange(null)}
            />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon={Globe}
            title={t("settings.region.noMatches")}
            message={t("settings.region.noMatchesHint")}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            trailing={<Text preset="detail">{item.callingCode}</Text>}
            isSelected={item.code === selectedCode}
            onPress={() => onChange(item.code)}
          />
        )}
      />
    </>
  )
}

/** Sorted by name, with the region of `firstCode` ahead of the rest. */
function useNamedRegions(firstCode: string | null): NamedRegion[] {
  const { device } = useRuntime().adapters
  return useMemo(() => {
    const collator = new Intl.Collator("en")
    const regions = listDialingRegions()
      .map((region) => ({ ...region, name: device.getRegionName(region.code) }))
      .sort((left, right) => collator.compare(left.name, right.name))
    return [
      ...regions.filter(({ code }) => code === firstCode),
      ...regions.filter(({ code }) => code !== firstCode),
    ]
  }, [device, firstCode])
}

const $searchField: ViewStyle = { padding: spacing.md, paddingBottom: spacing.xs }
