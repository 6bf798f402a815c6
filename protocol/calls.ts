import { z } from "zod"

import { callEventSchema, callRecordSchema } from "./callRecords"
import { idParamsSchema, idSchema, timestampSchema } from "./common"
import { defineRoute } from "./route"

export const MAX_CONFERENCE_PARTIES = 6
export const MEDIA_LOSS_TIMEOUT_MS = 10_000

export const CALL_ERROR_REASONS = [
  "invalid_number",
  "emergency_number",
  "premium_rate",
  "country_not_allowed",
  "caller_id_not_allowed",
  "call_limit",
  "no_trunk",
  "agent_busy",
  "offer_withdrawn",
  "call_not_found",
  "invalid_state",
  "target_unavailable",
  "conference_full",
  "script_not_found",
  "invalid_sdp",
] as const
export type CallErrorReason = (typeof CALL_ERROR_REASONS)[number]

/** An invitation to join a call. Socket and push carry the same `id`. */
export const callOfferSchema = z.object({
  id: idSchema,
  taskId: z.string(),
  kind: z.enum(["inbound", "cold_transfer", "warm_transfer", "conference"]),
  /** Null when the caller withheld their number. */
  customerE164: z.string().nullable(),
  customerName: z.string().nullable(),
  numberE164: z.string(),
  numberLabel: z.string(),
  queueName: z.string().nullable(),
  /** The agent who is transferring the call or adding a party. */
  senderName: z.string().nullable(),
  expiresAt: timestampSchema,
})
export type CallOffer = z.infer<typeof callOfferSchema>

export const WITHDRAWAL_REASONS = [
  "answered_elsewhere",
  "declined",
  "caller_hung_up",
  "cancelled",
  "expired",
  "failed",
] as const
export type WithdrawalReason = (typeof WITHDRAWAL_REASONS)[number]
export const offerWithdrawalSchema = z.object({
  offerId: idSchema,
  reason: z.enum(WITHDRAWAL_REASONS),
})

const callPartySchema = z.object({
  /** For an agent who has joined, the id of their call record. */
  id: idSchema,
  kind: z.enum(["customer", "agent", "external"]),
  name: z.string().nullable(),
  e164: z.string().nullable(),
  status: z.enum(["ringing", "connected"]),
})
export type CallParty = z.infer<typeof callPartySchema>

const transferModeSchema = z.enum(["cold", "warm"])

/** One agent's view of a call in progress. */
export const liveCallSchema = callRecordSchema.extend({
  /** Increases with every change, so a client can discard a stale update. */
  revision: z.number().int(),
  customerE164: z.string().nullable(),
  customerName: z.string().nullable(),
  numberLabel: z.string(),
  queueName: z.string().nullable(),
  /** The agent's own choice. A script silences the microphone without changing it. */
  muted: z.boolean(),
  recording: z.boolean(),
  /** Set only for the agent who is playing it. */
  script: z
    .object({ id: idSchema, title: z.string(), durationMs: z.number(), startedAt: timestampSchema })
    .nullable(),
  transfer: z
    .object({
      mode: transferModeSchema,
      role: z.enum(["sender", "receiver"]),
      phase: z.enum(["ringing", "consulting"]),
      /** The target for the sender, and the sender for the receiver. */
      peerName: z.string(),
    })
    .nullable(),
  /** Set once a transfer to this agent has completed. */
  transferredByName: z.string().nullable(),
  /** Includes this agent. */
  parties: z.array(callPartySchema),
})
export type LiveCall = z.infer<typeof liveCallSchema>

export const qualitySampleSchema = z.object({
  roundTripMs: z.number().min(0).max(60_000),
  jitterMs: z.number().min(0).max(60_000),
  /** Fraction of packets lost since the previous sample. */
  lossRatio: z.number().min(0).max(1),
})
export type QualitySample = z.infer<typeof qualitySampleSchema>

const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
})
export type IceServer = z.infer<typeof iceServerSchema>

const sdpSchema = z.string().min(1).max(32_000)
const callReferenceSchema = z.object({ callId: idSchema })
const callResultSchema = z.object({ call: liveCallSchema })
const mediaResultSchema = callResultSchema.extend({ sdpAnswer: sdpSchema })
const agentTargetSchema = z.object({ kind: z.literal("agent"), agentId: idSchema })
const queueTargetSchema = z.object({ kind: z.literal("queue"), queueId: idSchema })
const numberTargetSchema = z.object({ kind: z.literal("number"), to: z.string().max(100) })

export const callCommands = {
  /** The phone generates `callId`, so a repeated command places one call. `to` is as typed. */
  "call.place": {
    payload: callReferenceSchema.extend({
      to: z.string().max(100),
      numberId: idSchema,
      sdpOffer: sdpSchema,
    }),
    result: mediaResultSchema,
  },
  "call.answer": {
    payload: z.object({ offerId: idSchema, sdpOffer: sdpSchema }),
    result: mediaResultSchema,
  },
  "call.decline": { payload: z.object({ offerId: idSchema }), result: z.null() },
  "call.hangUp": { payload: callReferenceSchema, result: callResultSchema },
  "call.setMuted": {
    payload: callReferenceSchema.extend({ muted: z.boolean() }),
    result: callResultSchema,
  },
  "call.setHeld": {
    payload: callReferenceSchema.extend({ held: z.boolean() }),
    result: callResultSchema,
  },
  "call.setRecording": {
    payload: callReferenceSchema.extend({ recording: z.boolean() }),
    result: callResultSchema,
  },
  "call.sendDtmf": {
    payload: callReferenceSchema.extend({ digits: z.string().regex(/^[0-9*#A-D]{1,32}$/) }),
    result: z.null(),
  },
  "call.playScript": {
    payload: callReferenceSchema.extend({ scriptId: idSchema }),
    result: callResultSchema,
  },
  "call.stopScript": { payload: callReferenceSchema, result: callResultSchema },
  "call.startTransfer": {
    payload: callReferenceSchema.extend({
      mode: transferModeSchema,
      target: z.discriminatedUnion("kind", [agentTargetSchema, queueTargetSchema]),
    }),
    result: callResultSchema,
  },
  "call.completeTransfer": { payload: callReferenceSchema, result: callResultSchema },
  "call.cancelTransfer": { payload: callReferenceSchema, result: callResultSchema },
  "call.addParty": {
    payload: callReferenceSchema.extend({
      target: z.discriminatedUnion("kind", [agentTargetSchema, numberTargetSchema]),
    }),
    result: callResultSchema,
  },
  "call.removeParty": {
    payload: callReferenceSchema.extend({ partyId: idSchema }),
    result: callResultSchema,
  },
  /** Swaps the agent's leg for a new peer connection, after a change of network. */
  "call.replaceMedia": {
    payload: callReferenceSchema.extend({ sdpOffer: sdpSchema }),
    result: mediaResultSchema,
  },
  "call.reportQuality": {
    payload: callReferenceSchema.extend({ sample: qualitySampleSchema }),
    result: z.null(),
  },
  /** Opens a short-lived connection to the media server, outside any call, to test the path. */
  "call.probeMedia": {
    payload: z.object({ sdpOffer: sdpSchema }),
    result: z.object({ sdpAnswer: sdpSchema }),
  },
}

const invitationFailureSchema = z.enum(["declined", "no_answer", "busy", "failed"])
export type InvitationFailure = z.infer<typeof invitationFailureSchema>

export const callSocketEvents = {
  /** Sent after every authentication. `call` is the live call of this session, if any. */
  "call.snapshot": z.object({ call: liveCallSchema.nullable(), offers: z.array(callOfferSchema) }),
  /** Sent after every authentication, and again before the TURN credentials expire. */
  "call.iceServers": z.object({ iceServers: z.array(iceServerSchema) }),
  "call.offered": callOfferSchema,
  "call.offerWithdrawn": offerWithdrawalSchema,
  "call.updated": liveCallSchema,
  /** A transfer target or an added party did not join. */
  "call.invitationFailed": z.object({
    callId: idSchema,
    targetName: z.string(),
    reason: invitationFailureSchema,
  }),
}

export const agentPresenceSchema = z.enum(["free", "busy", "away", "signed_out"])
export type AgentPresence = z.infer<typeof agentPresenceSchema>

export const callRoutes = {
  getCall: defineRoute({
    method: "get",
    path: "/api/calls/:id",
    access: "agent",
    summary:
      "Get a call record, its events, and short-lived links to the audio that the agent may play",
    params: idParamsSchema,
    response: callRecordSchema.extend({
      recordingUrl: z.string().nullable(),
      voicemailUrl: z.string().nullable(),
      events: z.array(callEventSchema),
    }),
  }),
  listTransferTargets: defineRoute({
    method: "get",
    path: "/api/transfer-targets",
    access: "agent",
    summary: "List the other agents and the queues, with who is free",
    response: z.object({
      agents: z.array(
        z.object({ id: idSchema, displayName: z.string(), presence: agentPresenceSchema }),
      ),
      queues: z.array(
        z.object({ id: idSchema, name: z.string(), freeAgentCount: z.number().int() }),
      ),
    }),
  }),
}
