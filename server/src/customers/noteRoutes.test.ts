import { randomUUID } from "node:crypto"

import { customerRoutes } from "@jackfield/protocol/customers"
import { expect } from "vitest"

import { collectAllPages, insertCustomer } from "../../../test/support/activityBuilders"
import type { ApiClient } from "../../../test/support/apiClient"
import { test } from "../../../test/support/signedInTest"
import { connectSocket } from "../../../test/support/socketClient"
import { createTestTenant, signInAgent } from "../../../test/support/testTenant"
import { notes } from "../db/schema/customers"

function createNote(api: ApiClient, customer: { id: string }, values = {}) {
  const body = { id: randomUUID(), body: "Prefers mornings", ...values }
  return api.request(customerRoutes.createNote, { params: { id: customer.id }, body })
}

function listAllNotes(api: ApiClient, { id }: { id: string }) {
  return collectAllPages((cursor) =>
    api.request(customerRoutes.listNotes, { params: { id }, query: { cursor, limit: 2 } }),
  )
}

test("a note that is sent twice is stored once", async ({ api, tenant }) => {
  const customer = await insertCustomer(tenant)

  const note = await createNote(api, customer)
  await createNote(api, customer, { id: note.id })

  expect(await listAllNotes(api, customer)).toEqual([note])
})

test("the id of another customer's note is refused", async ({ api, tenant }) => {
  const { id } = await createNote(api, await insertCustomer(tenant))

  const otherCustomer = await insertCustomer(tenant, { phones: [] })

  await expect(createNote(api, otherCustomer, { id })).rejects.toMatchObject({ code: "conflict" })
})

test("another body under a used id is refused", async ({ api, tenant }) => {
  const customer = await insertCustomer(tenant)
  const { id } = await createNote(api, customer)

  await expect(createNote(api, customer, { id, body: "Prefers evenings" })).rejects.toMatchObject({
    code: "conflict",
  })
})

test("a note of 2,000 emoji is stored intact", async ({ api, tenant }) => {
  const body = "😀".repeat(2000)

  expect(await createNote(api, await insertCustomer(tenant), { body })).toMatchObject({ body })
})

test("notes page newest first", async ({ api, agent, tenant }) => {
  const customer = await insertCustomer(tenant)
  for (const day of [2, 3, 1]) {
    const values = { body: `Day ${day}`, createdAt: new Date(2026, 0, day) }
    await tenant.insertRow(notes, { ...values, customerId: customer.id, authorAgentId: agent.id })
  }

  expect((await listAllNotes(api, customer)).map((note) => note.body)).toEqual([
    "Day 3",
    "Day 2",
    "Day 1",
  ])
})

test.for([0, 2001])(
  "a note of %i characters is refused at its field",
  async (length, { api, tenant }) => {
    const customer = await insertCustomer(tenant)

    await expect(createNote(api, customer, { body: "x".repeat(length) })).rejects.toHaveProperty(
      "fields.body",
    )
  },
)

test("a note on another tenant's customer gets 404", async ({ server, api }) => {
  const customer = await insertCustomer(await createTestTenant(server.context.database))

  await expect(createNote(api, customer)).rejects.toMatchObject({ code: "not_found" })
})

test("only its author can delete a note", async ({ server, api, tenant }) => {
  const customer = await insertCustomer(tenant)
  const params = { id: (await createNote(api, customer)).id }
  const colleague = await signInAgent(server.url, await tenant.createAgent())

  await expect(colleague.api.request(customerRoutes.deleteNote, { params })).rejects.toMatchObject({
    code: "forbidden",
  })
  await api.request(customerRoutes.deleteNote, { params })

  expect(await listAllNotes(api, customer)).toEqual([])
})

test("a new note is announced to colleagues", async ({ server, api, tenant }) => {
  const customer = await insertCustomer(tenant)
  const colleague = await signInAgent(server.url, await tenant.createAgent())
  const socket = await connectSocket(server.url, colleague.accessToken)

  await createNote(api, customer)

  expect(await socket.waitForEvent("customer.changed")).toEqual({ id: customer.id, part: "notes" })
})
