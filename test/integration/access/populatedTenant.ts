import { sql } from "drizzle-orm"

import { sessions } from "../../../server/src/db/schema/accounts"
import { notes } from "../../../server/src/db/schema/customers"
import { ringTests } from "../../../server/src/db/schema/devices"
import { diagnosticBundles } from "../../../server/src/db/schema/diagnostics"
import { customerImports } from "../../../server/src/db/schema/imports"
import { cannedResponses } from "../../../server/src/db/schema/workspace"
import { insertCall, insertConversation, insertCustomer } from "../../support/activityBuilders"
import type { TestTenant } from "../../support/testTenant"

/** In every text field of the populated tenant, so that a leak shows in any response. */
export const PRIVATE_TEXT = "private-to-its-tenant"

/** Adds one of each resource that a route can name, and returns their ids. */
export async function populateTenant(tenant: TestTenant): Promise<string[]> {
  const agent = await tenant.createAgent({ displayName: PRIVATE_TEXT })
  const queue = await tenant.createQueue([agent], { name: PRIVATE_TEXT })
  const number = await tenant.createNumber({ label: PRIVATE_TEXT, smsCapable: true })
  const call = await insertCall(tenant, number, { agentId: agent.id })
  const conversation = await insertConversation(tenant, number, {
    body: PRIVATE_TEXT,
    unreadCount: 1,
  })
  const customer = await insertCustomer(tenant, { name: PRIVATE_TEXT })
  const session = await tenant.insertRow(sessions, { agentId: agent.id, expiresAt: new Date() })
  const otherRows = await Promise.all([
    tenant.insertRow(notes, {
      customerId: customer.id,
      authorAgentId: agent.id,
      body: PRIVATE_TEXT,
    }),
    tenant.insertRow(cannedResponses, {
      title: PRIVATE_TEXT,
      fileKey: "script.wav",
      durationMs: 1,
    }),
    tenant.insertRow(diagnosticBundles, {
      agentId: agent.id,
      note: PRIVATE_TEXT,
      fileKey: "bundle.json",
      sizeBytes: 1,
    }),
    tenant.insertRow(ringTests, { sessionId: session.id, scheduledAt: new Date() }),
    tenant.insertRow(customerImports, { batchCount: 0, rowCount: 0 }),
  ])
  const rows = [
    agent,
    queue,
    number,
    call,
    conversation,
    conversation.message,
    customer,
    ...otherRows,
  ]
  return [call.taskId, ...rows.map((row) => row.id)]
}

/** Every row that the tenant has, by table. */
export function dumpTenant(tenant: TestTenant) {
  return tenant.runTransaction(async (tx) => {
    const tables = await tx.execute<{ name: string }>(
      sql`select relname as name from pg_class where relforcerowsecurity`,
    )
    const rowsByTable: Record<string, unknown> = {}
    for (const { name } of tables.rows) {
      rowsByTable[name] = (
        await tx.execute(sql`select entry::text from ${sql.identifier(name)} entry order by 1`)
      ).rows
    }
    return rowsByTable
  })
}
