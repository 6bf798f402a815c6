import { SOCKET_CLOSE_CODES } from "@jackfield/protocol/socket"
import { expect } from "vitest"

import { runStatement } from "../../../dev/server/databases"
import { test } from "../../../test/support/serverTest"
import { connectSocket } from "../../../test/support/socketClient"
import { signInAgent } from "../../../test/support/testTenant"

async function connectAgentSocket(server, tenant) {
  const { accessToken } = await signInAgent(server.url, await tenant.createAgent())
  return connectSocket(server.url, accessToken)
}

test("a command before authentication closes the socket", async ({ server }) => {
  const socket = await connectSocket(server.url)

  await expect(socket.sendCommand("session.ping", {})).rejects.toMatchObject({
    code: "unauthorized",
  })
  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized)
})

test("an invalid token is refused", async ({ server }) => {
  await expect(connectSocket(server.url, "invalid")).rejects.toMatchObject({ code: "unauthorized" })
})

test.for(["{", "null", '{"id":"1","type":"constructor","payload":{}}'])(
  "the malformed message %s is refused, and the socket stays usable",
  async (message, { server, tenant }) => {
    const socket = await connectAgentSocket(server, tenant)

    socket.webSocket.send(message)

    expect(await socket.waitForEvent("command.failed")).toMatchObject({
      error: { code: "invalid_request" },
    })
    await expect(socket.sendCommand("session.ping", {})).resolves.toBeNull()
  },
)

test("an oversized message closes the socket", async ({ server, tenant }) => {
  const socket = await connectAgentSocket(server, tenant)

  socket.webSocket.send("x".repeat(70_000))

  expect(await socket.closeCode).toBe(1009)
})

test("exceeding the message rate closes the socket", async ({ server, tenant }) => {
  const socket = await connectAgentSocket(server, tenant)

  for (let index = 0; index < 3100; index++)
    socket.webSocket.send('{"id":"1","type":"session.ping","payload":{}}')

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.rateLimited)
})

test("a socket that stops reading is dropped", async ({ server, tenant }) => {
  const socket = await connectAgentSocket(server, tenant)
  socket.webSocket.pause()
  const [serverSocket] = server.context.sockets.listTenantSockets(tenant.id)
  const payload = { commandId: "1", result: "x".repeat(1_000_000) }

  for (let index = 0; index < 64; index++)
    serverSocket.sendEvent({ type: "command.succeeded", payload })

  await expect.poll(() => server.context.sockets.listTenantSockets(tenant.id)).toEqual([])
  socket.close()
})

test("clients are told to resync after the change feed reconnects", async ({ server, tenant }) => {
  const socket = await connectAgentSocket(server, tenant)

  await runStatement(
    server.installation.databaseUrl,
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()",
  )

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.resync)
})
