import PQueue from "p-queue"

import { runAsTenant } from "../../db/database"
import type { AgentSocket } from "../../realtime/socketHub.types"
import type { CallContext } from "../callContext.types"
import type { CallLocator } from "../cluster/callLocator"
import { type OfferChange, offerTopic } from "../routing/offerAnnouncements"
import { listOffers } from "../routing/offerQueries"

/** Sends each socket a snapshot when it connects, and its agent's offers from then on. */
export function registerOfferDelivery(context: CallContext, locator: CallLocator): void {
  // One at a time, so that neither an offer nor a snapshot can overtake a later withdrawal.
  const deliveries = new PQueue({ concurrency: 1 })

  context.changes.subscribe(offerTopic, (change) =>
    deliveries.add(() => deliverOfferChange(context, change)),
  )
  context.sockets.onAuthenticated(async (socket) => {
    const call = await locator.resumeCall(socket.principal)
    if (!call) return deliveries.add(() => sendIdleSnapshot(context, socket))
    // An agent who is on a call has no offers.
    socket.sendEvent({ type: "call.snapshot", taskId: call.taskId, payload: { call, offers: [] } })
  })
}

async function sendIdleSnapshot({ database }: CallContext, socket: AgentSocket): Promise<void> {
  const { tenantId, agentId } = socket.principal
  const storedOffers = await runAsTenant(database, tenantId, (tx) => listOffers(tx, [agentId]))
  const offers = storedOffers.map(({ offer }) => offer)
  socket.sendEvent({ type: "call.snapshot", payload: { call: null, offers } })
}

async function deliverOfferChange(
  { database, sockets, recentOffers }: CallContext,
  { tenantId, taskId, offerId, agentIds, withdrawal }: OfferChange,
): Promise<void> {
  const recipientIds = new Set(agentIds)
  const recipients = sockets
    .listTenantSockets(tenantId)
    .filter(({ principal }) => recipientIds.has(principal.agentId))
    .filter(({ principal }) => principal.sessionId !== withdrawal?.excludedSessionId)
  if (recipients.length === 0) return

  if (withdrawal) {
    const payload = { offerId, reason: withdrawal.reason }
    for (const socket of recipients)
      socket.sendEvent({ type: "call.offerWithdrawn", taskId, payload })
    return
  }
  const recentOffer = recentOffers.get(offerId)
  const storedOffers = recentOffer
    ? []
    : await runAsTenant(database, tenantId, (tx) => listOffers(tx, agentIds))
  const offerByAgentId = new Map(storedOffers.map(({ agentId, offer }) => [agentId, offer]))
  for (const socket of recipients) {
    const offer = recentOffer ?? offerByAgentId.get(socket.principal.agentId)
    if (offer?.id === offerId) socket.sendEvent({ type: "call.offered", taskId, payload: offer })
  }
}
