import { randomUUID } from "node:crypto"

import { accountRoutes, type SessionGrant } from "@jackfield/protocol/accounts"
import type { PgTable } from "drizzle-orm/pg-core"

import { hashPassword } from "../../server/src/accounts/passwords"
import {
  type Database,
  getOnlyRow,
  runAsTenant,
  type Transaction,
} from "../../server/src/db/database"
import {
  agents,
  queueMembers,
  queues,
  tenantNumbers,
  tenants,
} from "../../server/src/db/schema/workspace"
import { type ApiClient, createApiClient } from "./apiClient"

export type TestTenant = Awaited<ReturnType<typeof createTestTenant>>
export type TestAgent = Awaited<ReturnType<TestTenant["createAgent"]>>

type Overrides<Table extends PgTable> = Partial<Table["$inferInsert"]>

const password = randomUUID()
const passwordHash = hashPassword(password)
let numberCount = 0

/** Creates a GB tenant, with builders for its rows. Tests share a server by each taking a tenant. */
export async function createTestTenant(
  database: Database,
  overrides: Overrides<typeof tenants> = {},
) {
  const tenantId = randomUUID()

  function runTransaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return runAsTenant(database, tenantId, work)
  }

  async function insertRow<Table extends PgTable>(table: Table, values: Table["$inferInsert"]) {
    const rows = await runTransaction((tx) =>
      tx
        .insert(table as PgTable)
        .values(values)
        .returning(),
    )
    return getOnlyRow(rows) as Table["$inferSelect"]
  }

  return {
    ...(await insertRow(tenants, { name: "Example Support", defaultRegion: "GB", ...overrides })),
    runTransaction,
    insertRow,

    async createAgent(values: Overrides<typeof agents> = {}) {
      const defaults = {
        email: `agent-${randomUUID().slice(0, 8)}@example.com`,
        displayName: "Alex Morgan",
        passwordHash: await passwordHash,
      }
      return { ...(await insertRow(agents, { ...defaults, ...values })), password }
    },

    async createQueue(members: { id: string }[], values: Overrides<typeof queues> = {}) {
      const queue = await insertRow(queues, { name: "Support", ...values })
      for (const member of members)
        await insertRow(queueMembers, { queueId: queue.id, agentId: member.id })
      return queue
    },

    /** The binding follows from `boundAgentId` or `queueId`; with neither it is outbound-only. */
    createNumber(values: Overrides<typeof tenantNumbers> = {}) {
      const inboundBinding = values.boundAgentId ? "agent" : "queue"
      return insertRow(tenantNumbers, {
        // 01632 is an area code that Ofcom does not allocate.
        e164: `+441632${900_000 + numberCount++}`,
        label: "Main line",
        binding: values.boundAgentId || values.queueId ? inboundBinding : "outbound_only",
        ...values,
      })
    },
  }
}

export async function signInAgent(
  serverUrl: string,
  agent: { email: string; password: string },
): Promise<SessionGrant & { api: ApiClient }> {
  const body = { email: agent.email, password: agent.password }
  const grant = await createApiClient(serverUrl).request(accountRoutes.signIn, { body })
  return { ...grant, api: createApiClient(serverUrl, grant.accessToken) }
}
