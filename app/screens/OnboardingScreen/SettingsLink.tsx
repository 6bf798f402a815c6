import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, type TextStyle, type ViewStyle } from "react-native"

import { Text } from "@/components/Text"
import { useRuntime } from "@/hooks/useRuntime"
import type { RequirementId } from "@/services/device/device.types"
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from "@/theme"

interface SettingsLinkProps {
  /** Tells a screen reader which of the identical links this is. */
  title: string
  requirementId?: RequirementId
  tone?: "default" | "muted"
}

export function SettingsLink({
  title,
  requirementId,
  tone = "default",
}: SettingsLinkProps): ReactElement {
  const { t } = useTranslation()
  const { device } = useRuntime().adapters

  return (
    <Pressable
      role="button"
      aria-label={t("onboarding.openSettingsFor", { title })}
      onPress={() => void device.openSettings(requirementId)}
      style={({ pressed }) => [$link, pressed && { opacity: DISABLED_OPACITY }]}
    >
      <Text preset="detail" tone={tone} style={$label}>
        {t("common.openSettings")}
      </Text>
    </Pressable>
  )
}

const $link: ViewStyle = { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" }
const $label: TextStyle = { textDecorationLine: "underline" }
