import { agentAdminRoutes } from "@jackfield/protocol/admin/agents"
import { auditLogRoutes } from "@jackfield/protocol/admin/auditLog"
import { settingsAdminRoutes } from "@jackfield/protocol/admin/settings"
import { expect } from "vitest"

import { test } from "../../../test/support/adminTest"

const listEntries = (api, query = {}) => api.request(auditLogRoutes.listEntries, { query })

test("an entry names who changed which fields, from what to what", async ({
  tenant,
  admin,
  api,
}) => {
  await api.request(settingsAdminRoutes.updateSettings, {
    body: { name: tenant.name, allowPremiumRate: true },
  })

  expect((await listEntries(api)).items).toMatchObject([
    {
      actorName: admin.displayName,
      action: "settings.updated",
      changes: [{ field: "Premium-rate numbers", from: "Off", to: "On" }],
    },
  ])
})

test("a save that changes nothing is not logged", async ({ tenant, api }) => {
  await api.request(settingsAdminRoutes.updateSettings, { body: { name: tenant.name } })

  expect((await listEntries(api)).items).toEqual([])
})

test("entries of the same instant are each on exactly one page", async ({ tenant, api }) => {
  const names = ["a", "b", "c"]
  const invitees = names.map((name) => ({
    displayName: name,
    email: `${name}@${tenant.id}.example`,
  }))
  await api.request(agentAdminRoutes.inviteAgents, { body: { invitees } })

  const firstPage = await listEntries(api, { limit: 2 })
  const secondPage = await listEntries(api, { limit: 2, cursor: firstPage.nextCursor })

  expect([...firstPage.items, ...secondPage.items].map(({ subject }) => subject).sort()).toEqual(
    names,
  )
})
