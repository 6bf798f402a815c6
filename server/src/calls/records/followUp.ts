import { and, eq, isNull, or } from "drizzle-orm"

import type { Transaction } from "../../db/database"
import { createPlaceholders, definePreparedQuery } from "../../db/preparedQuery"
import { callRecords } from "../../db/schema/callRecords"
import type { TrackedRecord } from "../task/task.types"
import { getCustomerE164, publishCallActivity } from "./recordQueries"

const prepareFollowUpUpdate = definePreparedQuery((tx) => {
  const { id, customerE164, customerId } = createPlaceholders("id", "customerE164", "customerId")
  const isSameCustomer = or(
    eq(callRecords.customerE164, customerE164),
    eq(callRecords.customerId, customerId),
  )
  return tx
    .update(callRecords)
    .set({ followUpCallId: id })
    .where(and(isSameCustomer, eq(callRecords.state, "missed"), isNull(callRecords.followUpCallId)))
    .returning({ id: callRecords.id })
    .prepare("follow_up_missed_calls")
})

/**
 * Marks the customer's missed calls as dealt with by `answeredRecord`. A call back that the customer
 * does not answer leaves them open, so that somebody tries again.
 */
export async function followUpMissedCalls(
  tx: Transaction,
  tenantId: string,
  answeredRecord: TrackedRecord,
): Promise<void> {
  const customerE164 = getCustomerE164(answeredRecord)
  if (customerE164 === null) return
  const missedCalls = await prepareFollowUpUpdate(tx).execute({ ...answeredRecord, customerE164 })
  for (const { id } of missedCalls) await publishCallActivity(tx, tenantId, id)
}
