import { eq, isNull, sql } from "drizzle-orm"

import type { Transaction } from "../../db/database"
import { createPlaceholders, definePreparedQuery } from "../../db/preparedQuery"
import { callEvents, callRecords } from "../../db/schema/callRecords"
import { customerPhones } from "../../db/schema/customers"
import { activityTopic } from "../../inbox/activityTopic"
import { publishChange } from "../../realtime/changeFeed"
import type { Task, TrackedRecord } from "../task/task.types"

export function getCustomerE164({ direction, fromE164, toE164 }: TrackedRecord): string | null {
  return direction === "inbound" ? fromE164 : toE164
}

const prepareRecordUpsert = definePreparedQuery((tx) => {
  const fixedValues = createPlaceholders(
    "id",
    "taskId",
    "origin",
    "direction",
    "fromE164",
    "toE164",
    "numberId",
    "queueId",
    "nodeId",
    "startedAt",
  )
  const stateValues = createPlaceholders(
    "state",
    "agentId",
    "answeredAt",
    "endedAt",
    "lastActivityAt",
    "durationSec",
    "endReason",
  )
  // Read at the time of writing: the caller may have been saved as a customer during the call.
  const customerId = sql`(select ${customerPhones.customerId} from ${customerPhones}
    where ${customerPhones.e164} = ${sql.placeholder("customerE164")})`
  const upsert = tx
    .insert(callRecords)
    .values({ ...fixedValues, ...stateValues, customerId })
    .onConflictDoUpdate({
      target: [callRecords.tenantId, callRecords.id],
      set: stateValues,
      setWhere: isNull(callRecords.endedAt),
    })
    .returning()
  const { eventCount, fromState, at, detail } = createPlaceholders(
    "eventCount",
    "fromState",
    "at",
    "detail",
  )
  // The selected values are in the order of the table's columns.
  const event = sql`select gen_random_uuid(), tenant_id, id, task_id,
    ${eventCount}, ${fromState}, state, ${at}, ${detail} from stored_record`
  return tx
    .with(tx.$with("stored_record").as(upsert))
    .insert(callEvents)
    .select(event)
    .onConflictDoNothing()
    .prepare("upsert_call_record")
})

/** Resolves to false, and adds no event, if the stored record has ended or has the event already. */
export async function saveRecord(
  tx: Transaction,
  record: TrackedRecord,
  event: Pick<typeof callEvents.$inferSelect, "fromState" | "at" | "detail">,
): Promise<boolean> {
  const customerE164 = getCustomerE164(record)
  const { rowCount } = await prepareRecordUpsert(tx).execute({ ...record, ...event, customerE164 })
  return rowCount === 1
}

/** Changes and stores fields that are not part of the record's state. */
export function updateRecord(
  task: Task,
  record: TrackedRecord,
  values: Partial<Pick<TrackedRecord, "recorded" | "recordingFileKey" | "avgMos">>,
): void {
  Object.assign(record, values)
  task.writes.addRecordWrite((tx) =>
    tx.update(callRecords).set(values).where(eq(callRecords.id, record.id)),
  )
}

export function publishCallActivity(tx: Transaction, tenantId: string, id: string): Promise<void> {
  return publishChange(tx, activityTopic, { tenantId, kind: "call", id })
}
