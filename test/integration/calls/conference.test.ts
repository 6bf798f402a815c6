import { expect } from "vitest"

import { tenants } from "../../../server/src/db/schema/workspace"
import { TEST_TONES_HZ } from "../../support/audio/tones"
import { waitForHoldMusic } from "../../support/audio/waitForAudio"
import type { AgentPhone } from "../../support/calls/agentPhone"
import { waitForConversation } from "../../support/calls/callAudio"
import type { CallCenter } from "../../support/calls/callCenter"
import { test } from "../../support/calls/callTest"

async function startConference(center: CallCenter) {
  const { agent, customer } = await center.startCall()
  const colleague = await center.addAgent()
  await agent.sendCommand("call.addParty", { target: colleague.target })
  await colleague.answerCall()
  return { agent, colleague, customer }
}

function addNumber(agent: AgentPhone, to = "07700 900456") {
  return agent.sendCommand("call.addParty", { target: { kind: "number", to } })
}

test("two agents, the customer and an outside number all hear each other", async ({ center }) => {
  const { agent, colleague, customer } = await startConference(center)
  const { call } = await addNumber(agent)
  const outsider = await center.carrier.receiveCall({ toneHz: TEST_TONES_HZ[5] })
  outsider.answer()

  expect(call.parties.map((party) => party.kind)).toEqual([
    "customer",
    "agent",
    "agent",
    "external",
  ])
  await waitForConversation(agent, colleague, customer, outsider)
})

test("a removed agent is no longer heard", async ({ center }) => {
  const { agent, colleague, customer } = await startConference(center)
  await waitForConversation(agent, colleague, customer)
  await agent.sendCommand("call.removeParty", { partyId: colleague.callId })

  expect(await colleague.waitForState("ended")).toMatchObject({ endReason: "removed" })
  await waitForConversation(agent, customer)
})

test("holding the customer leaves the agents talking", async ({ center }) => {
  const { agent, colleague, customer } = await startConference(center)
  await agent.sendCommand("call.setHeld", { held: true })

  await colleague.waitForState("held")
  await waitForConversation(agent, colleague)
  await waitForHoldMusic(customer)
})

test("a conference goes on without the agent who started it", async ({ center }) => {
  const { agent, colleague, customer } = await startConference(center)
  await agent.hangUp()

  await waitForConversation(colleague, customer)
})

test("a conference ends when only one party is left", async ({ center }) => {
  const { agent, colleague, customer } = await startConference(center)
  customer.hangUp()
  await colleague.waitForCall((call) => call.parties.length === 2)
  await agent.hangUp()

  expect(await center.waitForEndedRecords(2)).toMatchObject([
    { state: "ended" },
    { state: "ended" },
  ])
})

test("a conference ends when no agent is left", async ({ center }) => {
  const { agent, customer } = await center.startCall()
  await addNumber(agent)
  const outsider = await center.carrier.receiveCall()
  outsider.answer()
  await agent.waitForCall((call) => call.parties[2]?.status === "connected")
  await agent.hangUp()

  expect(await Promise.all([customer.ended, outsider.ended])).toMatchObject([
    { cause: "remote_hangup" },
    { cause: "remote_hangup" },
  ])
})

test("the agent is told that an outside number is busy, and the call goes on", async ({
  center,
}) => {
  const { agent } = await center.startCall()
  await addNumber(agent)
  const outsider = await center.carrier.receiveCall()
  outsider.reject("busy")

  expect(await agent.socket.waitForEvent("call.invitationFailed")).toMatchObject({
    targetName: "+44 7700 900456",
    reason: "busy",
  })
  expect(await agent.waitForCall((call) => call.parties.length === 2)).toMatchObject({
    state: "active",
  })
})

test("a seventh party is refused", async ({ center }) => {
  const { agent } = await center.startCall()
  for (const digit of [1, 2, 3, 4]) await addNumber(agent, `0770090000${digit}`)

  await expect(addNumber(agent)).rejects.toMatchObject({ reason: "conference_full" })
})

test("an outside number is under the dialling rules", async ({ center }) => {
  const { agent } = await center.startCall()

  await expect(addNumber(agent, "0909 879 0123")).rejects.toMatchObject({ reason: "premium_rate" })
})

test("an outside number counts towards the tenant's cap", async ({ center, tenant }) => {
  await tenant.runTransaction((tx) => tx.update(tenants).set({ maxConcurrentCalls: 1 }))
  const { agent } = await center.startCall()

  await expect(addNumber(agent)).rejects.toMatchObject({ reason: "call_limit" })
})
