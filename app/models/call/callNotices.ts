import type { EndReason } from "@jackfield/protocol/callRecords"
import { CALL_ERROR_REASONS } from "@jackfield/protocol/calls"

import { describeError } from "@/i18n/describeError"
import { getErrorBody } from "@/services/api/apiFailure"

import type { SessionContext } from "../session/session.types"
import { MicrophoneError } from "./mediaLink"

const UNANSWERED_REASONS: EndReason[] = ["busy", "no_answer", "rejected", "invalid_number"]
const FAILURE_REASONS: EndReason[] = ["network", "media_error", "carrier_error", "server_error"]

export function showCallError({ toasts, t, adapters }: SessionContext, error: unknown): void {
  if (error instanceof MicrophoneError) {
    const onPress = (): void => void adapters.device.openSettings("microphone")
    const action = { label: t("common.openSettings"), onPress }
    toasts.show({ tone: "danger", message: t("calls.errors.microphone"), action })
    return
  }
  const reason = CALL_ERROR_REASONS.find((known) => known === getErrorBody(error)?.reason)
  const message = reason ? t(`calls.refusals.${reason}`) : describeError(t, error)
  toasts.show({ tone: "danger", message })
}

/** Says why a call ended, unless someone simply hung up. */
export function showEndReason(
  { toasts, t }: SessionContext,
  endReason: EndReason,
  redial: (() => void) | null,
): void {
  const reasonText = t(`calls.endReasons.${endReason}`)
  const action = redial ? { label: t("calls.redial"), onPress: redial } : undefined

  if (FAILURE_REASONS.includes(endReason))
    toasts.show({ tone: "danger", message: t("calls.callFailed"), detail: reasonText, action })
  else if (UNANSWERED_REASONS.includes(endReason))
    toasts.show({ tone: "warning", message: reasonText, action })
  else if (endReason === "transferred" || endReason === "removed")
    toasts.show({ message: reasonText })
}
