import { accountRoutes } from "@jackfield/protocol/accounts"
import { expect } from "vitest"

import { test } from "../../../test/support/serverTest"
import { signInAgent } from "../../../test/support/testTenant"

test("an update changes only the fields that it names", async ({ server, tenant }) => {
  const { api } = await signInAgent(server.url, await tenant.createAgent({ availability: "away" }))

  const agent = await api.request(accountRoutes.updateProfile, { body: { defaultRegion: "de" } })

  expect(agent).toMatchObject({ defaultRegion: "DE", availability: "away" })
})

test("an unknown region is refused at its field", async ({ server, tenant }) => {
  const { api } = await signInAgent(server.url, await tenant.createAgent())

  await expect(
    api.request(accountRoutes.updateProfile, { body: { defaultRegion: "ZZ" } }),
  ).rejects.toHaveProperty("fields.defaultRegion")
})

test("a colleague's direct number cannot be the default caller ID", async ({ server, tenant }) => {
  const number = await tenant.createNumber({ boundAgentId: (await tenant.createAgent()).id })
  const { api } = await signInAgent(server.url, await tenant.createAgent())

  await expect(
    api.request(accountRoutes.updateProfile, { body: { defaultNumberId: number.id } }),
  ).rejects.toMatchObject({ reason: "caller_id_not_allowed" })
})
