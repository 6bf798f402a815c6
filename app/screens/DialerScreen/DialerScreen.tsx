import PhoneOff from "lucide-react-native/icons/phone-off"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/EmptyState"
import { ErrorState } from "@/components/ErrorState"
import { Header } from "@/components/Header"
import { LoadingState } from "@/components/LoadingState"
import { Screen } from "@/components/Screen"
import { useProfile } from "@/hooks/useProfile"
import { useRegion, useWorkspace } from "@/hooks/useWorkspace"
import { chooseCallerId } from "@/models/call/callerId"
import type { StackScreenProps } from "@/navigators/navigation.types"

import { CallerIdChip } from "./CallerIdChip"
import { DialPad } from "./DialPad"

export function DialerScreen(props: StackScreenProps<"Dialer">): ReactElement {
  const { t } = useTranslation()

  return (
    <Screen
      header={<Header title={t("calls.dialer.title")} onBack={() => props.navigation.goBack()} />}
    >
      <DialerContent {...props} />
    </Screen>
  )
}

function DialerContent({ navigation, route }: StackScreenProps<"Dialer">): ReactElement {
  const { t } = useTranslation()
  const workspace = useWorkspace()
  const profile = useProfile()
  const region = useRegion()

  if (!workspace.data || !profile.data || !region) {
    const failedQuery = [workspace, profile].find((query) => query.isError)
    if (!failedQuery) return <LoadingState />
    return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />
  }

  const { numbers } = workspace.data
  const defaultNumber = chooseCallerId(numbers, [profile.data.defaultNumberId])
  const callerId = chooseCallerId(numbers, [route.params?.numberId, defaultNumber?.id])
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
        onSelect={(numberId) => navigation.setParams({ numberId })}
      />
      <DialPad initialInput={route.params?.to ?? ""} region={region} numberId={callerId.id} />
    </>
  )
}
