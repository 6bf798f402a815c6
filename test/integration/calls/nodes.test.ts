import { createHmac, randomBytes, randomUUID } from "node:crypto"

import { expect } from "vitest"

import { callEvents } from "../../../server/src/db/schema/callRecords"
import { liveTasks } from "../../../server/src/db/schema/liveCalls"
import { CUSTOMER_E164, insertCall } from "../../support/activityBuilders"
import { waitForConversation } from "../../support/calls/callAudio"
import { test as callTest } from "../../support/calls/callTest"
import { startTestServer, type TestServer } from "../../support/testServer"

const TURN_SETTINGS = { TURN_URLS: "turn:127.0.0.1", TURN_SECRET: randomBytes(16).toString("hex") }

// Customers call `server`, which therefore owns their calls.
const test = callTest.extend<{ otherNode: TestServer }>({
  otherNode: [
    async ({ server: { installation } }, provide) => {
      const node = await startTestServer({ installation, environment: TURN_SETTINGS })
      await provide(node)
      await node.stop()
    },
    { scope: "file" },
  ],
})

test("an agent on another node is rung, answers, and learns of the hang-up", async ({
  center,
  otherNode,
}) => {
  const { agent, customer } = await center.startCall(otherNode)
  await waitForConversation(agent, customer)
  customer.hangUp()

  expect(await agent.waitForState("ended")).toMatchObject({ endReason: "customer_hung_up" })
})

test("a transfer and a conference join agents on both nodes", async ({ center, otherNode }) => {
  const { agent, customer } = await center.startCall()
  const colleague = await center.addAgent(otherNode)
  await agent.sendCommand("call.startTransfer", { mode: "warm", target: colleague.target })
  await colleague.answerCall()
  await agent.sendCommand("call.completeTransfer")
  await waitForConversation(colleague, customer)
  await colleague.sendCommand("call.addParty", { target: agent.target })
  await agent.answerCall()

  await waitForConversation(agent, colleague, customer)
})

test("forwarded commands keep their order", async ({ center, otherNode }) => {
  const { agent, customer } = await center.startCall(otherNode)
  await Promise.all([..."123456"].map((digits) => agent.sendCommand("call.sendDtmf", { digits })))

  await expect.poll(() => customer.phone.receivedDigits).toBe("123456")
})

test("the owner's refusal reaches the agent", async ({ center, otherNode }) => {
  const { agent } = await center.startCall(otherNode)

  await expect(agent.sendCommand("call.cancelTransfer")).rejects.toMatchObject({
    code: "conflict",
    reason: "invalid_state",
  })
})

test("updates follow a socket that moves to another node", async ({
  center,
  otherNode,
  tenant,
}) => {
  const agent = await center.addAgent()
  const call = await agent.placeCall(CUSTOMER_E164, await tenant.createNumber())
  const customer = await center.carrier.receiveCall()

  expect(await agent.reconnect(otherNode.url)).toMatchObject({ call: { id: call.id } })
  customer.answer()
  await agent.waitForState("active")
})

test("a call swept long after its node died ends at its last event", async ({ center, tenant }) => {
  const startedAt = new Date("2020-01-06T09:00:00Z")
  const heldAt = new Date("2020-01-06T09:02:00Z")
  const values = { state: "held", startedAt, answeredAt: startedAt } as const
  const { id: callId, taskId } = await insertCall(tenant, await tenant.createNumber(), values)
  await tenant.insertRow(callEvents, { callId, taskId, sequence: 1, toState: "held", at: heldAt })
  await tenant.insertRow(liveTasks, { id: taskId, nodeId: randomUUID() })

  expect(await center.waitForEndedRecords()).toMatchObject([{ state: "failed", durationSec: 120 }])
})

test("a node refuses a request that no node has signed", async ({ server }) => {
  const response = await fetch(`${server.url}/internal/call-command`, {
    method: "POST",
    body: "{}",
  })

  expect(response.status).toBe(403)
})

test("a node with a TURN server gives each socket expiring credentials", async ({
  center,
  otherNode,
}) => {
  const { socket, agent } = await center.addAgent(otherNode)
  const { iceServers } = await socket.waitForEvent("call.iceServers")

  const username = iceServers[0]?.username ?? ""
  const credential = createHmac("sha1", TURN_SETTINGS.TURN_SECRET).update(username).digest("base64")
  expect(username).toMatch(new RegExp(`^\\d+:${agent.id}$`))
  expect(iceServers).toEqual([{ urls: [TURN_SETTINGS.TURN_URLS], username, credential }])
})
