import { networkInterfaces } from "node:os"

import { expect, test } from "vitest"

import { getAnnouncedAddress } from "./announcedAddress"

test("prefers the configured public address", () => {
  expect(getAnnouncedAddress({ host: "10.0.0.5", announcedAddress: "192.0.2.1" })).toBe("192.0.2.1")
})

test("replaces a wildcard host with an interface's address", () => {
  const address = getAnnouncedAddress({ host: "0.0.0.0" })

  expect(Object.values(networkInterfaces()).flat()).toContainEqual(
    expect.objectContaining({ address, family: "IPv4" }),
  )
})
