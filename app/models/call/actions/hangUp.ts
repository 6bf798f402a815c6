import type { HostEndReason } from "@/services/callHost/callHost.types"

import type { CallContext } from "../call.types"
import { declineOffer } from "./declineOffer"
import { finishCall } from "./finishCall"

/** Ends the call on the phone at once, then tells the server. */
export async function hangUp(context: CallContext, reason: HostEndReason = "local"): Promise<void> {
  const { call } = context.store.getState()
  if (!call) return
  // Sent before the peer connection closes, so the server sees a hang-up and not a media failure.
  const isUnansweredOffer = !call.record && call.offerTaskId !== null
  const delivery = isUnansweredOffer
    ? declineOffer(context, call.hostCallId)
    : sendHangUp(context, call.record?.id ?? call.hostCallId)
  finishCall(context, reason)
  await delivery
}

export async function sendHangUp({ socket }: CallContext, callId: string): Promise<void> {
  socket.checkConnection()
  // If the server never hears of it, media loss ends the call there.
  await socket.sendCommand("call.hangUp", { callId }, { isIdempotent: true }).catch(() => null)
}
