import { randomUUID } from "node:crypto"

import { expect } from "vitest"

import { trunks } from "../../../server/src/db/schema/carriers"
import { tenants } from "../../../server/src/db/schema/workspace"
import { CUSTOMER_E164 } from "../../support/activityBuilders"
import { waitForRingback, waitForTones } from "../../support/audio/waitForAudio"
import type { AgentPhone } from "../../support/calls/agentPhone"
import { waitForConversation } from "../../support/calls/callAudio"
import { test as callTest } from "../../support/calls/callTest"

const test = callTest.extend<{ agent: AgentPhone; number: { id: string; e164: string } }>({
  agent: async ({ center }, provide) => provide(await center.addAgent()),
  number: async ({ tenant }, provide) => provide(await tenant.createNumber()),
})

test("a call goes out normalized, from the chosen caller ID", async ({ center, agent, number }) => {
  const call = await agent.placeCall("07700 900123", number)

  expect(call).toMatchObject({ state: "connecting", fromE164: number.e164, toE164: CUSTOMER_E164 })
  expect(await center.carrier.receiveCall()).toMatchObject({ from: number.e164, to: CUSTOMER_E164 })
})

test("the agent hears ringback, and then the customer", async ({ center, agent, number }) => {
  await agent.placeCall(CUSTOMER_E164, number)
  const customer = await center.carrier.receiveCall()
  customer.ring()
  await waitForRingback(agent)
  customer.answer()
  await waitForConversation(agent, customer)
  await agent.hangUp()

  expect(await customer.ended).toMatchObject({ cause: "remote_hangup" })
  const [record] = await center.waitForEndedRecords()
  expect(record?.events.map((event) => event.toState)).toEqual([
    "connecting",
    "ringing",
    "active",
    "ended",
  ])
})

test("the agent hears the carrier's early media", async ({ center, agent, number }) => {
  await agent.placeCall(CUSTOMER_E164, number)
  const customer = await center.carrier.receiveCall()
  customer.startEarlyMedia()

  await waitForTones(agent, [customer.toneHz])
  await agent.waitForState("ringing")
})

test.for([
  { rejection: "busy", state: "ended", endReason: "busy" },
  { rejection: "no_answer", state: "ended", endReason: "no_answer" },
  { rejection: "declined", state: "ended", endReason: "rejected" },
  { rejection: "unknown_number", state: "ended", endReason: "invalid_number" },
  { rejection: "service_unavailable", state: "failed", endReason: "carrier_error" },
] as const)(
  "the carrier's $rejection becomes $endReason",
  async ({ rejection, state, endReason }, { center, agent, number }) => {
    await agent.placeCall(CUSTOMER_E164, number)
    const customer = await center.carrier.receiveCall()
    customer.reject(rejection)

    expect(await agent.waitForState(state)).toMatchObject({ endReason })
  },
)

test("hanging up straight after dialling cancels the call", async ({ center, agent, number }) => {
  const callId = randomUUID()
  const payload = {
    callId,
    to: CUSTOMER_E164,
    numberId: number.id,
    sdpOffer: agent.media.createOffer(),
  }
  await Promise.all([
    agent.socket.sendCommand("call.place", payload),
    agent.socket.sendCommand("call.hangUp", { callId }),
  ])

  expect(await center.waitForEndedRecords()).toMatchObject([
    { state: "ended", endReason: "cancelled" },
  ])
})

test("a repeated command places one call", async ({ center, agent, number }) => {
  const payload = {
    callId: randomUUID(),
    to: CUSTOMER_E164,
    numberId: number.id,
    sdpOffer: agent.media.createOffer(),
  }
  const [first, second] = await Promise.all([
    agent.socket.sendCommand("call.place", payload),
    agent.socket.sendCommand("call.place", payload),
  ])

  expect(second).toEqual(first)
  expect(await center.listRecords()).toHaveLength(1)
})

test("the id of an ended call cannot be used again", async ({ center, agent, number }) => {
  await agent.placeCall(CUSTOMER_E164, number)
  await agent.hangUp()
  await center.waitForEndedRecords()
  const payload = { to: CUSTOMER_E164, numberId: number.id, sdpOffer: agent.media.createOffer() }

  await expect(agent.sendCommand("call.place", payload)).rejects.toMatchObject({
    reason: "invalid_state",
  })
})

test("an emergency number never reaches the trunk", async ({ center, agent, number }) => {
  await expect(agent.placeCall("999", number)).rejects.toMatchObject({ reason: "emergency_number" })
  expect(await center.listRecords()).toEqual([])
})

test("a colleague's number is refused as caller ID", async ({ center, agent }) => {
  const number = await center.createDirectNumber(await center.addAgent())

  await expect(agent.placeCall(CUSTOMER_E164, number)).rejects.toMatchObject({
    reason: "caller_id_not_allowed",
  })
})

test("dialling out withdraws the agent's offer, and its direct caller gets busy", async ({
  center,
  agent,
  number,
}) => {
  const caller = await center.callNumber(await center.createDirectNumber(agent))
  await agent.waitForOffer()
  await agent.placeCall("+447700900456", number)

  expect(await agent.socket.waitForEvent("call.offerWithdrawn")).toMatchObject({
    reason: "cancelled",
  })
  expect(await caller.ended).toMatchObject({ cause: "busy" })
})

test("an agent has one call at a time", async ({ agent, number }) => {
  await agent.placeCall(CUSTOMER_E164, number)

  await expect(agent.placeCall(CUSTOMER_E164, number)).rejects.toMatchObject({
    reason: "agent_busy",
  })
})

test("the tenant's cap holds when two agents dial at once", async ({
  center,
  tenant,
  agent,
  number,
}) => {
  await tenant.runTransaction((tx) => tx.update(tenants).set({ maxConcurrentCalls: 1 }))
  const agents = [agent, await center.addAgent()]
  const results = await Promise.allSettled(
    agents.map((each) => each.placeCall(CUSTOMER_E164, number)),
  )

  expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
    { reason: { reason: "call_limit" } },
  ])
})

test("a workspace with no trunk cannot dial", async ({ tenant, agent, number }) => {
  await tenant.runTransaction((tx) => tx.delete(trunks))

  await expect(agent.placeCall(CUSTOMER_E164, number)).rejects.toMatchObject({ reason: "no_trunk" })
})

test("an unusable SDP offer is refused, and leaves the agent free", async ({
  center,
  agent,
  number,
}) => {
  const payload = { callId: randomUUID(), to: CUSTOMER_E164, numberId: number.id, sdpOffer: "v=0" }

  await expect(agent.socket.sendCommand("call.place", payload)).rejects.toMatchObject({
    reason: "invalid_sdp",
  })
  expect(await center.waitForEndedRecords(0)).toEqual([])
})
