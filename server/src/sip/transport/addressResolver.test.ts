import dns from "node:dns/promises"

import { afterEach, expect, test, vi } from "vitest"

import { createAddressResolver } from "./addressResolver"

const createService = (port: number, priority: number, weight = 1) => ({
  name: "localhost",
  port,
  priority,
  weight,
})

async function resolvePorts(port: number | null, resolver = createAddressResolver("127.0.0.1")) {
  return (await resolver.resolveHost("localhost", port, "tls")).map((address) => address.port)
}

afterEach(() => vi.restoreAllMocks())

test("SRV records are ordered by priority, with weight zero last", async () => {
  const services = [createService(3, 20), createService(2, 10, 0), createService(1, 10)]
  const resolveSrv = vi.spyOn(dns, "resolveSrv").mockResolvedValue(services)
  expect(await resolvePorts(null)).toEqual([1, 2, 3])
  expect(resolveSrv).toHaveBeenCalledExactlyOnceWith("_sips._tcp.localhost")
})

test("a host with no SRV record gets the transport's default port", async () => {
  vi.spyOn(dns, "resolveSrv").mockRejectedValue({ code: dns.NOTFOUND })
  expect(await resolvePorts(null)).toEqual([5061])
})

test("an explicit port skips SRV", async () => {
  const resolveSrv = vi.spyOn(dns, "resolveSrv").mockResolvedValue([createService(1, 1)])
  expect(await resolvePorts(5071)).toEqual([5071])
  expect(resolveSrv).not.toHaveBeenCalled()
})

test("the last answer is used while DNS is failing", async () => {
  const resolver = createAddressResolver("127.0.0.1")
  const resolveSrv = vi.spyOn(dns, "resolveSrv").mockResolvedValue([createService(1, 1)])
  await resolvePorts(null, resolver)

  resolveSrv.mockRejectedValue({ code: dns.SERVFAIL })
  vi.spyOn(performance, "now").mockReturnValue(performance.now() + 3_600_000)
  expect(await resolvePorts(null, resolver)).toEqual([1])
  expect(resolveSrv).toHaveBeenCalledTimes(2)
})
