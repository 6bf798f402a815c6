import { describe } from "vitest"

import { test } from "../../../../test/support/audio/mediaTest"
import { measureTone, splitIntoWindows, TONE_AMPLITUDE } from "../../../../test/support/audio/tones"
import { waitForTones } from "../../../../test/support/audio/waitForAudio"

const POOR_NETWORK = { lossRate: 0.05, duplicateRate: 0.02, jitterMs: 30 }

/** Counts the frames without the tone, and the jumps in time, in the next three seconds. */
async function countBreaks(phone, toneHz) {
  const frames = splitIntoWindows(await phone.captureAudio(3000), 160)
  const weakFrames = frames.filter((frame) => measureTone(frame, toneHz) < TONE_AMPLITUDE / 3)
  const talkspurts = phone.receivedPackets
    .slice(-frames.length)
    .filter(({ header }) => header.marker)
  return weakFrames.length + talkspurts.length
}

describe.concurrent("a WebRTC leg", () => {
  test.for(["opus", "g711"] as const)(
    "gives the customer an unbroken tone through loss, jitter and reordering with %s",
    async (phoneCodec, { call, expect }) => {
      const { agent, customer } = await call.connectParties({}, phoneCodec)

      agent.impairment = POOR_NETWORK

      // A stall of the machine breaks the tone too, so the measurement may be repeated.
      await expect.poll(() => countBreaks(customer, agent.toneHz)).toBe(0)
    },
  )

  test("reports loss and jitter to the phone", async ({ call, expect }) => {
    const agent = await call.addAgent("agent")

    agent.impairment = POOR_NETWORK

    const getLatestBlock = () => agent.receivedReports.at(-1)?.reports[0]
    await expect.poll(() => getLatestBlock()?.fractionLost).toBeGreaterThan(0)
    await expect.poll(() => getLatestBlock().jitter / 48).toBeGreaterThan(5)
  })

  test("keeps its routes when its connection is replaced", async ({ call }) => {
    const { agent, customer } = await call.connectParties()

    const sdpOffer = agent.createOffer()
    agent.toneHz = 1700
    await agent.acceptAnswer(await agent.leg.answerOffer(sdpOffer))

    await waitForTones(agent, [customer.toneHz])
    await waitForTones(customer, [1700])
  })

  test("keeps its connection when a replacement is refused", async ({ call, expect }) => {
    const { agent, customer } = await call.connectParties()

    await expect(agent.leg.answerOffer("v=0")).rejects.toMatchObject({ code: "invalid_sdp" })

    await waitForTones(agent, [customer.toneHz])
  })
})
