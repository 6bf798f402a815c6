import { MAX_CONFERENCE_PARTIES } from "@jackfield/protocol/calls"
import type { CommandPayload } from "@jackfield/protocol/socket"

import { runAsTenant } from "../../../db/database"
import { createCallError } from "../../callErrors"
import {
  dialCarrierLeg,
  listCarrierLegs,
  openCarrierLeg,
  storeCarrierLegCount,
} from "../../legs/carrierLegs"
import { openInvitation } from "../../routing/invitations"
import { reserveCarrierLegs } from "../../routing/ownership"
import { runRoutingTransaction } from "../../routing/routingTransaction"
import { requireAvailableTarget } from "../../routing/targets"
import { listParties } from "../../task/liveCall"
import type { AgentCall } from "../../task/taskLookups"
import { updateTask } from "../../task/updateTask"
import { requireDestination } from "../../trunks/dialingRules"
import { requireEstablished } from "../preconditions"

export function addParty(
  call: AgentCall,
  { target }: CommandPayload<"call.addParty">,
): Promise<void> {
  requireEstablished(call)
  if (listParties(call.task).length >= MAX_CONFERENCE_PARTIES) {
    const message = `A conference has at most ${MAX_CONFERENCE_PARTIES} parties`
    throw createCallError("conference_full", message)
  }
  return target.kind === "agent" ? inviteAgent(call, target.agentId) : dialNumber(call, target.to)
}

async function inviteAgent(call: AgentCall, agentId: string): Promise<void> {
  const { task, leg: sender } = call
  if (task.invitations.some(({ target }) => target.agentId === agentId)) {
    throw createCallError("invalid_state", "The agent is already being added")
  }
  const target = await requireAvailableTarget(call, { agentId })
  requireEstablished(call)
  updateTask(task, () => openInvitation(task, { kind: "conference", target, sender }))
}

/** The outside party sees the number that the call is on. */
async function dialNumber(call: AgentCall, typedNumber: string): Promise<void> {
  const { task } = call
  const { context, tenant } = task
  const { e164, trunk } = await runAsTenant(context.database, tenant.id, (tx) =>
    requireDestination(tx, context.settings.SECRET_KEY, call.leg.session, typedNumber),
  )
  if (listCarrierLegs(task).some((leg) => leg.e164 === e164)) {
    throw createCallError("invalid_state", `${e164} is already on the call`)
  }

  const externalLeg = await openCarrierLeg(task, { e164, trunk })
  try {
    await runRoutingTransaction(context, tenant.id, (routing) =>
      reserveCarrierLegs(routing, task, listCarrierLegs(task).length + 1),
    )
    requireEstablished(call)
  } catch (error) {
    externalLeg.media.close()
    storeCarrierLegCount(task)
    throw error
  }
  updateTask(task, () => {
    task.externalLegs = [...task.externalLegs, externalLeg]
    dialCarrierLeg(task, externalLeg, e164)
  })
}
