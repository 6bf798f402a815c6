import { messagingRoutes } from "@jackfield/protocol/messaging"
import { expect, onTestFinished } from "vitest"

import { insertCustomer } from "../../../test/support/activityBuilders"
import { test } from "../../../test/support/sms/smsTest"
import { connectSocket } from "../../../test/support/socketClient"
import { signInAgent } from "../../../test/support/testTenant"

async function connectAgent(server, agent) {
  const socket = await connectSocket(server.url, (await signInAgent(server.url, agent)).accessToken)
  onTestFinished(socket.close)
  return socket
}

function markRead(api, { conversationId, id }) {
  return api.request(messagingRoutes.markConversationRead, {
    params: { id: conversationId },
    body: { lastReadMessageId: id },
  })
}

test("pages through a burst of texts in arrival order", async ({ thread, customer }) => {
  const bodies = Array.from({ length: 35 }, (_, index) => `Text ${index}`)
  await Promise.all(bodies.map(customer.sendText))

  expect((await thread.listMessages()).map(({ body }) => body)).toEqual(bodies)
})

test("names the customer who has the number", async ({ tenant, thread, customer }) => {
  const { id, name } = await insertCustomer(tenant, { phones: [customer.e164] })
  await customer.sendText("Hello")

  expect(await thread.getConversation()).toMatchObject({ customerId: id, customerName: name })
})

test("offers the agent's SMS-capable numbers, the one in use first", async ({
  api,
  tenant,
  line,
  customer,
}) => {
  const alerts = await tenant.createNumber({ label: "Alerts", smsCapable: true })
  await tenant.createNumber({ label: "Voice only" })
  await tenant.createNumber({ smsCapable: true, boundAgentId: (await tenant.createAgent()).id })
  await customer.sendText("Hello")

  const { items } = await api.request(messagingRoutes.listThreads, { query: { to: customer.e164 } })

  expect(items).toMatchObject([
    { numberId: line.number.id, conversationId: expect.any(String) },
    { numberId: alerts.id, conversationId: null },
  ])
})

test("leaves unread what arrived after the last read message", async ({
  api,
  thread,
  customer,
}) => {
  for (const body of ["One", "Two", "Three"]) await customer.sendText(body)

  await markRead(api, (await thread.listMessages())[1]!)

  expect((await thread.getConversation()).unreadCount).toBe(1)
})

test("stays unread when a colleague reads it from a timeline", async ({
  server,
  tenant,
  thread,
  customer,
}) => {
  await customer.sendText("Hello")
  const colleague = await signInAgent(server.url, await tenant.createAgent())

  await markRead(colleague.api, (await thread.listMessages())[0]!)

  expect((await thread.getConversation()).unreadCount).toBe(1)
})

test("sends status changes to the agent's socket", async ({ server, agent, thread }) => {
  const socket = await connectAgent(server, agent)

  const { id } = await thread.sendMessage("Hello")

  expect(
    await socket.waitForEvent("message.updated", ({ status }) => status === "delivered"),
  ).toMatchObject({ id })
})

test("sends a colleague's message only to a socket that watches it", async ({
  server,
  tenant,
  thread,
  customer,
}) => {
  await customer.sendText("First")
  const bystander = await connectAgent(server, await tenant.createAgent())
  const watcher = await connectAgent(server, await tenant.createAgent())
  await watcher.sendCommand("conversation.watch", {
    conversationId: (await thread.getConversation()).id,
  })

  await customer.sendText("Second")

  await watcher.waitForEvent("message.created", ({ body }) => body === "Second")
  await bystander.sendCommand("session.ping", {})
  expect(bystander.events.map(({ type }) => type)).not.toContain("message.created")
})
