import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"

import { Badge } from "@/components/Badge"
import { SectionLabel } from "@/components/SectionLabel"
import { Text } from "@/components/Text"
import { $fill, spacing } from "@/theme"

import { findMaker } from "./findMaker"
import { SettingsLink } from "./SettingsLink"

export function MakerSteps({ manufacturer }: { manufacturer: string }): ReactElement {
  const { t } = useTranslation()
  const maker = findMaker(manufacturer)
  const title = t("onboarding.makers.title", { maker: t(`onboarding.makers.${maker}.name`) })
  const steps: readonly string[] = t(`onboarding.makers.${maker}.steps`, { returnObjects: true })

  return (
    <>
      <SectionLabel title={title} />
      <View style={$content}>
        <Text preset="detail">{t("onboarding.makers.explanation")}</Text>
        {steps.map((step, index) => (
          <View key={step} style={$step}>
            <Badge preset="outlined" tone="muted" label={String(index + 1)} />
            <Text preset="detail" tone="default" style={$fill}>
              {step}
            </Text>
          </View>
        ))}
        <SettingsLink title={title} />
      </View>
    </>
  )
}

const $content: ViewStyle = { gap: spacing.sm, paddingHorizontal: spacing.md }
const $step: ViewStyle = { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm }
