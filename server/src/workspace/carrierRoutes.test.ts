import { randomBytes } from "node:crypto"

import { auditLogRoutes } from "@jackfield/protocol/admin/auditLog"
import { carrierAdminRoutes } from "@jackfield/protocol/admin/carriers"
import { expect } from "vitest"

import { startSmsCarrier } from "../../../dev/carrier/sms/smsCarrier"
import { test as adminTest } from "../../../test/support/adminTest"
import { startTestCarrier } from "../../../test/support/calls/testCarrier"
import { smsAccounts, trunks } from "../db/schema/carriers"
import { assertHostPermitted } from "./carrierChecks"

const host = "127.0.0.1"
const password = randomBytes(4).toString("hex")

/** Each fixture is the settings that reach a carrier of the test's own. */
const test = adminTest.extend({
  trunk: async ({ api }, provide) => {
    const carrier = await startTestCarrier()
    await provide({ host, port: carrier.endpoint.port, transport: "udp" })
    await api.fetch(carrierAdminRoutes.removeTrunk.path, { method: "DELETE" })
    await carrier.close()
  },
  smsAccount: async ({ api }, provide) => {
    const carrier = await startSmsCarrier()
    carrier.addAccount({ systemId: "example", password, numbers: [] })
    await provide({ host, port: carrier.port, transport: "tcp", systemId: "example", password })
    await api.fetch(carrierAdminRoutes.removeSmsAccount.path, { method: "DELETE" })
    await carrier.stop()
  },
})

const getCarriers = (api) => api.request(carrierAdminRoutes.getCarriers)
const saveTrunk = (api, body) => api.request(carrierAdminRoutes.saveTrunk, { body })
const saveSmsAccount = (api, body) => api.request(carrierAdminRoutes.saveSmsAccount, { body })

test("a trunk defaults to TLS and SRTP", async ({ api, trunk }) => {
  await saveTrunk(api, { host, port: trunk.port })

  expect((await getCarriers(api)).trunk).toMatchObject({
    transport: "tls",
    mediaEncryption: "srtp",
  })
})

test("a trunk password without a username is refused", async ({ api, trunk }) => {
  await expect(saveTrunk(api, { ...trunk, password })).rejects.toHaveProperty("fields.username")
})

test("a trunk comes up after each save, with no restart", async ({ api, trunk }) => {
  for (const inboundAddresses of [[], [], [host]]) {
    await saveTrunk(api, { ...trunk, inboundAddresses })

    await expect.poll(() => getCarriers(api)).toHaveProperty("trunk.link.status", "up")
  }
})

test("an SMS account with the wrong password is down, with the reason", async ({
  api,
  smsAccount,
}) => {
  await saveSmsAccount(api, { ...smsAccount, password: "wrong" })

  await expect
    .poll(async () => (await getCarriers(api)).smsAccount.link)
    .toMatchObject({ status: "down", reason: expect.stringMatching(/password|PASWD/) })
})

test("saving without a password keeps the stored one", async ({ api, smsAccount }) => {
  for (const savedPassword of [password, null]) {
    await saveSmsAccount(api, { ...smsAccount, password: savedPassword })

    await expect.poll(() => getCarriers(api)).toHaveProperty("smsAccount.link.status", "up")
  }
})

test("a new host needs the password again", async ({ api, smsAccount }) => {
  await saveSmsAccount(api, smsAccount)

  await expect(
    saveSmsAccount(api, { ...smsAccount, host: "localhost", password: null }),
  ).rejects.toHaveProperty("fields.password")
})

test("a password is in no response, audit entry or stored row", async ({
  tenant,
  api,
  trunk,
  smsAccount,
}) => {
  await saveTrunk(api, { ...trunk, username: "example", password })
  await saveSmsAccount(api, smsAccount)

  const exposedData = [
    await (await api.fetch(carrierAdminRoutes.getCarriers.path)).text(),
    await (await api.fetch(auditLogRoutes.listEntries.path)).text(),
    await tenant.runTransaction((tx) => tx.select().from(trunks)),
    await tenant.runTransaction((tx) => tx.select().from(smsAccounts)),
  ]

  expect(JSON.stringify(exposedData)).not.toContain(password)
})

test.for([
  ["host", { host: "sip:127.0.0.1:5060" }],
  ["port", { port: 70_000 }],
  ["inboundAddresses", { inboundAddresses: ["127.0.0.1/33"] }],
  ["username", { username: "a\r\nVia: b", password: "secret" }],
  ["username", { registrationEnabled: true }],
  ["password", { username: "example" }],
  ["caCertificate", { caCertificate: "not a certificate" }],
])("a trunk is refused at %s for %o", async ([field, values], { api, trunk }) => {
  await expect(saveTrunk(api, { ...trunk, ...values })).rejects.toHaveProperty(["fields", field])
  expect((await getCarriers(api)).trunk).toBeNull()
})

test("a private host is refused unless the operator's settings allow it", async () => {
  await expect(assertHostPermitted("host", host, [])).rejects.toThrow("ALLOWED_PRIVATE_NETWORKS")
  await expect(assertHostPermitted("host", host, ["127.0.0.0/8"])).resolves.toBeUndefined()
})
