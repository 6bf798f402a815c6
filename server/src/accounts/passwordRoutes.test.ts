import { randomUUID } from "node:crypto"

import { accountRoutes } from "@jackfield/protocol/accounts"
import { expect } from "vitest"

import { waitForAccountCode } from "../../../test/support/accountCode"
import { createApiClient } from "../../../test/support/apiClient"
import { test } from "../../../test/support/serverTest"
import { signInAgent } from "../../../test/support/testTenant"
import { accountCodes } from "../db/schema/accounts"

const newPassword = randomUUID()

async function requestResetCode(server, { email }) {
  await createApiClient(server.url).request(accountRoutes.requestPasswordReset, { body: { email } })
  return waitForAccountCode(server.installation.mailCatcher, email)
}

const setPassword = (server, { email }, code) =>
  createApiClient(server.url).request(accountRoutes.setPassword, {
    body: { email, code, password: newPassword },
  })

test("a mailed code sets the password, whatever its case and spacing", async ({
  server,
  tenant,
}) => {
  const agent = await tenant.createAgent()
  const code = await requestResetCode(server, agent)

  await setPassword(server, agent, code.toLowerCase().replace("-", " "))

  await expect(
    signInAgent(server.url, { ...agent, password: newPassword }),
  ).resolves.toHaveProperty("accessToken")
})

test("a reset lifts the block on an agent who failed to sign in", async ({ server, tenant }) => {
  const agent = { ...(await tenant.createAgent()), password: newPassword }
  await Promise.allSettled(Array.from({ length: 10 }, () => signInAgent(server.url, agent)))

  await setPassword(server, agent, await requestResetCode(server, agent))

  await expect(signInAgent(server.url, agent)).resolves.toHaveProperty("accessToken")
})

test("a reset ends existing sessions", async ({ server, tenant }) => {
  const agent = await tenant.createAgent()
  const { api } = await signInAgent(server.url, agent)

  await setPassword(server, agent, await requestResetCode(server, agent))

  await expect(api.request(accountRoutes.getProfile)).rejects.toMatchObject({
    code: "unauthorized",
  })
})

test("a code works once", async ({ server, tenant }) => {
  const agent = await tenant.createAgent()
  const code = await requestResetCode(server, agent)
  await setPassword(server, agent, code)

  await expect(setPassword(server, agent, code)).rejects.toMatchObject({ reason: "invalid_code" })
})

test("an expired code is refused", async ({ server, tenant }) => {
  const agent = await tenant.createAgent()
  const code = await requestResetCode(server, agent)
  await tenant.runTransaction((tx) => tx.update(accountCodes).set({ expiresAt: new Date(0) }))

  await expect(setPassword(server, agent, code)).rejects.toMatchObject({ reason: "invalid_code" })
})

test("another agent's code is refused", async ({ server, tenant }) => {
  const code = await requestResetCode(server, await tenant.createAgent())

  await expect(setPassword(server, await tenant.createAgent(), code)).rejects.toMatchObject({
    reason: "invalid_code",
  })
})

test("code attempts are rate-limited after ten failures", async ({ server, tenant }) => {
  const agent = await tenant.createAgent()
  const code = await requestResetCode(server, agent)
  await Promise.allSettled(
    Array.from({ length: 10 }, () => setPassword(server, agent, "0000-0000")),
  )

  await expect(setPassword(server, agent, code)).rejects.toMatchObject({ code: "rate_limited" })
})

test("a reset request does not reveal that an account is unknown", async ({ server }) => {
  const request = createApiClient(server.url).request(accountRoutes.requestPasswordReset, {
    body: { email: "unknown@example.com" },
  })

  await expect(request).resolves.toBeUndefined()
})

test("a rate-limited address cannot use up an account's reset requests", async ({ server }) => {
  const requestReset = (clientAddress, email) =>
    fetch(server.url + accountRoutes.requestPasswordReset.path, {
      method: "POST",
      headers: { "x-forwarded-for": clientAddress },
      body: JSON.stringify({ email }),
    })
  for (let index = 0; index < 500; index++)
    await requestReset("192.0.2.1", `agent${index}@example.com`)

  for (let count = 0; count < 5; count++) await requestReset("192.0.2.1", "robin@example.com")

  expect((await requestReset("192.0.2.2", "robin@example.com")).status).toBe(204)
})
