import Check from "lucide-react-native/icons/check"
import CircleDashed from "lucide-react-native/icons/circle-dashed"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View, type ViewStyle } from "react-native"

import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import type { ChecklistItem } from "@/models/device/checklist"
import { $row, spacing, useTheme } from "@/theme"

import { SettingsLink } from "./SettingsLink"

const STATUS_STYLES = {
  granted: { icon: Check, tone: "positive" },
  missing: { icon: TriangleAlert, tone: "warning" },
  pending: { icon: CircleDashed, tone: "muted" },
} as const

export function ChecklistRow({ item }: { item: ChecklistItem }): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { icon, tone } = STATUS_STYLES[item.status]
  const title = t(`onboarding.items.${item.id}.title`)
  const isMissing = item.status === "missing"

  return (
    <View role="listitem" style={[$item, { borderColor: colors.border }]}>
      <View style={$summary}>
        <View>
          <Text preset={isMissing ? "strong" : "body"}>{title}</Text>
          <View style={$status}>
            <Icon icon={icon} tone={tone} size={14} />
            <Text preset="detail" tone={isMissing ? tone : "muted"}>
              {t(`onboarding.statuses.${item.status}`)}
            </Text>
          </View>
        </View>
        {item.id !== "push" && (
          <SettingsLink
            title={title}
            requirementId={item.id}
            tone={isMissing ? "default" : "muted"}
          />
        )}
      </View>
      {isMissing && (
        <Text preset="detail">
          {item.id === "push"
            ? t(`onboarding.pushProblems.${item.problem}.consequence`)
            : t(`onboarding.items.${item.id}.consequence`)}
        </Text>
      )}
    </View>
  )
}

const $item: ViewStyle = {
  gap: spacing.xxxs,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.xs,
  borderBottomWidth: StyleSheet.hairlineWidth,
}
const $summary: ViewStyle = {
  ...$row,
  flexWrap: "wrap",
  justifyContent: "space-between",
  alignContent: "center",
  minHeight: 48,
}
const $status: ViewStyle = { ...$row, gap: spacing.xxs }
