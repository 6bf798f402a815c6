import { and, eq, isNull, or } from "drizzle-orm"

import type { Transaction } from "../../db/database"
import { callRecords } from "../../db/schema/callRecords"
import type { TrackedRecord } from "../task/task.types"
import { getCustomerE164, publishCallActivity } from "./recordQueries"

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
  const { customerId } = answeredRecord
  const isSameCustomer = or(
    eq(callRecords.customerE164, customerE164),
    customerId === null ? undefined : eq(callRecords.customerId, customerId),
  )
  const missedCalls = await tx
    .update(callRecords)
    .set({ followUpCallId: answeredRecord.id })
    .where(and(isSameCustomer, eq(callRecords.state, "missed"), isNull(callRecords.followUpCallId)))
    .returning({ id: callRecords.id })
  for (const { id } of missedCalls) await publishCallActivity(tx, tenantId, id)
}
