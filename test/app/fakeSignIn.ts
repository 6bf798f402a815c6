import { randomUUID } from "node:crypto"

import { accountRoutes, type Agent, type SessionGrant } from "@jackfield/protocol/accounts"

import { type InMemoryServer, ServerFault } from "./inMemoryServer"

/** Serves the account routes for one fixed agent, whatever the credentials. */
export function createFakeSignIn(server: InMemoryServer, agent: Agent) {
  const validAccessTokens = new Set<string | undefined>()
  let isRefusing = false

  function issueGrant(): SessionGrant {
    if (isRefusing) throw new ServerFault({ code: "unauthorized", reason: "account_not_active" })
    const accessToken = randomUUID()
    validAccessTokens.add(accessToken)
    return { accessToken, refreshToken: randomUUID(), agent, tenantId: agent.tenantId }
  }

  server.handle(accountRoutes.signIn, issueGrant)
  server.handle(accountRoutes.refreshSession, issueGrant)
  server.handle(accountRoutes.signOut, () => undefined)
  server.handle(accountRoutes.updateProfile, ({ body }) => Object.assign(agent, body))
  server.handle(accountRoutes.getProfile, ({ accessToken }) => {
    if (!validAccessTokens.has(accessToken)) throw new ServerFault({ code: "unauthorized" })
    return agent
  })

  return {
    issueGrant,
    isTokenValid: (accessToken: string) => validAccessTokens.has(accessToken),
    expireAccessTokens: () => validAccessTokens.clear(),
    /** Refuses every token, sign-in and refresh from now on. */
    refuseAccount() {
      isRefusing = true
      validAccessTokens.clear()
    },
  }
}
