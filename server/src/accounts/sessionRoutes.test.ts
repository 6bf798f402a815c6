import { accountRoutes } from "@jackfield/protocol/accounts"
import { SOCKET_CLOSE_CODES } from "@jackfield/protocol/socket"
import { describe, expect } from "vitest"

import { createApiClient } from "../../../test/support/apiClient"
import { test } from "../../../test/support/serverTest"
import { connectSocket } from "../../../test/support/socketClient"
import { signInAgent } from "../../../test/support/testTenant"
import { sessions } from "../db/schema/accounts"

const refreshSession = (server, refreshToken) =>
  createApiClient(server.url).request(accountRoutes.refreshSession, { body: { refreshToken } })

async function exhaustSignInAttempts(server, agent) {
  const attempts = Array.from({ length: 10 }, () =>
    signInAgent(server.url, { ...agent, password: "incorrect" }),
  )
  await Promise.allSettled(attempts)
}

describe("sign-in", () => {
  test("ignores the letter case and surrounding spaces of the email", async ({
    server,
    tenant,
  }) => {
    const agent = await tenant.createAgent()

    const grant = await signInAgent(server.url, {
      ...agent,
      email: ` ${agent.email.toUpperCase()} `,
    })

    expect(grant.agent.id).toBe(agent.id)
  })

  test("refuses an unknown account, a disabled one and a wrong password alike", async ({
    server,
    tenant,
  }) => {
    const agent = await tenant.createAgent()
    const attempts = [
      { ...agent, email: "unknown@example.com" },
      await tenant.createAgent({ status: "disabled" }),
      { ...agent, password: "incorrect" },
    ]

    const errors = await Promise.all(
      attempts.map((attempt) => signInAgent(server.url, attempt).catch((error) => error)),
    )

    expect(errors[0]).toMatchObject({ code: "unauthorized", reason: "account_not_active" })
    expect(errors).toEqual([errors[0], errors[0], errors[0]])
  })

  test("does not return the password hash", async ({ server, tenant }) => {
    const { api } = await signInAgent(server.url, await tenant.createAgent())

    expect(await (await api.fetch("/api/me")).text()).not.toContain("argon2")
  })

  test("is rate-limited after ten failures", async ({ server, tenant }) => {
    const agent = await tenant.createAgent()
    await exhaustSignInAttempts(server, agent)

    await expect(signInAgent(server.url, agent)).rejects.toMatchObject({ code: "rate_limited" })
  })

  test("accepts more simultaneous attempts than the limit on failures", async ({
    server,
    tenant,
  }) => {
    const agent = await tenant.createAgent()

    const attempts = Array.from({ length: 15 }, () => signInAgent(server.url, agent))

    await expect(Promise.all(attempts)).resolves.toHaveLength(15)
  })

  test("stays open to a colleague at the address of a rate-limited agent", async ({
    server,
    tenant,
  }) => {
    await exhaustSignInAttempts(server, await tenant.createAgent())

    await expect(signInAgent(server.url, await tenant.createAgent())).resolves.toHaveProperty(
      "accessToken",
    )
  })
})

describe("refresh", () => {
  test("returns the same successor when repeated", async ({ server, tenant }) => {
    const { refreshToken } = await signInAgent(server.url, await tenant.createAgent())

    const firstGrant = await refreshSession(server, refreshToken)
    const repeatedGrant = await refreshSession(server, refreshToken)

    expect(firstGrant.refreshToken).not.toBe(refreshToken)
    expect(repeatedGrant.refreshToken).toBe(firstGrant.refreshToken)
  })

  test("refuses a token whose successor has been used", async ({ server, tenant }) => {
    const { refreshToken } = await signInAgent(server.url, await tenant.createAgent())
    await refreshSession(server, (await refreshSession(server, refreshToken)).refreshToken)

    await expect(refreshSession(server, refreshToken)).rejects.toMatchObject({
      code: "unauthorized",
    })
  })

  test("stores only a hash of the token", async ({ server, tenant }) => {
    const { refreshToken } = await signInAgent(server.url, await tenant.createAgent())

    const storedSessions = await tenant.runTransaction((tx) => tx.select().from(sessions))

    expect(storedSessions).toHaveLength(1)
    expect(JSON.stringify(storedSessions)).not.toContain(refreshToken)
  })
})

describe("sign-out", () => {
  test("revokes the session's tokens and closes its socket", async ({ server, tenant }) => {
    const { api, accessToken, refreshToken } = await signInAgent(
      server.url,
      await tenant.createAgent(),
    )
    const socket = await connectSocket(server.url, accessToken)

    await api.request(accountRoutes.signOut, { body: { refreshToken } })

    await expect(api.request(accountRoutes.getProfile)).rejects.toMatchObject({
      code: "unauthorized",
    })
    await expect(refreshSession(server, refreshToken)).rejects.toMatchObject({
      code: "unauthorized",
    })
    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized)
  })

  test("leaves the agent's other device signed in", async ({ server, tenant }) => {
    const agent = await tenant.createAgent()
    const { api, refreshToken } = await signInAgent(server.url, agent)
    const otherDevice = await signInAgent(server.url, agent)

    await api.request(accountRoutes.signOut, { body: { refreshToken } })

    await expect(otherDevice.api.request(accountRoutes.getProfile)).resolves.toMatchObject({
      id: agent.id,
    })
  })
})

describe("console session", () => {
  const createConsoleSession = (server, { email, password }) =>
    fetch(server.url + accountRoutes.createConsoleSession.path, {
      method: "POST",
      body: JSON.stringify({ email, password }),
    })

  test("is an HttpOnly, SameSite=Strict cookie", async ({ server, tenant }) => {
    const response = await createConsoleSession(server, await tenant.createAgent({ role: "admin" }))

    expect(response.headers.get("set-cookie")).toMatch(/HttpOnly.*SameSite=Strict/)
  })

  test("is refused to an agent", async ({ server, tenant }) => {
    const response = await createConsoleSession(server, await tenant.createAgent())

    expect(response.status).toBe(403)
  })

  test.for([
    { headers: { "sec-fetch-site": "same-origin" }, expectedStatus: 200 },
    { headers: { "sec-fetch-site": "same-site" }, expectedStatus: 403 },
    { headers: { "sec-fetch-site": "cross-site" }, expectedStatus: 403 },
    { headers: { origin: "https://other.example" }, expectedStatus: 403 },
  ])(
    "answers $expectedStatus with $headers",
    async ({ headers, expectedStatus }, { server, tenant }) => {
      const signInResponse = await createConsoleSession(
        server,
        await tenant.createAgent({ role: "admin" }),
      )
      const [cookie] = signInResponse.headers.get("set-cookie").split(";")

      const response = await fetch(`${server.url}/api/me`, { headers: { cookie, ...headers } })

      expect(response.status).toBe(expectedStatus)
    },
  )
})
