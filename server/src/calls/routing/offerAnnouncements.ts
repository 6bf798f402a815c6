import type { CallOffer, WithdrawalReason } from "@jackfield/protocol/calls"

import type { callOffers } from "../../db/schema/liveCalls"
import { publishChange, type Topic } from "../../realtime/changeFeed"
import type { RoutingTransaction } from "./routingTransaction"

// Keeps each change well under PostgreSQL's limit on the size of a notification.
const MAX_AGENTS_PER_CHANGE = 150

export interface Withdrawal {
  reason: WithdrawalReason
  /** The device that answered or declined, which needs no telling. */
  excludedSessionId?: string
}

export interface OfferChange {
  tenantId: string
  taskId: string
  offerId: string
  agentIds: string[]
  /** Absent for a new offer. */
  withdrawal?: Withdrawal
}

export const offerTopic: Topic<OfferChange> = { name: "call_offer" }

/** Rings the agents by socket, on whichever node, and by push. */
export async function announceOffer(
  routing: RoutingTransaction,
  offer: CallOffer,
  agentIds: string[],
): Promise<void> {
  const { tenantId, pushes } = routing
  pushes.push({ recipients: { tenantId, agentIds }, payload: { type: "call.offered", offer } })
  await publishOfferChange(routing, { taskId: offer.taskId, offerId: offer.id, agentIds })
}

export async function announceWithdrawals(
  routing: RoutingTransaction,
  deletedOffers: (typeof callOffers.$inferSelect)[],
  withdrawal: Withdrawal,
): Promise<void> {
  const { tenantId, pushes } = routing
  const { reason, excludedSessionId } = withdrawal
  const taskIdByOfferId = new Map(deletedOffers.map((offer) => [offer.offerId, offer.taskId]))
  for (const [offerId, taskId] of taskIdByOfferId) {
    const agentIds = deletedOffers
      .filter((offer) => offer.offerId === offerId)
      .map((offer) => offer.agentId)
    pushes.push({
      recipients: { tenantId, agentIds, excludedSessionId },
      payload: { type: "call.offerWithdrawn", offerId, reason },
    })
    await publishOfferChange(routing, { taskId, offerId, agentIds, withdrawal })
  }
}

async function publishOfferChange(
  { tx, tenantId }: RoutingTransaction,
  change: Omit<OfferChange, "tenantId">,
): Promise<void> {
  for (let start = 0; start < change.agentIds.length; start += MAX_AGENTS_PER_CHANGE) {
    const agentIds = change.agentIds.slice(start, start + MAX_AGENTS_PER_CHANGE)
    await publishChange(tx, offerTopic, { ...change, tenantId, agentIds })
  }
}
