import type { CallOffer } from "@jackfield/protocol/calls"

import type { CallContext } from "../call.types"
import { beginCall } from "./beginCall"
import { connectCall } from "./connectCall"
import { declineOffer } from "./declineOffer"

export async function answerOffer(context: CallContext, offer: CallOffer): Promise<void> {
  const { store, socket, offers, adapters } = context
  const existingCall = store.getState().call
  if (existingCall?.hostCallId === offer.id) return
  if (existingCall) {
    adapters.callHost.endCall(offer.id, "failed")
    return declineOffer(context, offer.id)
  }

  offers.removeOffer(offer.id)
  const call = beginCall(context, {
    hostCallId: offer.id,
    offerTaskId: offer.taskId,
    customerE164: offer.customerE164,
    customerName: offer.customerName,
    numberLabel: offer.numberLabel,
    queueName: offer.queueName,
  })
  await connectCall(context, call, (sdpOffer, options) =>
    socket.sendCommand("call.answer", { offerId: offer.id, sdpOffer }, options),
  )
}
