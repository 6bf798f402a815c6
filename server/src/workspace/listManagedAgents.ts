import type { agentAdminRoutes } from "@jackfield/protocol/admin/agents"
import { desc, eq, getTableColumns, ne, sql } from "drizzle-orm"
import type { z } from "zod"

import { displayedPresence } from "../calls/routing/presence"
import type { Transaction } from "../db/database"
import { deviceRegistrations, ringTests } from "../db/schema/devices"
import { agents } from "../db/schema/workspace"
import { describeRingTest } from "../devices/ringTests"

type ManagedAgentRow = z.input<typeof agentAdminRoutes.listAgents.response>["items"][number]

export async function listManagedAgents(
  tx: Transaction,
  tenantId: string,
): Promise<ManagedAgentRow[]> {
  const agentRows = await tx
    .select({ ...getTableColumns(agents), presence: displayedPresence })
    .from(agents)
    .where(eq(agents.tenantId, tenantId))
    .orderBy(agents.status, sql`lower(${agents.displayName})`)
  // Each phone has one registration that rings it. An iPhone's other one carries only texts.
  const devices = await tx
    .selectDistinctOn([deviceRegistrations.id], {
      device: deviceRegistrations,
      ringTest: ringTests,
    })
    .from(deviceRegistrations)
    .leftJoin(ringTests, eq(ringTests.sessionId, deviceRegistrations.sessionId))
    .where(ne(deviceRegistrations.kind, "apns_alert"))
    .orderBy(deviceRegistrations.id, desc(ringTests.scheduledAt))

  const agentById = new Map<string, ManagedAgentRow>()
  for (const agent of agentRows) {
    const invitationPending = agent.passwordHash === null
    const presence = agent.status === "active" && !invitationPending ? agent.presence : null
    agentById.set(agent.id, { ...agent, invitationPending, presence, devices: [] })
  }
  for (const { device, ringTest } of devices) {
    const lastRingTest = ringTest && describeRingTest(ringTest)
    agentById.get(device.agentId)?.devices.push({ ...device, lastRingTest })
  }
  return [...agentById.values()]
}
