import { callReplayRoutes } from "@jackfield/protocol/admin/callReplay"
import { reportRoutes } from "@jackfield/protocol/admin/reports"
import { expect } from "vitest"

import { test as callTest } from "../../../test/support/calls/callTest"
import { createTestTenant, signInAgent } from "../../../test/support/testTenant"

async function signInNewAdmin(server, tenant) {
  const admin = await tenant.createAgent({
    role: "admin",
    displayName: "Robin Hale",
    availability: "away",
  })
  return (await signInAgent(server.url, admin)).api
}

const test = callTest.extend({
  api: async ({ server, tenant }, provide) => provide(await signInNewAdmin(server, tenant)),
})

test("the live status shows a caller waiting for a busy agent", async ({ center, api }) => {
  const { agent } = await center.startCall()

  await center.callNumber(await center.createQueueNumber([agent]), { from: "+447700900456" })

  await expect
    .poll(() => api.request(reportRoutes.getLiveStatus))
    .toMatchObject({
      waitingCalls: [{ customerE164: "+447700900456", queueName: "Support" }],
      agents: [{ presence: "busy" }, { presence: "away" }],
    })
})

test("a replay follows a call across a transfer", async ({ center, api }) => {
  const { agent, customer, call } = await center.startCall()
  const colleague = await center.addAgent()
  await agent.sendCommand("call.startTransfer", { mode: "cold", target: colleague.target })
  await colleague.answerCall()
  customer.hangUp()
  await center.waitForEndedRecords(2)

  const { records, events } = await api.request(callReplayRoutes.getReplay, { params: call })

  expect(records).toMatchObject([
    { agentName: agent.agent.displayName, origin: "initial", endReason: "transferred" },
    { agentName: colleague.agent.displayName, origin: "transfer", endReason: "customer_hung_up" },
  ])
  expect(events.at(0)).toMatchObject({ callId: records[0].id, toState: "ringing" })
  expect(events.at(-1)).toMatchObject({ toState: "ended" })
  expect(new Set(events.map(({ callId }) => callId)).size).toBe(2)
})

test("another tenant's call cannot be replayed", async ({ server, center }) => {
  const { call } = await center.startCall()
  const otherApi = await signInNewAdmin(server, await createTestTenant(server.context.database))

  await expect(
    otherApi.request(callReplayRoutes.getReplay, { params: call }),
  ).rejects.toMatchObject({ code: "not_found" })
})
