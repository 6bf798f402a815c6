import type { PushPayload } from "@jackfield/protocol/push"
import PQueue from "p-queue"

import { acquireAdvisoryLock } from "../../db/advisoryLock"
import { runAsTenant, type Transaction } from "../../db/database"
import type { PushRecipients } from "../../devices/agentNotifier.types"
import type { CallContext } from "../callContext.types"
import { assignOffers } from "./assignOffers"

// More would only wait for the routing lock, each holding a connection that other work needs.
const MAX_TRANSACTIONS_PER_TENANT = 3

/** Proof that the tenant's routing lock is held. Only its holder changes who is busy or invited. */
export interface RoutingTransaction extends Pick<CallContext, "recentOffers"> {
  tx: Transaction
  tenantId: string
  /** Sent once the transaction has committed. */
  pushes: { recipients: PushRecipients; payload: PushPayload }[]
}

/**
 * A tenant transaction in which `work` may call `lockRouting`. If it does, the offers are brought up
 * to date before the commit, so an agent who comes free on any node is rung at once.
 */
export async function runCallTransaction<Result>(
  { database, notifier, settings, transactionQueues, recentOffers }: CallContext,
  tenantId: string,
  work: (tx: Transaction, lockRouting: () => Promise<RoutingTransaction>) => Promise<Result>,
): Promise<Result> {
  const pushes: RoutingTransaction["pushes"] = []

  async function runWork(tx: Transaction): Promise<Result> {
    let routing: RoutingTransaction | undefined
    const workResult = await work(tx, async () => {
      if (!routing) await acquireAdvisoryLock(tx, `routing:${tenantId}`)
      return (routing ??= { tx, tenantId, pushes, recentOffers })
    })
    if (routing) await assignOffers(routing, settings.RING_TIMEOUT_MS)
    return workResult
  }

  const queue =
    transactionQueues.get(tenantId) ?? new PQueue({ concurrency: MAX_TRANSACTIONS_PER_TENANT })
  transactionQueues.set(tenantId, queue)
  const result = await queue.add(() => runAsTenant(database, tenantId, runWork))
  for (const { recipients, payload } of pushes) notifier.sendPush(recipients, payload)
  return result
}

export function runRoutingTransaction<Result>(
  context: CallContext,
  tenantId: string,
  work: (routing: RoutingTransaction) => Promise<Result>,
): Promise<Result> {
  return runCallTransaction(context, tenantId, async (_tx, lockRouting) =>
    work(await lockRouting()),
  )
}
