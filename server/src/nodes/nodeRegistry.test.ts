import { randomUUID } from "node:crypto"

import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest"

import { runStatement } from "../../../dev/server/databases"
import {
  createTestInstallation,
  type TestInstallation,
} from "../../../test/support/testInstallation"
import { startTestServer, type TestServer } from "../../../test/support/testServer"

let installation: TestInstallation
let servers: TestServer[]

beforeAll(async () => {
  installation = await createTestInstallation("ordinary")
  servers = await Promise.all([
    startTestServer({ installation }),
    startTestServer({ installation }),
  ])
})
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()))
  await installation.destroy()
})

test("two nodes that start together on an empty database both become ready", async () => {
  const responses = await Promise.all(servers.map((server) => fetch(`${server.url}/readyz`)))

  expect(responses.map((response) => response.status)).toEqual([200, 200])
})

test("one node at a time holds a lease", async () => {
  const heldLeases = await Promise.all(
    servers.map((server) => server.context.nodes.acquireLeases(["contested"])),
  )

  expect(heldLeases.map((names) => names.size).sort()).toEqual([0, 1])
})

test("a dead node's lease passes to a live node", async () => {
  const deadNodeId = randomUUID()
  await runStatement(
    installation.databaseUrl,
    `insert into nodes values ('${deadNodeId}', 'http://127.0.0.1', 'pool', now() - interval '1 minute');
     insert into leases values ('inherited', '${deadNodeId}')`,
  )

  await expect
    .poll(() => servers[0].context.nodes.acquireLeases(["inherited"]))
    .toEqual(new Set(["inherited"]))
})

test("a node sends heartbeats while requests hold all of its connections", async () => {
  const { database, nodes, settings } = servers[0].context
  const clients = await Promise.all(
    Array.from({ length: settings.DATABASE_POOL_SIZE }, () => database.pool.connect()),
  )
  onTestFinished(() => clients.forEach((client) => client.release()))
  const heartbeatTimes = new Set<number>()

  await expect
    .poll(async () => {
      const { rows } = await clients[0].query("select * from nodes where id = $1", [nodes.nodeId])
      return heartbeatTimes.add(rows[0].heartbeat_at.getTime()).size
    })
    .toBeGreaterThan(2)
})
