import type { CallParty, liveCallSchema } from "@jackfield/protocol/calls"
import { isFinalState } from "@jackfield/protocol/callStates"
import type { z } from "zod"

import type { AgentLeg, CarrierLeg, Task } from "./task.types"

/** A `LiveCall` before it is serialized: its times may still be dates. */
export type LiveCallInput = z.input<typeof liveCallSchema>

/** The call as the agent of `leg` sees it. */
export function buildLiveCall(task: Task, leg: AgentLeg): LiveCallInput {
  const isOnCall = !isFinalState(leg.record.state)
  return {
    ...leg.record,
    revision: task.revision,
    customerE164: task.customerE164,
    customerName: task.customer?.name ?? null,
    numberLabel: task.number.label,
    queueName: leg.queueName,
    muted: leg.isMuted,
    recording: isOnCall && task.recorder !== null,
    script: describeScript(task, leg),
    transfer: describeTransfer(task, leg),
    transferredByName: leg.transferredByName,
    parties: isOnCall ? listParties(task) : [],
  }
}

/** Everyone who is on the call or is being added to it. */
export function listParties(task: Task): CallParty[] {
  const { customerLeg, customer } = task
  const conferenceInvitations = task.invitations.filter(({ kind }) => kind === "conference")
  return [
    ...(customerLeg ? [describeCarrierParty("customer", customerLeg, customer?.name)] : []),
    ...task.agentLegs.map((leg) => describeAgentParty(leg.id, leg.agentName, "connected")),
    ...conferenceInvitations.map(({ id, target }) =>
      describeAgentParty(id, target.name, "ringing"),
    ),
    ...task.externalLegs.map((leg) => describeCarrierParty("external", leg)),
  ]
}

function describeAgentParty(id: string, name: string, status: CallParty["status"]): CallParty {
  return { id, kind: "agent", name, e164: null, status }
}

function describeCarrierParty(kind: CallParty["kind"], leg: CarrierLeg, name?: string): CallParty {
  const status = leg.status === "connected" ? "connected" : "ringing"
  return { id: leg.id, kind, name: name ?? null, e164: leg.e164, status }
}

function describeScript({ script }: Task, leg: AgentLeg): LiveCallInput["script"] {
  if (script?.agentLegId !== leg.id) return null
  const { id, title, startedAt, player } = script
  return { id, title, startedAt, durationMs: player.durationMs }
}

function describeTransfer({ transfer }: Task, leg: AgentLeg): LiveCallInput["transfer"] {
  if (!transfer) return null
  const { mode, sender, receiver, invitation } = transfer
  const phase = receiver ? "consulting" : "ringing"
  if (leg === receiver) return { mode, phase, role: "receiver", peerName: sender.agentName }
  if (leg !== sender) return null
  return { mode, phase, role: "sender", peerName: receiver?.agentName ?? invitation.target.name }
}
