import Check from "lucide-react-native/icons/check"
import CheckCheck from "lucide-react-native/icons/check-check"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import Clock from "lucide-react-native/icons/clock"
import type { ReactElement } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"

import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { useAgentSession } from "@/hooks/useAgentSession"
import { $row, spacing } from "@/theme"
import { formatClockTime } from "@/utils/formatTime"

import type { ThreadItem } from "./useThreadItems"

const STATUS_ICONS = { queued: Clock, sent: Check, delivered: CheckCheck, failed: CircleAlert }

export function MessageStatusLine({ item }: { item: ThreadItem }): ReactElement {
  const { agentId, t } = useAgentSession()
  const time = <Text preset="caption">{formatClockTime(item.createdAt)}</Text>
  if (item.status === "received") return time

  const tone = item.status === "failed" ? "danger" : "muted"
  return (
    <View style={$line}>
      <Text preset="caption" numberOfLines={1} style={$author}>
        {item.authorAgentId === agentId ? t("messaging.you") : item.authorName}
      </Text>
      {time}
      <View style={$status}>
        <Icon icon={STATUS_ICONS[item.status]} size={14} tone={tone} />
        <Text preset="caption" tone={tone}>
          {t(`messaging.statuses.${item.status}`)}
        </Text>
      </View>
    </View>
  )
}

const $line: ViewStyle = { ...$row, maxWidth: "100%" }
const $author: TextStyle = { flexShrink: 1 }
const $status: ViewStyle = { ...$row, gap: spacing.xxs }
