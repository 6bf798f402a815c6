import { isDeepStrictEqual } from "node:util"

import { runAsTenant } from "../../db/database"
import { type PeriodicTask, startPeriodicTask } from "../../nodes/periodicTask"
import { UNREADABLE_PASSWORD_REASON } from "../../security/secrets"
import type { TrunkMonitor, TrunkStatus } from "../../sip/sip.types"
import { storeLinkStatus } from "../../workspace/linkStatus"
import type { CallContext } from "../callContext.types"
import { decryptTrunk, type TrunkDirectory, type TrunkRow } from "./trunkDirectory"

const LEASE_INTERVAL_MS = 1000
const UNREADABLE_PASSWORD_STATUS: TrunkStatus = {
  status: "down",
  reason: UNREADABLE_PASSWORD_REASON,
}

interface MonitoredTrunk {
  row: TrunkRow
  monitor: TrunkMonitor | null
  status: TrunkStatus | null
  storedStatus: TrunkStatus | null
}

const getLeaseName = (tenantId: string): string => `trunk:${tenantId}`

/** Registers and probes the trunks whose lease this node holds. Stopping hands them to another node. */
export function startTrunkMonitors(context: CallContext, directory: TrunkDirectory): PeriodicTask {
  const { nodes, logger } = context
  const monitoredTrunks = new Map<string, MonitoredTrunk>()

  async function followLeases(): Promise<void> {
    const rows = (await directory.reloadTrunks()).map(({ trunk }) => trunk)
    const leaseNames = await nodes.acquireLeases(rows.map((row) => getLeaseName(row.tenantId)))
    const leasedRows = rows.filter((row) => leaseNames.has(getLeaseName(row.tenantId)))
    await stopMonitorsExcept(leasedRows)
    for (const row of leasedRows) {
      const trunk = monitoredTrunks.get(row.tenantId) ?? (await monitorTrunk(context, row))
      monitoredTrunks.set(row.tenantId, trunk)
      await storeStatus(context, trunk)
    }
  }

  /** An edited trunk's monitor is stopped too, so that it starts again with the new values. */
  async function stopMonitorsExcept(currentRows: TrunkRow[]): Promise<void> {
    const rowByTenantId = new Map(currentRows.map((row) => [row.tenantId, row]))
    const outdatedTrunks = [...monitoredTrunks.values()].filter(
      ({ row }) => !isDeepStrictEqual(row, rowByTenantId.get(row.tenantId)),
    )
    for (const { row } of outdatedTrunks) monitoredTrunks.delete(row.tenantId)
    await Promise.all(outdatedTrunks.map(async ({ monitor }) => monitor?.stop()))
  }

  const leaseTask = startPeriodicTask(logger, "Trunk monitoring", LEASE_INTERVAL_MS, followLeases)
  return {
    async stop() {
      await leaseTask.stop()
      const leaseNames = [...monitoredTrunks.keys()].map(getLeaseName)
      await stopMonitorsExcept([])
      // If this fails, the leases are released when the node is unregistered or evicted.
      await nodes
        .releaseLeases(leaseNames)
        .catch((error: unknown) => logger.warn({ err: error }, "Releasing trunk leases failed"))
    },
  }
}

async function monitorTrunk(
  { sip, settings }: CallContext,
  row: TrunkRow,
): Promise<MonitoredTrunk> {
  const monitored: MonitoredTrunk = { row, monitor: null, status: null, storedStatus: null }
  const trunk = await decryptTrunk(settings.SECRET_KEY, row).catch(() => null)
  if (trunk) monitored.monitor = sip.monitorTrunk(trunk, (status) => (monitored.status = status))
  else monitored.status = UNREADABLE_PASSWORD_STATUS
  return monitored
}

async function storeStatus({ database }: CallContext, trunk: MonitoredTrunk): Promise<void> {
  const { status } = trunk
  if (status === null || status === trunk.storedStatus) return
  await runAsTenant(database, trunk.row.tenantId, (tx) => storeLinkStatus(tx, "trunk", status))
  trunk.storedStatus = status
}
