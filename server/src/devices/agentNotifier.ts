import { inArray } from "drizzle-orm"

import { runAsTenant } from "../db/database"
import { deviceRegistrations } from "../db/schema/devices"
import { createPushMessage } from "../push/pushMessage"
import type { ServerContext } from "../serverContext.types"
import type { AgentNotifier } from "./agentNotifier.types"
import { type DeliverPush, listRegistrations } from "./pushDelivery"

export function createAgentNotifier(
  { database, logger }: ServerContext,
  deliverPush: DeliverPush,
): AgentNotifier & { waitUntilIdle: () => Promise<void> } {
  const lastTaskByKey = new Map<string, Promise<unknown>>()

  /** Tasks with the same `key` run in order. A slow push service delays no other task. */
  function enqueueTask(key: string, runTask: () => Promise<unknown>): void {
    const task = (lastTaskByKey.get(key) ?? Promise.resolve())
      .then(runTask)
      .catch((error: unknown) => logger.error({ err: error }, "Sending a push failed"))
      .finally(() => {
        if (lastTaskByKey.get(key) === task) lastTaskByKey.delete(key)
      })
    lastTaskByKey.set(key, task)
  }

  return {
    sendPush({ tenantId, agentIds, excludedSessionId }, payload) {
      if (agentIds.length === 0) return
      const message = createPushMessage(payload)
      const lookup = runAsTenant(database, tenantId, (tx) =>
        listRegistrations(tx, payload.type, inArray(deviceRegistrations.agentId, agentIds)),
      ).catch((error: unknown) => {
        logger.error({ err: error }, "Listing push registrations failed")
        return []
      })

      for (const agentId of agentIds) {
        enqueueTask(`${agentId}:${message.collapseId}`, async () => {
          const registrations = (await lookup).filter(
            (row) => row.agentId === agentId && row.sessionId !== excludedSessionId,
          )
          await Promise.all(registrations.map((registration) => deliverPush(registration, message)))
        })
      }
    },
    async waitUntilIdle() {
      await Promise.all(lastTaskByKey.values())
    },
  }
}
