// What the node that owns a call does with a command, whichever node it arrived on.
import type { CommandPayload } from "@jackfield/protocol/socket"

import type { AgentSession, CallContext } from "../callContext.types"
import { createOfferWithdrawnError, type StoredOffer } from "../routing/offerQueries"
import { buildLiveCall, type LiveCallInput } from "../task/liveCall"
import { type AgentCall, findAgentCall } from "../task/taskLookups"
import { playScript } from "./audio/playScript"
import { sendDtmf } from "./audio/sendDtmf"
import { setHeld } from "./audio/setHeld"
import { setMuted } from "./audio/setMuted"
import { setRecording } from "./audio/setRecording"
import { stopScript } from "./audio/stopScript"
import { answerCall } from "./connection/answerCall"
import { declineCall } from "./connection/declineCall"
import { hangUpCall } from "./connection/hangUpCall"
import { placeCall } from "./connection/placeCall"
import { replaceMedia } from "./connection/replaceMedia"
import { reportQuality } from "./connection/reportQuality"
import { addParty } from "./parties/addParty"
import { cancelTransfer } from "./parties/cancelTransfer"
import { completeTransfer } from "./parties/completeTransfer"
import { removeParty } from "./parties/removeParty"
import { startTransfer } from "./parties/startTransfer"
import { type OfferedCall, requireOnCall } from "./preconditions"

const IN_CALL_VERBS = {
  "call.hangUp": hangUpCall,
  "call.replaceMedia": replaceMedia,
  "call.reportQuality": reportQuality,
  "call.setMuted": setMuted,
  "call.setHeld": setHeld,
  "call.setRecording": setRecording,
  "call.sendDtmf": sendDtmf,
  "call.playScript": playScript,
  "call.stopScript": stopScript,
  "call.startTransfer": startTransfer,
  "call.completeTransfer": completeTransfer,
  "call.cancelTransfer": cancelTransfer,
  "call.addParty": addParty,
  "call.removeParty": removeParty,
}

export type InCallCommandType = keyof typeof IN_CALL_VERBS
export const IN_CALL_COMMAND_TYPES = Object.keys(IN_CALL_VERBS) as InCallCommandType[]

type VerbByType = {
  [Type in InCallCommandType]: (
    call: AgentCall,
    payload: CommandPayload<Type>,
  ) => Promise<void> | void
}

export interface InCallRequest<Type extends InCallCommandType = InCallCommandType> {
  session: AgentSession
  type: Type
  payload: CommandPayload<Type>
}

export interface OfferRequest {
  session: AgentSession
  storedOffer: StoredOffer
}

/** Each command's result schema keeps the part of this that it needs. */
export interface CallReply {
  call: LiveCallInput
  sdpAnswer: string
}

/** Resolves to undefined if this node has no such call for the session. */
export async function runInCallCommand<Type extends InCallCommandType>(
  context: CallContext,
  { session, type, payload }: InCallRequest<Type>,
): Promise<CallReply | undefined> {
  const call = findAgentCall(context, session, payload.callId)
  if (!call) return undefined
  call.leg.session = session

  // A hang-up skips the queue, where a command may be waiting for the database.
  if (type === "call.hangUp") hangUpCall(call)
  else await call.task.commands.add(() => runVerb(call, type, payload))
  return buildReply(call)
}

export async function runPlaceCommand(
  context: CallContext,
  { session, payload }: { session: AgentSession; payload: CommandPayload<"call.place"> },
): Promise<CallReply> {
  // A repeated command finds its call already placed, and at most reconnects the phone to it.
  const reply = await runInCallCommand(context, { session, type: "call.replaceMedia", payload })
  return reply ?? buildReply(await placeCall(context, session, payload))
}

export async function runAnswerCommand(
  context: CallContext,
  request: OfferRequest & { sdpOffer: string },
): Promise<CallReply> {
  const offeredCall = requireOfferedCall(context, request)
  const { task } = offeredCall
  try {
    const leg = await task.commands.add(() => answerCall(offeredCall, request.sdpOffer))
    return await buildReply({ task, leg })
  } catch (error) {
    throw task.isEnded ? createOfferWithdrawnError(request.storedOffer.offer.id) : error
  }
}

export async function runDeclineCommand(
  context: CallContext,
  request: OfferRequest,
): Promise<null> {
  const offeredCall = requireOfferedCall(context, request)
  await offeredCall.task.commands.add(() => declineCall(offeredCall))
  await offeredCall.task.writes.waitForAttempt()
  return null
}

async function runVerb<Type extends InCallCommandType>(
  call: AgentCall,
  type: Type,
  payload: CommandPayload<Type>,
): Promise<void> {
  const verbs: VerbByType = IN_CALL_VERBS
  requireOnCall(call)
  try {
    await verbs[type](call, payload)
  } catch (error) {
    // Media operations fail once the call has ended. That is a refusal, not a fault.
    requireOnCall(call)
    throw error
  }
}

function requireOfferedCall({ tasks }: CallContext, request: OfferRequest): OfferedCall {
  const { id: offerId, taskId } = request.storedOffer.offer
  const task = tasks.get(taskId)
  if (!task) throw createOfferWithdrawnError(offerId)
  return { ...request, task }
}

async function buildReply({ task, leg }: AgentCall): Promise<CallReply> {
  const reply = { call: buildLiveCall(task, leg), sdpAnswer: leg.negotiation.sdpAnswer }
  await task.writes.waitForAttempt()
  return reply
}
