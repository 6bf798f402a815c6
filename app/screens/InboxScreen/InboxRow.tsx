import type { InboxItem } from "@jackfield/protocol/inbox"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import type { TFunction } from "i18next"
import { memo, type ReactElement } from "react"
import { View } from "react-native"

import { getActivityTone } from "@/components/ActivityIcon"
import { ActivityRow } from "@/components/ActivityRow"
import { Badge } from "@/components/Badge"
import { FollowUpLabel } from "@/components/FollowUpLabel"
import { Text } from "@/components/Text"
import { useAgentSession } from "@/hooks/useAgentSession"
import { $fill, $row } from "@/theme"
import {
  describeCall,
  describeFollowUp,
  describeMessage,
  joinDetails,
} from "@/utils/describeActivity"
import { formatRelativeTime } from "@/utils/formatTime"

interface InboxRowProps {
  item: InboxItem
  now: number
  onPress: (item: InboxItem) => void
}

export const InboxRow = memo(function InboxRow({
  item,
  now,
  onPress,
}: InboxRowProps): ReactElement {
  const { agentId, t } = useAgentSession()
  const unreadCount = item.kind === "conversation" ? item.unreadCount : 0
  const followUp = item.kind === "call" ? describeFollowUp(t, item, agentId) : null

  return (
    <ActivityRow item={item} onPress={() => onPress(item)}>
      <View style={$row}>
        <Text preset={unreadCount > 0 ? "strong" : "body"} numberOfLines={1} style={$fill}>
          {item.customerName ?? formatPhoneNumber(item.customerE164 ?? t("common.withheld"))}
        </Text>
        <Text preset="caption">{formatRelativeTime(t, item.lastActivityAt, now)}</Text>
      </View>
      <View style={$row}>
        <Text
          preset="detail"
          tone={unreadCount > 0 ? "default" : getActivityTone(item)}
          numberOfLines={1}
          style={$fill}
        >
          {summarizeItem(t, item, agentId)}
        </Text>
        {unreadCount > 0 && (
          <View role="img" aria-label={t("inbox.unreadCount", { count: unreadCount })}>
            <Badge label={String(unreadCount)} />
          </View>
        )}
      </View>
      {followUp !== null && <FollowUpLabel label={followUp} />}
    </ActivityRow>
  )
})

function summarizeItem(t: TFunction, item: InboxItem, ownAgentId: string): string {
  if (item.kind === "call") {
    const colleagueName = item.agentId === ownAgentId ? null : item.agentName
    const voicemail = item.hasVoicemail && t("inbox.voicemail")
    const context = item.state === "missed" ? item.numberLabel : colleagueName
    return joinDetails([describeCall(t, item), voicemail, context])
  }
  const message = item.lastMessage
  const status = message?.direction === "outbound" && describeMessage(t, message)
  return joinDetails([status, message?.body.replace(/\s+/g, " ")])
}
