import { callReplayRoutes } from "@jackfield/protocol/admin/callReplay"
import { queueAdminRoutes } from "@jackfield/protocol/admin/queues"
import { callRoutes } from "@jackfield/protocol/calls"
import { expect } from "vitest"

import { insertCall } from "../../../test/support/activityBuilders"
import { test } from "../../../test/support/adminTest"
import { createTestTenant } from "../../../test/support/testTenant"

const addQueue = (api, values) =>
  api.request(queueAdminRoutes.addQueue, {
    body: { name: "Billing", memberAgentIds: [], ...values },
  })

const removeQueue = (api, { id }) => api.request(queueAdminRoutes.removeQueue, { params: { id } })

test("a new queue waits 30 s by default", async ({ api }) => {
  expect(await addQueue(api, {})).toMatchObject({ maxWaitSec: 30, memberAgentIds: [] })
})

test("an update replaces the members", async ({ tenant, admin, api }) => {
  const { id } = await tenant.createQueue([await tenant.createAgent()])
  const body = { name: "Support", maxWaitSec: 120, memberAgentIds: [admin.id] }

  await api.request(queueAdminRoutes.updateQueue, { params: { id }, body })

  expect((await api.request(queueAdminRoutes.listQueues)).items).toEqual([{ id, ...body }])
})

test("a name already in use is refused, whatever its letter case", async ({ tenant, api }) => {
  await tenant.createQueue([], { name: "Support" })

  await expect(addQueue(api, { name: "support" })).rejects.toHaveProperty("fields.name")
})

test("another tenant's agent cannot be a member", async ({ server, api }) => {
  const { id } = await (await createTestTenant(server.context.database)).createAgent()

  await expect(addQueue(api, { memberAgentIds: [id] })).rejects.toHaveProperty(
    "fields.memberAgentIds",
  )
})

test("removing a queue that a number rings is refused, naming the number", async ({
  tenant,
  api,
}) => {
  const queue = await tenant.createQueue([])
  await tenant.createNumber({ queueId: queue.id, label: "Helpline" })

  await expect(removeQueue(api, queue)).rejects.toMatchObject({
    code: "conflict",
    message: expect.stringContaining("Helpline"),
  })
})

test("a removed queue is no longer a transfer target", async ({ tenant, api }) => {
  await removeQueue(api, await tenant.createQueue([await tenant.createAgent()]))

  expect((await api.request(callRoutes.listTransferTargets)).queues).toEqual([])
})

test("a removed queue keeps its calls", async ({ tenant, api }) => {
  const queue = await tenant.createQueue([], { name: "Returns" })
  const number = await tenant.createNumber()
  await insertCall(tenant, number, { queueId: queue.id })

  await removeQueue(api, queue)

  const { items } = await api.request(callReplayRoutes.searchCalls, { query: {} })
  expect(items).toMatchObject([{ queueName: "Returns" }])
})
