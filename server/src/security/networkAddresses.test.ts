import { expect, test } from "vitest"

import { isAddressInNetworks, isPermittedDestination } from "./networkAddresses"

// Pure classification: no test here opens a connection.
test.each([
  "127.0.0.1",
  "10.1.2.3",
  "169.254.0.1",
  "::1",
  "::ffff:192.168.0.1",
  "0.0.0.0",
  "invalid",
])("%s is not a permitted destination by default", (address) => {
  expect(isPermittedDestination(address, [])).toBe(false)
})

test("a private address is permitted inside an allowed network", () => {
  expect(isPermittedDestination("10.1.2.3", ["fd00::/8", "10.1.0.0/16"])).toBe(true)
})

test("an IPv4-mapped address matches its IPv4 form", () => {
  expect(isAddressInNetworks("::ffff:127.0.0.1", ["127.0.0.1"])).toBe(true)
})
