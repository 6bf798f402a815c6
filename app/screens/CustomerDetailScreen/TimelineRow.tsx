import type { CallItem, TimelineItem } from "@jackfield/protocol/inbox"
import { useNavigation } from "@react-navigation/native"
import Play from "lucide-react-native/icons/play"
import { memo, type ReactElement } from "react"
import { View, type ViewStyle } from "react-native"

import { getActivityTone } from "@/components/ActivityIcon"
import { ActivityRow } from "@/components/ActivityRow"
import { Chip } from "@/components/Chip"
import { FollowUpLabel } from "@/components/FollowUpLabel"
import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { useAgentSession } from "@/hooks/useAgentSession"
import type { StackNavigation } from "@/navigators/navigation.types"
import { spacing } from "@/theme"
import {
  describeCall,
  describeFollowUp,
  describeMessage,
  joinDetails,
} from "@/utils/describeActivity"
import { formatDayAndTime } from "@/utils/formatTime"

import type { CallAudio } from "./PlaybackSheet"

interface TimelineRowProps<Item = TimelineItem> {
  item: Item
  now: number
  onPlay: (audio: CallAudio) => void
}

export const TimelineRow = memo(function TimelineRow(props: TimelineRowProps): ReactElement {
  const { item, now } = props
  const { t } = useAgentSession()
  const navigation = useNavigation<StackNavigation>()
  if (item.kind === "call") return <CallRow {...props} item={item} />

  return (
    <ActivityRow
      item={item}
      onPress={() => navigation.navigate("Conversation", { conversationId: item.conversationId })}
    >
      <Text numberOfLines={3}>{item.body}</Text>
      <Text preset="caption" tone={getActivityTone(item)}>
        {joinDetails([
          formatDayAndTime(t, item.createdAt, now),
          describeMessage(t, item),
          item.agentName,
        ])}
      </Text>
    </ActivityRow>
  )
})

function CallRow({ item, now, onPlay }: TimelineRowProps<CallItem>): ReactElement {
  const { agentId, t } = useAgentSession()
  const followUp = describeFollowUp(t, item, agentId)
  const missedReason =
    item.state === "missed" && item.endReason && t(`calls.endReasons.${item.endReason}`)
  const audioKind = item.hasVoicemail ? "voicemail" : item.recorded && "recording"

  return (
    <ActivityRow item={item}>
      <Text>{joinDetails([describeCall(t, item), missedReason])}</Text>
      <Text preset="caption">
        {joinDetails([formatDayAndTime(t, item.startedAt, now), item.numberLabel, item.agentName])}
      </Text>
      {followUp !== null && <FollowUpLabel label={followUp} />}
      {audioKind && (
        <View style={$playButton}>
          <Chip
            label={t(`customers.playback.open.${audioKind}`)}
            leading={<Icon icon={Play} size={14} />}
            onPress={() => onPlay({ callId: item.id, kind: audioKind })}
          />
        </View>
      )}
    </ActivityRow>
  )
}

const $playButton: ViewStyle = { alignItems: "flex-start", marginBottom: -spacing.xxs }
