import { type LiveCall, MAX_CONFERENCE_PARTIES } from "@jackfield/protocol/calls"
import type { CallState } from "@jackfield/protocol/callStates"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import type { TFunction } from "i18next"

import type { CallDescription, CallStoreState } from "./call.types"

export type CallStatus = CallState | "reconnecting"

export function selectCallStatus({ call, isSocketConnected }: CallStoreState): CallStatus {
  if (!call) return "ended"
  if (!call.record) return "connecting"
  return call.isMediaInterrupted || !isSocketConnected ? "reconnecting" : call.record.state
}

export function isInterruptedStatus(status: CallStatus): boolean {
  return status === "held" || status === "reconnecting"
}

export function selectIsHeld({ call }: CallStoreState): boolean {
  return call !== null && (call.record?.state === "held" || call.isHostHeld)
}

export function isConference({ parties }: LiveCall): boolean {
  return parties.filter(({ kind }) => kind !== "customer").length > 1
}

/** The system's hold stops all audio, but a conference talks on while its customer is held. */
export function needsHostHold(record: LiveCall | null): boolean {
  return record?.state === "held" && !isConference(record)
}

export type CallControl = "hold" | "keypad" | "transfer" | "conference" | "record" | "scripts"

/** Which controls the server would accept now. It checks each command again. */
export function selectEnabledControls({ call }: CallStoreState): Record<CallControl, boolean> {
  const { state, transfer, parties = [] } = call?.record ?? {}
  const isActive = state === "active" && !transfer
  const isEstablished = isActive || (state === "held" && !transfer)
  return {
    hold: isEstablished || Boolean(call?.isHostHeld),
    keypad: isActive,
    transfer: isEstablished && parties.length <= 2,
    conference: isEstablished && parties.length < MAX_CONFERENCE_PARTIES,
    record: Boolean(call?.record?.answeredAt),
    scripts: isActive,
  }
}

export function getCustomerTitle(
  t: TFunction,
  { customerName, customerE164 }: Pick<CallDescription, "customerName" | "customerE164">,
): string {
  return customerName ?? (customerE164 ? formatPhoneNumber(customerE164) : t("common.withheld"))
}
