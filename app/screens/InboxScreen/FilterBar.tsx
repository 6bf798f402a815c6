import { INBOX_FILTERS, type InboxFilter } from "@jackfield/protocol/inbox"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View, type ViewStyle } from "react-native"

import { Chip } from "@/components/Chip"
import { spacing, useTheme } from "@/theme"

interface FilterBarProps {
  selectedFilter: InboxFilter
  onSelect: (filter: InboxFilter) => void
}

export function FilterBar({ selectedFilter, onSelect }: FilterBarProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <View
      role="radiogroup"
      aria-label={t("inbox.filterLabel")}
      style={[$bar, { borderColor: colors.border }]}
    >
      {INBOX_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`inbox.filters.${filter}`)}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </View>
  )
}

const $bar: ViewStyle = {
  flexDirection: "row",
  flexWrap: "wrap",
  columnGap: spacing.xxs,
  paddingHorizontal: spacing.md,
  paddingBottom: spacing.xxs,
  borderBottomWidth: StyleSheet.hairlineWidth,
}
