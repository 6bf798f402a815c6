import { settingsAdminRoutes } from "@jackfield/protocol/admin/settings"
import { workspaceRoutes } from "@jackfield/protocol/workspace"
import { expect, onTestFinished } from "vitest"

import { test } from "../../../test/support/adminTest"
import { connectSocket } from "../../../test/support/socketClient"
import { signInAgent } from "../../../test/support/testTenant"

test("an agent gets their own, their queues' and the outbound-only numbers", async ({
  server,
  tenant,
  admin,
}) => {
  const agent = await tenant.createAgent()
  await tenant.createNumber({ label: "Own", boundAgentId: agent.id })
  await tenant.createNumber({ label: "Own queue", queueId: (await tenant.createQueue([agent])).id })
  await tenant.createNumber({ label: "Outbound" })
  await tenant.createNumber({ label: "Colleague", boundAgentId: admin.id })
  await tenant.createNumber({
    label: "Other queue",
    queueId: (await tenant.createQueue([admin])).id,
  })
  const { api } = await signInAgent(server.url, agent)

  const { numbers } = await api.request(workspaceRoutes.getWorkspace)

  expect(numbers.map(({ label }) => label)).toEqual(["Outbound", "Own", "Own queue"])
})

test("an administrator's change reaches a signed-in phone", async ({ server, tenant, api }) => {
  const { accessToken } = await signInAgent(server.url, await tenant.createAgent())
  const socket = await connectSocket(server.url, accessToken)
  onTestFinished(socket.close)

  await api.request(settingsAdminRoutes.updateSettings, { body: { name: "Renamed" } })

  expect(await socket.waitForEvent("workspace.changed")).toEqual({ resource: "tenant" })
})

test("an agent's token opens no route under /api/admin", async ({ server, tenant }) => {
  const { api } = await signInAgent(server.url, await tenant.createAgent())
  const { paths } = await (await api.fetch("/api/openapi.json")).json()
  const adminPaths = Object.keys(paths).filter((path) => path.startsWith("/api/admin/"))

  const statuses = new Set()
  for (const path of adminPaths) {
    for (const method of Object.keys(paths[path])) {
      statuses.add((await api.fetch(path, { method: method.toUpperCase() })).status)
    }
  }

  expect([...statuses]).toEqual([403])
})
