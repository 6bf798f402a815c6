import {
  type AccountErrorReason,
  accountRoutes,
  type SessionGrant,
} from "@jackfield/protocol/accounts"
import { addSeconds } from "date-fns/addSeconds"
import { deleteCookie, setCookie } from "hono/cookie"

import { findSessionByRefreshTokenHash } from "../db/crossTenantLookups"
import { runAsTenant } from "../db/database"
import { getClientAddress } from "../http/clientAddress"
import { RequestError } from "../http/requestError"
import type { ServerContext } from "../serverContext.types"
import { getAgent } from "./agentQueries"
import {
  assertSameOrigin,
  CONSOLE_COOKIE_NAME,
  createAccessTokenSigner,
  createAuthenticator,
} from "./authenticator"
import {
  createRefreshableSession,
  endSessions,
  hashRefreshToken,
  insertSession,
  rotateRefreshToken,
  type SessionWithToken,
} from "./sessions"
import { type AgentRow, createSignIn } from "./signIn"

const CONSOLE_SESSION_LIFETIME_SEC = 12 * 60 * 60

export async function registerSessionRoutes({
  router,
  database,
  settings,
}: ServerContext): Promise<void> {
  const signIn = await createSignIn(database)
  const { signToken } = createAccessTokenSigner(settings.SECRET_KEY)
  const authenticator = createAuthenticator(database, settings)
  const publicUrl = new URL(settings.PUBLIC_URL)
  const cookieOptions = {
    path: "/api",
    httpOnly: true,
    sameSite: "Strict",
    secure: publicUrl.protocol === "https:",
  } as const

  async function createGrant(
    agent: AgentRow,
    { session, refreshToken }: SessionWithToken,
  ): Promise<SessionGrant> {
    const { tenantId } = agent
    const accessToken = await signToken(
      { tenantId, sessionId: session.id },
      settings.ACCESS_TOKEN_LIFETIME_SEC,
    )
    return { accessToken, refreshToken, agent, tenantId }
  }

  router.addPublicRoute(accountRoutes.signIn, ({ body, http }) =>
    signIn(body, getClientAddress(http, settings.TRUSTED_PROXIES), async (tx, agent) =>
      createGrant(agent, await createRefreshableSession(tx, agent.id)),
    ),
  )

  router.addPublicRoute(accountRoutes.refreshSession, async ({ body }) => {
    const refusal = new RequestError("unauthorized", "The refresh token is invalid or has expired")
    const session = await findSessionByRefreshTokenHash(
      database,
      hashRefreshToken(body.refreshToken),
    )
    if (!session) throw refusal
    return runAsTenant(database, session.tenantId, async (tx) => {
      const rotatedSession = await rotateRefreshToken(tx, settings.SECRET_KEY, body.refreshToken)
      const agent = await getAgent(tx, session)
      if (!rotatedSession || agent.status !== "active") throw refusal
      return createGrant(agent, rotatedSession)
    })
  })

  router.addPublicRoute(accountRoutes.signOut, async ({ body }) => {
    const session = await findSessionByRefreshTokenHash(
      database,
      hashRefreshToken(body.refreshToken),
    )
    if (!session) return
    await runAsTenant(database, session.tenantId, (tx) =>
      endSessions(tx, session.agentId, session.id),
    )
  })

  router.addPublicRoute(accountRoutes.createConsoleSession, ({ body, http }) => {
    assertSameOrigin(http, publicUrl.origin)
    return signIn(body, getClientAddress(http, settings.TRUSTED_PROXIES), async (tx, agent) => {
      if (agent.role !== "admin") {
        throw new RequestError(
          "forbidden",
          "The console is for administrators. Sign in to the Jackfield app instead.",
          {
            reason: "admin_required" satisfies AccountErrorReason,
          },
        )
      }
      const expiresAt = addSeconds(new Date(), CONSOLE_SESSION_LIFETIME_SEC)
      const session = await insertSession(tx, { agentId: agent.id, expiresAt })
      const token = await signToken(
        { tenantId: agent.tenantId, sessionId: session.id },
        CONSOLE_SESSION_LIFETIME_SEC,
      )
      setCookie(http, CONSOLE_COOKIE_NAME, token, {
        ...cookieOptions,
        maxAge: CONSOLE_SESSION_LIFETIME_SEC,
      })
      return agent
    })
  })

  router.addPublicRoute(accountRoutes.getConsoleSession, async ({ http }) => {
    try {
      const agent = await authenticator.runAuthenticated(
        authenticator.readAccessToken(http),
        (principal, tx) => getAgent(tx, principal),
      )
      return { admin: agent.role === "admin" ? agent : null }
    } catch (error) {
      if (error instanceof RequestError && error.body.code === "unauthorized")
        return { admin: null }
      throw error
    }
  })

  router.addRoute(accountRoutes.deleteConsoleSession, async ({ tx, principal, http }) => {
    await endSessions(tx, principal.agentId, principal.sessionId)
    deleteCookie(http, CONSOLE_COOKIE_NAME, cookieOptions)
  })
}
