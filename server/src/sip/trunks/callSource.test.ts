import { expect } from "vitest"

import { test } from "../../../../test/support/sip/endpointTest"

const REPORTED_SOURCE = { "X-Jackfield-Source": "127.0.0.9;transport=tls" }

test.for([
  [{}, true],
  [{ host: "localhost" }, true],
  [{ host: "127.0.0.2" }, false],
  [{ host: "127.0.0.2", secondaryHost: "127.0.0.1" }, true],
  [{ host: "127.0.0.2", inboundAddresses: ["127.0.0.0/30"] }, true],
  [{ inboundAddresses: ["127.0.0.2"] }, false],
  [{ transport: "tls" }, false],
] as const)(
  "a trunk with %j authorizes UDP from 127.0.0.1: %s",
  async ([settings, isExpected], { endpoint, peer, trunk }) => {
    peer.sendRequest("INVITE")
    const call = await endpoint.waitForCall()
    expect(await call.isFromTrunk({ ...trunk, ...settings })).toBe(isExpected)
  },
)

test("a trusted proxy reports the source", async ({ startEndpoint, startPeer }) => {
  const endpoint = await startEndpoint({ trustedProxies: ["127.0.0.2"] })
  const proxy = await startPeer(endpoint, "127.0.0.2")
  proxy.sendRequest("INVITE", { headers: REPORTED_SOURCE })
  expect((await endpoint.waitForCall()).source).toEqual({ address: "127.0.0.9", transport: "tls" })
})

test("any other sender's report is ignored", async ({ startEndpoint, startPeer }) => {
  const endpoint = await startEndpoint({ trustedProxies: ["127.0.0.2"] })
  const peer = await startPeer(endpoint)
  peer.sendRequest("INVITE", { headers: REPORTED_SOURCE })
  expect((await endpoint.waitForCall()).source).toEqual({ address: "127.0.0.1", transport: "udp" })
})
