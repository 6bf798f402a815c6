import { randomUUID } from "node:crypto"

import { expect } from "vitest"

import { insertCustomer } from "../../../test/support/activityBuilders"
import { createThreadClient } from "../../../test/support/sms/smsLine"
import { test } from "../../../test/support/sms/smsTest"
import { startTestServer } from "../../../test/support/testServer"
import { signInAgent } from "../../../test/support/testTenant"
import { conversations } from "../db/schema/messaging"
import { tenants } from "../db/schema/workspace"

test("delivers a message and names its author", async ({ thread, customer, agent }) => {
  const message = await thread.sendMessage("Your order has shipped")

  expect(message).toMatchObject({ status: "queued", authorName: agent.displayName })
  expect((await thread.waitForStatus(message, "delivered")).providerId).not.toBeNull()
  expect(customer.listReceivedBodies()).toEqual(["Your order has shipped"])
})

test("sends a message once however often its request is repeated", async ({ thread, customer }) => {
  const id = randomUUID()
  const [message] = await Promise.all([1, 2, 3].map(() => thread.sendMessage("Hello", id)))
  await thread.waitForStatus(message!, "delivered")

  expect(await thread.sendMessage("Hello", id)).toMatchObject({ id, status: "delivered" })
  expect(await thread.listMessages()).toHaveLength(1)
  expect(customer.listReceivedBodies()).toEqual(["Hello"])
})

test("refuses another body under a used id", async ({ thread }) => {
  const { id } = await thread.sendMessage("Hello")

  await expect(thread.sendMessage("Goodbye", id)).rejects.toMatchObject({ code: "conflict" })
})

test.for([" \n", "a".repeat(1601)])(
  "refuses an empty or overlong body (%#)",
  async (body, { thread }) => {
    await expect(thread.sendMessage(body)).rejects.toMatchObject({
      fields: { body: expect.any(String) },
    })
  },
)

test("reads the recipient as typed in the agent's region", async ({ api, line, customer }) => {
  await createThreadClient(api, line.number.id, customer.e164.replace("+44", "0 ")).sendMessage(
    "Hello",
  )

  await expect.poll(customer.listReceivedBodies).toEqual(["Hello"])
})

test.for(["123", "999", "BANK"])("refuses to start a thread with %s", async (to, { api, line }) => {
  await expect(
    createThreadClient(api, line.number.id, to).sendMessage("Hello"),
  ).rejects.toMatchObject({
    fields: { to: "Check the number" },
  })
})

test("fails a rejected message, and reuses it for a retry", async ({ thread, customer }) => {
  customer.setOutcome("reject")
  const message = await thread.sendMessage("Hello")
  expect((await thread.waitForStatus(message, "failed")).failureReason).toBe("rejected")

  customer.setOutcome("deliver")
  await Promise.all([thread.retryMessage(message), thread.retryMessage(message)])
  await thread.waitForStatus(message, "delivered")

  expect(await thread.listMessages()).toMatchObject([{ id: message.id, failureReason: null }])
  expect(customer.listReceivedBodies()).toEqual(["Hello"])
})

test("ignores a retry of a message that has not failed", async ({ thread }) => {
  const message = await thread.waitForStatus(await thread.sendMessage("Hello"), "delivered")

  expect(await thread.retryMessage(message)).toEqual(message)
})

test("blocks every number of the tenant from STOP until START", async ({
  api,
  tenant,
  thread,
  customer,
}) => {
  const otherNumber = await tenant.createNumber({ smsCapable: true })
  const otherThread = createThreadClient(api, otherNumber.id, customer.e164)

  await customer.sendText(" Stop. ")
  expect((await thread.getConversation()).sendRestriction).toBe("opted_out")
  await expect(otherThread.sendMessage("Hello")).rejects.toMatchObject({ reason: "opted_out" })

  await customer.sendText("start")
  await thread.waitForStatus(await thread.sendMessage("Welcome back"), "delivered")
})

test.for([
  { to: "0909 879 0123", reason: "premium_rate" },
  { to: "+33 6 39 98 12 34", reason: "country_not_allowed" },
])("refuses $to as $reason", async ({ to, reason }, { api, tenant, line }) => {
  await tenant.runTransaction((tx) => tx.update(tenants).set({ allowedCountries: ["GB"] }))

  await expect(
    createThreadClient(api, line.number.id, to).sendMessage("Hello"),
  ).rejects.toMatchObject({ reason })
})

test("limits the texts that one agent sends in a minute", async ({
  server,
  agent,
  line,
  onTestFinished,
}) => {
  const environment = { TEXTS_PER_MINUTE: "1" }
  const node = await startTestServer({ installation: server.installation, environment })
  onTestFinished(node.stop)
  const thread = createThreadClient((await signInAgent(node.url, agent)).api, line.number.id)
  await thread.sendMessage("First")

  await expect(thread.sendMessage("Second")).rejects.toMatchObject({ code: "rate_limited" })
})

test("refuses a number that is bound to another agent", async ({ server, tenant, line }) => {
  const { api } = await signInAgent(server.url, await tenant.createAgent())

  await expect(createThreadClient(api, line.number.id).sendMessage("Hello")).rejects.toMatchObject({
    reason: "number_not_allowed",
  })
})

test("lets any agent answer a text to a disabled agent's number", async ({
  api,
  tenant,
  carrier,
  line,
  customer,
}) => {
  const formerAgent = await tenant.createAgent({ status: "disabled" })
  const number = await tenant.createNumber({ boundAgentId: formerAgent.id, smsCapable: true })
  line.carrierAccount.numbers.push(number.e164)
  await carrier.sendText({ from: customer.e164, to: number.e164, body: "Anyone there?" })

  await createThreadClient(api, number.id, customer.e164).sendMessage("Yes")

  await expect.poll(customer.listReceivedBodies).toEqual(["Yes"])
})

test.for([
  { smsCapable: false, reason: "number_not_sms_capable" },
  { smsCapable: true, reason: "no_sms_account" },
])("refuses with $reason", async ({ smsCapable, reason }, { api, tenant }) => {
  const number = await tenant.createNumber({ smsCapable })

  await expect(createThreadClient(api, number.id).sendMessage("Hello")).rejects.toMatchObject({
    reason,
  })
})

test("a thread stays with the last holder of a number that nobody has", async ({
  tenant,
  thread,
  customer,
}) => {
  const lastHolder = await insertCustomer(tenant, { phones: [customer.e164] })
  await thread.sendMessage("Hello")
  await insertCustomer(tenant, { ...lastHolder, phones: [] })

  await thread.sendMessage("Hello again")

  expect(await tenant.runTransaction((tx) => tx.select().from(conversations))).toMatchObject([
    { customerId: lastHolder.id },
  ])
})
