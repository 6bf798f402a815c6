import { expect, test } from "vitest"

import { openDatabase } from "../../server/src/db/database"
import { carrierLinkStatuses } from "../../server/src/db/schema/carriers"
import { leases } from "../../server/src/db/schema/nodes"
import { createLogger } from "../../server/src/observability/logger"
import { startTestCarrier } from "../support/calls/testCarrier"
import { startServerProcess } from "../support/serverProcess"
import { createTestInstallation } from "../support/testInstallation"
import { startTestServer } from "../support/testServer"
import { createTestTenant } from "../support/testTenant"

test("another node takes over the trunk of a killed node", async ({ onTestFinished }) => {
  const installation = await createTestInstallation()
  onTestFinished(installation.destroy)
  const carrier = await startTestCarrier()
  onTestFinished(carrier.close)
  const firstNode = await startServerProcess(installation.environment)
  onTestFinished(() => firstNode.stop())
  const database = openDatabase(installation.databaseUrl, 2, createLogger("silent"))
  onTestFinished(() => database.pool.end())
  const tenant = await createTestTenant(database)
  const listStatuses = () => tenant.runTransaction((tx) => tx.select().from(carrierLinkStatuses))
  await carrier.createTrunk(tenant)
  await expect.poll(listStatuses).toMatchObject([{ status: "up" }])
  const secondNode = await startTestServer({ installation })
  onTestFinished(secondNode.stop)

  await firstNode.stop("SIGKILL")
  await tenant.runTransaction((tx) => tx.delete(carrierLinkStatuses))

  await expect.poll(listStatuses).toMatchObject([{ status: "up" }])
  expect(await tenant.runTransaction((tx) => tx.select().from(leases))).toEqual([
    { name: `trunk:${tenant.id}`, nodeId: secondNode.context.nodes.nodeId },
  ])
})
