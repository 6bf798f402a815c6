import { describe } from "vitest"
import { RtcpRrPacket } from "werift-rtp"

import { test } from "../../../../test/support/audio/mediaTest"
import { waitForSilence } from "../../../../test/support/audio/waitForAudio"

/** Resolves once a leg that receives nothing from now on has timed out, by the same clock. */
function waitForFullTimeout({ session }) {
  return new Promise((onMediaTimeout) => {
    session
      .addCarrierLeg({ id: "reference", encryption: "none", onMediaTimeout })
      .startMediaTimeout()
  })
}

describe.concurrent("the media timeout", () => {
  test("reports a silent carrier whose RTCP stops", async ({ call, expect }) => {
    const { agent, customer } = await call.connectParties()
    customer.leg.startMediaTimeout()
    customer.sendDatagram(new RtcpRrPacket({ ssrc: 1 }).serialize())

    customer.toneHz = 0
    await waitForSilence(agent)
    customer.isPaused = true

    await expect.poll(() => customer.onMediaTimeout).toHaveBeenCalledOnce()
  })

  test("marks a carrier that sends nothing as idle, until it sends again", async ({
    call,
    expect,
  }) => {
    const customer = await call.addCustomer("customer")
    customer.leg.startMediaTimeout()

    customer.isPaused = true
    await expect.poll(() => customer.onIdle).toHaveBeenCalled()
    expect(await customer.leg.isIdle()).toBe(true)

    customer.isPaused = false
    await expect.poll(customer.leg.isIdle).toBe(false)
  })

  test("reports only the phone whose media is cut", async ({ call, expect }) => {
    const { agent, customer } = await call.connectParties()
    customer.leg.startMediaTimeout()

    agent.impairment = { lossRate: 1 }

    await expect.poll(() => agent.onMediaTimeout).toHaveBeenCalledOnce()
    expect(customer.onMediaTimeout).not.toHaveBeenCalled()
  })

  test("reports a phone that closes its connection", async ({ call, expect }) => {
    const { agent } = await call.connectParties()

    agent.close()

    await expect.poll(() => agent.onMediaTimeout).toHaveBeenCalledOnce()
    expect(call.onFailure).not.toHaveBeenCalled()
  })

  test("reports a carrier whose media is cut", async ({ call, expect }) => {
    const { customer } = await call.connectParties()
    customer.leg.startMediaTimeout()

    customer.impairment = { lossRate: 1 }

    await expect.poll(() => customer.onMediaTimeout).toHaveBeenCalledOnce()
  })

  test("ignores a silent phone that nobody hears", async ({ call, expect }) => {
    const { agent } = await call.connectParties()

    agent.toneHz = 0
    call.session.setRoutes({})
    await waitForFullTimeout(call)

    expect(agent.onMediaTimeout).not.toHaveBeenCalled()
  })

  test("ignores a carrier that is still ringing", async ({ call, expect }) => {
    const customer = await call.addCustomer("customer")

    customer.isPaused = true
    await waitForFullTimeout(call)

    expect(customer.onMediaTimeout).not.toHaveBeenCalled()
  })

  test("ignores a carrier that holds the call", async ({ call, expect }) => {
    const { agent, customer } = await call.connectParties()
    customer.leg.startMediaTimeout()

    await customer.leg.answerOffer(customer.createOffer("inactive"))
    customer.isPaused = true
    await waitForSilence(agent)
    await waitForFullTimeout(call)

    expect(customer.onMediaTimeout).not.toHaveBeenCalled()
  })

  test("ignores a carrier that suppresses silence", async ({ call, expect }) => {
    const { agent, customer } = await call.connectParties()
    customer.leg.startMediaTimeout()

    customer.toneHz = 0
    await waitForSilence(agent)
    customer.isPaused = true
    await agent.captureAudio(100)
    await waitForFullTimeout(call)

    expect(customer.onMediaTimeout).not.toHaveBeenCalled()
  })
})
