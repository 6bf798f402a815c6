import type { PduFields } from "smpp"

import { getMessageBytes } from "./segmentPdu"
import type { DeliveryReceipt } from "./smpp.types"

const ESM_CLASS_MESSAGE_TYPE_MASK = 0x3c

/** The final states of SMPP 3.4, by message_state and by the start of the text's `stat` field. */
const FINAL_STATES = [
  { messageState: 2, statPrefixes: ["DELIVRD", "DELIVERED"], outcome: "delivered" },
  { messageState: 3, statPrefixes: ["EXPIRED"], outcome: "failed" },
  { messageState: 4, statPrefixes: ["DELETED"], outcome: "failed" },
  { messageState: 5, statPrefixes: ["UNDELIV", "FAILED"], outcome: "failed" },
  { messageState: 8, statPrefixes: ["REJECT"], outcome: "failed" },
] as const

/** Whether a deliver_sm reports on an earlier message instead of carrying a new one. */
export function isReceipt(pdu: PduFields): boolean {
  return Boolean((pdu.esm_class ?? 0) & ESM_CLASS_MESSAGE_TYPE_MASK)
}

/** Returns null for a receipt that names no message, or whose state is intermediate or unknown. */
export function parseReceipt(pdu: PduFields): DeliveryReceipt | null {
  // The `text` field quotes the message, which could imitate the other fields.
  const [fields = ""] = getMessageBytes(pdu)
    .toString("latin1")
    .split(/\btext:/i)
  const stat = /\bstat:\s*(\w+)/i.exec(fields)?.[1]?.toUpperCase() ?? ""
  const state =
    FINAL_STATES.find(({ messageState }) => messageState === pdu.message_state) ??
    FINAL_STATES.find(({ statPrefixes }) => statPrefixes.some((prefix) => stat.startsWith(prefix)))
  const id = pdu.receipted_message_id || /\bid:([!-~]+)/i.exec(fields)?.[1]
  if (!state || !id) return null

  // Appendix B writes the id as ten decimal digits, even where submit_sm_resp wrote it in hex.
  const isAppendixId = !pdu.receipted_message_id && /^\d{10,}$/.test(id)
  return {
    providerId: normalizeProviderId(id),
    alternateProviderId: isAppendixId ? BigInt(id).toString(16) : null,
    outcome: state.outcome,
  }
}

/** Providers pad and case one id differently in submit_sm_resp and in its receipt. */
export function normalizeProviderId(providerId: string): string {
  return providerId.toLowerCase().replace(/^0+(?=.)/, "")
}

/** The id under which an Appendix B receipt reports a segment that was accepted with a hex id. */
export function convertToDecimalId(providerId: string): string | null {
  return /^[\da-f]+$/.test(providerId) ? BigInt(`0x${providerId}`).toString() : null
}
