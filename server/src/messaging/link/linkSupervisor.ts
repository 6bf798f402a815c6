import { isDeepStrictEqual } from "node:util"

import PQueue from "p-queue"

import { listSmsAccounts, type SmsAccountWithRegion } from "../../db/crossTenantLookups"
import type { AgentNotifier } from "../../devices/agentNotifier.types"
import { HEARTBEAT_INTERVAL_MS } from "../../nodes/nodeRegistry"
import { startPeriodicTask } from "../../nodes/periodicTask"
import type { ServerContext } from "../../serverContext.types"
import { workspaceTopic } from "../../workspace/workspaceTopic"
import { messageTopic } from "../messageTopics"
import { startTenantLink, type TenantLink } from "./tenantLink"

const getLeaseName = (tenantId: string): string => `smpp:${tenantId}`

/** Runs a link for each SMS account whose lease this node holds, and restarts it after a change. */
export function startLinkSupervisor(
  context: ServerContext,
  notifier: AgentNotifier,
): { stop: () => Promise<void> } {
  const { database, nodes, changes, logger } = context
  const linksByLease = new Map<string, TenantLink & { account: SmsAccountWithRegion }>()
  const reconcileQueue = new PQueue({ concurrency: 1 })
  let isStopped = false

  async function listLeasedAccounts(): Promise<Map<string, SmsAccountWithRegion>> {
    const accounts = await listSmsAccounts(database)
    const entries = accounts.map(
      (account) => [getLeaseName(account.smsAccount.tenantId), account] as const,
    )
    const heldLeases = await nodes.acquireLeases(entries.map(([lease]) => lease))
    return new Map(entries.filter(([lease]) => heldLeases.has(lease)))
  }

  async function reconcileLinks(): Promise<void> {
    const accountsByLease = isStopped
      ? new Map<string, SmsAccountWithRegion>()
      : await listLeasedAccounts()
    const staleLinks = [...linksByLease].filter(
      ([lease, link]) => !isDeepStrictEqual(link.account, accountsByLease.get(lease)),
    )
    await Promise.all(
      staleLinks.map(([lease, link]) => link.stop().then(() => linksByLease.delete(lease))),
    )

    for (const [lease, account] of accountsByLease) {
      if (linksByLease.has(lease)) continue
      linksByLease.set(lease, { ...startTenantLink(context, notifier, account), account })
    }
  }

  const requestReconcile = (): Promise<void> => reconcileQueue.add(reconcileLinks)
  const reconcileTask = startPeriodicTask(
    logger,
    "Reconciling SMS links",
    HEARTBEAT_INTERVAL_MS,
    requestReconcile,
  )
  changes.subscribe(workspaceTopic, async ({ resource }) => {
    if (resource === "sms_account") await requestReconcile()
  })
  changes.subscribe(messageTopic, ({ tenantId, status }) => {
    if (status === "queued") linksByLease.get(getLeaseName(tenantId))?.checkOutbox()
  })
  changes.onResync(() => {
    for (const link of linksByLease.values()) link.checkOutbox()
  })

  return {
    async stop() {
      isStopped = true
      await reconcileTask.stop()
      await requestReconcile()
    },
  }
}
