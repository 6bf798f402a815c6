import type { CallOffer, WithdrawalReason } from "@jackfield/protocol/calls"

import type { callOffers } from "../../db/schema/liveCalls"
import { publishChange, type Topic } from "../../realtime/changeFeed"
import type { RoutingTransaction } from "./routingTransaction"

// Keeps each change well under PostgreSQL's limit on the size of a notification.
const MAX_AGENTS_PER_CHANGE = 150
/** An older offer may have been answered already, so its delivery reads the database. */
const RECENT_OFFER_LIFETIME_MS = 500

export type OfferRow = typeof callOffers.$inferSelect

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

/** Returns one row for each offer, with the ids of all the agents that share it. */
export function groupAgentsByOffer<Row extends OfferRow>(
  rows: Row[],
): (Row & { agentIds: string[] })[] {
  return [...new Map(rows.map((row) => [row.offerId, row])).values()].map((offer) => ({
    ...offer,
    agentIds: rows.filter((row) => row.offerId === offer.offerId).map((row) => row.agentId),
  }))
}

/** Rings the agents by socket, on whichever node, and by push. */
export async function announceOffer(
  routing: RoutingTransaction,
  offer: CallOffer,
  agentIds: string[],
): Promise<void> {
  const { tenantId, pushes, recentOffers } = routing
  recentOffers.set(offer.id, offer)
  setTimeout(() => recentOffers.delete(offer.id), RECENT_OFFER_LIFETIME_MS).unref()
  pushes.push({ recipients: { tenantId, agentIds }, payload: { type: "call.offered", offer } })
  await publishOfferChange(routing, { taskId: offer.taskId, offerId: offer.id, agentIds })
}

export async function announceWithdrawals(
  routing: RoutingTransaction,
  deletedOffers: OfferRow[],
  withdrawal: Withdrawal,
): Promise<void> {
  const { tenantId, pushes } = routing
  const { reason, excludedSessionId } = withdrawal
  for (const { offerId, taskId, agentIds } of groupAgentsByOffer(deletedOffers)) {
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
