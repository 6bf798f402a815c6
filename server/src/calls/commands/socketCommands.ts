// What the node that has the agent's socket does with a command: it finds the call's owner.
import { callCommands } from "@jackfield/protocol/calls"
import { isFinalState } from "@jackfield/protocol/callStates"
import type { CommandPayload } from "@jackfield/protocol/socket"
import PQueue from "p-queue"
import { z } from "zod"

import { runAsTenant } from "../../db/database"
import { nodes as nodesTable } from "../../db/schema/nodes"
import type { Principal } from "../../http/authenticator.types"
import type { AgentSession, CallContext } from "../callContext.types"
import { createCallEndedError, createCallError, createDrainingError } from "../callErrors"
import type { CallLocator } from "../cluster/callLocator"
import { type DefineNodeProcedure, isUnavailableError } from "../cluster/nodeProcedure"
import { findStoredCall } from "../records/storedCall"
import { createOfferWithdrawnError, listOffers } from "../routing/offerQueries"
import type { LiveCallInput } from "../task/liveCall"
import {
  IN_CALL_COMMAND_TYPES,
  type InCallCommandType,
  type InCallRequest,
  type OfferRequest,
  runAnswerCommand,
  runDeclineCommand,
  runInCallCommand,
  runPlaceCommand,
} from "./ownerCommands"

interface CommandRouter {
  context: CallContext
  locator: CallLocator
  defineProcedure: DefineNodeProcedure
  createSession: (principal: Principal) => AgentSession
  /** Keeps one socket's commands in order across look-ups and requests to other nodes. */
  runInOrder: <Result>(principal: Principal, run: () => Promise<Result>) => Promise<Result>
}

export function registerCallCommands(
  context: CallContext,
  locator: CallLocator,
  defineProcedure: DefineNodeProcedure,
): void {
  const queueByPrincipal = new WeakMap<Principal, PQueue>()
  const router: CommandRouter = {
    context,
    locator,
    defineProcedure,
    createSession: (principal) => ({ ...principal, socketNodeId: context.nodes.nodeId }),
    runInOrder(principal, run) {
      const queue = queueByPrincipal.get(principal) ?? new PQueue({ concurrency: 1 })
      queueByPrincipal.set(principal, queue)
      return queue.add(run)
    },
  }
  registerPlaceCommand(router)
  registerOfferCommands(router)
  registerInCallCommands(router)
}

function registerPlaceCommand(router: CommandRouter): void {
  const { context, locator, defineProcedure, createSession, runInOrder } = router
  const placeOnNode = defineProcedure("place-call", runPlaceCommand.bind(null, context))

  /** A draining node still has its agents' sockets, so it hands their new calls to another node. */
  async function listCandidateNodeIds(principal: Principal, callId: string): Promise<string[]> {
    const ownerId = await locator.findOwnerId(principal, callId)
    if (ownerId) return [ownerId]
    if (!context.drainSignal.aborted) return [context.nodes.nodeId]
    const rows = await runAsTenant(context.database, principal.tenantId, (tx) =>
      tx.select({ id: nodesTable.id }).from(nodesTable),
    )
    return rows.map((row) => row.id)
  }

  context.sockets.addCommand("call.place", (payload, principal) =>
    runInOrder(principal, async () => {
      const { callId } = payload
      for (const nodeId of await listCandidateNodeIds(principal, callId)) {
        try {
          const reply = await placeOnNode(nodeId, { session: createSession(principal), payload })
          locator.rememberOwner(principal, { callId, nodeId })
          return reply
        } catch (error) {
          if (!context.drainSignal.aborted || !isUnavailableError(error)) throw error
        }
      }
      throw createDrainingError()
    }),
  )
}

function registerOfferCommands(router: CommandRouter): void {
  const { context, locator, defineProcedure, createSession, runInOrder } = router
  const answerOnNode = defineProcedure("answer-call", runAnswerCommand.bind(null, context))
  const declineOnNode = defineProcedure("decline-call", runDeclineCommand.bind(null, context))

  async function createOfferRequest(principal: Principal, offerId: string): Promise<OfferRequest> {
    const [storedOffer] = await runAsTenant(context.database, principal.tenantId, (tx) =>
      listOffers(tx, [principal.agentId]),
    )
    if (storedOffer?.offer.id !== offerId) throw createOfferWithdrawnError(offerId)
    return { session: createSession(principal), storedOffer }
  }

  context.sockets.addCommand("call.answer", ({ offerId, sdpOffer }, principal) =>
    runInOrder(principal, async () => {
      const request = await createOfferRequest(principal, offerId)
      const { nodeId } = request.storedOffer
      const reply = await answerOnNode(nodeId, { ...request, sdpOffer })
      locator.rememberOwner(principal, { callId: reply.call.id, nodeId })
      return reply
    }),
  )
  context.sockets.addCommand("call.decline", ({ offerId }, principal) =>
    runInOrder(principal, async () => {
      const request = await createOfferRequest(principal, offerId)
      return declineOnNode(request.storedOffer.nodeId, request)
    }),
  )
}

function registerInCallCommands(router: CommandRouter): void {
  const { context, locator, defineProcedure, createSession, runInOrder } = router
  const runOnNode = defineProcedure("call-command", (request: InCallRequest) =>
    runInCallCommand(context, request),
  )

  async function runCommand(
    type: InCallCommandType,
    payload: CommandPayload<InCallCommandType>,
    principal: Principal,
  ): Promise<{ call: LiveCallInput } | null> {
    const nodeId = await locator.findOwnerId(principal, payload.callId)
    const reply =
      nodeId && (await runOnNode(nodeId, { session: createSession(principal), type, payload }))
    if (!reply) return replyForReleasedCall(context, type, payload.callId, principal)
    return callCommands[type].result instanceof z.ZodNull ? null : reply
  }

  for (const type of IN_CALL_COMMAND_TYPES) {
    context.sockets.addCommand(type, (payload, principal) => {
      // A hang-up waits its turn only while the command that places the call is still running.
      const isUrgent = type === "call.hangUp" && locator.getKnownOwnerId(principal, payload.callId)
      if (isUrgent) return runCommand(type, payload, principal)
      return runInOrder(principal, () => runCommand(type, payload, principal))
    })
  }
}

/** No node has the call: either it has ended, or it is not this session's. */
async function replyForReleasedCall(
  { database }: CallContext,
  type: InCallCommandType,
  callId: string,
  principal: Principal,
): Promise<{ call: LiveCallInput }> {
  const call = await findStoredCall(database, principal, callId)
  if (!call || !isFinalState(call.state)) {
    throw createCallError("call_not_found", `Call ${callId} is not a call of this device`)
  }
  if (type !== "call.hangUp") throw createCallEndedError()
  return { call }
}
