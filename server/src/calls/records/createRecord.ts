import type { Invitation, Task, TrackedRecord } from "../task/task.types"
import { changeCallState, type StateChange } from "./changeCallState"

type RecordIdentity = Pick<TrackedRecord, "id" | "origin" | "agentId" | "queueId" | "startedAt">

const ORIGIN_BY_INVITATION_KIND = {
  inbound: "initial",
  cold_transfer: "transfer",
  warm_transfer: "transfer",
  conference: "conference",
} as const

export function createRecord(
  task: Task,
  identity: RecordIdentity,
  firstChange: StateChange,
): TrackedRecord {
  const { direction, customerE164, number } = task
  const isOutbound = direction === "outbound" && customerE164 !== null
  const record: TrackedRecord = {
    ...identity,
    taskId: task.id,
    nodeId: task.context.nodes.nodeId,
    direction,
    fromE164: isOutbound ? number.e164 : customerE164,
    toE164: isOutbound ? customerE164 : number.e164,
    numberId: number.id,
    customerId: task.customer?.id ?? null,
    state: firstChange.state,
    answeredAt: null,
    endedAt: null,
    lastActivityAt: identity.startedAt,
    durationSec: 0,
    recorded: false,
    recordingFileKey: null,
    avgMos: null,
    endReason: null,
    eventCount: 0,
  }
  changeCallState(task, record, firstChange)
  return record
}

/** The record of whoever answers `invitation`. It has been ringing since the invitation was sent. */
export function createInvitationRecord(task: Task, invitation: Invitation): TrackedRecord {
  const { id, kind, target, sender, createdAt } = invitation
  const { agentId, queueId } = target
  return createRecord(
    task,
    { id, origin: ORIGIN_BY_INVITATION_KIND[kind], agentId, queueId, startedAt: createdAt },
    { state: "ringing", detail: { offerKind: kind, senderName: sender?.agentName ?? null } },
  )
}
