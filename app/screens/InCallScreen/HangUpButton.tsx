import PhoneOff from "lucide-react-native/icons/phone-off"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"

import { Button } from "@/components/Button"
import { useAgentSession } from "@/hooks/useAgentSession"
import { playImpactHaptic } from "@/utils/haptics"

export function HangUpButton(): ReactElement {
  const { t } = useTranslation()
  const { callModel } = useAgentSession()

  return (
    <Button
      preset="danger"
      icon={PhoneOff}
      label={t("calls.inCall.hangUp")}
      onPress={() => {
        playImpactHaptic()
        callModel.hangUp()
      }}
      style={$button}
    />
  )
}

const $button: ViewStyle = { minHeight: 56 }
