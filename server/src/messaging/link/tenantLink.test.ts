import { expect, onTestFinished } from "vitest"

import { startSmsCarrier } from "../../../../dev/carrier/sms/smsCarrier"
import { createTestCertificate } from "../../../../test/support/certificate"
import { createSmsLine } from "../../../../test/support/sms/smsLine"
import { test } from "../../../../test/support/sms/smsTest"
import { startTestServer } from "../../../../test/support/testServer"
import { createTestTenant } from "../../../../test/support/testTenant"
import { carrierLinkStatuses } from "../../db/schema/carriers"

async function expectLinkStatus(tenant, status: string, reason: RegExp | null = null) {
  await expect
    .poll(() => tenant.runTransaction((tx) => tx.select().from(carrierLinkStatuses)))
    .toMatchObject([{ status, reason: reason && expect.stringMatching(reason) }])
}

async function startTlsProvider(line, certifiedHost: string) {
  const { certificate: cert, privateKey: key } = await createTestCertificate([certifiedHost])
  const provider = await startSmsCarrier({ tlsOptions: { cert, key } })
  onTestFinished(provider.stop)
  provider.addAccount(line.carrierAccount)
  return { transport: "tls" as const, port: provider.port, caCertificate: cert }
}

test("follows changes to the account, and reports each result", async ({ tenant, line }) => {
  await expectLinkStatus(tenant, "up")

  await line.saveAccount({ password: "wrong" })
  await expectLinkStatus(tenant, "down", /ESME_RINVPASWD/)

  await line.saveAccount()
  await expectLinkStatus(tenant, "up")
})

test("binds over TLS only once the certificate is trusted", async ({ tenant, line }) => {
  const account = await startTlsProvider(line, "127.0.0.1")

  await line.saveAccount({ ...account, caCertificate: null })
  await expectLinkStatus(tenant, "down", /self.signed certificate/)

  await line.saveAccount(account)
  await expectLinkStatus(tenant, "up")
})

test("refuses a trusted certificate for another host", async ({ tenant, line }) => {
  await line.saveAccount(await startTlsProvider(line, "smpp.example"))

  await expectLinkStatus(tenant, "down", /is for another host name/)
})

test("does not connect to a private network that the operator has not allowed", async ({
  carrier,
}) => {
  const server = await startTestServer({ environment: { ALLOWED_PRIVATE_NETWORKS: "" } })
  onTestFinished(server.stop)
  const tenant = await createTestTenant(server.context.database)

  const line = await createSmsLine(server.installation, carrier, tenant, await tenant.createAgent())

  await expectLinkStatus(tenant, "down", /ALLOWED_PRIVATE_NETWORKS/)
  expect(line.carrierAccount.boundSessions.size).toBe(0)
})
