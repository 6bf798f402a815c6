import { isFinalState } from "@jackfield/protocol/callStates"
import { and, eq } from "drizzle-orm"

import type { AgentKey } from "../../accounts/agentQueries"
import { type Database, runAsTenant } from "../../db/database"
import { callRecords } from "../../db/schema/callRecords"
import { customers } from "../../db/schema/customers"
import { queues, tenantNumbers } from "../../db/schema/workspace"
import type { LiveCallInput } from "../task/liveCall"

/** The agent's view of a call whose owner has released it, or cannot be reached. */
export async function findStoredCall(
  database: Database,
  { tenantId, agentId }: AgentKey,
  callId: string,
): Promise<LiveCallInput | undefined> {
  const [row] = await runAsTenant(database, tenantId, (tx) =>
    tx
      .select({
        record: callRecords,
        customerName: customers.name,
        numberLabel: tenantNumbers.label,
        queueName: queues.name,
      })
      .from(callRecords)
      .innerJoin(
        tenantNumbers,
        and(eq(tenantNumbers.tenantId, tenantId), eq(tenantNumbers.id, callRecords.numberId)),
      )
      .leftJoin(customers, eq(customers.id, callRecords.customerId))
      .leftJoin(queues, eq(queues.id, callRecords.queueId))
      .where(and(eq(callRecords.id, callId), eq(callRecords.agentId, agentId))),
  )
  if (!row) return undefined

  const { record, ...names } = row
  return {
    ...record,
    ...names,
    // An end supersedes every update that the owner sent. Any other stored state may be stale.
    revision: isFinalState(record.state) ? Number.MAX_SAFE_INTEGER : 0,
    muted: false,
    recording: false,
    script: null,
    transfer: null,
    transferredByName: null,
    parties: [],
  }
}
