import type { Queue } from "@jackfield/protocol/admin/queues"
import { and, eq, isNull, type SQL, sql } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { queueMembers, queues } from "../db/schema/workspace"
import { requireRow } from "../http/requestError"

/** Leaves out removed queues. */
export function listQueues(tx: Transaction, condition?: SQL): Promise<Queue[]> {
  return tx
    .select({
      id: queues.id,
      name: queues.name,
      maxWaitSec: queues.maxWaitSec,
      memberAgentIds: sql<string[]>`array_remove(array_agg(${queueMembers.agentId}), null)`,
    })
    .from(queues)
    .leftJoin(queueMembers, eq(queueMembers.queueId, queues.id))
    .where(and(isNull(queues.removedAt), condition))
    .groupBy(queues.tenantId, queues.id)
    .orderBy(sql`lower(${queues.name})`)
}

export async function requireQueue(tx: Transaction, queueId: string): Promise<Queue> {
  return requireRow(await listQueues(tx, eq(queues.id, queueId)), `Queue ${queueId}`)
}
