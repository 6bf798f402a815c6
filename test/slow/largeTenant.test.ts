import { INBOX_FILTERS } from "@jackfield/protocol/inbox"
import { afterAll, beforeAll, describe, expect, test } from "vitest"

import { findCustomerByPhone } from "../../server/src/customers/findCustomerByPhone"
import { listNotes } from "../../server/src/customers/noteQueries"
import { searchCustomers } from "../../server/src/customers/searchCustomers"
import { type Database, openPool, type Transaction } from "../../server/src/db/database"
import { migrateDatabase } from "../../server/src/db/migrateDatabase"
import { listViewerIds } from "../../server/src/inbox/activityViewers"
import { countUnread, listInbox } from "../../server/src/inbox/inboxQueries"
import { listTimeline } from "../../server/src/inbox/timelineQueries"
import { createLogger } from "../../server/src/observability/logger"
import { countBuffers } from "../support/dataset/countBuffers"
import { type Dataset, DATASET_SIZES, generateDataset } from "../support/dataset/generateDataset"
import { MID_HISTORY_CURSOR } from "../support/dataset/deepCursors"
import { generateId } from "../support/dataset/generatedCustomers"
import { createTestDatabase, type TestDatabase } from "../support/testDatabase"

const MAX_BUFFERS = 1000
const PAGES = [
  { pageName: "first page", limit: 30 },
  { pageName: "deep page", limit: 30, cursor: MID_HISTORY_CURSOR },
]

let testDatabase: TestDatabase
let database: Database
let dataset: Dataset

beforeAll(async () => {
  const logger = createLogger("error")
  testDatabase = await createTestDatabase()
  await migrateDatabase(testDatabase.url, logger)
  // Generating the data takes longer than the server's query timeout.
  database = { pool: openPool(testDatabase.url, {}, logger) }
  dataset = await generateDataset(database, DATASET_SIZES.large)
})
afterAll(async () => {
  await database.pool.end()
  await testDatabase.drop()
})

async function expectFewBuffers(runQueries: (tx: Transaction) => Promise<unknown>) {
  const bufferCount = await countBuffers(database, dataset.tenant.id, runQueries)
  expect(bufferCount).toBeGreaterThan(0)
  expect(bufferCount).toBeLessThan(MAX_BUFFERS)
}

test("the tenant has 300,000 customers and a million calls and messages under row-level security", async () => {
  const { rows } = await dataset.tenant.runTransaction((tx) =>
    tx.execute(`
      select row_security_active('call_records') as is_secured,
        (select count(*)::int from customers) as customer_count,
        (select count(*) from call_records) + (select count(*) from messages) >= 1e6 as has_million`),
  )

  expect(rows).toEqual([{ is_secured: true, customer_count: 300_000, has_million: true }])
})

describe.each(["allQueuesAgent", "outboundAgent"] as const)("%s", (agentName) => {
  const getAgentKey = () => ({ tenantId: dataset.tenant.id, agentId: dataset[agentName].id })

  describe.each(PAGES)("$pageName", (page) => {
    test.each(INBOX_FILTERS)("the %s inbox reads under 1,000 buffers", (filter) =>
      expectFewBuffers((tx) => listInbox(tx, getAgentKey(), { ...page, filter })),
    )
  })

  test("the unread count reads under 1,000 buffers", () =>
    expectFewBuffers((tx) => countUnread(tx, getAgentKey())))
})

describe.each(PAGES)("$pageName", (page) => {
  test("a customer's timeline reads under 1,000 buffers", () =>
    expectFewBuffers((tx) => listTimeline(tx, { customerId: dataset.frequentCustomer.id }, page)))

  test("a number's timeline reads under 1,000 buffers", () =>
    expectFewBuffers((tx) => listTimeline(tx, { e164: dataset.frequentCustomer.phones[0] }, page)))

  test("notes read under 1,000 buffers", () =>
    expectFewBuffers((tx) => listNotes(tx, dataset.frequentCustomer.id, page)))
})

test.each(["", "j", "smith", "john smi", "j zz", "j z", "nobody", "+447", "07123", "4321", "7"])(
  "a search for '%s' reads under 1,000 buffers",
  (q) => expectFewBuffers((tx) => searchCustomers(tx, { q, limit: 30 })),
)

test("caller look-up reads under 1,000 buffers", () =>
  expectFewBuffers((tx) => findCustomerByPhone(tx, dataset.frequentCustomer.phones[0])))

test("one call's timeline reads under 1,000 buffers", () =>
  expectFewBuffers((tx) => listTimeline(tx, { callId: generateId("call", 1) }, { limit: 30 })))

test("finding a call's viewers reads under 1,000 buffers", () =>
  expectFewBuffers((tx) => listViewerIds(tx, { kind: "call", id: generateId("call", 2) })))
