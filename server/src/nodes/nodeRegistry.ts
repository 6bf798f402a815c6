import { randomUUID } from "node:crypto"

import { and, eq, inArray, lt, sql } from "drizzle-orm"
import { drizzle } from "drizzle-orm/node-postgres"
import type { Logger } from "pino"

import { LIVENESS_TIMEOUT_MS } from "../db/connectionConfig"
import { openPool } from "../db/database"
import { leases, nodes } from "../db/schema/nodes"
import { releaseJobLocks } from "../jobs/jobWorkers"
import { type PeriodicTask, startPeriodicTask } from "./periodicTask"

export const HEARTBEAT_INTERVAL_MS = 1000
const HEARTBEAT_TIMEOUT_SEC = 9
// After a database outage every heartbeat is stale, so live nodes get time to send theirs.
const MIN_HEARTBEATS_BEFORE_EVICTION = 4

/** This node's membership of the installation, kept in PostgreSQL. */
export interface NodeRegistry {
  nodeId: string
  registerNode: (url: string, jobPoolId: string) => Promise<void>
  /** Resolves to undefined once the node has stopped or been evicted. */
  findNodeUrl: (nodeId: string) => Promise<string | undefined>
  /**
   * Takes the leases that are free, and returns those of `names` that this node now holds. Call it
   * periodically: an evicted node loses its leases, and an unregistered one gets none.
   */
  acquireLeases: (names: string[]) => Promise<Set<string>>
  releaseLeases: (names: string[]) => Promise<void>
  unregisterNode: () => Promise<void>
}

export function createNodeRegistry(databaseUrl: string, logger: Logger): NodeRegistry {
  // A heartbeat that waited behind slow requests would get this node evicted, and its calls ended.
  const pool = openPool(databaseUrl, { max: 1, query_timeout: LIVENESS_TIMEOUT_MS }, logger)
  const db = drizzle({ client: pool, casing: "snake_case" })
  const nodeId = randomUUID()
  let heartbeatTask: PeriodicTask | undefined
  let consecutiveHeartbeatCount = 0

  async function sendHeartbeat(url: string, jobPoolId: string): Promise<void> {
    try {
      await db
        .insert(nodes)
        .values({ id: nodeId, url, jobPoolId })
        .onConflictDoUpdate({ target: nodes.id, set: { heartbeatAt: sql`now()` } })
      consecutiveHeartbeatCount += 1
    } catch (error) {
      consecutiveHeartbeatCount = 0
      throw error
    }
    if (consecutiveHeartbeatCount >= MIN_HEARTBEATS_BEFORE_EVICTION) await evictDeadNodes()
  }

  async function evictDeadNodes(): Promise<void> {
    await db.transaction(async (tx) => {
      const isExpired = lt(
        nodes.heartbeatAt,
        sql`now() - make_interval(secs => ${HEARTBEAT_TIMEOUT_SEC})`,
      )
      const deadNodes = await tx.delete(nodes).where(isExpired).returning()
      if (deadNodes.length === 0) return
      await releaseJobLocks(
        tx,
        deadNodes.map((node) => node.jobPoolId),
      )
      logger.warn({ nodeIds: deadNodes.map((node) => node.id) }, "Evicted nodes with no heartbeat")
    })
  }

  return {
    nodeId,
    async registerNode(url, jobPoolId) {
      await sendHeartbeat(url, jobPoolId)
      heartbeatTask = startPeriodicTask(logger, "Node heartbeat", HEARTBEAT_INTERVAL_MS, () =>
        sendHeartbeat(url, jobPoolId),
      )
    },
    async findNodeUrl(targetNodeId) {
      const [node] = await db.select().from(nodes).where(eq(nodes.id, targetNodeId))
      return node?.url
    },
    async acquireLeases(names) {
      if (names.length === 0) return new Set()
      await db
        .insert(leases)
        .select(
          sql`select unnest(${sql.param(names.toSorted())}::text[]), id from ${nodes} where id = ${nodeId}`,
        )
        .onConflictDoNothing()
      const heldLeases = await db
        .select()
        .from(leases)
        .where(and(eq(leases.nodeId, nodeId), inArray(leases.name, names)))
      return new Set(heldLeases.map((lease) => lease.name))
    },
    async releaseLeases(names) {
      await db.delete(leases).where(and(eq(leases.nodeId, nodeId), inArray(leases.name, names)))
    },
    async unregisterNode() {
      await heartbeatTask?.stop()
      try {
        await db.delete(nodes).where(eq(nodes.id, nodeId))
      } finally {
        await pool.end()
      }
    },
  }
}
