import { and, eq, gt, sql } from "drizzle-orm"
import type { Context } from "hono"
import { getCookie } from "hono/cookie"

import { type Database, runAsTenant } from "../db/database"
import { definePreparedQuery } from "../db/preparedQuery"
import { sessions } from "../db/schema/accounts"
import { agents } from "../db/schema/workspace"
import type { Authenticator } from "../http/authenticator.types"
import { createRateLimiter } from "../http/rateLimiter"
import { RequestError } from "../http/requestError"
import { cacheVerifiedTokens, createTokenSigner, type TokenSigner } from "../security/tokenSigner"
import type { Settings } from "../settings/settings"

export const CONSOLE_COOKIE_NAME = "jackfield_session"

export function createAccessTokenSigner(
  secretKey: string,
): TokenSigner<{ tenantId: string; sessionId: string }> {
  return createTokenSigner(secretKey, "access-tokens")
}

const preparePrincipalQuery = definePreparedQuery((tx) =>
  tx
    .select({
      tenantId: agents.tenantId,
      agentId: agents.id,
      sessionId: sessions.id,
      role: agents.role,
    })
    .from(sessions)
    .innerJoin(agents, and(eq(agents.tenantId, sessions.tenantId), eq(agents.id, sessions.agentId)))
    .where(
      and(
        eq(sessions.tenantId, sql.placeholder("tenantId")),
        eq(sessions.id, sql.placeholder("sessionId")),
        gt(sessions.expiresAt, sql`now()`),
        eq(agents.status, "active"),
      ),
    )
    .prepare("select_principal"),
)

/** Reads the session on every request, so that sign-out and disabling take effect at once. */
export function createAuthenticator(database: Database, settings: Settings): Authenticator {
  const verifyToken = cacheVerifiedTokens(createAccessTokenSigner(settings.SECRET_KEY).verifyToken)
  const requestLimiter = createRateLimiter("requests", settings.REQUESTS_PER_MINUTE, 60)
  const publicOrigin = new URL(settings.PUBLIC_URL).origin

  return {
    readAccessToken(http) {
      const bearerToken = http.req.header("authorization")?.match(/^Bearer +(\S+)$/i)?.[1]
      if (bearerToken) return bearerToken
      const cookieToken = getCookie(http, CONSOLE_COOKIE_NAME)
      if (!cookieToken) throw new RequestError("unauthorized", "The request has no bearer token")
      assertSameOrigin(http, publicOrigin)
      return cookieToken
    },
    async runAuthenticated(accessToken, work) {
      const claims = await verifyToken(accessToken)
      if (!claims)
        throw new RequestError("unauthorized", "The access token is invalid or has expired")
      await requestLimiter.consumeAttempt(claims.sessionId)
      return runAsTenant(database, claims.tenantId, async (tx) => {
        const [principal] = await preparePrincipalQuery(tx).execute(claims)
        if (!principal) throw new RequestError("unauthorized", "The session has ended")
        return work(principal, tx)
      })
    },
  }
}

/** SameSite alone would admit a sibling subdomain. Page scripts cannot forge either header. */
export function assertSameOrigin(http: Context, publicOrigin: string): void {
  const fetchSite = http.req.header("sec-fetch-site")
  const origin = http.req.header("origin") ?? publicOrigin
  const isSameOrigin = fetchSite
    ? ["same-origin", "none"].includes(fetchSite)
    : origin === publicOrigin
  if (!isSameOrigin)
    throw new RequestError("forbidden", "A console session cannot be used from another origin")
}
