import { randomUUID } from "node:crypto"

import { type Queue, queueAdminRoutes, type QueueSettings } from "@jackfield/protocol/admin/queues"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import { and, eq, inArray, ne, sql } from "drizzle-orm"

import type { Transaction } from "../db/database"
import { agents, queueMembers, queues, tenantNumbers } from "../db/schema/workspace"
import { RequestError } from "../http/requestError"
import type { ServerContext } from "../serverContext.types"
import { type AuditSnapshot, recordWorkspaceChange } from "./auditLog"
import { createFieldError } from "./fieldError"
import { listNumbers } from "./numberQueries"
import { listQueues, requireQueue } from "./queueQueries"
import { lockTenant } from "./tenantQueries"

export function registerQueueRoutes({ router }: ServerContext): void {
  router.addRoute(queueAdminRoutes.listQueues, async ({ tx }) => ({ items: await listQueues(tx) }))

  router.addRoute(queueAdminRoutes.addQueue, async ({ tx, principal, body }) => {
    await lockTenant(tx, principal.tenantId)
    const queue = await saveQueue(tx, principal.tenantId, randomUUID(), body)
    await recordWorkspaceChange(tx, principal, "queues", {
      action: "queue.added",
      subject: queue.name,
      after: {
        ...describeQueue(queue),
        Members: await formatMemberNames(tx, principal.tenantId, queue),
      },
    })
    return queue
  })

  router.addRoute(queueAdminRoutes.updateQueue, async ({ tx, principal, params, body }) => {
    await lockTenant(tx, principal.tenantId)
    const queue = await requireQueue(tx, params.id)
    const updatedQueue = await saveQueue(tx, principal.tenantId, queue.id, body)
    await recordWorkspaceChange(tx, principal, "queues", {
      action: "queue.updated",
      subject: updatedQueue.name,
      before: describeQueue(queue),
      after: {
        ...describeQueue(updatedQueue),
        "Members added": await formatMemberNames(tx, principal.tenantId, updatedQueue, queue),
        "Members removed": await formatMemberNames(tx, principal.tenantId, queue, updatedQueue),
      },
    })
    return updatedQueue
  })

  router.addRoute(queueAdminRoutes.removeQueue, async ({ tx, principal, params }) => {
    await lockTenant(tx, principal.tenantId)
    const queue = await requireQueue(tx, params.id)
    await assertQueueUnused(tx, principal.tenantId, queue)
    await tx.update(queues).set({ removedAt: new Date() }).where(eq(queues.id, queue.id))
    await recordWorkspaceChange(tx, principal, "queues", {
      action: "queue.removed",
      subject: queue.name,
    })
  })
}

async function saveQueue(
  tx: Transaction,
  tenantId: string,
  queueId: string,
  { memberAgentIds, ...values }: QueueSettings,
): Promise<Queue> {
  const hasSameName = sql`lower(${queues.name}) = lower(${values.name})`
  const [duplicate] = await listQueues(tx, and(hasSameName, ne(queues.id, queueId)))
  if (duplicate) {
    throw createFieldError("conflict", "name", `A queue named ${duplicate.name} already exists`)
  }
  const members = await listAgentsById(tx, tenantId, memberAgentIds)
  if (members.length < new Set(memberAgentIds).size) {
    throw createFieldError("invalid_request", "memberAgentIds", "One of the agents does not exist")
  }

  await tx
    .insert(queues)
    .values({ id: queueId, ...values })
    .onConflictDoUpdate({ target: [queues.tenantId, queues.id], set: values })
  await tx.delete(queueMembers).where(eq(queueMembers.queueId, queueId))
  if (members.length > 0) {
    await tx.insert(queueMembers).values(members.map(({ id }) => ({ queueId, agentId: id })))
  }
  return requireQueue(tx, queueId)
}

async function assertQueueUnused(tx: Transaction, tenantId: string, queue: Queue): Promise<void> {
  const numbers = await listNumbers(tx, tenantId, eq(tenantNumbers.queueId, queue.id))
  if (numbers.length === 0) return
  const numberNames = numbers.map(({ label, e164 }) => `${label} (${formatPhoneNumber(e164)})`)
  throw new RequestError(
    "conflict",
    `${queue.name} takes the calls of ${numberNames.join(", ")}. Route those calls elsewhere first.`,
    { reason: "queue_in_use" },
  )
}

function listAgentsById(
  tx: Transaction,
  tenantId: string,
  agentIds: string[],
): Promise<{ id: string; displayName: string }[]> {
  return tx
    .select({ id: agents.id, displayName: agents.displayName })
    .from(agents)
    .where(and(eq(agents.tenantId, tenantId), inArray(agents.id, agentIds)))
    .orderBy(agents.displayName)
}

function describeQueue(queue: Queue): AuditSnapshot {
  return { "Name": queue.name, "Longest wait": `${queue.maxWaitSec} s` }
}

/** Leaves out those who are also members of `excludedQueue`. */
async function formatMemberNames(
  tx: Transaction,
  tenantId: string,
  queue: Queue,
  excludedQueue?: Queue,
): Promise<string> {
  const excludedIds = new Set(excludedQueue?.memberAgentIds)
  const memberIds = queue.memberAgentIds.filter((id) => !excludedIds.has(id))
  const members = await listAgentsById(tx, tenantId, memberIds)
  return members.map((member) => member.displayName).join(", ")
}
