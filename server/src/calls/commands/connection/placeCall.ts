import type { CommandPayload } from "@jackfield/protocol/socket"
import { eq } from "drizzle-orm"

import { getAgent } from "../../../accounts/agentQueries"
import { findCustomerByPhone } from "../../../customers/findCustomerByPhone"
import { runAsTenant } from "../../../db/database"
import { callOffers } from "../../../db/schema/liveCalls"
import { requireUsableNumber } from "../../../workspace/usableNumbers"
import type { AgentSession, CallContext } from "../../callContext.types"
import { createCallError } from "../../callErrors"
import { addAgentLeg, openAgentMedia } from "../../legs/agentLegs"
import { dialCarrierLeg, openCarrierLeg } from "../../legs/carrierLegs"
import { createRecord } from "../../records/createRecord"
import { withdrawOffers } from "../../routing/offerQueries"
import { claimAgent, isCallIdInUse, reserveCarrierLegs } from "../../routing/ownership"
import { runRoutingTransaction } from "../../routing/routingTransaction"
import { createTask } from "../../task/createTask"
import { endTask } from "../../task/endTask"
import { SERVER_FAILED } from "../../task/outcomes"
import type { AgentLeg, Task, TaskDetails } from "../../task/task.types"
import type { AgentCall } from "../../task/taskLookups"
import { handleTaskEvent, updateTask } from "../../task/updateTask"
import { type Destination, requireDestination } from "../../trunks/dialingRules"

type Payload = CommandPayload<"call.place">

interface OutboundCall extends Payload {
  session: AgentSession
  agentName: string
  destination: Destination
  details: TaskDetails
}

export async function placeCall(
  context: CallContext,
  session: AgentSession,
  payload: Payload,
): Promise<AgentCall> {
  const outboundCall = await loadOutboundCall(context, session, payload)
  const task = createTask(context, outboundCall.details)
  try {
    await claimAgentAndLine(task, outboundCall)
    return { task, leg: await connectLegs(task, outboundCall) }
  } catch (error) {
    handleTaskEvent(task, () => endTask(task, SERVER_FAILED))
    await task.writes.waitForAttempt()
    throw error
  }
}

function loadOutboundCall(
  { database, settings }: CallContext,
  session: AgentSession,
  payload: Payload,
): Promise<OutboundCall> {
  return runAsTenant(database, session.tenantId, async (tx) => {
    const number = await requireUsableNumber(tx, session, payload.numberId)
    const destination = await requireDestination(tx, settings.SECRET_KEY, session, payload.to)
    const details: TaskDetails = {
      tenant: destination.tenant,
      number,
      direction: "outbound",
      customerE164: destination.e164,
      customer: (await findCustomerByPhone(tx, destination.e164)) ?? null,
      queueName: null,
    }
    const { displayName } = await getAgent(tx, session)
    return { ...payload, session, agentName: displayName, destination, details }
  })
}

function claimAgentAndLine(task: Task, { session, callId }: OutboundCall): Promise<void> {
  const { tenantId, agentId, sessionId } = session
  return runRoutingTransaction(task.context, tenantId, async (routing) => {
    if (await isCallIdInUse(routing, callId)) {
      throw createCallError("invalid_state", `Call id ${callId} has already been used`)
    }
    await reserveCarrierLegs(routing, task, 1)
    await claimAgent(routing, { agentId, sessionId, callId, taskId: task.id })
    await withdrawOffers(routing, eq(callOffers.agentId, agentId), { reason: "cancelled" })
  })
}

async function connectLegs(task: Task, outboundCall: OutboundCall): Promise<AgentLeg> {
  const { callId, sdpOffer, session, agentName } = outboundCall
  const { e164, trunk } = outboundCall.destination
  const [agentMedia, customerLeg] = await Promise.all([
    openAgentMedia(task, callId, sdpOffer),
    openCarrierLeg(task, { e164, trunk }),
  ])
  return updateTask(task, () => {
    task.customerLeg = customerLeg
    const sipCall = dialCarrierLeg(task, customerLeg, e164)
    const record = createRecord(
      task,
      {
        id: callId,
        origin: "initial",
        agentId: session.agentId,
        queueId: null,
        startedAt: new Date(),
      },
      { state: "connecting", detail: { sipCallId: sipCall.callId } },
    )
    return addAgentLeg(task, { ...agentMedia, record, agentName, session, queueName: null })
  })
}
