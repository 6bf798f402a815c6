import { useFocusEffect } from "@react-navigation/native"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { type ReactElement, useCallback } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View, type ViewStyle } from "react-native"

import { IconButton } from "@/components/IconButton"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { useCall } from "@/hooks/useCall"
import { useRuntime } from "@/hooks/useRuntime"
import type { StackScreenProps } from "@/navigators/navigation.types"
import { $fill, $row, spacing } from "@/theme"

import { CallControls } from "./CallControls"
import { CallSummary } from "./CallSummary"
import { CustomerContext } from "./CustomerContext"
import { PartyList } from "./PartyList"
import { QualityIndicator } from "./QualityIndicator"
import { ScriptPanel } from "./ScriptPanel"
import { TransferPanel } from "./TransferPanel"

export function InCallScreen({ navigation }: StackScreenProps<"InCall">): ReactElement {
  const { t } = useTranslation()
  const { callHost } = useRuntime().adapters
  const lineNames = useCall(({ call }) => call && [call.numberLabel, call.queueName])

  useFocusEffect(
    useCallback(() => {
      callHost.setShownWhenLocked(true)
      return () => callHost.setShownWhenLocked(false)
    }, [callHost]),
  )

  // The screen outlives its call for the length of the exit transition.
  if (!lineNames) return <Screen />

  return (
    <Screen
      header={
        <View style={$topBar}>
          <IconButton
            icon={ChevronDown}
            label={t("calls.inCall.minimize")}
            onPress={() => navigation.goBack()}
          />
          <Text preset="detail" numberOfLines={1} style={$fill}>
            {[...new Set(lineNames)].filter(Boolean).join(" · ")}
          </Text>
          <QualityIndicator />
        </View>
      }
      footer={<CallControls />}
    >
      <ScrollView tabIndex={0} contentContainerStyle={$content}>
        <CallSummary />
        <TransferPanel />
        <ScriptPanel />
        <PartyList />
        <CustomerContext onOpenCustomer={(subject) => navigation.push("CustomerDetail", subject)} />
      </ScrollView>
    </Screen>
  )
}

const $topBar: ViewStyle = { ...$row, padding: spacing.xxs, paddingEnd: spacing.md }
const $content: ViewStyle = { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs }
