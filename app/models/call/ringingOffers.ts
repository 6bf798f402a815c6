import type { CallOffer, WithdrawalReason } from "@jackfield/protocol/calls"

import type { HostEndReason } from "@/services/callHost/callHost.types"

import type { SessionContext } from "../session/session.types"

const HOST_END_REASONS: Record<WithdrawalReason, HostEndReason> = {
  answered_elsewhere: "answered_elsewhere",
  declined: "answered_elsewhere",
  caller_hung_up: "missed",
  expired: "missed",
  cancelled: "remote",
  failed: "failed",
}

export interface RingingOffers {
  /** Stops tracking an offer that the agent answered or declined, or that expired. */
  removeOffer: (offerId: string) => void
}

/** Keeps the system's ringing in step with the server's offers. */
export function trackRingingOffers(
  { socket, adapters, onEnd }: SessionContext,
  isCurrentCall: (offerId: string) => boolean,
): RingingOffers {
  const { callHost, pushGateway } = adapters
  const ringingIds = new Set<string>()
  /** Offers that predate the connection, so the next snapshot lists them unless they are over. */
  const unconfirmedIds = new Set<string>()

  function startRinging(offer: CallOffer): void {
    if (isCurrentCall(offer.id)) return
    ringingIds.add(offer.id)
    unconfirmedIds.delete(offer.id)
    callHost.reportIncomingCall(offer)
  }

  function stopRinging(offerId: string, reason: HostEndReason): void {
    removeOffer(offerId)
    if (!isCurrentCall(offerId)) callHost.endCall(offerId, reason)
  }

  function removeOffer(offerId: string): void {
    ringingIds.delete(offerId)
    unconfirmedIds.delete(offerId)
  }

  /** The system is already ringing. A new connection's snapshot shows whether the push was late. */
  function confirmPushedOffer(offerId: string): void {
    if (ringingIds.has(offerId) || isCurrentCall(offerId)) return
    ringingIds.add(offerId)
    unconfirmedIds.add(offerId)
    socket.reconnect()
  }

  socket.subscribe("call.offered", startRinging)
  socket.subscribe("call.offerWithdrawn", ({ offerId, reason }) =>
    stopRinging(offerId, HOST_END_REASONS[reason]),
  )
  socket.subscribe("call.snapshot", ({ offers }) => {
    for (const offer of offers) startRinging(offer)
    for (const offerId of unconfirmedIds) stopRinging(offerId, "missed")
  })
  socket.subscribeToStatus((isConnected) => {
    if (!isConnected) for (const offerId of ringingIds) unconfirmedIds.add(offerId)
  })
  onEnd(
    pushGateway.subscribe((event) => {
      if (event.type === "received" && event.payload.type === "call.offered")
        confirmPushedOffer(event.payload.offer.id)
    }),
  )
  onEnd(() => {
    for (const offerId of ringingIds) stopRinging(offerId, "local")
  })

  return { removeOffer }
}
