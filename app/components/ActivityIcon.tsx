import type { InboxItem, TimelineItem } from "@jackfield/protocol/inbox"
import type { LucideIcon } from "lucide-react-native"
import MessageSquareReply from "lucide-react-native/icons/message-square-reply"
import MessageSquareText from "lucide-react-native/icons/message-square-text"
import PhoneIncoming from "lucide-react-native/icons/phone-incoming"
import PhoneMissed from "lucide-react-native/icons/phone-missed"
import PhoneOutgoing from "lucide-react-native/icons/phone-outgoing"
import type { ReactElement } from "react"

import { Icon } from "./Icon"

type ActivityItem = InboxItem | TimelineItem

/** Shows the channel and the direction of a call or message. */
export function ActivityIcon({ item }: { item: ActivityItem }): ReactElement {
  return <Icon icon={getGlyph(item)} tone={getActivityTone(item)} />
}

/** `danger` marks a failure, or a missed call that nobody has followed up. */
export function getActivityTone(item: ActivityItem): "danger" | "muted" {
  const needsAttention =
    item.kind === "call"
      ? item.state === "failed" || (item.state === "missed" && !item.followUp)
      : (item.kind === "message" ? item : item.lastMessage)?.status === "failed"
  return needsAttention ? "danger" : "muted"
}

function getGlyph(item: ActivityItem): LucideIcon {
  if (item.kind === "call") {
    if (item.state === "missed") return PhoneMissed
    return item.direction === "inbound" ? PhoneIncoming : PhoneOutgoing
  }
  const message = item.kind === "message" ? item : item.lastMessage
  return message?.direction === "outbound" ? MessageSquareReply : MessageSquareText
}
