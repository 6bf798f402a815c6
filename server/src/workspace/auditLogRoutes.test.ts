import { agentAdminRoutes } from "@jackfield/protocol/admin/agents"
import { auditLogRoutes } from "@jackfield/protocol/admin/auditLog"
import { queueAdminRoutes } from "@jackfield/protocol/admin/queues"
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

test("a queue's entry names only the members who joined or left", async ({
  tenant,
  admin,
  api,
}) => {
  const removedAgent = await tenant.createAgent({ displayName: "Kit Adams" })
  const addedAgent = await tenant.createAgent({ displayName: "Sam Patel" })
  const { id, name } = await tenant.createQueue([admin, removedAgent])

  await api.request(queueAdminRoutes.updateQueue, {
    params: { id },
    body: { name, memberAgentIds: [admin.id, addedAgent.id] },
  })

  expect((await listEntries(api)).items[0].changes).toEqual([
    { field: "Members added", from: null, to: "Sam Patel" },
    { field: "Members removed", from: null, to: "Kit Adams" },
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
