import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { useStore } from "zustand"

import { Button } from "@/components/Button"
import { Header } from "@/components/Header"
import { ProgressBar } from "@/components/ProgressBar"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { useAgentSession } from "@/hooks/useAgentSession"
import { buildChecklist, type ChecklistItem } from "@/models/device/checklist"
import type { StackScreenProps } from "@/navigators/navigation.types"
import { spacing } from "@/theme"

import { ChecklistRow } from "./ChecklistRow"
import { FixButton } from "./FixButton"
import { MakerSteps } from "./MakerSteps"
import { RingTestRow } from "./RingTestRow"

export function OnboardingScreen({ navigation }: StackScreenProps<"Onboarding">): ReactElement {
  const { t } = useTranslation()
  const { deviceModel, adapters } = useAgentSession()
  const state = useStore(deviceModel.store)
  const { platform, manufacturer } = adapters.device.getInfo()
  const items = buildChecklist(state)
  const missingItem = items.find((item) => item.status === "missing")
  // Read once, because `canGoBack` is also true while In-call covers this screen.
  const [isFirstRun] = useState(() => !navigation.canGoBack())

  function finishOnboarding(): void {
    deviceModel.finishOnboarding()
    navigation.replace("Tabs")
  }

  const footer = (missingItem || isFirstRun) && (
    <>
      {missingItem && <FixButton item={missingItem} />}
      {isFirstRun && (
        <Button
          preset={missingItem ? "plain" : "primary"}
          label={t(missingItem ? "onboarding.skip" : "onboarding.finish")}
          onPress={finishOnboarding}
        />
      )}
    </>
  )

  return (
    <Screen
      preset="scroll"
      header={
        !isFirstRun && <Header title={t("onboarding.title")} onBack={() => navigation.goBack()} />
      }
      footer={footer}
    >
      <View style={[$introduction, isFirstRun && $withoutHeader]}>
        {isFirstRun && (
          <Text role="heading" preset="title">
            {t("onboarding.heading")}
          </Text>
        )}
        <Text preset="detail">{t("onboarding.introduction")}</Text>
      </View>
      <ChecklistProgress items={items} />
      <View role="list">
        {items.map((item) => (
          <ChecklistRow key={item.id} item={item} />
        ))}
      </View>
      <RingTestRow />
      {platform === "android" && <MakerSteps manufacturer={manufacturer} />}
    </Screen>
  )
}

function ChecklistProgress({ items }: { items: ChecklistItem[] }): ReactElement {
  const { t } = useTranslation()
  const grantedCount = items.filter(({ status }) => status === "granted").length
  const label = t("onboarding.progress", { grantedCount, itemCount: items.length })

  return (
    <View style={$progress}>
      <Text preset="label" aria-hidden>
        {label}
      </Text>
      <ProgressBar label={label} progress={grantedCount / items.length} />
    </View>
  )
}

const $introduction: ViewStyle = { gap: spacing.xs, padding: spacing.md }
const $withoutHeader: ViewStyle = { paddingTop: spacing.lg }
const $progress: ViewStyle = {
  gap: spacing.xs,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.xs,
}
