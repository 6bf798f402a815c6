import type { LucideIcon } from "lucide-react-native"
import Check from "lucide-react-native/icons/check"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement, ReactNode } from "react"
import { Pressable, StyleSheet, View, type ViewStyle } from "react-native"

import { $fill, $row, DISABLED_OPACITY, spacing, type Tone, useTheme } from "@/theme"

import { Icon } from "./Icon"
import { Text } from "./Text"

interface ListRowProps {
  title: string
  subtitle?: string
  icon?: LucideIcon
  /** Colours the title and the icon. */
  tone?: Tone
  trailing?: ReactNode
  hasChevron?: boolean
  /** When defined, the row is one option of a single choice. */
  isSelected?: boolean
  disabled?: boolean
  onPress?: () => void
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, tone, trailing, hasChevron, isSelected, disabled, onPress } = props
  const { colors } = useTheme()
  const $borderedRow = [$listRow, { borderColor: colors.border }]

  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone ?? "muted"} />}
      <View style={$fill}>
        <Text tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text preset="detail">{subtitle}</Text>}
      </View>
      {trailing}
      {isSelected && <Icon icon={Check} />}
      {hasChevron && <Icon icon={ChevronRight} tone="muted" size={18} />}
    </>
  )
  if (!onPress) return <View style={$borderedRow}>{content}</View>

  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        $borderedRow,
        pressed && { backgroundColor: colors.surfacePressed },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      {content}
    </Pressable>
  )
}

const $listRow: ViewStyle = {
  ...$row,
  gap: spacing.sm,
  minHeight: 56,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.sm,
  borderBottomWidth: StyleSheet.hairlineWidth,
}
