import Phone from "lucide-react-native/icons/phone"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, type ViewStyle } from "react-native"

import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { useCall } from "@/hooks/useCall"
import {
  getCustomerTitle,
  isInterruptedStatus,
  selectCallStatus,
} from "@/models/call/callSelectors"
import { CallTimer } from "@/screens/InCallScreen/CallTimer"
import { $fill, $row, MIN_TOUCH_SIZE, spacing, useTheme } from "@/theme"

export function LiveCallBar({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const name = useCall(({ call }) => call && getCustomerTitle(t, call))
  const isMuted = useCall(({ call }) => Boolean(call?.isMuted))
  const status = useCall(selectCallStatus)
  if (name === null) return null
  const backgroundColor = isInterruptedStatus(status) ? colors.warning : colors.positive

  return (
    <Pressable
      role="button"
      aria-label={t("calls.returnToCall", { name })}
      onPress={() => onPress()}
      style={({ pressed }) => [$bar, { backgroundColor }, pressed && $pressed]}
    >
      <Icon icon={Phone} size={18} tone="onFill" />
      <Text preset="strong" tone="onFill" numberOfLines={1} style={$fill}>
        {name}
      </Text>
      {(status !== "active" || isMuted) && (
        <Text preset="detail" tone="onFill">
          {t(status === "active" ? "calls.inCall.muted" : `calls.states.${status}`)}
        </Text>
      )}
      <CallTimer preset="strong" tone="onFill" />
    </Pressable>
  )
}

const $bar: ViewStyle = { ...$row, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md }
const $pressed: ViewStyle = { opacity: 0.8 }
