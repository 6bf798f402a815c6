import { saveCustomers } from "../../../server/src/customers/saveCustomers"
import type { Database } from "../../../server/src/db/database"
import { createTestTenant, type TestTenant } from "../testTenant"
import { runBulkLoad } from "./bulkLoad"
import { generateCustomer } from "./generatedCustomers"
import { listHistoryStatements } from "./historyStatements"

export const DATASET_SIZES = {
  small: { customerCount: 3_000, activityCount: 10_000 },
  large: { customerCount: 300_000, activityCount: 1_000_000 },
}
export type DatasetSize = (typeof DATASET_SIZES)["small"]
export type Dataset = Awaited<ReturnType<typeof generateDataset>>

const QUEUE_COUNT = 20
const AGENTS_PER_QUEUE = 5
const CUSTOMER_BATCH_SIZE = 5_000
const BULK_TABLE_NAMES = [
  "customers",
  "customer_phones",
  "customer_search_terms",
  "notes",
  "call_records",
  "conversations",
  "messages",
]

/**
 * Creates a tenant with 20 queues, about 100 active and 20 disabled agents, and half a year of
 * history. `database` must be migrated and otherwise unused. `seed` is from -1 to 1.
 */
export async function generateDataset(database: Database, size: DatasetSize, seed = 0) {
  const tenant = await createTestTenant(database)
  const workspace = await createWorkspace(tenant)
  const plan = { ...size, ...workspace, outboundAgentId: workspace.outboundAgent.id }
  const statements = [`select setseed(${seed})`, ...listHistoryStatements(plan)]

  await runBulkLoad(database.pool, BULK_TABLE_NAMES, () =>
    Promise.all([
      insertCustomers(tenant, size.customerCount),
      tenant.runTransaction((tx) => tx.execute(statements.join(";"))),
    ]),
  )
  return { tenant, ...size, ...workspace, frequentCustomer: generateCustomer(0) }
}

async function insertCustomers(tenant: TestTenant, customerCount: number) {
  for (let start = 0; start < customerCount; start += CUSTOMER_BATCH_SIZE) {
    const length = Math.min(CUSTOMER_BATCH_SIZE, customerCount - start)
    const drafts = Array.from({ length }, (_, offset) => generateCustomer(start + offset))
    await tenant.runTransaction((tx) => saveCustomers(tx, drafts))
  }
}

async function createWorkspace(tenant: TestTenant) {
  const admin = await tenant.createAgent({ role: "admin" })
  const allQueuesAgent = await tenant.createAgent()
  const outboundAgent = await tenant.createAgent()
  const agentIds = [allQueuesAgent.id]
  const queueIds = []
  const numberIds = []

  for (let index = 1; index <= QUEUE_COUNT; index++) {
    const members = [
      await tenant.createAgent({ displayName: `Leaver ${index}`, status: "disabled" }),
    ]
    while (members.length <= AGENTS_PER_QUEUE)
      members.push(await tenant.createAgent({ displayName: `Agent ${index}.${members.length}` }))
    const queue = await tenant.createQueue([allQueuesAgent, ...members], { name: `Queue ${index}` })
    const number = await tenant.createNumber({ queueId: queue.id, smsCapable: true })
    agentIds.push(...members.map((member) => member.id))
    queueIds.push(queue.id)
    numberIds.push(number.id)
  }
  for (const boundAgentId of [allQueuesAgent.id, null, null])
    numberIds.push((await tenant.createNumber({ boundAgentId, smsCapable: true })).id)

  return { admin, allQueuesAgent, outboundAgent, agentIds, queueIds, numberIds }
}
