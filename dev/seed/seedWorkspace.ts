import type { Agent } from "@jackfield/protocol/accounts"

import { hashPassword } from "../../server/src/accounts/passwords"
import { getOnlyRow, type Transaction } from "../../server/src/db/database"
import { agents, queueMembers, queues, tenantNumbers } from "../../server/src/db/schema/workspace"
import type { NumberRow } from "../../server/src/workspace/usableNumbers"
import logins from "../logins.json" with { type: "json" }
import { listSampleNumbers, type SampleTenant } from "./sampleTenants"

/** Creates the tenant's agents, queue and numbers, and returns the numbers. */
export async function seedWorkspace(tx: Transaction, tenant: SampleTenant): Promise<NumberRow[]> {
  const agentIdByEmail = await seedAgents(tx, tenant)
  const queue = getOnlyRow(await tx.insert(queues).values({ name: tenant.queueName }).returning())

  const numberValues = listSampleNumbers(tenant).map(({ agentEmail, ...number }) => ({
    ...number,
    boundAgentId: agentEmail && agentIdByEmail.get(agentEmail),
    queueId: number.binding === "queue" ? queue.id : null,
    smsCapable: true,
  }))
  const numbers = await tx.insert(tenantNumbers).values(numberValues).returning()

  for (const { boundAgentId } of numbers) {
    if (boundAgentId)
      await tx.insert(queueMembers).values({ queueId: queue.id, agentId: boundAgentId })
  }
  return numbers
}

async function seedAgents(tx: Transaction, tenant: SampleTenant): Promise<Map<string, string>> {
  const agentIdByEmail = new Map<string, string>()
  for (const { email, password, role, status } of logins.filter(
    (login) => login.tenant === tenant.name,
  )) {
    const values = {
      email,
      displayName: tenant.agentsByEmail[email]?.displayName ?? email,
      role: role as Agent["role"],
      status: status as Agent["status"],
      passwordHash: await hashPassword(password),
    }
    agentIdByEmail.set(email, getOnlyRow(await tx.insert(agents).values(values).returning()).id)
  }
  return agentIdByEmail
}
