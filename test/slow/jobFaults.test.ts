import { setTimeout as sleep } from "node:timers/promises"

import { importRoutes } from "@jackfield/protocol/imports"
import { sql } from "drizzle-orm"
import { afterEach, beforeEach, expect, test } from "vitest"

import { accountMailJob } from "../../server/src/accounts/accountMail"
import { type Database, openDatabase } from "../../server/src/db/database"
import { enqueueJob } from "../../server/src/jobs/jobQueue"
import { createLogger } from "../../server/src/observability/logger"
import { waitForAccountCode } from "../support/accountCode"
import { readResponse } from "../support/apiClient"
import { startDatabaseProxy } from "../support/calls/databaseProxy"
import { type ServerProcess, startServerProcess } from "../support/serverProcess"
import { createTestInstallation, type TestInstallation } from "../support/testInstallation"
import { createTestTenant, signInAgent, type TestTenant } from "../support/testTenant"

/** Longer than the workers' polling interval. */
const OUTAGE_MS = 3000
const POLL_OPTIONS = { interval: 500, timeout: 180_000 }

let installation: TestInstallation
let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>
let server: ServerProcess
let database: Database
let tenant: TestTenant

beforeEach(async () => {
  installation = await createTestInstallation("ordinary")
  proxy = await startDatabaseProxy(installation.databaseUrl)
  server = await startServerProcess({ ...installation.environment, ...proxy.environment })
  database = openDatabase(installation.databaseUrl, 2, createLogger("silent"))
  tenant = await createTestTenant(database)
})
afterEach(async () => {
  await server.stop("SIGKILL")
  proxy.close()
  await database.pool.end()
  await installation.destroy()
})

async function countBlockedStatements() {
  const { rowCount } = await database.pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  )
  return rowCount
}

/** Calls `startFault` while an import is inside a transaction, and returns a reader of its progress. */
async function interruptImport(startFault: () => void) {
  const { api } = await signInAgent(server.url, await tenant.createAgent({ role: "admin" }))
  const upload = { method: "POST", body: "Name,Phone\nZoë Marsh,07700900201" }

  const { id } = await tenant.runTransaction(async (tx) => {
    await tx.execute(sql`set local idle_in_transaction_session_timeout = 0; lock table customers`)
    const response = await api.fetch(importRoutes.startImport.path, upload)
    await expect.poll(countBlockedStatements).toBe(1)
    startFault()
    return readResponse(importRoutes.startImport, response)
  })
  return () => api.request(importRoutes.getProgress, { params: { id } })
}

test("an import that a database outage interrupts is resumed", async () => {
  const getProgress = await interruptImport(proxy.startOutage)
  await sleep(OUTAGE_MS)
  proxy.endOutage()

  await expect.poll(getProgress, POLL_OPTIONS).toMatchObject({ status: "finished" })
})

test("an import whose connection goes silent is resumed", async () => {
  const getProgress = await interruptImport(proxy.silenceConnections)

  await expect.poll(getProgress, POLL_OPTIONS).toMatchObject({ status: "finished" })
})

test("mail is sent after the workers' connections go silent", async () => {
  const agent = await tenant.createAgent()
  proxy.silenceConnections()
  await sleep(OUTAGE_MS)

  await tenant.runTransaction((tx) =>
    enqueueJob(tx, accountMailJob, {
      tenantId: tenant.id,
      agentId: agent.id,
      purpose: "password_reset",
    }),
  )

  expect(await waitForAccountCode(installation.mailCatcher, agent.email)).toHaveLength(9)
})
