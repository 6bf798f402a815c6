import type { CallOffer } from "@jackfield/protocol/calls"
import { and, eq, gt, inArray, type SQL, sql } from "drizzle-orm"

import type { Transaction } from "../../db/database"
import { definePreparedQuery } from "../../db/preparedQuery"
import { callInvitations, callOffers, liveTasks } from "../../db/schema/liveCalls"
import type { RequestError } from "../../http/requestError"
import { createCallError } from "../callErrors"
import { announceWithdrawals, type Withdrawal } from "./offerAnnouncements"
import type { RoutingTransaction } from "./routingTransaction"

export interface StoredOffer {
  agentId: string
  offer: CallOffer
  invitationId: string
  /** The node that owns the call. */
  nodeId: string
}

const prepareOfferQuery = definePreparedQuery((tx) =>
  tx
    .select({ row: callOffers, details: callInvitations.details, nodeId: liveTasks.nodeId })
    .from(callOffers)
    .innerJoin(callInvitations, eq(callInvitations.id, callOffers.invitationId))
    .innerJoin(liveTasks, eq(liveTasks.id, callOffers.taskId))
    .where(
      and(
        sql`${callOffers.agentId} = any(${sql.placeholder("agentIds")})`,
        gt(callOffers.expiresAt, sql`now()`),
      ),
    )
    .prepare("select_offers"),
)

/** Each agent has at most one. */
export async function listOffers(tx: Transaction, agentIds: string[]): Promise<StoredOffer[]> {
  const rows = await prepareOfferQuery(tx).execute({ agentIds })
  return rows.map(
    ({ row: { agentId, offerId, invitationId, taskId, expiresAt }, details, nodeId }) => ({
      agentId,
      offer: { ...details, id: offerId, taskId, expiresAt: expiresAt.toISOString() },
      invitationId,
      nodeId,
    }),
  )
}

export function createOfferWithdrawnError(offerId: string): RequestError {
  return createCallError("offer_withdrawn", `Offer ${offerId} is not ringing for this agent`)
}

/** Removes the offer that the agent is answering or declining, or refuses if it has gone. */
export async function takeOffer(
  routing: RoutingTransaction,
  { agentId, offer }: StoredOffer,
  withdrawal: Withdrawal,
): Promise<void> {
  const isAgentOffer = and(eq(callOffers.agentId, agentId), eq(callOffers.offerId, offer.id))
  const withdrawnCount = await withdrawOffers(routing, isAgentOffer, withdrawal)
  if (withdrawnCount === 0) throw createOfferWithdrawnError(offer.id)
}

/** Deletes the invitations that match `condition`, and withdraws their offers. */
export async function deleteInvitations(
  routing: RoutingTransaction,
  condition: SQL,
  withdrawal: Withdrawal,
): Promise<void> {
  const { tx } = routing
  const invitationIds = tx.select({ id: callInvitations.id }).from(callInvitations).where(condition)
  await withdrawOffers(routing, inArray(callOffers.invitationId, invitationIds), withdrawal)
  await tx.delete(callInvitations).where(condition)
}

/** Resolves to the number of offers that matched `condition`. */
export async function withdrawOffers(
  routing: RoutingTransaction,
  condition: SQL | undefined,
  withdrawal: Withdrawal,
): Promise<number> {
  const deletedOffers = await routing.tx.delete(callOffers).where(condition).returning()
  await announceWithdrawals(routing, deletedOffers, withdrawal)
  return deletedOffers.length
}
