import { randomUUID } from "node:crypto"

import { customerRoutes } from "@jackfield/protocol/customers"
import { inboxRoutes } from "@jackfield/protocol/inbox"
import { expect } from "vitest"

import {
  CUSTOMER_E164,
  insertCall,
  insertConversation,
  insertCustomer,
} from "../../../test/support/activityBuilders"
import type { ApiClient } from "../../../test/support/apiClient"
import { test } from "../../../test/support/signedInTest"
import { createTestTenant, signInAgent } from "../../../test/support/testTenant"

const PRIYA = { name: "Priya Shah", phones: ["07700 900123"] }

function updateCustomer(api: ApiClient, id: string, changes: object) {
  const body = { ...PRIYA, version: 1, ...changes }
  return api.request(customerRoutes.updateCustomer, { params: { id }, body })
}

async function listTimelineKinds(api: ApiClient, customerId: string) {
  const page = await api.request(inboxRoutes.listTimeline, { query: { customerId } })
  return page.items.map((item) => item.kind).sort()
}

test("a customer is stored clean, however it was typed", async ({ api }) => {
  const phones = ["(07700) 900-123", " ", "+44 7700 900123", "0049 30 123456"]
  const body = { name: " Priya Shah ", email: " Priya@Example.com ", phones }

  const { id } = await api.request(customerRoutes.createCustomer, { body })

  expect(await api.request(customerRoutes.getCustomer, { params: { id } })).toMatchObject({
    name: "Priya Shah",
    email: "priya@example.com",
    phones: [CUSTOMER_E164, "+4930123456"],
  })
})

test("a national number is read in the agent's own region", async ({ server, tenant }) => {
  const { api } = await signInAgent(server.url, await tenant.createAgent({ defaultRegion: "DE" }))

  const customer = await api.request(customerRoutes.createCustomer, {
    body: { ...PRIYA, phones: ["030 123456"] },
  })

  expect(customer.phones).toEqual(["+4930123456"])
})

test.for([
  ["name", { name: "  " }],
  ["email", { email: "priya@" }],
  ["phones.1", { phones: ["07700 900123", "123"] }],
])("an invalid %s is refused at its field", async ([field, changes], { api }) => {
  const body = { ...PRIYA, ...(changes as object) }

  await expect(api.request(customerRoutes.createCustomer, { body })).rejects.toHaveProperty([
    "fields",
    String(field),
  ])
})

test("a taken number is refused with its holder's name, and nothing is stored", async ({
  api,
  tenant,
}) => {
  const holder = await insertCustomer(tenant)
  const body = { name: "Tom Reed", phones: ["", "07700 900555", "07700 900123"] }

  await expect(api.request(customerRoutes.createCustomer, { body })).rejects.toMatchObject({
    code: "conflict",
    reason: "phone_taken",
    fields: { "phones.2": "Priya Shah already has this number" },
    details: { customerId: holder.id },
  })
  expect((await api.request(customerRoutes.searchCustomers)).items).toHaveLength(1)
})

test("of simultaneous saves of one number, one wins and the rest conflict", async ({ api }) => {
  const request = { method: "POST", body: JSON.stringify(PRIYA) }

  const responses = await Promise.all([1, 2, 3].map(() => api.fetch("/api/customers", request)))

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409])
})

test("two tenants may each have a customer with one number", async ({ server, api }) => {
  await insertCustomer(await createTestTenant(server.context.database))

  const customer = await api.request(customerRoutes.createCustomer, { body: PRIYA })

  expect(customer.phones).toEqual([CUSTOMER_E164])
})

test("another tenant's customer cannot be edited", async ({ server, api }) => {
  const { id } = await insertCustomer(await createTestTenant(server.context.database))

  await expect(updateCustomer(api, id, {})).rejects.toMatchObject({ code: "not_found" })
})

test("a creation repeated with its id stores one customer", async ({ api }) => {
  const body = { ...PRIYA, id: randomUUID() }

  const customer = await api.request(customerRoutes.createCustomer, { body })

  expect(await api.request(customerRoutes.createCustomer, { body })).toEqual(customer)
})

test("saving over a newer edit is refused", async ({ api, tenant }) => {
  const { id } = await insertCustomer(tenant)
  await updateCustomer(api, id, { name: "Priya Patel" })

  await expect(updateCustomer(api, id, { name: "P. Shah" })).rejects.toMatchObject({
    reason: "version_conflict",
  })
})

test("an edit repeated after a lost response is not a conflict", async ({ api, tenant }) => {
  const { id } = await insertCustomer(tenant)
  await updateCustomer(api, id, { name: "Priya Patel" })

  expect(await updateCustomer(api, id, { name: "Priya Patel" })).toMatchObject({ version: 2 })
})

test("a new customer adopts the calls and messages of their number", async ({ api, tenant }) => {
  const number = await tenant.createNumber()
  await insertCall(tenant, number)
  await insertCall(tenant, number, { fromE164: "+447700900999" })
  await insertConversation(tenant, number)

  const { id } = await api.request(customerRoutes.createCustomer, { body: PRIYA })

  expect(await listTimelineKinds(api, id)).toEqual(["call", "message"])
})

test("a removed number's history stays until another customer takes the number", async ({
  api,
  tenant,
}) => {
  await insertCall(tenant, await tenant.createNumber())
  const formerHolder = await insertCustomer(tenant)

  await updateCustomer(api, formerHolder.id, { phones: [] })
  expect(await listTimelineKinds(api, formerHolder.id)).toEqual(["call"])

  const newHolder = await insertCustomer(tenant, { name: "Tom Reed" })
  expect(await listTimelineKinds(api, newHolder.id)).toEqual(["call"])
})

test("look-up returns the holder of a number, or null", async ({ api, tenant }) => {
  const { id } = await insertCustomer(tenant)
  const lookUpCustomer = (e164: string) =>
    api.request(customerRoutes.lookUpCustomer, { query: { e164 } })

  expect(await lookUpCustomer(CUSTOMER_E164)).toMatchObject({ customer: { id } })
  expect(await lookUpCustomer("+447700900999")).toEqual({ customer: null })
})
