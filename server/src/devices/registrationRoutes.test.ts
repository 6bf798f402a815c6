import { expect } from "vitest"

import { registerDevice, subscribeDevice, test } from "../../../test/support/pushTest"
import { createTestTenant, signInAgent } from "../../../test/support/testTenant"
import { deviceRegistrations } from "../db/schema/devices"

test("replaces the session's registration", async ({ api, tenant, pushService }) => {
  await subscribeDevice(api, pushService)
  const { registration } = await subscribeDevice(api, pushService)

  expect(await tenant.runTransaction((tx) => tx.select().from(deviceRegistrations))).toMatchObject([
    registration,
  ])
})

test("refuses an endpoint whose host is not on the operator's list", async ({ api, device }) => {
  const registration = { ...device.registration, pushToken: "https://push.invalid/up1" }

  await expect(registerDevice(api, [registration])).rejects.toMatchObject({
    reason: "host_not_allowed",
    details: { host: "push.invalid" },
  })
})

test("refuses keys that cannot encrypt", async ({ api, device }) => {
  await expect(
    registerDevice(api, [{ ...device.registration, publicKey: "AAAA" }]),
  ).rejects.toMatchObject({ code: "invalid_request" })
})

test("a phone that signs in to another tenant loses its earlier registration", async ({
  server,
  tenant,
  device,
}) => {
  const otherTenant = await createTestTenant(server.context.database)
  const { api } = await signInAgent(server.url, await otherTenant.createAgent())

  await registerDevice(api, [device.registration])

  expect(await tenant.runTransaction((tx) => tx.select().from(deviceRegistrations))).toEqual([])
})
