import Activity from "lucide-react-native/icons/activity"
import BellRing from "lucide-react-native/icons/bell-ring"
import ListChecks from "lucide-react-native/icons/list-checks"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { TextStyle } from "react-native"

import { Badge } from "@/components/Badge"
import { Header } from "@/components/Header"
import { ListRow } from "@/components/ListRow"
import { Screen } from "@/components/Screen"
import { SectionLabel } from "@/components/SectionLabel"
import { Text } from "@/components/Text"
import { useMissingRequirementCount } from "@/hooks/useRequirement"
import { useRuntime } from "@/hooks/useRuntime"
import type { TabScreenProps } from "@/navigators/navigation.types"
import { spacing } from "@/theme"

import { RingTestRow } from "../OnboardingScreen/RingTestRow"
import { AgentSettings } from "./AgentSettings"
import { RingtoneRow } from "./RingtoneRow"
import { SignOutRow } from "./SignOutRow"

export function SettingsScreen({ navigation }: TabScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation()
  const { appVersion } = useRuntime().adapters.device.getInfo()
  const missingCount = useMissingRequirementCount()

  return (
    <Screen preset="scroll" header={<Header title={t("settings.title")} />}>
      <AgentSettings />
      <SectionLabel title={t("settings.sections.phone")} />
      <ListRow
        icon={ListChecks}
        title={t("onboarding.title")}
        subtitle={t(
          missingCount > 0 ? "settings.checklist.incomplete" : "settings.checklist.ready",
        )}
        trailing={
          missingCount > 0 && (
            <Badge
              tone="warning"
              label={t("settings.checklist.missingCount", { count: missingCount })}
            />
          )
        }
        hasChevron
        onPress={() => navigation.navigate("Onboarding")}
      />
      <RingTestRow icon={BellRing} />
      <RingtoneRow />
      <ListRow
        icon={Activity}
        title={t("settings.diagnostics.title")}
        subtitle={t("settings.diagnostics.subtitle")}
        hasChevron
        onPress={() => navigation.navigate("Diagnostics")}
      />
      <SignOutRow />
      <Text preset="caption" style={$version}>
        {t("settings.version", { version: appVersion })}
      </Text>
    </Screen>
  )
}

const $version: TextStyle = { padding: spacing.md }
