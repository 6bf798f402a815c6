import { isFinalState } from "@jackfield/protocol/callStates"
import { max } from "date-fns/max"
import { eq } from "drizzle-orm"

import { listOrphanedTasks } from "../../db/crossTenantLookups"
import { runAsTenant, type Transaction } from "../../db/database"
import { callEvents, callQualitySamples, callRecords } from "../../db/schema/callRecords"
import { busyAgents, liveTasks } from "../../db/schema/liveCalls"
import { type PeriodicTask, startPeriodicTask } from "../../nodes/periodicTask"
import { publishChange, type Topic } from "../../realtime/changeFeed"
import type { CallContext } from "../callContext.types"
import { attachVoicemail } from "../inbound/voicemail"
import { applyStateChange } from "../records/changeCallState"
import { findStoredCall } from "../records/storedCall"
import { deleteLiveTask } from "../routing/ownership"
import { runCallTransaction } from "../routing/routingTransaction"
import { sendToSessionSockets } from "../sessions/sessionEvents"
import { endTask } from "../task/endTask"
import { SERVER_FAILED } from "../task/outcomes"
import { groupLiveTasksByTenant } from "../task/taskLookups"
import { handleTaskEvent } from "../task/updateTask"

const SWEEP_INTERVAL_MS = 1000

const sweptCallTopic: Topic<typeof busyAgents.$inferSelect> = { name: "call_swept" }

/** Closes the calls of nodes that have been evicted, and frees their agents. */
export function startOrphanSweep(context: CallContext): PeriodicTask {
  const { database, changes, sockets, logger } = context
  changes.subscribe(sweptCallTopic, async (claim) => {
    const payload = await findStoredCall(database, claim, claim.callId)
    if (payload)
      sendToSessionSockets(sockets, claim, { type: "call.updated", taskId: claim.taskId, payload })
  })
  return startPeriodicTask(logger, "Sweeping orphaned calls", SWEEP_INTERVAL_MS, async () => {
    for (const { tenantId, taskId } of await listOrphanedTasks(database)) {
      await sweepTask(context, tenantId, taskId)
    }
    await endSweptTasks(context)
  })
}

/** Several nodes may sweep at once. The row locks make all but the first find nothing to do. */
function sweepTask(context: CallContext, tenantId: string, taskId: string): Promise<void> {
  return runCallTransaction(context, tenantId, async (tx, lockRouting) => {
    const records = await tx
      .select()
      .from(callRecords)
      .where(eq(callRecords.taskId, taskId))
      .orderBy(callRecords.id)
      .for("no key update")
    const [liveTask] = await tx.select().from(liveTasks).where(eq(liveTasks.id, taskId))
    if (!liveTask) return

    for (const record of records) {
      if (!isFinalState(record.state)) await closeRecord(tx, record)
      else if (record.state === "missed" && liveTask.voicemailFileKey) {
        await attachVoicemail(tx, tenantId, record.id, liveTask.voicemailFileKey)
      }
    }
    const claims = await tx.select().from(busyAgents).where(eq(busyAgents.taskId, taskId))
    for (const claim of claims) await publishChange(tx, sweptCallTopic, claim)
    await deleteLiveTask(await lockRouting(), taskId, "failed")
    context.logger.warn({ taskId, nodeId: liveTask.nodeId }, "Closed the call of an evicted node")
  })
}

async function closeRecord(tx: Transaction, row: typeof callRecords.$inferSelect): Promise<void> {
  const events = await tx.select().from(callEvents).where(eq(callEvents.callId, row.id))
  const samples = await tx
    .select()
    .from(callQualitySamples)
    .where(eq(callQualitySamples.callId, row.id))
  // The call ends when it was last known to be alive: a lone node may have been down for hours.
  const changedAt = max([row.startedAt, ...[...events, ...samples].map(({ at }) => at)])
  const isDialling = row.direction === "outbound" && row.origin === "initial"
  // A customer who was waiting for an agent is a missed call, so that somebody returns it.
  const state = row.state === "ringing" && !isDialling ? "missed" : "failed"
  const storeChange = applyStateChange(
    row.tenantId,
    { ...row, eventCount: events.length },
    { ...SERVER_FAILED, state, changedAt },
  )
  await storeChange(tx)
}

/** A node that was cut off from the database for long finds that others have closed its calls. */
async function endSweptTasks(context: CallContext): Promise<void> {
  for (const [tenantId, tasks] of groupLiveTasksByTenant(context)) {
    // A task has a row once the writes of its first update have been stored.
    const storedTasks = tasks.filter((task) => task.revision > 0 && task.writes.isIdle())
    const rows = await runAsTenant(context.database, tenantId, (tx) =>
      tx
        .select({ id: liveTasks.id })
        .from(liveTasks)
        .where(eq(liveTasks.nodeId, context.nodes.nodeId)),
    )
    const ownedTaskIds = new Set(rows.map((row) => row.id))
    for (const task of storedTasks) {
      if (!ownedTaskIds.has(task.id)) handleTaskEvent(task, () => endTask(task, SERVER_FAILED))
    }
  }
}
