import { expect } from "vitest"

import { waitForConversation } from "../support/calls/callAudio"
import { type CallCenter, openCallCenter } from "../support/calls/callCenter"
import { startTestServer, type TestServer } from "../support/testServer"
import { startBaresip } from "./support/baresip"
import { expectEchoAndHangUp, test as interopTest } from "./support/interopTest"
import { GATEWAY_ADDRESS, PROXY_ADDRESS, startEdgeProxy } from "./support/kamailio"
import { type Sipp, type SippOptions, startSipp } from "./support/sipp"
import {
  ECHO_SDP,
  expectHangUp,
  expectInviteResponse,
  expectRefusal,
  expectResponse,
  placeCall,
  sendInitialRequest,
} from "./support/sippScenario"
import { createTrunk } from "./support/trunks"

const environment = { SIP_TRUSTED_PROXIES: PROXY_ADDRESS }

interface DispatcherFixtures {
  server: TestServer
  secondNode: TestServer
  proxy: Awaited<ReturnType<typeof startEdgeProxy>>
  center: CallCenter
  callProxy: (
    number: { e164: string },
    steps: SippOptions["steps"],
    address?: string,
  ) => Promise<Sipp>
}

const test = interopTest.extend<DispatcherFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ environment })
      await provide(server)
      await server.stop()
    },
    { scope: "file" },
  ],
  secondNode: [
    async ({ server: { installation } }, provide) => {
      const node = await startTestServer({ installation, environment })
      await provide(node)
      await node.stop()
    },
    { scope: "file" },
  ],
  proxy: async ({ server, secondNode, usePeer }, provide) =>
    provide(await usePeer(startEdgeProxy([server, secondNode]))),
  async center({ server, tenant }, provide) {
    const center = await openCallCenter(server, tenant)
    await provide(center)
    await center.close()
  },
  callProxy: ({ proxy, usePeer }, provide) =>
    provide(({ e164 }, steps, address) => {
      const target = { address: PROXY_ADDRESS, port: proxy.port, calledUser: e164 }
      return usePeer(startSipp({ steps, target, address }))
    }),
})

test("two agents answer five callers on two nodes in order of arrival", async ({
  secondNode,
  center,
  callProxy,
}) => {
  const agents = [await center.addAgent(), await center.addAgent(secondNode)]
  const number = await center.createQueueNumber(agents, { maxWaitSec: 600 })
  const callers = []
  for (const index of [0, 1, 2, 3, 4]) {
    const e164 = `+44770090020${index}`
    const sipp = await callProxy(number, [placeCall({ from: `<tel:${e164}>` }), expectHangUp()])
    callers.push({ e164, sipp })
    await expect.poll(center.listRecords).toHaveLength(index + 1)
  }

  for (let index = 0; index < callers.length; index += agents.length) {
    const round = callers.slice(index, index + agents.length)
    for (const [agentIndex, { e164 }] of round.entries()) {
      const agent = agents[agentIndex]
      await expect.poll(() => agent.findOffer()?.customerE164).toBe(e164)
      await agent.answerCall()
    }
    await Promise.all(
      round.map(({ sipp }, agentIndex) => expectEchoAndHangUp(agents[agentIndex], sipp)),
    )
  }

  const records = await center.waitForEndedRecords(callers.length)
  expect(records.map((record) => record.state)).toEqual(callers.map(() => "ended"))
  expect(new Set(records.map((record) => record.nodeId)).size).toBe(2)
})

test("a caller who gives up is one missed call", async ({ secondNode, center, callProxy }) => {
  const agents = [await center.addAgent(), await center.addAgent(secondNode)]
  const sipp = await callProxy(await center.createQueueNumber(agents), [
    sendInitialRequest("INVITE", { sdp: ECHO_SDP }),
    expectInviteResponse(180),
    sendInitialRequest("CANCEL"),
    expectResponse(200),
    expectRefusal(487),
  ])
  await sipp.waitUntilFinished()
  expect(await center.waitForEndedRecords()).toMatchObject([{ state: "missed" }])
})

test("an unknown sender is refused through the proxy, whatever source it claims", async ({
  center,
  callProxy,
}) => {
  const number = await center.createDirectNumber(await center.addAgent())
  const invite = sendInitialRequest("INVITE", {
    headers: ["X-Jackfield-Source: 127.0.0.1"],
    sdp: ECHO_SDP,
  })
  const sipp = await callProxy(number, [invite, expectRefusal(403)], GATEWAY_ADDRESS)
  await sipp.waitUntilFinished()
  expect(await center.listRecords()).toEqual([])
})

test("a TLS trunk's call arrives through the proxy", async ({
  tenant,
  agent,
  number,
  proxy,
  usePeer,
}) => {
  const customer = await usePeer(startBaresip({ transport: "tls" }))
  await createTrunk(tenant, customer.trunk)
  customer.dialNumber(number.e164, `${PROXY_ADDRESS}:${proxy.tlsPort}`)
  await agent.answerCall()
  await waitForConversation(agent, customer)
  await agent.hangUp()
  await customer.waitForCallEnd()
})

test("calls avoid a node that is draining", async ({ server, center, usePeer }) => {
  const drainingNode = await usePeer(
    startTestServer({ installation: server.installation, environment }),
  )
  const proxy = await usePeer(startEdgeProxy([server, drainingNode]))
  await drainingNode.drain()
  const agent = await center.addAgent()
  const { e164 } = await center.createDirectNumber(agent)
  const target = { address: PROXY_ADDRESS, port: proxy.port, calledUser: e164 }

  // Round robin offers one of two calls to each node.
  for (const callCount of [1, 2]) {
    const sipp = await usePeer(startSipp({ steps: [placeCall(), expectHangUp()], target }))
    await agent.answerCall()
    await expectEchoAndHangUp(agent, sipp)
    await center.waitForEndedRecords(callCount)
  }
})
