// Neither SIPp nor baresip can be told to disturb its RTP, so the customer here is the test phone.
import { expect, onTestFinished } from "vitest"

import { CUSTOMER_E164 } from "../support/activityBuilders"
import { startRtpPhone } from "../support/audio/rtpPhone"
import { TEST_TONES_HZ } from "../support/audio/tones"
import { waitForSilence } from "../support/audio/waitForAudio"
import { waitForConversation } from "../support/calls/callAudio"
import { test } from "../support/calls/callTest"
import { waitUntil } from "../support/waitUntil"

test("DTMF uses the carrier's payload number", async ({ center }) => {
  const agent = await center.addAgent()
  const customer = await center.callNumber(await center.createDirectNumber(agent), {
    dtmfPayloadType: 96,
  })
  await agent.answerCall()
  await waitForConversation(agent, customer)
  await agent.sendCommand("call.sendDtmf", { digits: "44#" })
  await expect.poll(() => customer.phone.receivedDigits).toBe("44#")
})

test("audio continues under a new SSRC", async ({ center }) => {
  const { agent, customer } = await center.startCall()
  await waitForConversation(agent, customer)
  customer.phone.restartStream()
  customer.phone.toneHz = TEST_TONES_HZ[3]
  await waitForConversation(agent, customer.phone)
})

test("reordered, repeated and lost packets still give the customer's tone", async ({ center }) => {
  const { agent, customer } = await center.startCall()
  customer.phone.impairment = { jitterMs: 40, duplicateRate: 0.1, lossRate: 0.05 }
  customer.phone.toneHz = TEST_TONES_HZ[3]
  await waitForConversation(agent, customer.phone)
})

test("audio returns after the carrier suppresses silence", async ({ center }) => {
  const { agent, customer } = await center.startCall()
  await waitForConversation(agent, customer)
  customer.phone.isPaused = true
  await waitForSilence(agent)
  customer.phone.isPaused = false
  await waitForConversation(agent, customer)
})

test("an unknown sender's RTP neither enters a call nor redirects it", async ({ center }) => {
  const agent = await center.addAgent()
  await agent.placeCall(CUSTOMER_E164, await center.createDirectNumber(agent))
  const serverSdp = await waitUntil(
    "the carrier is called",
    () => center.carrier.incomingCalls[0]?.offer,
  )
  const unknownSender = await startRtpPhone({ toneHz: TEST_TONES_HZ[3] })
  onTestFinished(() => unknownSender.close())
  unknownSender.acceptAnswer(serverSdp)

  const customer = await center.carrier.receiveCall()
  customer.answer()
  await waitForConversation(agent, customer)
  expect(unknownSender.receivedPackets).toEqual([])
})
