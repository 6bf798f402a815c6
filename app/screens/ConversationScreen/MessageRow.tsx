import { memo, type ReactElement } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"

import { Text } from "@/components/Text"
import { useAgentSession } from "@/hooks/useAgentSession"
import { useCurrentTime } from "@/hooks/useCurrentTime"
import { radii, spacing, useTheme } from "@/theme"
import { formatDay } from "@/utils/formatTime"

import { FailureActions } from "./FailureActions"
import { MessageStatusLine } from "./MessageStatusLine"
import type { ThreadItem } from "./useThreadItems"

interface MessageRowProps {
  item: ThreadItem
  isFirstOfDay: boolean
}

export const MessageRow = memo(function MessageRow({
  item,
  isFirstOfDay,
}: MessageRowProps): ReactElement {
  return (
    <View>
      {isFirstOfDay && <DayLabel timestamp={item.createdAt} />}
      <View style={[$message, item.status === "received" ? $inbound : $outbound]}>
        <Bubble item={item} />
        <MessageStatusLine item={item} />
        {item.status === "failed" && <FailureActions item={item} />}
      </View>
    </View>
  )
})

function DayLabel({ timestamp }: { timestamp: string }): ReactElement {
  const { t } = useAgentSession()
  const currentTime = useCurrentTime(60_000)
  return (
    <Text preset="label" style={$dayLabel}>
      {formatDay(t, timestamp, currentTime)}
    </Text>
  )
}

/** An outbound message is only outlined until the provider has it. */
function Bubble({ item: { body, status } }: { item: ThreadItem }): ReactElement {
  const { t } = useAgentSession()
  const { colors } = useTheme()
  const $filled = { backgroundColor: colors.reversed, borderColor: colors.reversed }
  const $colors = {
    received: { backgroundColor: colors.surface, borderColor: colors.border },
    queued: { borderColor: colors.borderStrong },
    failed: { borderColor: colors.danger },
    sent: $filled,
    delivered: $filled,
  }[status]

  return (
    <View style={[$bubble, $colors]}>
      {body === "" ? (
        <Text tone="muted">{t("messaging.emptyBody")}</Text>
      ) : (
        <Text selectable tone={$colors === $filled ? "onFill" : "default"}>
          {body}
        </Text>
      )}
    </View>
  )
}

const $message: ViewStyle = { gap: spacing.xxs, paddingBottom: spacing.sm }
const $inbound: ViewStyle = { alignItems: "flex-start", marginEnd: spacing.xxl }
const $outbound: ViewStyle = { alignItems: "flex-end", marginStart: spacing.xxl }
const $bubble: ViewStyle = {
  maxWidth: "100%",
  paddingHorizontal: spacing.sm,
  paddingVertical: spacing.xs,
  borderWidth: 1,
  borderRadius: radii.md,
}
const $dayLabel: TextStyle = { paddingVertical: spacing.md, textAlign: "center" }
