import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import type { TenantNumber } from "@jackfield/protocol/workspace"
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View, type ViewStyle } from "react-native"

import { Icon } from "@/components/Icon"
import { NumberPickerSheet } from "@/components/NumberPickerSheet"
import { Text } from "@/components/Text"
import { $fill, $row, MIN_TOUCH_SIZE, radii, spacing, useTheme } from "@/theme"

interface CallerIdChipProps {
  numbers: TenantNumber[]
  callerId: TenantNumber
  defaultId: string | undefined
  onSelect: (numberId: string) => void
}

export function CallerIdChip({ callerId, ...pickerProps }: CallerIdChipProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const number = formatPhoneNumber(callerId.e164)

  return (
    <>
      <Pressable
        role="button"
        aria-label={t("calls.dialer.callerIdLabel", { label: callerId.label, number })}
        onPress={() => setIsPickerOpen(true)}
        style={({ pressed }) => [
          $chip,
          { borderColor: colors.border },
          pressed && { backgroundColor: colors.surfacePressed },
        ]}
      >
        <Text preset="label">{t("calls.dialer.from")}</Text>
        <View style={$fill}>
          <Text preset="detail" tone="default" numberOfLines={1}>
            {callerId.label}
          </Text>
          <Text preset="caption" numberOfLines={1}>
            {number}
          </Text>
        </View>
        <Icon icon={ChevronsUpDown} size={18} tone="muted" />
      </Pressable>
      <NumberPickerSheet
        {...pickerProps}
        isOpen={isPickerOpen}
        title={t("calls.dialer.callerId")}
        selectedId={callerId.id}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  )
}

const $chip: ViewStyle = {
  ...$row,
  gap: spacing.sm,
  minHeight: MIN_TOUCH_SIZE + spacing.xxs,
  marginHorizontal: spacing.md,
  paddingHorizontal: spacing.sm,
  borderWidth: 1,
  borderRadius: radii.md,
}
