import { callRoutes, type LiveCall } from "@jackfield/protocol/calls"
import { isFinalState } from "@jackfield/protocol/callStates"

import type { CallContext } from "../call.types"
import { applyCallUpdate } from "./applyCallUpdate"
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
    return sendMuteIfChanged(context)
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
