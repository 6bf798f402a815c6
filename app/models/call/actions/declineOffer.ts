import type { CallContext } from "../call.types"

export async function declineOffer(
  { socket, offers }: CallContext,
  offerId: string,
): Promise<void> {
  offers.removeOffer(offerId)
  socket.checkConnection()
  // If the server never hears of it, the offer expires there.
  await socket.sendCommand("call.decline", { offerId }, { isIdempotent: true }).catch(() => null)
}
