import type { EndReason } from "@jackfield/protocol/callRecords"
import type { InvitationFailure } from "@jackfield/protocol/calls"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"

import type { SipCallEnd, SipCallEndCause } from "../../sip/sip.types"
import { reportInvitationFailure } from "../routing/invitations"
import { endTask, endTaskIfTooFewParties } from "../task/endTask"
import {
  CARRIER_FAILED,
  CUSTOMER_HUNG_UP,
  MEDIA_FAILED,
  MEDIA_LOST,
  SERVER_FAILED,
} from "../task/outcomes"
import type { CallOutcome, CarrierLeg, Task } from "../task/task.types"
import { closeCarrierLeg, storeCarrierLegCount } from "./carrierLegs"
import { changeHold, stopRecording, stopScriptPlayback } from "./customerAudio"

const OUTCOME_BY_SIP_CAUSE: Record<SipCallEndCause, CallOutcome> = {
  remote_hangup: CUSTOMER_HUNG_UP,
  busy: { state: "ended", reason: "busy" },
  no_answer: { state: "ended", reason: "no_answer" },
  declined: { state: "ended", reason: "rejected" },
  unknown_number: { state: "ended", reason: "invalid_number" },
  forbidden: CARRIER_FAILED,
  trunk_unavailable: CARRIER_FAILED,
  failed: CARRIER_FAILED,
  incompatible_media: MEDIA_FAILED,
  signalling_lost: MEDIA_LOST,
  local_hangup: SERVER_FAILED,
}

const FAILURE_BY_END_REASON: Partial<Record<EndReason, InvitationFailure>> = {
  busy: "busy",
  no_answer: "no_answer",
  rejected: "declined",
}

export function convertToCallOutcome({ cause, detail }: SipCallEnd): CallOutcome {
  return { ...OUTCOME_BY_SIP_CAUSE[cause], detail: detail ? { sipDetail: detail } : {} }
}

/** Takes the customer or an outside party off the call, and decides what becomes of the others. */
export function dropCarrierLeg(task: Task, leg: CarrierLeg, outcome: CallOutcome): void {
  const isCustomer = leg === task.customerLeg
  closeCarrierLeg(task, leg)
  // A consultation is about the customer, so it does not outlive them as a conference would.
  if (isCustomer && task.transfer) endTask(task, outcome)
  else endTaskIfTooFewParties(task, outcome)
  if (task.isEnded) return

  storeCarrierLegCount(task)
  if (isCustomer) {
    stopScriptPlayback(task)
    stopRecording(task)
    changeHold(task, false)
  } else if (leg.status !== "connected" && outcome.reason !== "agent_hung_up") {
    const failure = FAILURE_BY_END_REASON[outcome.reason] ?? "failed"
    reportInvitationFailure(task, formatPhoneNumber(leg.e164 ?? ""), failure)
  }
}
