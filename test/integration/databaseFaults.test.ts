import { accountRoutes } from "@jackfield/protocol/accounts"
import { SOCKET_CLOSE_CODES } from "@jackfield/protocol/socket"
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from "vitest"

import { startDatabaseProxy } from "../support/calls/databaseProxy"
import { connectSocket } from "../support/socketClient"
import { createTestInstallation, type TestInstallation } from "../support/testInstallation"
import { startTestServer, type TestServer } from "../support/testServer"
import { createTestTenant, signInAgent, type TestAgent } from "../support/testTenant"

let installation: TestInstallation
let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>
let server: TestServer
let agent: TestAgent

beforeAll(async () => {
  installation = await createTestInstallation()
})
beforeEach(async () => {
  proxy = await startDatabaseProxy(installation.databaseUrl)
  server = await startTestServer({ installation, environment: proxy.environment })
  agent = await (await createTestTenant(server.context.database)).createAgent()
})
afterEach(async () => {
  // Resets the silent connections, which `stop` would wait for.
  proxy.startOutage()
  proxy.endOutage()
  await server.stop()
  proxy.close()
})
afterAll(() => installation.destroy())

test("a request during an outage gets 503", async () => {
  const { api } = await signInAgent(server.url, agent)

  proxy.startOutage()

  expect((await api.fetch(accountRoutes.getProfile.path)).status).toBe(503)
})

test("sign-ins during an outage do not count as failures", async () => {
  proxy.startOutage()
  await Promise.allSettled(Array.from({ length: 10 }, () => signInAgent(server.url, agent)))

  proxy.endOutage()

  await expect(signInAgent(server.url, agent)).resolves.toHaveProperty("accessToken")
})

test("a socket whose token cannot be checked is told to try again", async () => {
  const { accessToken } = await signInAgent(server.url, agent)
  const socket = await connectSocket(server.url)
  proxy.startOutage()

  await expect(socket.sendCommand("session.authenticate", { accessToken })).rejects.toThrow()

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.tryAgainLater)
})

test("a node whose connections go silent resyncs its sockets and serves again", async () => {
  const { accessToken, api } = await signInAgent(server.url, agent)
  const socket = await connectSocket(server.url, accessToken)
  const listStatuses = () =>
    Promise.all(
      Array.from(
        { length: 8 },
        async () => (await api.fetch(accountRoutes.getProfile.path)).status,
      ),
    )

  proxy.silenceConnections()

  await expect.poll(async () => new Set(await listStatuses())).toEqual(new Set([200]))
  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.resync)
})
