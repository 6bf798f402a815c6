import { accountRoutes } from "@jackfield/protocol/accounts"
import { expect } from "vitest"

import { tenants } from "../../../server/src/db/schema/workspace"
import { CUSTOMER_E164, insertCustomer } from "../../support/activityBuilders"
import { connectAgentPhone } from "../../support/calls/agentPhone"
import { waitForConversation } from "../../support/calls/callAudio"
import { test } from "../../support/calls/callTest"
import { createTestTenant } from "../../support/testTenant"

test("an answered call carries audio both ways", async ({ center }) => {
  const { agent, customer } = await center.startCall()

  await waitForConversation(agent, customer)
})

test("every change of an answered call is stored under its task id", async ({ center }) => {
  const { agent, customer, call } = await center.startCall()
  customer.hangUp()

  expect(await agent.waitForState("ended")).toMatchObject({ endReason: "customer_hung_up" })
  const [record] = await center.waitForEndedRecords()
  expect(record?.events).toMatchObject([
    { taskId: call.taskId, fromState: null, toState: "ringing" },
    { taskId: call.taskId, fromState: "ringing", toState: "active" },
    { taskId: call.taskId, fromState: "active", toState: "ended" },
  ])
})

test("an offer names the customer, the number and the queue", async ({ center, tenant }) => {
  await insertCustomer(tenant, { name: "Priya Shah" })
  const agent = await center.addAgent()
  const number = await center.createQueueNumber([agent], { name: "Billing" })
  await center.callNumber(number)

  expect(await agent.waitForOffer()).toMatchObject({
    kind: "inbound",
    customerE164: CUSTOMER_E164,
    customerName: "Priya Shah",
    numberE164: number.e164,
    queueName: "Billing",
  })
})

test("a call rings with no app open, and the app finds the offer when it starts", async ({
  center,
  server,
  tenant,
  onTestFinished,
}) => {
  const agent = await tenant.createAgent()
  const customer = await center.callNumber(await tenant.createNumber({ boundAgentId: agent.id }))
  await customer.waitForRinging()

  const phone = await connectAgentPhone(server.url, agent, 0)
  onTestFinished(phone.close)

  expect(await phone.answerCall()).toMatchObject({ state: "active" })
})

test("a number rings only the agents that it is bound to", async ({ center }) => {
  const [member, outsider] = [await center.addAgent(), await center.addAgent()]
  await center.callNumber(await center.createQueueNumber([member]))
  await member.answerCall()

  expect(outsider.socket.events.map((event) => event.type)).not.toContain("call.offered")
})

test("an outbound-only number never rings", async ({ center, tenant }) => {
  const customer = await center.callNumber(await tenant.createNumber())

  expect((await customer.ended).detail).toMatch(/^480/)
  expect(customer.progress.isRinging).toBe(false)
  expect(await center.waitForEndedRecords()).toMatchObject([{ state: "missed", agentId: null }])
})

test("a declined direct call is missed", async ({ center }) => {
  const agent = await center.addAgent()
  const customer = await center.callNumber(await center.createDirectNumber(agent))
  await agent.declineCall()

  expect(await customer.ended).toMatchObject({ cause: "declined" })
  expect(await center.waitForEndedRecords()).toMatchObject([
    { state: "missed", endReason: "declined", agentId: agent.agent.id },
  ])
})

test("a decline in a queue ends only that agent's offer", async ({ center }) => {
  const [first, second] = [await center.addAgent(), await center.addAgent()]
  await center.callNumber(await center.createQueueNumber([first, second]))
  await first.declineCall()
  await second.answerCall()
  await second.hangUp()

  expect(await center.waitForEndedRecords()).toMatchObject([
    { state: "ended", agentId: second.agent.id },
  ])
})

test("a queue call that everyone declines is one missed call with no agent", async ({ center }) => {
  const agents = [await center.addAgent(), await center.addAgent()]
  const number = await center.createQueueNumber(agents)
  await center.callNumber(number)
  await Promise.all(agents.map((agent) => agent.declineCall()))

  expect(await center.waitForEndedRecords()).toMatchObject([
    { state: "missed", endReason: "declined", agentId: null, queueId: number.queueId },
  ])
})

test("an unanswered call is missed when its wait runs out", async ({ center }) => {
  const agent = await center.addAgent()
  const customer = await center.callNumber(
    await center.createQueueNumber([agent], { maxWaitSec: 2 }),
  )

  expect((await customer.ended).detail).toMatch(/^480/)
  expect(await center.waitForEndedRecords()).toMatchObject([
    { state: "missed", endReason: "no_answer" },
  ])
})

test("a caller who gives up withdraws the offer", async ({ center }) => {
  const agent = await center.addAgent()
  const customer = await center.callNumber(await center.createDirectNumber(agent))
  const offer = await agent.waitForOffer()
  customer.hangUp()

  expect(await agent.socket.waitForEvent("call.offerWithdrawn")).toEqual({
    offerId: offer.id,
    reason: "caller_hung_up",
  })
  expect(await center.waitForEndedRecords()).toMatchObject([
    { state: "missed", endReason: "abandoned" },
  ])
})

test("a direct call to an agent who is on a call is missed", async ({ center }) => {
  const { agent, number } = await center.startCall()
  const secondCustomer = await center.callNumber(number, { from: "+447700900456" })

  expect(await secondCustomer.ended).toMatchObject({ cause: "busy" })
  await agent.hangUp()
  expect((await center.waitForEndedRecords(2))[1]).toMatchObject({
    state: "missed",
    endReason: "agent_busy",
  })
})

test("a direct call to an away agent is missed at once", async ({ center }) => {
  const agent = await center.addAgent()
  await agent.api.request(accountRoutes.updateProfile, { body: { availability: "away" } })
  const customer = await center.callNumber(await center.createDirectNumber(agent))

  expect((await customer.ended).detail).toMatch(/^480/)
  expect(customer.progress.isRinging).toBe(false)
  expect(await center.waitForEndedRecords()).toMatchObject([
    { state: "missed", endReason: "agent_unavailable" },
  ])
})

test("a caller beyond the tenant's cap gets busy, and is a missed call", async ({
  center,
  tenant,
}) => {
  await tenant.runTransaction((tx) => tx.update(tenants).set({ maxConcurrentCalls: 1 }))
  const { agent } = await center.startCall()
  const customer = await center.callNumber(await center.createDirectNumber(await center.addAgent()))

  expect(await customer.ended).toMatchObject({ cause: "busy" })
  await agent.hangUp()
  expect((await center.waitForEndedRecords(2))[1]).toMatchObject({
    state: "missed",
    endReason: "busy",
  })
})

test("a withheld caller rings, and matches no customer", async ({ center, tenant }) => {
  await insertCustomer(tenant)
  const agent = await center.addAgent()
  await center.callNumber(await center.createDirectNumber(agent), { from: null })

  expect(await agent.answerCall()).toMatchObject({ fromE164: null, customerId: null })
})

test.for([
  { form: "with no plus", prefix: "44" },
  { form: "in national form", prefix: "0" },
  { form: "with an exit code", prefix: "0044" },
])("numbers that a carrier sends $form are understood", async ({ prefix }, { center }) => {
  const agent = await center.addAgent()
  const { e164 } = await center.createDirectNumber(agent)
  await center.callNumber(
    { e164: e164.replace("+44", prefix) },
    { from: CUSTOMER_E164.replace("+44", prefix) },
  )

  expect(await agent.waitForOffer()).toMatchObject({
    numberE164: e164,
    customerE164: CUSTOMER_E164,
  })
})

test("a carrier is told that a number is unknown", async ({ center }) => {
  const customer = await center.callNumber({ e164: "+441632000000" })

  expect(await customer.ended).toMatchObject({ cause: "unknown_number" })
})

test("one tenant's carrier cannot ring the number of another", async ({ center, server }) => {
  const otherTenant = await createTestTenant(server.context.database)
  await center.carrier.createTrunk(otherTenant, { inboundAddresses: ["127.0.0.2"] })
  const number = await otherTenant.createNumber({
    boundAgentId: (await otherTenant.createAgent()).id,
  })
  const customer = await center.callNumber(number)

  expect(await customer.ended).toMatchObject({ cause: "unknown_number" })
  expect(customer.progress.isRinging).toBe(false)
})

test("plain RTP is refused on an SRTP trunk", async ({ center, server }) => {
  const tenant = await createTestTenant(server.context.database)
  await center.carrier.createTrunk(tenant, { mediaEncryption: "srtp" })
  const customer = await center.callNumber(
    await tenant.createNumber({ boundAgentId: (await tenant.createAgent()).id }),
  )

  expect(await customer.ended).toMatchObject({ cause: "incompatible_media" })
})
