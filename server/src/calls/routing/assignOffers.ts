import { randomUUID } from "node:crypto"

import { min } from "date-fns/min"
import { lte, sql } from "drizzle-orm"

import { definePreparedQuery } from "../../db/preparedQuery"
import { callInvitations, callOffers } from "../../db/schema/liveCalls"
import { isInvited, selectFromAgent } from "./candidates"
import { announceOffer } from "./offerAnnouncements"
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

const prepareAssignmentQuery = definePreparedQuery((tx) =>
  tx
    .select({ invitation: callInvitations, agentIds: sql<string[]>`assignment.agent_ids` })
    .from(callInvitations)
    .innerJoin(
      sql`(
        with pair as materialized (
          select agent_id, ${invitationIdForCandidate} as invitation_id
          from ${invitedAgentsWithNoOffer} candidate
        )
        select invitation_id, array_agg(agent_id) as agent_ids from pair group by invitation_id
      ) assignment`,
      sql`assignment.invitation_id = ${callInvitations.id}`,
    )
    .prepare("select_offer_assignments"),
)

// The selected values are in the order of the table's columns.
const prepareOfferInsert = definePreparedQuery((tx) =>
  tx
    .insert(callOffers)
    .select(
      sql`select ${sql.placeholder("tenantId")}, unnest(${sql.placeholder("agentIds")}::uuid[]),
        ${sql.placeholder("offerId")}, ${sql.placeholder("invitationId")},
        ${sql.placeholder("taskId")}, ${sql.placeholder("expiresAt")}`,
    )
    .prepare("insert_call_offers"),
)

/** Offers each free agent whose phone is not ringing the oldest invitation that they could answer. */
export async function assignOffers(
  routing: RoutingTransaction,
  ringTimeoutMs: number,
): Promise<void> {
  const { tx, tenantId } = routing
  const now = new Date()
  const assignments = await prepareAssignmentQuery(tx).execute({ tenantId, now })
  for (const { invitation, agentIds } of assignments) {
    const { id: invitationId, taskId, details } = invitation
    const offerId = randomUUID()
    const expiresAt = min([invitation.expiresAt, now.getTime() + ringTimeoutMs])
    await prepareOfferInsert(tx).execute({
      tenantId,
      agentIds,
      offerId,
      invitationId,
      taskId,
      expiresAt,
    })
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
