import type { CallOffer } from "@jackfield/protocol/calls"
import { and, eq, gt, or, type SQL, sql } from "drizzle-orm"

import type { Transaction } from "../../db/database"
import { createPlaceholders, definePreparedQuery } from "../../db/preparedQuery"
import { callInvitations, callOffers, liveTasks } from "../../db/schema/liveCalls"
import type { RequestError } from "../../http/requestError"
import { createCallError } from "../callErrors"
import { announceWithdrawals, type OfferRow, type Withdrawal } from "./offerAnnouncements"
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

const prepareInvitationDelete = definePreparedQuery((tx) => {
  const { invitationId, taskId } = createPlaceholders("invitationId", "taskId")
  const deletion = tx
    .delete(callInvitations)
    .where(or(eq(callInvitations.id, invitationId), eq(callInvitations.taskId, taskId)))
    .returning({ id: callInvitations.id })
  return tx
    .with(tx.$with("deleted_invitation").as(deletion))
    .delete(callOffers)
    .where(sql`${callOffers.invitationId} = any(array(select id from deleted_invitation))`)
    .returning()
    .prepare("delete_call_invitations")
})

/** Deletes one invitation, or all of a task's. Resolves to the offers that this withdraws. */
export async function deleteInvitations(
  routing: RoutingTransaction,
  { invitationId, taskId }: { invitationId?: string; taskId?: string },
  withdrawal: Withdrawal,
): Promise<OfferRow[]> {
  const deletedOffers = await prepareInvitationDelete(routing.tx).execute({ invitationId, taskId })
  await announceWithdrawals(routing, deletedOffers, withdrawal)
  return deletedOffers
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
