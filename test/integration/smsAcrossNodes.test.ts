import { expect, onTestFinished } from "vitest"

import { createSmsCustomer } from "../support/sms/smsCustomer"
import { createSmsLine, createThreadClient } from "../support/sms/smsLine"
import { test } from "../support/sms/smsTest"
import { connectSocket } from "../support/socketClient"
import { createTestInstallation } from "../support/testInstallation"
import { startTestServer } from "../support/testServer"
import { createTestTenant, signInAgent } from "../support/testTenant"

/** The first node holds the bind, and the agent uses the second. */
async function startTwoNodes(carrier) {
  const installation = await createTestInstallation("ordinary")
  onTestFinished(installation.destroy)
  const boundNode = await startTestServer({ installation })
  onTestFinished(boundNode.stop)
  const tenant = await createTestTenant(boundNode.context.database)
  const agent = await tenant.createAgent()
  const { number, carrierAccount } = await createSmsLine(installation, carrier, tenant, agent)
  await expect.poll(() => carrierAccount.boundSessions.size).toBe(1)

  const agentNode = await startTestServer({ installation })
  onTestFinished(agentNode.stop)
  const { api, accessToken } = await signInAgent(agentNode.url, agent)
  const customer = createSmsCustomer(carrier, number.e164)
  const thread = createThreadClient(api, number.id, customer.e164)
  return {
    boundNode,
    carrierAccount,
    customer,
    thread,
    socket: await connectSocket(agentNode.url, accessToken),
  }
}

test("an agent texts both ways through another node's bind", async ({ carrier }) => {
  const { carrierAccount, customer, thread, socket } = await startTwoNodes(carrier)

  await thread.sendMessage("Hello")
  await socket.waitForEvent("message.updated", ({ status }) => status === "delivered")
  await customer.sendText("Hi")
  await socket.waitForEvent("message.created", ({ body }) => body === "Hi")

  expect(customer.listReceivedBodies()).toEqual(["Hello"])
  expect(carrierAccount.boundSessions.size).toBe(1)
})

test("another node takes over the bind, with the texts that were waiting", async ({ carrier }) => {
  const { boundNode, carrierAccount, customer, thread } = await startTwoNodes(carrier)

  await boundNode.stop()
  const message = await thread.sendMessage("Hello")
  await customer.sendText("Hi")
  await thread.waitForStatus(message, "delivered")

  expect((await thread.listMessages()).map(({ body }) => body)).toEqual(["Hello", "Hi"])
  expect(customer.listReceivedBodies()).toEqual(["Hello"])
  expect(carrierAccount.boundSessions.size).toBe(1)
})
