import { addMilliseconds } from "date-fns/addMilliseconds"
import { getTableColumns, lte, sql } from "drizzle-orm"

import { definePreparedQuery } from "../../db/preparedQuery"
import { type callInvitations, callOffers } from "../../db/schema/liveCalls"
import { isInvited, selectFromAgent } from "./candidates"
import { announceOffer, groupAgentsByOffer } from "./offerAnnouncements"
import { withdrawOffers } from "./offerQueries"
import { agentPresence } from "./presence"
import type { RoutingTransaction } from "./routingTransaction"

const invitedAgentsWithNoOffer = sql`(
  select agent_id from call_invitations
  union select agent_id from queue_members
    where queue_id = any(array(select distinct queue_id from call_invitations))
  except select agent_id from call_offers
)`

const invitationIdForCandidate = selectFromAgent(
  sql`case when ${agentPresence} = 'free' then (
    select id from call_invitations
    where ${isInvited} and expires_at > ${sql.placeholder("now")}
    order by created_at, id limit 1
  ) end`,
  sql`${sql.placeholder("tenantId")}`,
  sql`candidate.agent_id`,
)

const prepareOfferAssignment = definePreparedQuery((tx) => {
  // The selected values are in the order of the table's columns.
  const newOffers = sql`
    with pair as materialized (
      select agent_id, ${invitationIdForCandidate} as invitation_id
      from ${invitedAgentsWithNoOffer} candidate
    ), assignment as materialized (
      select invitation_id, array_agg(agent_id) as agent_ids, gen_random_uuid() as offer_id
      from pair group by invitation_id
    )
    select tenant_id, unnest(agent_ids), offer_id, invitation_id, task_id,
      least(expires_at, ${sql.placeholder("maxExpiresAt")})
    from assignment join call_invitations on call_invitations.id = assignment.invitation_id`
  return tx
    .insert(callOffers)
    .select(newOffers)
    .returning({
      ...getTableColumns(callOffers),
      details: sql<(typeof callInvitations.$inferSelect)["details"]>`(
        select details from call_invitations where call_invitations.id = call_offers.invitation_id
      )`,
    })
    .prepare("assign_call_offers")
})

/** Offers each free agent whose phone is not ringing the oldest invitation that they could answer. */
export async function assignOffers(
  routing: RoutingTransaction,
  ringTimeoutMs: number,
): Promise<void> {
  const { tx, tenantId } = routing
  const now = new Date()
  const maxExpiresAt = addMilliseconds(now, ringTimeoutMs)
  const rows = await prepareOfferAssignment(tx).execute({ tenantId, now, maxExpiresAt })
  for (const { offerId, taskId, expiresAt, details, agentIds } of groupAgentsByOffer(rows)) {
    const offer = { ...details, id: offerId, taskId, expiresAt: expiresAt.toISOString() }
    await announceOffer(routing, offer, agentIds)
  }
}

/** Withdraws the offers that have expired, or whose agent has gone away or left the queue. */
export async function withdrawStaleOffers(routing: RoutingTransaction): Promise<void> {
  const isAgentStillEligible = selectFromAgent(
    sql`${agentPresence} = 'free' and (
      select ${isInvited} from call_invitations where call_invitations.id = call_offers.invitation_id
    )`,
    sql`call_offers.tenant_id`,
    sql`call_offers.agent_id`,
  )
  await withdrawOffers(routing, lte(callOffers.expiresAt, new Date()), { reason: "expired" })
  await withdrawOffers(routing, sql`${isAgentStillEligible} is not true`, { reason: "cancelled" })
}
