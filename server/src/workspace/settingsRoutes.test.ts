import { settingsAdminRoutes } from "@jackfield/protocol/admin/settings"
import { expect } from "vitest"

import { test } from "../../../test/support/adminTest"

test("an update changes only the settings that it names", async ({ api }) => {
  const settings = await api.request(settingsAdminRoutes.getSettings)
  const body = { timeZone: "Asia/Kolkata", allowedCountries: ["GB", "IE"] }

  await api.request(settingsAdminRoutes.updateSettings, { body })

  expect(await api.request(settingsAdminRoutes.getSettings)).toEqual({ ...settings, ...body })
})

test.for(["Europe/Londn", "BST", "+01:00"])(
  "the time zone %s is refused by name",
  async (timeZone, { api }) => {
    await expect(
      api.request(settingsAdminRoutes.updateSettings, { body: { timeZone } }),
    ).rejects.toMatchObject({
      fields: { timeZone: expect.stringContaining(`“${timeZone}” is not a time zone`) },
    })
  },
)
