import type { ParsedPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import Siren from "lucide-react-native/icons/siren"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { TextStyle } from "react-native"

import { Button } from "@/components/Button"
import { Text } from "@/components/Text"
import { useRuntime } from "@/hooks/useRuntime"
import { useHasElapsed } from "@/utils/useHasElapsed"

const TYPING_PAUSE_MS = 1500

interface NumberPreviewProps {
  parsedNumber: ParsedPhoneNumber
  customerName: string | undefined
}

/** Shows what the typed number will dial, or why it will not. */
export function NumberPreview({ parsedNumber, customerName }: NumberPreviewProps): ReactElement {
  if (parsedNumber.kind === "invalid") return <InvalidNumberNotice />
  if (parsedNumber.kind === "emergency") return <EmergencyNotice number={parsedNumber.digits} />

  return (
    <>
      <Text tone="muted" style={$centered}>
        {parsedNumber.e164}
      </Text>
      <Text preset="strong" numberOfLines={1} style={$centered}>
        {customerName}
      </Text>
    </>
  )
}

/** Every number is invalid halfway through, so this turns amber only once typing pauses. */
function InvalidNumberNotice(): ReactElement {
  const { t } = useTranslation()
  const hasTypingPaused = useHasElapsed(TYPING_PAUSE_MS)

  return (
    <Text tone={hasTypingPaused ? "warning" : "muted"} style={$centered}>
      {t("calls.dialer.checkNumber")}
    </Text>
  )
}

function EmergencyNotice({ number }: { number: string }): ReactElement {
  const { t } = useTranslation()
  const { adapters, toasts } = useRuntime()

  function openSystemDialer(): void {
    adapters.device.openSystemDialer(number).catch(() => {
      toasts.show({ tone: "danger", message: t("calls.refusals.emergency_number") })
    })
  }

  return (
    <>
      <Text preset="detail" tone="danger" role="alert" style={$centered}>
        {t("calls.dialer.emergency")}
      </Text>
      <Button
        preset="danger"
        icon={Siren}
        label={t("calls.dialer.openSystemDialer", { number })}
        onPress={openSystemDialer}
      />
    </>
  )
}

const $centered: TextStyle = { textAlign: "center" }
