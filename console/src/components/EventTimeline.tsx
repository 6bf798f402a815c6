import type { CallEvent, EndReason } from "@jackfield/protocol/callRecords"
import type { ReactNode } from "react"

import { humanizeIdentifier } from "../utils/format"
import styles from "./EventTimeline.module.css"
import { Status } from "./Status"
import { CALL_STATUSES, END_REASON_LABELS } from "./statuses"
import { Timestamp } from "./Timestamp"

const DETAIL_FORMATTERS: Record<string, (value: string) => string> = {
  reason: (reason) => END_REASON_LABELS[reason as EndReason],
  offerKind: humanizeIdentifier,
  senderName: (name) => `From ${name}`,
  targetName: (name) => `To ${name}`,
  transferMode: (mode) => `${humanizeIdentifier(mode)} transfer`,
  side: (side) => `On the ${side}’s side`,
  sessionEnded: () => "The agent was signed out",
  sipCallId: (callId) => `SIP Call-ID ${callId}`,
  sipDetail: (detail) => `Carrier: ${detail}`,
}

interface EventTimelineProps {
  events: CallEvent[]
  /** Says whose event it is. */
  renderSource: (event: CallEvent) => ReactNode
}

export function EventTimeline({ events, renderSource }: EventTimelineProps): ReactNode {
  if (events.length === 0) return <small>No events were recorded.</small>
  return (
    <ol className={styles.timeline}>
      {events.map((event) => (
        <li key={event.id}>
          <Timestamp value={event.at} pattern="HH:mm:ss.SSS" />
          <div className={styles.event}>
            <Status tone={CALL_STATUSES[event.toState].tone} label={describeTransition(event)} />{" "}
            <span className={styles.source}>{renderSource(event)}</span>
            <small>{formatDetail(event.detail)}</small>
          </div>
        </li>
      ))}
    </ol>
  )
}

function describeTransition({ fromState, toState }: CallEvent): string {
  if (toState !== "active") return CALL_STATUSES[toState].label
  if (fromState === "transferring") return "Back with the customer"
  return fromState === "held" ? "Resumed" : "Answered"
}

function formatDetail(detail: CallEvent["detail"]): string {
  return Object.entries(detail)
    .filter(([, value]) => value !== null)
    .map(
      ([key, value]) =>
        DETAIL_FORMATTERS[key]?.(String(value)) ?? `${humanizeIdentifier(key)}: ${value}`,
    )
    .join(" · ")
}
