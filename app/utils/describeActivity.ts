import type { EndReason } from "@jackfield/protocol/callRecords"
import type { CallItem, MessageItem } from "@jackfield/protocol/inbox"
import type { TFunction } from "i18next"

import { formatDuration } from "./formatTime"

const HANG_UP_REASONS: (EndReason | null)[] = ["agent_hung_up", "customer_hung_up", null]

/** Joins the parts that are present: "Incoming · 2:31". */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ")
}

/** "Missed", "Incoming · 2:31", "Outgoing · Busy" or "Incoming · 0:40 · Transferred". */
export function describeCall(t: TFunction, call: CallItem): string {
  const { state, endReason, durationSec } = call
  if (state === "missed") return t("calls.states.missed")
  const direction = t(`inbox.directions.${call.direction}`)
  if (state !== "ended" && state !== "failed")
    return joinDetails([direction, t(`calls.states.${state}`)])

  const isHangUp = HANG_UP_REASONS.includes(endReason)
  return joinDetails([
    direction,
    (isHangUp || durationSec > 0) && formatDuration(durationSec),
    !isHangUp && endReason && t(`calls.endReasons.${endReason}`),
  ])
}

/** "Received", "Sent", "Sending" or "Failed". */
export function describeMessage(
  t: TFunction,
  { direction, status }: Pick<MessageItem, "direction" | "status">,
): string {
  if (status === "failed") return t("inbox.messageFailed")
  return status === "queued" ? t("inbox.messageQueued") : t(`inbox.messageDirections.${direction}`)
}

/** Null until someone has called a missed caller back, or the caller has got through. */
export function describeFollowUp(
  t: TFunction,
  { followUp }: CallItem,
  ownAgentId: string,
): string | null {
  if (!followUp) return null
  const agent = followUp.agentId === ownAgentId ? "self" : "colleague"
  return t(`inbox.followUp.${followUp.direction}.${agent}`, { name: followUp.agentName ?? "" })
}
