import type { LiveCall } from "@jackfield/protocol/calls"
import { isFinalState } from "@jackfield/protocol/callStates"

import type { CallContext, CurrentCall } from "../call.types"
import { needsHostHold } from "../callSelectors"
import { updateCall } from "../callStore"
import { finishCall } from "./finishCall"

/** Mirrors the server's view of the current call to the store, the microphone and the system. */
export function applyCallUpdate(context: CallContext, record: LiveCall): void {
  const { store, adapters } = context
  const { call } = store.getState()
  if (!call || !isNewerRecord(call, record)) return

  updateCall(store, { record, customerName: record.customerName })
  if (isFinalState(record.state))
    return finishCall(context, record.state === "failed" ? "failed" : "remote")

  call.media.setMuted(call.isMuted || record.script !== null)
  if (record.answeredAt && !call.record?.answeredAt)
    adapters.callHost.reportConnected(call.hostCallId)

  const isHostHeld = needsHostHold(record)
  if (isHostHeld !== needsHostHold(call.record) && isHostHeld !== call.isHostHeld) {
    updateCall(store, { isHostHeld })
    adapters.callHost.setHeld(call.hostCallId, isHostHeld)
  }
}

function isNewerRecord(call: CurrentCall, record: LiveCall): boolean {
  if (call.record) return record.id === call.record.id && record.revision >= call.record.revision
  // An event can overtake the reply that names the call's id.
  return record.id === call.hostCallId || record.taskId === call.offerTaskId
}
