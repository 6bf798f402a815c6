import { callRoutes, type LiveCall } from "@jackfield/protocol/calls"
import { isFinalState } from "@jackfield/protocol/callStates"

import type { CallContext } from "../call.types"
import { isConference } from "../callSelectors"
import { applyCallUpdate } from "./applyCallUpdate"
import { followHostHold } from "./followHostHold"
import { sendMuteIfChanged } from "./setMuted"

/** Catches up with what happened to the current call while the socket was down. */
export async function applySnapshot(
  context: CallContext,
  liveCall: LiveCall | null,
): Promise<void> {
  const record = context.store.getState().call?.record
  if (!record) return
  if (liveCall?.id === record.id) {
    applyCallUpdate(context, liveCall)
    sendMuteIfChanged(context)
    return sendMissedHostHold(context, liveCall)
  }

  // The snapshot may predate a call answered on this connection, so ask before ending it. If the
  // request fails, media loss ends a call that is over.
  const storedCall = await context.api
    .request(callRoutes.getCall, { params: { id: record.id } })
    .catch(() => null)
  if (storedCall && isFinalState(storedCall.state))
    applyCallUpdate(context, {
      ...record,
      state: storedCall.state,
      endReason: storedCall.endReason,
    })
}

async function sendMissedHostHold(context: CallContext, liveCall: LiveCall): Promise<void> {
  const isHostHeld = context.store.getState().call?.isHostHeld
  // In a conference, a colleague may have resumed the customer on purpose.
  if (isHostHeld && liveCall.state === "active" && !isConference(liveCall))
    await followHostHold(context)
}
