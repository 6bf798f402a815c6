import type { Thread } from "@jackfield/protocol/messaging"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet, type TextStyle, View, type ViewStyle } from "react-native"

import { Icon } from "@/components/Icon"
import { NumberPickerSheet } from "@/components/NumberPickerSheet"
import { Text } from "@/components/Text"
import { $row, MIN_TOUCH_SIZE, spacing, useTheme } from "@/theme"

interface FromNumberBarProps {
  thread: Thread
  choices: Thread[]
  onSelect: (numberId: string) => void
}

export function FromNumberBar({ thread, choices, onSelect }: FromNumberBarProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const $borderedBar = [$bar, { borderColor: colors.border }]

  const description = (
    <>
      <Text preset="label">{t("messaging.from")}</Text>
      <Text preset="caption" tone="default" numberOfLines={1} style={$numberLabel}>
        {thread.numberLabel}
      </Text>
      <Text preset="caption">{formatPhoneNumber(thread.numberE164)}</Text>
    </>
  )
  if (choices.length === 1) return <View style={$borderedBar}>{description}</View>

  return (
    <>
      <Pressable
        role="button"
        aria-label={t("messaging.fromNumber", { number: thread.numberLabel })}
        onPress={() => setIsPickerOpen(true)}
        style={({ pressed }) => [
          $borderedBar,
          $touchTarget,
          pressed && { backgroundColor: colors.surfacePressed },
        ]}
      >
        {description}
        <Icon icon={ChevronDown} size={16} />
      </Pressable>
      <NumberPickerSheet
        isOpen={isPickerOpen}
        title={t("messaging.chooseNumber")}
        numbers={choices.map((choice) => ({
          id: choice.numberId,
          label: choice.numberLabel,
          e164: choice.numberE164,
        }))}
        selectedId={thread.numberId}
        onSelect={onSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  )
}

const $bar: ViewStyle = {
  ...$row,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.xs,
  borderTopWidth: StyleSheet.hairlineWidth,
  borderBottomWidth: StyleSheet.hairlineWidth,
}
const $touchTarget: ViewStyle = { minHeight: MIN_TOUCH_SIZE }
const $numberLabel: TextStyle = { flex: 1 }
