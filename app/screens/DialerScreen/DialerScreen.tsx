import PhoneOff from "lucide-react-native/icons/phone-off"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/EmptyState"
import { ErrorState } from "@/components/ErrorState"
import { Header } from "@/components/Header"
import { LoadingState } from "@/components/LoadingState"
import { Screen } from "@/components/Screen"
import { useWorkspace } from "@/hooks/useWorkspace"
import { chooseCallerId } from "@/models/call/callerId"
import type { StackScreenProps } from "@/navigators/navigation.types"

import { CallerIdChip } from "./CallerIdChip"
import { DialPad } from "./DialPad"

export function DialerScreen({ navigation }: StackScreenProps<"Dialer">): ReactElement {
  const { t } = useTranslation()

  return (
    <Screen header={<Header title={t("calls.dialer.title")} onBack={() => navigation.goBack()} />}>
      <DialerContent />
    </Screen>
  )
}

function DialerContent(): ReactElement {
  const { t } = useTranslation()
  const { data: workspace, error, refetch } = useWorkspace()
  const [pickedNumberId, setPickedNumberId] = useState<string>()
  if (!workspace) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />

  const { agent, numbers, region } = workspace
  const defaultNumber = chooseCallerId(numbers, [agent.defaultNumberId])
  const callerId = chooseCallerId(numbers, [pickedNumberId, defaultNumber?.id])
  if (!callerId) {
    return (
      <EmptyState
        icon={PhoneOff}
        title={t("calls.dialer.noCallerId")}
        message={t("calls.errors.noCallerId")}
      />
    )
  }

  return (
    <>
      <CallerIdChip
        numbers={numbers}
        callerId={callerId}
        defaultId={defaultNumber?.id}
        onSelect={setPickedNumberId}
      />
      <DialPad region={region} numberId={callerId.id} />
    </>
  )
}
