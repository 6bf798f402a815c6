import { randomUUID } from "node:crypto"

import { advanceTime, createTestApp, startTestApp } from "../../../test/app/testApp"

const declinePayload = { offerId: randomUUID() }
const withholdReply = () => new Promise(() => {})

test("backs off while the server is down, and reconnects when it is back", async () => {
  const app = await startTestApp()
  app.socket.isReachable = false
  app.socket.dropConnections()
  await advanceTime(60_000)
  expect(app.socket.connectionCount).toBeLessThan(16)

  app.socket.isReachable = true
  await advanceTime(15_000)
  expect(app.session.socket.isConnected()).toBe(true)
})

test("skips the backoff when the network returns", async () => {
  const app = await startTestApp()
  app.setOnline(false)
  await advanceTime(60_000)
  app.setOnline(true)
  await advanceTime()

  expect(app.session.socket.isConnected()).toBe(true)
})

test("replaces a connection that stops answering heartbeats", async () => {
  const app = await startTestApp()
  await advanceTime(60_000)
  expect(app.socket.connectionCount).toBe(1)

  app.socket.handle("session.ping", withholdReply)
  await advanceTime(21_000)
  expect(app.socket.connectionCount).toBe(2)
})

test("refreshes an expired token and connects again", async () => {
  const app = await startTestApp()
  app.signIn.expireAccessTokens()
  app.socket.dropConnections()
  await advanceTime(1000)

  expect(app.session.socket.isConnected()).toBe(true)
})

test("connects again after the server fails during authentication", async () => {
  const app = createTestApp()
  app.socket.refuse("session.authenticate", { code: "internal" })
  await app.start()
  app.socket.handle("session.authenticate", () => null)
  await advanceTime(1000)

  expect(app.session.socket.isConnected()).toBe(true)
})

test("holds a command until there is a connection", async () => {
  const app = await startTestApp()
  app.socket.dropConnections()
  const result = app.session.socket.sendCommand("call.decline", declinePayload)
  await advanceTime(1000)

  await expect(result).resolves.toBeNull()
})

test("never sends a command that timed out while waiting", async () => {
  const app = await startTestApp()
  app.setOnline(false)
  const outcome = app.session.socket
    .sendCommand("call.decline", declinePayload)
    .catch((error) => error)
  await advanceTime(10_000)
  app.setOnline(true)
  await advanceTime()

  expect(await outcome).toMatchObject({ failure: { kind: "timeout" } })
  expect(app.socket.listCommands("call.decline")).toEqual([])
})

test.each([
  { isIdempotent: true, sendCount: 2 },
  { isIdempotent: false, sendCount: 1 },
])(
  "sends a command whose reply was lost $sendCount times if isIdempotent is $isIdempotent",
  async ({ isIdempotent, sendCount }) => {
    const app = await startTestApp()
    app.socket.handle("call.decline", withholdReply)
    app.session.socket
      .sendCommand("call.decline", declinePayload, { isIdempotent })
      .catch(() => null)
    await advanceTime()
    app.socket.dropConnections()
    await advanceTime(1000)

    expect(app.socket.listCommands("call.decline")).toHaveLength(sendCount)
  },
)

test("drops malformed and unknown events, and delivers the next", async () => {
  const app = await startTestApp()
  const listener = jest.fn()
  app.session.socket.subscribe("workspace.changed", listener)
  app.socket.emitRaw("{")
  app.socket.emitRaw(JSON.stringify({ type: "unknown", taskId: null, payload: {} }))
  app.socket.emitRaw(JSON.stringify({ type: "workspace.changed", taskId: null, payload: 1 }))
  app.socket.emit("workspace.changed", { resource: "scripts" })

  expect(listener.mock.calls).toEqual([[{ resource: "scripts" }]])
})

test("tells the system how far the phone's clock is from the server's", async () => {
  const app = createTestApp()
  app.socket.clockOffsetMs = 90_000
  await app.start()

  expect(app.adapters.callHost.setClockOffset).toHaveBeenCalledWith(90_000)
})
