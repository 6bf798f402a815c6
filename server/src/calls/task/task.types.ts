import type { CallEvent, CallRecord, EndReason } from "@jackfield/protocol/callRecords"
import type { CallOffer } from "@jackfield/protocol/calls"
import type PQueue from "p-queue"

import type { callRecords } from "../../db/schema/callRecords"
import type * as Media from "../../media/media.types"
import type { IncomingCall, SipCall, SipMedia, Trunk } from "../../sip/sip.types"
import type { TenantRow } from "../../workspace/tenantQueries"
import type { NumberRow } from "../../workspace/usableNumbers"
import type { AgentSession, CallContext } from "../callContext.types"
import type { WriteQueue } from "./writeQueue"

/** What is known of a call when it starts. None of it changes. */
export interface TaskDetails {
  tenant: TenantRow
  number: NumberRow
  direction: CallRecord["direction"]
  /** Null when the caller withheld their number. */
  customerE164: string | null
  customer: { id: string; name: string } | null
  queueName: string | null
}

/** One customer call, in the memory of the node that owns it. Change it only in `updateTask`. */
export interface Task extends Readonly<TaskDetails> {
  readonly id: string
  readonly context: CallContext
  readonly media: Media.MediaSession
  readonly commands: PQueue
  readonly writes: WriteQueue
  revision: number
  isEnded: boolean

  /** Null before it is opened, and after the customer has left a conference. */
  customerLeg: CarrierLeg | null
  /** Outside numbers that were added to a conference. */
  externalLegs: CarrierLeg[]
  agentLegs: AgentLeg[]
  endedAgentLegs: AgentLeg[]
  invitations: Invitation[]
  /** The record of a customer who has no agent yet. It becomes the missed call if nobody answers. */
  unansweredRecord: TrackedRecord | null

  transfer: Transfer | null
  script: ScriptPlayback | null
  recorder: Media.Recorder | null
  recordingFileKey: string | null
  voicemail: Voicemail | null
}

type RecordRow = typeof callRecords.$inferSelect

/** A call record in memory. It runs ahead of its row while writes are pending. */
export interface TrackedRecord extends Pick<
  RecordRow,
  keyof CallRecord | "origin" | "nodeId" | "recordingFileKey"
> {
  eventCount: number
}

export interface AgentLeg {
  /** Also the id of its record, and of its endpoint in the media session. */
  id: string
  record: TrackedRecord
  agentName: string
  session: AgentSession
  media: Media.WebRtcLeg
  /** The latest SDP exchange, so that a repeated command gets the same answer. */
  negotiation: { sdpOffer: string; sdpAnswer: string }
  isMuted: boolean
  queueName: string | null
  transferredByName: string | null
  quality: { sampleCount: number; mosSum: number }
}

export interface CarrierLeg {
  /** Also the id of its endpoint in the media session. */
  id: string
  e164: string | null
  trunk: Trunk
  status: "dialing" | "ringing" | "early_media" | "connected"
  media: Media.CarrierLeg
  sipMedia: SipMedia
  /** Null until the leg is dialled or attached to an incoming call. */
  sipCall: SipCall | null
  /** The same object as `sipCall`, when the customer called us. */
  incomingCall: IncomingCall | null
}

/** One agent, or any member of one queue. */
export interface InvitationTarget {
  agentId: string | null
  queueId: string | null
  name: string
  timeoutMs: number
}

/** A request for an agent to join. Routing turns it into an offer for each free agent. */
export interface Invitation {
  /** Becomes the id of the record and leg of the agent who answers. */
  id: string
  kind: CallOffer["kind"]
  target: InvitationTarget
  /** Null for a customer's own call. */
  sender: AgentLeg | null
  queueName: string | null
  createdAt: Date
  expiryTimer: NodeJS.Timeout
}

export interface Transfer {
  mode: "cold" | "warm"
  sender: AgentLeg
  invitation: Invitation
  /** Set once the target has answered. */
  receiver: AgentLeg | null
}

export interface ScriptPlayback {
  /** Also the id of its player in the media session. */
  id: string
  title: string
  startedAt: Date
  /** The agent who started it, and whose microphone it replaces. */
  agentLegId: string
  player: Media.Player
}

export interface Voicemail {
  /** Null while the greeting plays. */
  message: { fileKey: string; recorder: Media.Recorder } | null
  recordId: string
  timer: NodeJS.Timeout | undefined
}

/** How a call ends for the agents who are on it. */
export interface CallOutcome {
  state: "ended" | "failed"
  reason: EndReason
  detail?: CallEvent["detail"]
}
