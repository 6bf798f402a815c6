import { accountRoutes } from "@jackfield/protocol/accounts"
import { callReplayRoutes } from "@jackfield/protocol/admin/callReplay"
import { numberAdminRoutes } from "@jackfield/protocol/admin/numbers"
import { inboxRoutes } from "@jackfield/protocol/inbox"
import { workspaceRoutes } from "@jackfield/protocol/workspace"
import { expect } from "vitest"

import { insertCall, insertConversation } from "../../../test/support/activityBuilders"
import { test, uploadFile } from "../../../test/support/adminTest"
import { createToneWav, detectTonesInWav } from "../../../test/support/audio/wav"
import { createTestTenant } from "../../../test/support/testTenant"

const OUTBOUND_ONLY = { label: "Main line", binding: "outbound_only" }

const addNumber = (api, phoneNumber) =>
  api.request(numberAdminRoutes.addNumber, { body: { ...OUTBOUND_ONLY, phoneNumber } })

const updateNumber = (api, { id }, values) =>
  api.request(numberAdminRoutes.updateNumber, {
    params: { id },
    body: { ...OUTBOUND_ONLY, ...values },
  })

const removeNumber = (api, { id }) =>
  api.request(numberAdminRoutes.removeNumber, { params: { id } })

test.for([
  ["020 7946 0001", "+442079460001"],
  ["+44 (0)20 7946-0002", "+442079460002"],
  ["001 202 555 0103", "+12025550103"],
])("%s is stored as %s", async ([typedNumber, e164], { api }) => {
  expect(await addNumber(api, typedNumber)).toMatchObject({ e164 })
})

test.for(["0207", "999", "reception"])(
  "%s is refused at its field",
  async (typedNumber, { api }) => {
    await expect(addNumber(api, typedNumber)).rejects.toHaveProperty(
      "fields.phoneNumber",
      "Check the number",
    )
  },
)

test("a number that another tenant has is refused", async ({ server, api }) => {
  const { e164 } = await (await createTestTenant(server.context.database)).createNumber()

  await expect(addNumber(api, e164)).rejects.toThrow("Another workspace")
})

test("a number that another tenant has removed can be added", async ({ server, api }) => {
  const otherTenant = await createTestTenant(server.context.database)
  const { e164 } = await otherTenant.createNumber({ removedAt: new Date() })

  expect(await addNumber(api, e164)).toMatchObject({ e164 })
})

test("rebinding a number to an agent clears its queue", async ({ tenant, admin, api }) => {
  const { id: queueId } = await tenant.createQueue([])
  const number = await tenant.createNumber({ queueId })

  const updatedNumber = await updateNumber(api, number, {
    binding: "agent",
    boundAgentId: admin.id,
    queueId,
  })

  expect(updatedNumber).toMatchObject({ boundAgentId: admin.id, queueId: null })
})

test("a number cannot be bound to a removed queue", async ({ tenant, api }) => {
  const { id: queueId } = await tenant.createQueue([], { removedAt: new Date() })

  await expect(
    updateNumber(api, await tenant.createNumber(), { binding: "queue", queueId }),
  ).rejects.toHaveProperty("fields.queueId")
})

test("hours that overlap across midnight are refused, naming the other period", async ({
  tenant,
  api,
}) => {
  const periods = [
    { weekday: 1, opensAt: "22:00", closesAt: "06:00" },
    { weekday: 2, opensAt: "05:00", closesAt: "12:00" },
  ]

  await expect(
    updateNumber(api, await tenant.createNumber(), { openingHours: { periods, closedDates: [] } }),
  ).rejects.toMatchObject({
    fields: { "openingHours.periods.1.opensAt": "These hours overlap Monday 22:00–06:00" },
  })
})

test("an update that omits the opening hours keeps them", async ({ tenant, api }) => {
  const openingHours = { periods: [], closedDates: ["2030-12-25"] }
  const number = await tenant.createNumber({ openingHours })

  expect(await updateNumber(api, number, { label: "Sales" })).toMatchObject({ openingHours })
})

test("an uploaded greeting plays from its link", async ({ tenant, api }) => {
  const { id } = await tenant.createNumber()

  const { greetingUrl } = await uploadFile(
    api,
    numberAdminRoutes.uploadGreeting,
    { params: { id } },
    createToneWav(830, 500, 48_000),
  )

  expect(
    detectTonesInWav(new Uint8Array(await (await api.fetch(greetingUrl)).arrayBuffer())),
  ).toEqual([830])
})

test("a removed number is no longer a caller ID", async ({ tenant, api }) => {
  const number = await tenant.createNumber()
  await api.request(accountRoutes.updateProfile, { body: { defaultNumberId: number.id } })

  await removeNumber(api, number)

  expect((await api.request(workspaceRoutes.getWorkspace)).numbers).toEqual([])
  expect((await api.request(accountRoutes.getProfile)).defaultNumberId).toBeNull()
})

test("a removed number keeps its calls", async ({ tenant, api }) => {
  const number = await tenant.createNumber({ label: "Old line" })
  await insertCall(tenant, number)

  await removeNumber(api, number)

  const { items } = await api.request(callReplayRoutes.searchCalls, { query: { q: number.e164 } })
  expect(items).toMatchObject([{ numberLabel: "Old line" }])
})

test("a removed number's conversations stay in the inbox", async ({ tenant, admin, api }) => {
  const number = await tenant.createNumber({ boundAgentId: admin.id })
  const { id } = await insertConversation(tenant, number)

  await removeNumber(api, number)

  expect((await api.request(inboxRoutes.listInbox, { query: {} })).items).toMatchObject([{ id }])
})

test("adding a removed number again restores its row", async ({ tenant, api }) => {
  const number = await tenant.createNumber()
  await removeNumber(api, number)

  expect(await addNumber(api, number.e164)).toMatchObject({ id: number.id })
})
