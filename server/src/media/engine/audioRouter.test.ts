import { describe } from "vitest"

import { test } from "../../../../test/support/audio/mediaTest"
import {
  waitForHoldMusic,
  waitForRingback,
  waitForSilence,
  waitForTones,
} from "../../../../test/support/audio/waitForAudio"
import { HOLD_MUSIC_ID, RINGBACK_ID } from "../media.types"

describe.concurrent("routing", () => {
  test.for([
    ["opus", "PCMU", "none"],
    ["opus", "PCMA", "srtp"],
    ["g711", "PCMU", "srtp"],
    ["g711", "PCMA", "none"],
  ] as const)(
    "joins %s on the phone to %s with encryption %s",
    async ([phoneCodec, codec, encryption], { call }) => {
      const agent = await call.addAgent("agent", phoneCodec)
      const customer = await call.addCustomer("customer", { codec, encryption })

      call.session.setRoutes({ agent: ["customer"], customer: ["agent"] })

      await waitForTones(agent, [customer.toneHz])
      await waitForTones(customer, [agent.toneHz])
    },
  )

  test("gives each party of a conference everyone else", async ({ call }) => {
    const parties = {
      firstAgent: await call.addAgent("firstAgent"),
      secondAgent: await call.addAgent("secondAgent"),
      thirdAgent: await call.addAgent("thirdAgent", "g711"),
      customer: await call.addCustomer("customer"),
      supplier: await call.addCustomer("supplier", { packetMs: 30 }),
      courier: await call.addCustomer("courier", { codec: "PCMA" }),
    }
    const listOthers = (id) => Object.keys(parties).filter((otherId) => otherId !== id)

    call.session.setRoutes(
      Object.fromEntries(Object.keys(parties).map((id) => [id, listOthers(id)])),
    )

    await Promise.all(
      Object.entries(parties).map(([id, party]) =>
        waitForTones(
          party,
          listOthers(id).map((otherId) => parties[otherId].toneHz),
        ),
      ),
    )
  })

  test("keeps a consultation from a customer on hold", async ({ call }) => {
    const agent = await call.addAgent("agent")
    const colleague = await call.addAgent("colleague")
    const customer = await call.addCustomer("customer")

    call.session.setRoutes({
      agent: ["colleague"],
      colleague: ["agent"],
      customer: [HOLD_MUSIC_ID],
    })

    await waitForTones(agent, [colleague.toneHz])
    await waitForTones(colleague, [agent.toneHz])
    await waitForHoldMusic(customer)
  })

  test("plays ringback", async ({ call }) => {
    const customer = await call.addCustomer("customer")

    call.session.setRoutes({ customer: [RINGBACK_ID] })

    await waitForRingback(customer)
  })

  test("applies a route to an endpoint that is added later", async ({ call }) => {
    call.session.setRoutes({ customer: ["agent"] })

    const customer = await call.addCustomer("customer")
    const agent = await call.addAgent("agent")

    await waitForTones(customer, [agent.toneHz])
  })

  test.for(["is removed from the table", "stops sending"])(
    "keeps sending packets when the only source %s",
    async (cause, { call, expect }) => {
      const agent = await call.addAgent("agent")
      const customer = await call.addCustomer("customer")
      call.session.setRoutes({ agent: ["customer"] })
      await waitForTones(agent, [customer.toneHz])

      if (cause === "stops sending") customer.isPaused = true
      else call.session.setRoutes({})
      await waitForSilence(agent)

      const packetCount = agent.receivedPackets.length
      await expect.poll(() => agent.receivedPackets.length).toBeGreaterThan(packetCount)
    },
  )

  test("keeps one RTP stream as a listener switches between sources", async ({ call, expect }) => {
    const agent = await call.addAgent("agent")
    const colleague = await call.addAgent("colleague")
    const customer = await call.addCustomer("customer")

    call.session.setRoutes({ customer: ["agent"] })
    await waitForTones(customer, [agent.toneHz])
    call.session.setRoutes({ customer: ["agent", "colleague"] })
    await waitForTones(customer, [agent.toneHz, colleague.toneHz])
    call.session.setRoutes({ customer: [HOLD_MUSIC_ID] })
    await waitForHoldMusic(customer)

    const headers = customer.receivedPackets.map((packet) => packet.header)
    for (const [index, header] of headers.slice(1).entries()) {
      expect(header.ssrc).toBe(headers[index].ssrc)
      expect(header.sequenceNumber).toBe(headers[index].sequenceNumber + 1)
      expect(header.timestamp).toBeGreaterThan(headers[index].timestamp)
      if (!header.marker) expect(header.timestamp).toBe(headers[index].timestamp + 160)
    }
  })
})
