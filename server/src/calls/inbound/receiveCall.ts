import { randomUUID } from "node:crypto"

import { findCustomerByPhone } from "../../customers/findCustomerByPhone"
import { runAsTenant } from "../../db/database"
import { RequestError } from "../../http/requestError"
import type { IncomingCall } from "../../sip/sip.types"
import { getTenant } from "../../workspace/tenantQueries"
import type { CallContext } from "../callContext.types"
import { isSdpError } from "../callErrors"
import {
  answerCustomer,
  attachIncomingCall,
  openCarrierLeg,
  storeCarrierLegCount,
} from "../legs/carrierLegs"
import { createRecord } from "../records/createRecord"
import { openInvitation } from "../routing/invitations"
import { reserveCarrierLegs } from "../routing/ownership"
import { runRoutingTransaction } from "../routing/routingTransaction"
import { canInvite, findTarget, type TargetWithPresence } from "../routing/targets"
import { createTask } from "../task/createTask"
import { endTask } from "../task/endTask"
import { SERVER_FAILED } from "../task/outcomes"
import type { Task, TaskDetails, TrackedRecord } from "../task/task.types"
import { handleTaskEvent } from "../task/updateTask"
import { decryptTrunk, type TrunkDirectory } from "../trunks/trunkDirectory"
import { type IdentifiedCall, identifyCall, isFromAnyTrunk } from "./identifyCall"
import { missCall } from "./missCall"
import { isNumberOpen } from "./openingHours"

/** Takes an INVITE from arrival to ringing, voicemail or refusal. */
export async function receiveCall(
  context: CallContext,
  directory: TrunkDirectory,
  call: IncomingCall,
): Promise<void> {
  try {
    const identifiedCall = await identifyCall(context.database, directory, call)
    if (identifiedCall) return await startInboundTask(context, call, identifiedCall)
    const reason = (await isFromAnyTrunk(directory, call)) ? "unknown_number" : "forbidden"
    context.logger.info(
      { sipCallId: call.callId, source: call.source, reason },
      "Refused an INVITE",
    )
    call.reject(reason)
  } catch (error) {
    context.logger.warn({ err: error, sipCallId: call.callId }, "Could not take an inbound call")
    // A 503 makes the carrier or the edge proxy try another node.
    call.reject(isSdpError(error) ? "incompatible_media" : "service_unavailable")
  }
}

async function startInboundTask(
  context: CallContext,
  call: IncomingCall,
  identifiedCall: IdentifiedCall,
): Promise<void> {
  const { details, target } = await loadCallDetails(context, identifiedCall)
  const trunk = await decryptTrunk(context.settings.SECRET_KEY, identifiedCall.trunk)
  const task = createTask(context, details)
  try {
    const [leg, isWithinCap] = await Promise.all([
      openCarrierLeg(task, { e164: details.customerE164, trunk, remoteOffer: call.offer }),
      reserveLine(task),
    ])
    if (task.isEnded) throw new Error(`Task ${task.id} ended while it was being set up`)
    handleTaskEvent(task, () => {
      attachIncomingCall(task, leg, call)
      storeCarrierLegCount(task)
      const record = createInboundRecord(task, call)
      if (isWithinCap) routeCall(task, record, target)
      else missCall(task, record, "busy")
    })
  } catch (error) {
    handleTaskEvent(task, () => endTask(task, SERVER_FAILED))
    throw error
  }
}

function loadCallDetails(
  { database, settings }: CallContext,
  { number, customerE164 }: IdentifiedCall,
): Promise<{ details: TaskDetails; target: TargetWithPresence | undefined }> {
  const { tenantId, boundAgentId: agentId, queueId } = number
  return runAsTenant(database, tenantId, async (tx) => {
    const target = await findTarget(tx, { tenantId, agentId, queueId }, settings.RING_TIMEOUT_MS)
    const customer = customerE164 ? await findCustomerByPhone(tx, customerE164) : undefined
    const details: TaskDetails = {
      tenant: await getTenant(tx, tenantId),
      number,
      direction: "inbound",
      customerE164,
      customer: customer ?? null,
      queueName: target?.queueId ? target.name : null,
    }
    return { details, target }
  })
}

/** Resolves to false if the tenant's cap on concurrent calls has been reached. */
async function reserveLine(task: Task): Promise<boolean> {
  if (task.tenant.maxConcurrentCalls === null) return true
  try {
    await runRoutingTransaction(task.context, task.tenant.id, (routing) =>
      reserveCarrierLegs(routing, task, 1),
    )
    return true
  } catch (error) {
    if (error instanceof RequestError && error.body.reason === "call_limit") return false
    throw error
  }
}

function createInboundRecord(task: Task, call: IncomingCall): TrackedRecord {
  const { boundAgentId: agentId, queueId } = task.number
  task.unansweredRecord = createRecord(
    task,
    { id: randomUUID(), origin: "initial", agentId, queueId, startedAt: new Date() },
    { state: "ringing", detail: { sipCallId: call.callId } },
  )
  return task.unansweredRecord
}

/** An outbound-only number has no `target`. */
function routeCall(
  task: Task,
  record: TrackedRecord,
  target: TargetWithPresence | undefined,
): void {
  if (!isNumberOpen(task.number.openingHours, task.tenant.timeZone, new Date())) {
    return missCall(task, record, "closed")
  }
  if (!target || !canInvite(target)) {
    return missCall(task, record, target?.presence === "busy" ? "agent_busy" : "agent_unavailable")
  }
  task.customerLeg?.incomingCall?.ring()
  openInvitation(task, { kind: "inbound", target, sender: null })
  // Every member of the queue is on a call, so the caller waits with music.
  if (target.presence === "busy") answerCustomer(task)
}
