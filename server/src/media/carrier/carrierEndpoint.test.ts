import fc from "fast-check"
import { describe } from "vitest"

import { test } from "../../../../test/support/audio/mediaTest"
import { detectTones, measureTone, splitIntoWindows } from "../../../../test/support/audio/tones"
import { waitForSilence, waitForTones } from "../../../../test/support/audio/waitForAudio"
import { G711Codec } from "../codecs/g711"

describe.concurrent("negotiation", () => {
  test.for(["none", "srtp"] as const)("offers with encryption %s", async (encryption, { call }) => {
    const agent = await call.addAgent("agent")
    const customer = await call.createRtpPhone({ encryption, codec: "PCMA" })
    const leg = call.session.addCarrierLeg({ id: "customer", encryption, onMediaTimeout() {} })
    call.session.setRoutes({ agent: ["customer"], customer: ["agent"] })

    await leg.acceptAnswer(customer.answerOffer(await leg.createOffer()))

    await waitForTones(agent, [customer.toneHz])
    await waitForTones(customer, [agent.toneHz])
  })

  test("moves to another port, key and codec", async ({ call }) => {
    const { agent, customer } = await call.connectParties({ encryption: "srtp" })
    const gateway = await call.createRtpPhone({ encryption: "srtp", codec: "PCMA" })

    gateway.acceptAnswer(await customer.leg.answerOffer(gateway.createOffer()))

    await waitForTones(agent, [gateway.toneHz])
    await waitForTones(gateway, [agent.toneHz])
  })

  test("sends no audio while the carrier holds the call", async ({ call }) => {
    const { agent, customer } = await call.connectParties()

    await customer.leg.answerOffer(customer.createOffer("sendonly"))
    await waitForSilence(customer)

    await customer.leg.answerOffer(customer.createOffer())
    await waitForTones(customer, [agent.toneHz])
  })

  test("carries on after a refused offer", async ({ call, expect }) => {
    const { agent, customer } = await call.connectParties({ encryption: "srtp" })
    const plainPhone = await call.createRtpPhone()

    const answer = customer.leg.answerOffer(plainPhone.createOffer())

    await expect(answer).rejects.toMatchObject({ code: "encryption_mismatch" })
    await waitForTones(agent, [customer.toneHz])
    await waitForTones(customer, [agent.toneHz])
  })
})

describe.concurrent("packets", () => {
  test("exchanges 30 ms packets", async ({ call, expect }) => {
    const { customer } = await call.connectParties({ packetMs: 30 })

    expect(customer.receivedPackets.at(-1).payload).toHaveLength(240)
  })

  test.for(["none", "srtp"] as const)(
    "follows a new SSRC with encryption %s",
    async (encryption, { call }) => {
      const { agent, customer } = await call.connectParties({ encryption })

      customer.restartStream()
      customer.toneHz = 1700

      await waitForTones(agent, [1700])
    },
  )

  test("neither plays nor answers an unknown sender's RTP", async ({ call, expect }) => {
    const { agent, customer } = await call.connectParties()
    const unknownSender = await call.createRtpPhone()
    customer.isPaused = true

    unknownSender.acceptAnswer(customer.sdpAnswer)

    expect(detectTones(await agent.captureAudio(1000))).not.toContain(unknownSender.toneHz)
    expect(unknownSender.receivedPackets).toEqual([])
    await waitForTones(customer, [agent.toneHz])
  })

  test.for(["none", "srtp"] as const)(
    "survives malformed packets with encryption %s",
    async (encryption, { call }) => {
      const { agent, customer } = await call.connectParties({ encryption })
      const datagrams = fc.sample(fc.uint8Array({ maxLength: 2000, size: "max" }), {
        seed: 7,
        numRuns: 100,
      })

      for (const datagram of datagrams) customer.sendDatagram(datagram)
      customer.toneHz = 1700

      await waitForTones(agent, [1700])
    },
  )
})

describe.concurrent("DTMF", () => {
  test("sends digits in order, repeats included", async ({ call, expect }) => {
    const { agent, customer } = await call.connectParties({ dtmfPayloadType: 96 })

    customer.leg.sendDtmf("11")
    customer.leg.sendDtmf("0#*")

    await expect.poll(() => customer.receivedDigits).toBe("110#*")
    await waitForTones(customer, [agent.toneHz])
  })

  test("marks an event's first packet and sends its last three times", async ({ call, expect }) => {
    const customer = await call.addCustomer("customer")
    const listEvents = () =>
      customer.receivedPackets
        .filter(({ header }) => header.payloadType === 101)
        .map(({ header, payload }) => `${Number(header.marker)} ${payload.toString("hex")}`)

    customer.leg.sendDtmf("5")

    const updates = ["1 050a00a0", "0 050a0140", "0 050a01e0", "0 050a0280", "0 050a0320"]
    await expect.poll(listEvents).toEqual([...updates, ...Array(3).fill("0 058a03c0")])
  })

  test("sends tones to a carrier that takes no events", async ({ call, expect }) => {
    const customer = await call.addCustomer("customer", { dtmfPayloadType: null })
    const hasDualTone = () => {
      const payloads = Buffer.concat(customer.receivedPackets.map(({ payload }) => payload))
      return splitIntoWindows(new G711Codec("PCMU").decode(payloads), 480).some(
        (window) => measureTone(window, 852) > 5000 && measureTone(window, 1336) > 5000,
      )
    }

    customer.leg.sendDtmf("8")

    await expect.poll(hasDualTone).toBe(true)
  })

  test("reports each received digit once, and relays none", async ({ call, expect }) => {
    const customer = await call.addCustomer("customer")
    const supplier = await call.addCustomer("supplier")
    call.session.setRoutes({ supplier: ["customer"] })
    await waitForTones(supplier, [customer.toneHz])

    customer.sendDtmf("44#")

    await expect.poll(() => customer.onDtmf.mock.calls.join("")).toBe("44#")
    await waitForTones(supplier, [customer.toneHz])
    expect(supplier.receivedDigits).toBe("")
  })
})
