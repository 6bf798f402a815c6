// These run with the default deadlines, in real time, and so side by side.
import { setTimeout as sleep } from "node:timers/promises"

import { waitForHoldMusic, waitForSilence } from "../support/audio/waitForAudio"
import { waitForConversation } from "../support/calls/callAudio"
import { test } from "../support/calls/callTest"

test.concurrent("a call recovers from 8 s without media", async ({ center, expect }) => {
  const { agent, customer } = await center.startCall()
  await waitForConversation(agent, customer)
  agent.media.impairment = { lossRate: 1 }
  await sleep(8000)
  agent.media.impairment = {}
  await sleep(5000)

  await waitForConversation(agent, customer)
  expect(agent.findCall()).toMatchObject({ state: "active" })
})

test.concurrent(
  "a call whose phone stays cut off fails, and frees the agent",
  async ({ center, expect }) => {
    const { agent, customer } = await center.startCall()
    agent.media.impairment = { lossRate: 1 }

    expect(await customer.ended).toMatchObject({ cause: "remote_hangup" })
    expect(await center.waitForEndedRecords()).toMatchObject([
      { state: "failed", endReason: "network" },
    ])
  },
)

test.concurrent("a call whose carrier stops sending fails", async ({ center, expect }) => {
  const { agent, customer } = await center.startCall()
  await waitForConversation(agent, customer)
  customer.phone.impairment = { lossRate: 1 }

  expect(await agent.waitForState("failed")).toMatchObject({ endReason: "network" })
})

test.concurrent("a call outlasts 70 s of suppressed silence", async ({ center, expect }) => {
  const { agent, customer } = await center.startCall()
  await waitForConversation(agent, customer)
  customer.phone.toneHz = 0
  await waitForSilence(agent)
  customer.phone.isPaused = true
  await sleep(70_000)

  expect(agent.findCall()).toMatchObject({ state: "active" })
})

test.concurrent(
  "a sender who drops while consulting completes the transfer",
  async ({ center, expect }) => {
    const { agent, customer } = await center.startCall()
    const colleague = await center.addAgent()
    await agent.sendCommand("call.startTransfer", { mode: "warm", target: colleague.target })
    await colleague.answerCall()
    agent.close()

    expect(await colleague.waitForCall((call) => call.transfer === null)).toMatchObject({
      state: "active",
    })
    await waitForConversation(colleague, customer)
  },
)

test.concurrent("a minute of silence on hold is not media loss", async ({ center, expect }) => {
  const { agent, customer } = await center.startCall()
  agent.media.toneHz = 0
  customer.phone.toneHz = 0
  await agent.sendCommand("call.setHeld", { held: true })
  await sleep(60_000)

  expect(agent.findCall()).toMatchObject({ state: "held" })
})

test.concurrent("an unanswered direct call expires, and is missed", async ({ center, expect }) => {
  const agent = await center.addAgent()
  await center.callNumber(await center.createDirectNumber(agent))
  const offer = await agent.waitForOffer()

  expect(await agent.socket.waitForEvent("call.offerWithdrawn")).toEqual({
    offerId: offer.id,
    reason: "expired",
  })
  expect(await center.waitForEndedRecords()).toMatchObject([
    { state: "missed", endReason: "no_answer" },
  ])
})

test.concurrent(
  "a long wait rings the agent again, and gives the caller music",
  async ({ center, expect }) => {
    const agent = await center.addAgent()
    const customer = await center.callNumber(
      await center.createQueueNumber([agent], { maxWaitSec: 300 }),
    )

    expect(await agent.socket.waitForEvent("call.offerWithdrawn")).toMatchObject({
      reason: "expired",
    })
    await waitForHoldMusic(customer)
    expect(await agent.answerCall()).toMatchObject({ state: "active" })
  },
)
