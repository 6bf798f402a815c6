import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"

import { ErrorState } from "@/components/ErrorState"
import { LoadingState } from "@/components/LoadingState"
import { SectionLabel } from "@/components/SectionLabel"
import { Text } from "@/components/Text"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useProfile, useUpdateProfile } from "@/hooks/useProfile"
import { useWorkspace } from "@/hooks/useWorkspace"
import { spacing } from "@/theme"

import { CallerIdRow } from "./CallerIdRow"
import { RegionRow } from "./RegionRow"

/** The settings that the server keeps, which follow the agent to any phone. */
export function AgentSettings(): ReactElement {
  const { t } = useTranslation()
  const profileQuery = useProfile()
  const workspaceQuery = useWorkspace()
  const { mutate: updateProfile } = useUpdateProfile()
  const disabled = !useIsOnline()

  if (!profileQuery.data || !workspaceQuery.data) {
    const error = profileQuery.error ?? workspaceQuery.error
    if (!error) return <LoadingState />
    const refetchQueries = (): unknown => [profileQuery.refetch(), workspaceQuery.refetch()]
    return <ErrorState title={t("settings.loadFailed")} error={error} onRetry={refetchQueries} />
  }

  const agent = profileQuery.data
  const { tenant, numbers } = workspaceQuery.data
  return (
    <>
      <View style={$identity}>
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

const $identity: ViewStyle = { paddingHorizontal: spacing.md, paddingTop: spacing.xxs }
