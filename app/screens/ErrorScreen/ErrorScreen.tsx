import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useStore } from "zustand"

import { EmptyState } from "@/components/EmptyState"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { AgentSessionProvider } from "@/hooks/useAgentSession"
import { useCall } from "@/hooks/useCall"
import { useRuntime } from "@/hooks/useRuntime"
import { spacing } from "@/theme"

import { HangUpButton } from "../InCallScreen/HangUpButton"

export function ErrorScreen({ onReload }: { onReload: () => void }): ReactElement {
  const { t } = useTranslation()
  const session = useStore(useRuntime().session.store)
  const { top: topInset } = useSafeAreaInsets()

  return (
    <Screen preset="scroll" contentStyle={{ paddingTop: topInset }}>
      <EmptyState
        icon={TriangleAlert}
        title={t("errors.crash.title")}
        message={t("errors.crash.message")}
        action={{ label: t("errors.crash.reload"), onPress: onReload }}
      />
      {session.status === "signedIn" && (
        <AgentSessionProvider value={session.agentSession}>
          <LiveCallFooter />
        </AgentSessionProvider>
      )}
    </Screen>
  )
}

function LiveCallFooter(): ReactElement | null {
  const { t } = useTranslation()
  const hasCall = useCall(({ call }) => call !== null)
  if (!hasCall) return null

  return (
    <View style={$footer}>
      <Text preset="detail" tone="positive">
        {t("errors.crash.callIsLive")}
      </Text>
      <HangUpButton />
    </View>
  )
}

const $footer: ViewStyle = { gap: spacing.xs, padding: spacing.md }
