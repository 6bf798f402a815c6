import { inboxRoutes } from "@jackfield/protocol/inbox"
import { expect } from "vitest"

import {
  collectAllPages,
  CUSTOMER_E164,
  insertCall,
  insertConversation,
  insertCustomer,
} from "../../../test/support/activityBuilders"
import { test } from "../../../test/support/signedInTest"
import { notes } from "../db/schema/customers"

const createDate = (day: number) => new Date(2026, 0, day)

test("a customer's timeline holds colleagues' calls and messages on all their numbers", async ({
  api,
  tenant,
}) => {
  const number = await tenant.createNumber({ boundAgentId: (await tenant.createAgent()).id })
  const secondE164 = "+441632960001"
  const firstCall = await insertCall(tenant, number, { startedAt: createDate(1) })
  const { message } = await insertConversation(tenant, number, { lastActivityAt: createDate(2) })
  const lastCall = await insertCall(tenant, number, {
    startedAt: createDate(3),
    fromE164: secondE164,
  })
  const customer = await insertCustomer(tenant, { phones: [CUSTOMER_E164, secondE164] })

  const items = await collectAllPages((cursor) =>
    api.request(inboxRoutes.listTimeline, { query: { customerId: customer.id, cursor, limit: 2 } }),
  )

  expect(items.map(({ id }) => id)).toEqual([lastCall.id, message.id, firstCall.id])
})

test("an unknown number's timeline holds that number's activity", async ({ api, tenant }) => {
  const number = await tenant.createNumber()
  const call = await insertCall(tenant, number, { startedAt: createDate(1) })
  const { message } = await insertConversation(tenant, number)
  await insertCall(tenant, number, { fromE164: "+447700900999" })

  const { items } = await api.request(inboxRoutes.listTimeline, { query: { e164: CUSTOMER_E164 } })

  expect(items.map(({ id }) => id)).toEqual([message.id, call.id])
})

test("a withheld caller's timeline holds no other withheld call", async ({ api, tenant }) => {
  const number = await tenant.createNumber()
  const call = await insertCall(tenant, number, { fromE164: null })
  await insertCall(tenant, number, { fromE164: null })

  const { items } = await api.request(inboxRoutes.listTimeline, { query: { callId: call.id } })

  expect(items).toMatchObject([{ id: call.id, customerE164: null }])
})

test("a timeline without a subject is refused", async ({ api }) => {
  await expect(api.request(inboxRoutes.listTimeline)).rejects.toMatchObject({
    code: "invalid_request",
  })
})

test("a call's context has the latest note, and the last contact outside its own task", async ({
  api,
  agent,
  tenant,
}) => {
  const number = await tenant.createNumber({ boundAgentId: agent.id })
  const earlierCall = await insertCall(tenant, number, { startedAt: createDate(1) })
  const { taskId } = await insertCall(tenant, number, { endReason: "transferred" })
  const { id } = await insertCall(tenant, number, { taskId, origin: "transfer" })
  const values = { customerId: (await insertCustomer(tenant)).id, authorAgentId: agent.id }
  await tenant.insertRow(notes, { ...values, body: "Newer", createdAt: createDate(2) })
  await tenant.insertRow(notes, { ...values, body: "Older", createdAt: createDate(1) })

  expect(await api.request(inboxRoutes.getCallContext, { params: { id } })).toMatchObject({
    latestNote: { body: "Newer" },
    lastContact: { id: earlierCall.id },
  })
})

test("a withheld call has no context", async ({ api, tenant }) => {
  const number = await tenant.createNumber()
  await insertCall(tenant, number, { fromE164: null })
  const { id } = await insertCall(tenant, number, { fromE164: null })

  expect(await api.request(inboxRoutes.getCallContext, { params: { id } })).toEqual({
    latestNote: null,
    lastContact: null,
  })
})
