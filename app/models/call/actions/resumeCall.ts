import type { LiveCall } from "@jackfield/protocol/calls"

import type { CallContext } from "../call.types"
import { updateCall } from "../callStore"
import { beginCall } from "./beginCall"
import { connectCall } from "./connectCall"
import { startHostCall } from "./startHostCall"

/** Rejoins a call that the server still holds after the app's process was restarted. */
export async function resumeCall(context: CallContext, record: LiveCall): Promise<void> {
  const { store, socket, adapters } = context
  const call = beginCall(context, {
    hostCallId: record.id,
    offerTaskId: null,
    customerE164: record.customerE164,
    customerName: record.customerName,
    numberLabel: record.numberLabel,
    queueName: record.queueName,
  })
  updateCall(store, { isMuted: record.muted })
  await startHostCall(context, call)
  adapters.callHost.setMuted(record.id, record.muted)
  await connectCall(context, call, (sdpOffer, options) =>
    socket.sendCommand("call.replaceMedia", { callId: record.id, sdpOffer }, options),
  )
}
