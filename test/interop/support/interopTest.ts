import { CUSTOMER_E164 } from "../../support/activityBuilders"
import { TEST_TONES_HZ } from "../../support/audio/tones"
import { waitForTones } from "../../support/audio/waitForAudio"
import { type AgentPhone, connectAgentPhone } from "../../support/calls/agentPhone"
import { startTestCarrier } from "../../support/calls/testCarrier"
import { test as serverTest } from "../../support/serverTest"
import type { TestTenant } from "../../support/testTenant"
import { type Sipp, type SippOptions, startSipp } from "./sipp"
import { createTrunk, deleteTrunk } from "./trunks"

type StartSipp = (steps: SippOptions["steps"], options?: Partial<SippOptions>) => Promise<Sipp>

interface InteropFixtures {
  /** Returns the started peer, and stops it when the test ends. */
  usePeer: <Peer extends { stop: () => unknown }>(peer: Promise<Peer>) => Promise<Peer>
  agent: AgentPhone
  /** Bound to `agent`. */
  number: Awaited<ReturnType<TestTenant["createNumber"]>>
  /** SIPp calls `number`, over a trunk that authorizes 127.0.0.1. */
  callFromSipp: StartSipp
  /** `agent` calls a customer, over a trunk to SIPp. */
  callToSipp: StartSipp
}

export const test = serverTest.extend<InteropFixtures>({
  async usePeer({ tenant }, provide) {
    const peers: { stop: () => unknown }[] = []
    await provide(async (startingPeer) => {
      peers.unshift(await startingPeer)
      return startingPeer
    })
    await deleteTrunk(tenant)
    for (const peer of peers) await peer.stop()
  },

  async agent({ server, tenant }, provide) {
    const agent = await connectAgentPhone(server.url, await tenant.createAgent(), TEST_TONES_HZ[1])
    await provide(agent)
    agent.close()
  },

  number: async ({ tenant, agent }, provide) =>
    provide(await tenant.createNumber({ boundAgentId: agent.agent.id })),

  async callFromSipp({ server, tenant, number, usePeer }, provide) {
    const carrier = await startTestCarrier()
    await carrier.createTrunk(tenant)
    const target = { port: server.sipPort, calledUser: number.e164 }
    await provide((steps, options) => usePeer(startSipp({ steps, target, ...options })))
    await carrier.close()
  },

  callToSipp: ({ tenant, agent, number, usePeer }, provide) =>
    provide(async (steps, options) => {
      const sipp = await usePeer(startSipp({ steps, ...options }))
      await createTrunk(tenant, { port: sipp.port })
      await agent.placeCall(CUSTOMER_E164, number)
      return sipp
    }),
})

/** Checks audio both ways through SIPp's echo, hangs up, and waits for the scenario to pass. */
export async function expectEchoAndHangUp(agent: AgentPhone, sipp: Sipp): Promise<void> {
  await sipp.waitForMarker("talking")
  await waitForTones(agent, [agent.toneHz])
  await agent.hangUp()
  await sipp.waitUntilFinished()
}
