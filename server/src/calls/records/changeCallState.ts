import type { CallEvent, EndReason } from "@jackfield/protocol/callRecords"
import { type CallState, isFinalState, isLegalTransition } from "@jackfield/protocol/callStates"

import type { Transaction } from "../../db/database"
import type { Task, TrackedRecord } from "../task/task.types"
import { followUpMissedCalls } from "./followUp"
import { publishCallActivity, saveRecord } from "./recordQueries"

export interface StateChange {
  state: CallState
  /** Required for a final state. */
  reason?: EndReason
  detail?: CallEvent["detail"]
  /** Defaults to now. */
  changedAt?: Date
}

/** Moves a live call's record to a new state, and stores it with its CallEvent. */
export function changeCallState(task: Task, record: TrackedRecord, change: StateChange): void {
  task.writes.addRecordWrite(applyStateChange(task.tenant.id, record, change))
  task.context.logger.debug({ taskId: task.id, callId: record.id, ...change }, "Call state changed")
}

/** Moves the record of every agent on the call to `state`, unless it is there already. */
export function changeAgentStates(task: Task, state: CallState): void {
  for (const { record } of task.agentLegs) {
    if (record.state !== state) changeCallState(task, record, { state })
  }
}

/**
 * The one function that changes a record's state. Returns the write that stores the record and its
 * CallEvent together, and publishes the change.
 */
export function applyStateChange(
  tenantId: string,
  record: TrackedRecord,
  { state, reason, detail, changedAt = new Date() }: StateChange,
): (tx: Transaction) => Promise<void> {
  const fromState = record.eventCount === 0 ? null : record.state
  if (!isLegalTransition(fromState, state)) {
    throw new Error(`Illegal transition of call ${record.id} from ${fromState} to ${state}`)
  }

  const at = fromState === null ? record.startedAt : changedAt
  const isAnswer = state === "active" && record.answeredAt === null
  record.state = state
  record.eventCount += 1
  if (isAnswer) record.answeredAt = at
  if (isFinalState(state)) markEnded(record, at, reason)

  const snapshot = { ...record }
  const event = { fromState, at, detail: { ...(reason && { reason }), ...detail } }
  return async (tx) => {
    if (!(await saveRecord(tx, snapshot, event))) return
    if (isAnswer) await followUpMissedCalls(tx, tenantId, snapshot)
    await publishCallActivity(tx, tenantId, record.id)
  }
}

function markEnded(record: TrackedRecord, endedAt: Date, reason: EndReason | undefined): void {
  const talkTimeMs = endedAt.getTime() - (record.answeredAt ?? endedAt).getTime()
  record.endedAt = endedAt
  record.lastActivityAt = endedAt
  record.endReason = reason ?? null
  record.durationSec = Math.round(talkTimeMs / 1000)
}
