import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"

import { Banner } from "@/components/Banner"
import { LoadingState } from "@/components/LoadingState"
import { SectionLabel } from "@/components/SectionLabel"
import { Text } from "@/components/Text"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useUpdateProfile } from "@/hooks/useProfile"
import { useWorkspace } from "@/hooks/useWorkspace"
import { describeError } from "@/i18n/describeError"
import { spacing } from "@/theme"

import { CallerIdRow } from "./CallerIdRow"
import { RegionRow } from "./RegionRow"

/** The settings that the server keeps, which follow the agent to any phone. */
export function AgentSettings(): ReactElement {
  const { t } = useTranslation()
  const { data: workspace, error, refetch } = useWorkspace()
  const { mutate: updateProfile } = useUpdateProfile()
  const disabled = !useIsOnline()

  if (!workspace) {
    return (
      <View style={$inset}>
        {error ? (
          <Banner
            preset="boxed"
            tone="danger"
            message={t("settings.loadFailed")}
            detail={describeError(t, error)}
            action={{ label: t("common.tryAgain"), onPress: () => void refetch() }}
          />
        ) : (
          <LoadingState />
        )}
      </View>
    )
  }

  const { agent, tenant, numbers } = workspace
  return (
    <>
      <View style={$inset}>
        <Text preset="strong">{agent.displayName}</Text>
        <Text preset="detail">{agent.email}</Text>
        <Text preset="detail">{tenant.name}</Text>
      </View>
      <SectionLabel title={t("settings.sections.calls")} />
      <CallerIdRow
        numbers={numbers}
        selectedId={agent.defaultNumberId}
        disabled={disabled}
        onChange={(defaultNumberId) => updateProfile({ defaultNumberId })}
      />
      <RegionRow
        selectedCode={agent.defaultRegion}
        tenantCode={tenant.defaultRegion}
        disabled={disabled}
        onChange={(defaultRegion) => updateProfile({ defaultRegion })}
      />
    </>
  )
}

const $inset: ViewStyle = { paddingHorizontal: spacing.md, paddingTop: spacing.xxs }
