import { customerRoutes } from "@jackfield/protocol/customers"
import { expect } from "vitest"

import { collectAllPages, insertCustomer } from "../../../test/support/activityBuilders"
import { test } from "../../../test/support/serverTest"
import { createTestTenant, signInAgent, type TestTenant } from "../../../test/support/testTenant"
import { searchCustomers } from "./searchCustomers"

const PHONE_BY_NAME = {
  "Siobhán O'Brien": "+447700900123",
  "Łukasz Weiß": "+48512345678",
  "Anne-Marie Dupont": "+390212345987",
  "24 Hour Plumbing": "+12125550447",
  "Ольга Смирнова": "+79161234561",
}

async function searchNames(tenant: TestTenant, q: string) {
  const page = await tenant.runTransaction((tx) => searchCustomers(tx, { q, limit: 30 }))
  return page.items.map((customer) => customer.name)
}

test.for([
  ["SIOBHAN", ["Siobhán O'Brien"]],
  ["bri sio", ["Siobhán O'Brien"]],
  ["o’brien", ["Siobhán O'Brien"]],
  ["obri", ["Siobhán O'Brien"]],
  ["lukasz weiss", ["Łukasz Weiß"]],
  ["márie", ["Anne-Marie Dupont"]],
  ["смир", ["Ольга Смирнова"]],
  ["24", ["24 Hour Plumbing"]],
  ["+44 77", ["Siobhán O'Brien"]],
  ["+44 (0)7700 900123", ["Siobhán O'Brien"]],
  ["004477", ["Siobhán O'Brien"]],
  ["07700 9", ["Siobhán O'Brien"]],
  ["77009", ["Siobhán O'Brien"]],
  ["0123", ["Siobhán O'Brien"]],
  ["0447", ["24 Hour Plumbing"]],
  ["(212) 555", ["24 Hour Plumbing"]],
  ["02 1234", ["Anne-Marie Dupont"]],
  ["8 916", ["Ольга Смирнова"]],
  ["rien", []],
  ["siobhan dupont", []],
  ["0900", []],
  ["%", []],
] as const)("a search for %s finds %j", async ([q, expectedNames], { tenant }) => {
  for (const [name, phone] of Object.entries(PHONE_BY_NAME))
    await insertCustomer(tenant, { name, phones: [phone] })

  expect(await searchNames(tenant, q)).toEqual(expectedNames)
})

test("an empty search lists everyone by name, ignoring case and accents", async ({ tenant }) => {
  for (const name of ["Zoe", "émile", "Finn", "adam"])
    await insertCustomer(tenant, { name, phones: [] })

  expect(await searchNames(tenant, "")).toEqual(["adam", "émile", "Finn", "Zoe"])
})

test("an edit removes the old name from search", async ({ tenant }) => {
  const { id } = await insertCustomer(tenant, { name: "Priya Shah" })
  await insertCustomer(tenant, { id, name: "Priya Patel" })

  expect(await searchNames(tenant, "shah")).toEqual([])
  expect(await searchNames(tenant, "patel")).toEqual(["Priya Patel"])
})

test("a name that expands when normalised still fits the index", async ({ tenant }) => {
  const name = Array.from({ length: 200 }, (_, index) =>
    String.fromCodePoint(0xac01 + index * 55),
  ).join("")
  await insertCustomer(tenant, { name })

  expect(await searchNames(tenant, name)).toEqual([name])
})

test("another tenant's customers are never found", async ({ server, tenant }) => {
  await insertCustomer(await createTestTenant(server.context.database), { name: "Priya Shah" })

  expect(await searchNames(tenant, "priya")).toEqual([])
})

test.for(["", "an", "44"])(
  "paging through '%s' returns each match once",
  async (q, { server, tenant }) => {
    const { api } = await signInAgent(server.url, await tenant.createAgent())
    const names = ["Anna Andrews", "Anna Andrews", "Andy Anson", "Bo An", "Ann Annan"]
    const expectedIds = []
    for (const [index, name] of names.entries()) {
      const phones = [`+447700900${index}44`, `+441632960${index}44`]
      expectedIds.push((await insertCustomer(tenant, { name, phones })).id)
    }

    const customers = await collectAllPages((cursor) =>
      api.request(customerRoutes.searchCustomers, { query: { q, cursor, limit: 2 } }),
    )

    expect(customers.map(({ id }) => id).sort()).toEqual(expectedIds.sort())
  },
)

test("a search pages past a name of the greatest length", async ({ server, tenant }) => {
  const { api } = await signInAgent(server.url, await tenant.createAgent())
  // Each Hangul syllable decomposes into three letters of three bytes.
  const values = { name: "김".repeat(200), phones: [] }
  await Promise.all([insertCustomer(tenant, values), insertCustomer(tenant, values)])

  const matches = await collectAllPages((cursor) =>
    api.request(customerRoutes.searchCustomers, { query: { q: "김", cursor, limit: 1 } }),
  )

  expect(matches).toHaveLength(2)
})

test.for(["+44 07700 900123", "07700 900123 ext 2", "٠٧٧٠٠٩٠٠١٢٣"])(
  "a search finds the number that the dialer reads in %s",
  async (q, { server, tenant }) => {
    const { api } = await signInAgent(server.url, await tenant.createAgent())
    const { id } = await insertCustomer(tenant, { phones: ["+447700900123"] })

    const { items } = await api.request(customerRoutes.searchCustomers, { query: { q } })

    expect(items).toMatchObject([{ id }])
  },
)
