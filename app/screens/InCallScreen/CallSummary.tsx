import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"

import { Badge } from "@/components/Badge"
import { CustomerTitle } from "@/components/CustomerTitle"
import { StatusDot } from "@/components/StatusDot"
import { Text } from "@/components/Text"
import { useCall } from "@/hooks/useCall"
import {
  getCustomerTitle,
  isInterruptedStatus,
  selectCallStatus,
} from "@/models/call/callSelectors"
import { $row, spacing } from "@/theme"

import { CallTimer } from "./CallTimer"

export function CallSummary(): ReactElement | null {
  const { t } = useTranslation()
  const status = useCall(selectCallStatus)
  const summary = useCall(
    ({ call }) =>
      call && {
        title: getCustomerTitle(t, call),
        e164: call.customerName === null ? null : call.customerE164,
        transferredByName: call.record?.transferredByName,
        isRecording: call.record?.recording,
        isMuted: call.isMuted,
      },
  )
  if (!summary) return null

  return (
    <View style={$summary}>
      <CustomerTitle title={summary.title} numberOfLines={2} />
      {summary.e164 && <Text tone="muted">{formatPhoneNumber(summary.e164)}</Text>}
      {summary.transferredByName && (
        <Text preset="detail">
          {t("calls.inCall.transferredBy", { name: summary.transferredByName })}
        </Text>
      )}
      <View style={$statusRow}>
        <CallTimer preset="heading" />
        <Text
          role="status"
          aria-live="polite"
          tone={isInterruptedStatus(status) ? "warning" : "muted"}
        >
          {t(`calls.states.${status}`)}
        </Text>
        {summary.isMuted && <Badge label={t("calls.inCall.muted")} />}
        {summary.isRecording && (
          <View style={$row}>
            <StatusDot tone="danger" />
            <Text tone="danger">{t("calls.inCall.recording")}</Text>
          </View>
        )}
      </View>
    </View>
  )
}

const $summary: ViewStyle = { gap: spacing.xxs }
const $statusRow: ViewStyle = {
  ...$row,
  flexWrap: "wrap",
  columnGap: spacing.sm,
  rowGap: spacing.xxs,
  marginTop: spacing.xs,
}
