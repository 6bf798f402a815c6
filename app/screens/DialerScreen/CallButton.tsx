import Phone from "lucide-react-native/icons/phone"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"

import { Button } from "@/components/Button"
import { usePlaceCall } from "@/hooks/usePlaceCall"
import { useRequirement } from "@/hooks/useRequirement"
import type { DialRequest } from "@/models/call/call.types"

/** `request` is null while the typed number cannot be called. */
export function CallButton({ request }: { request: DialRequest | null }): ReactElement {
  const { t } = useTranslation()
  const { canPlaceCall, placeCall } = usePlaceCall()
  const microphone = useRequirement("microphone")

  return (
    <Button
      preset="positive"
      icon={Phone}
      label={t("calls.dialer.call")}
      disabled={!request || !canPlaceCall || microphone.isDenied}
      onPress={() => request && placeCall(request)}
      style={$button}
    />
  )
}

const $button: ViewStyle = { flex: 1, minHeight: 56 }
