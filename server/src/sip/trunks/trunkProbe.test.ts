import { once } from "node:events"
import net from "node:net"

import { describe, expect, onTestFinished, vi } from "vitest"

import { createTestCertificate } from "../../../../test/support/certificate"
import { test } from "../../../../test/support/sip/endpointTest"

test.for([
  ["200 OK", null],
  ["403 Forbidden", null],
  ["503 Maintenance", "The carrier is not taking calls (503 Maintenance)."],
] as const)("%s gives the reason %s", async ([status, reason], { endpoint, peer, trunk }) => {
  const probe = endpoint.probeTrunk(trunk)
  peer.sendResponse(await peer.waitForMessage("OPTIONS"), status)
  expect(await probe).toEqual({ status: reason ? "down" : "up", reason })
})

test("nothing is sent to an address that is not permitted", async ({
  startEndpoint,
  peer,
  trunk,
}) => {
  const endpoint = await startEndpoint({ isPermittedDestination: () => false })
  expect((await endpoint.probeTrunk(trunk)).reason).toContain("private network")
  expect(await peer.takeUnreadMessages()).toEqual([])
})

test("a connection that goes silent is replaced", async ({ endpoint }) => {
  const server = net.createServer().listen(0, "127.0.0.1")
  onTestFinished(() => void server.close())
  await once(server, "listening")
  const { port } = server.address() as net.AddressInfo

  for (const expectedCount of [1, 2]) {
    const probe = endpoint.probeTrunk({ host: "127.0.0.1", port, transport: "tcp" })
    const [socket] = await once(server, "connection")
    await once(socket, "data")
    await vi.advanceTimersByTimeAsync(16_000)
    expect((await probe).reason).toBe(`127.0.0.1:${port} did not answer.`)
    expect(endpoint.countResources().connectionCount).toBe(expectedCount)
  }
})

describe("a TLS trunk is down", () => {
  test("when its certificate is for another name", async ({ endpoint, startEndpoint }) => {
    const identity = await createTestCertificate(["other.example"])
    const { tlsPort: port } = await startEndpoint({ tls: { port: 0, ...identity } })
    const trunk = {
      host: "localhost",
      port,
      transport: "tls",
      caCertificate: identity.certificate,
    } as const
    expect((await endpoint.probeTrunk(trunk)).reason).toContain("is for another host name")
  })

  test("when only another trunk trusts its certificate", async ({ endpoint, startEndpoint }) => {
    const identity = await createTestCertificate()
    const { tlsPort: port } = await startEndpoint({ tls: { port: 0, ...identity } })
    const trunk = { host: "127.0.0.1", port, transport: "tls" } as const
    const trustingTrunk = { ...trunk, caCertificate: identity.certificate }
    expect((await endpoint.probeTrunk(trustingTrunk)).status).toBe("up")
    expect((await endpoint.probeTrunk(trunk)).reason).toContain("is not trusted")
  })
})
