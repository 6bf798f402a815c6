import type { LiveCall } from "@jackfield/protocol/calls"

import { followHostHold } from "./actions/followHostHold"
import { placeCall } from "./actions/placeCall"
import type { CallContext } from "./call.types"
import { showEndReason } from "./callNotices"

/** Reacts to changes of the current call's state, whichever action made them. */
export function followCallTransitions(context: CallContext): void {
  context.store.subscribe(({ call }, { call: previousCall }) => {
    const previousRecord = previousCall?.record
    if (!call && previousRecord) announceEnd(context, previousRecord)

    // The system can hold a call while it rings or transfers, which is before the server can.
    const wasEstablished = previousRecord?.state === "active" || previousRecord?.state === "held"
    if (call?.isHostHeld && call.record?.state === "active" && !wasEstablished)
      void followHostHold(context)
  })
}

function announceEnd(context: CallContext, record: LiveCall): void {
  const { endReason, customerE164: to, customerName, numberId } = record
  if (!endReason) return
  const redial = to ? () => void placeCall(context, { to, numberId, customerName }) : null
  showEndReason(context, endReason, redial)
}
