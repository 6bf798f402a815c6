import { inboxRoutes } from "@jackfield/protocol/inbox"
import { expect } from "vitest"

import {
  collectAllPages,
  insertCall,
  insertConversation,
  insertCustomer,
} from "../../../test/support/activityBuilders"
import { test } from "../../../test/support/signedInTest"
import { connectSocket } from "../../../test/support/socketClient"
import { createTestTenant, signInAgent } from "../../../test/support/testTenant"
import { messages } from "../db/schema/messaging"
import { publishChange } from "../realtime/changeFeed"
import { activityTopic } from "./activityTopic"

test("pages merge calls and conversations newest first, once each despite equal times", async ({
  api,
  agent,
  tenant,
}) => {
  const number = await tenant.createNumber({ queueId: (await tenant.createQueue([agent])).id })
  const rows = []
  for (const [index, day] of [3, 1, 2, 2, 2].entries()) {
    const lastActivityAt = new Date(2026, 0, day, 9, 30, 0, 120)
    rows.push(await insertCall(tenant, number, { lastActivityAt, agentId: agent.id }))
    rows.push(
      await insertConversation(tenant, number, {
        lastActivityAt,
        customerE164: `+44770090000${index}`,
      }),
    )
  }
  const expectedKeys = rows
    .map((row) => `${row.lastActivityAt.toISOString()} ${row.id}`)
    .sort()
    .reverse()

  const items = await collectAllPages((cursor) =>
    api.request(inboxRoutes.listInbox, { query: { cursor, limit: 3 } }),
  )

  expect(items.map((item) => `${item.lastActivityAt} ${item.id}`)).toEqual(expectedKeys)
})

test("a conversation shows its customer, unread count and latest message", async ({
  api,
  agent,
  tenant,
}) => {
  const number = await tenant.createNumber({ boundAgentId: agent.id })
  const { id } = await insertConversation(tenant, number, {
    unreadCount: 2,
    lastActivityAt: new Date(2026, 0, 1),
  })
  const lastMessage = { direction: "outbound", status: "failed", body: "On its way" } as const
  await tenant.insertRow(messages, { conversationId: id, ...lastMessage })
  await insertCustomer(tenant, { name: "Priya Shah" })

  const { items } = await api.request(inboxRoutes.listInbox)

  expect(items).toMatchObject([{ id, customerName: "Priya Shah", unreadCount: 2, lastMessage }])
})

test("a missed call names the colleague who called back", async ({ api, agent, tenant }) => {
  const number = await tenant.createNumber({ boundAgentId: agent.id })
  const colleague = await tenant.createAgent({ displayName: "Sam Okafor" })
  const callBack = await insertCall(tenant, number, {
    direction: "outbound",
    agentId: colleague.id,
  })
  await insertCall(tenant, number, { state: "missed", followUpCallId: callBack.id })

  const { items } = await api.request(inboxRoutes.listInbox, { query: { filter: "missed" } })

  expect(items).toMatchObject([{ followUp: { direction: "outbound", agentName: "Sam Okafor" } }])
})

test("the unread count covers only unread conversations in the agent's inbox", async ({
  api,
  agent,
  tenant,
}) => {
  const ownNumber = await tenant.createNumber({ boundAgentId: agent.id })
  const colleagueNumber = await tenant.createNumber({
    boundAgentId: (await tenant.createAgent()).id,
  })
  await insertConversation(tenant, ownNumber, { unreadCount: 3 })
  await insertConversation(tenant, ownNumber, { unreadCount: 0, customerE164: "DHL" })
  await insertConversation(tenant, await tenant.createNumber(), { unreadCount: 1 })
  await insertConversation(tenant, colleagueNumber, { unreadCount: 1 })

  expect(await api.request(inboxRoutes.countUnread)).toEqual({ conversationCount: 2 })
})

test("activity that is shown to all agents stays within its tenant", async ({ server, api }) => {
  const otherTenant = await createTestTenant(server.context.database)
  const number = await otherTenant.createNumber()
  await insertCall(otherTenant, number, { state: "missed" })
  await insertConversation(otherTenant, number)

  expect(await api.request(inboxRoutes.listInbox)).toEqual({ items: [], nextCursor: null })
})

test.for(["cursor=garbage", "filter=starred", "limit=101"])(
  "%s is refused",
  async (query, { api }) => {
    expect((await api.fetch(`/api/inbox?${query}`)).status).toBe(400)
  },
)

test("a change reaches only the sockets of its viewers", async ({ server, agent, tenant }) => {
  const colleague = await tenant.createAgent()
  const number = await tenant.createNumber()
  const sockets = []
  for (const account of [agent, colleague]) {
    const { accessToken } = await signInAgent(server.url, account)
    sockets.push({ agentId: account.id, ...(await connectSocket(server.url, accessToken)) })
  }

  for (const socket of sockets) {
    const { id } = await insertCall(tenant, number, { agentId: socket.agentId })
    await tenant.runTransaction((tx) =>
      publishChange(tx, activityTopic, { tenantId: tenant.id, kind: "call", id }),
    )

    expect(await socket.waitForEvent("inbox.changed")).toEqual({ kind: "call", id })
  }
})
