import { createHash, createHmac, randomBytes } from "node:crypto"

import { SOCKET_CLOSE_CODES } from "@jackfield/protocol/socket"
import { addDays } from "date-fns/addDays"
import { and, eq, lt, or } from "drizzle-orm"

import { getOnlyRow, type Transaction } from "../db/database"
import { sessions } from "../db/schema/accounts"
import { type ChangeFeed, publishChange, type Topic } from "../realtime/changeFeed"
import type { SocketHub } from "../realtime/socketHub.types"
import { deriveKey } from "../security/secrets"

const REFRESH_TOKEN_IDLE_DAYS = 60

export type Session = typeof sessions.$inferSelect

export interface SessionWithToken {
  session: Session
  refreshToken: string
}

export const sessionEndedTopic: Topic<{ tenantId: string; agentId: string; sessionId: string }> = {
  name: "session_ended",
}

export function hashRefreshToken(refreshToken: string): string {
  return createHash("sha256").update(refreshToken).digest("base64url")
}

export async function insertSession(
  tx: Transaction,
  values: typeof sessions.$inferInsert,
): Promise<Session> {
  await tx
    .delete(sessions)
    .where(and(eq(sessions.agentId, values.agentId), lt(sessions.expiresAt, new Date())))
  return getOnlyRow(await tx.insert(sessions).values(values).returning())
}

export async function createRefreshableSession(
  tx: Transaction,
  agentId: string,
): Promise<SessionWithToken> {
  const refreshToken = randomBytes(32).toString("base64url")
  const session = await insertSession(tx, {
    agentId,
    refreshTokenHash: hashRefreshToken(refreshToken),
    expiresAt: addDays(new Date(), REFRESH_TOKEN_IDLE_DAYS),
  })
  return { session, refreshToken }
}

/**
 * The successor is derived from `presentedToken`, so a repeated refresh returns the same token and
 * does not invalidate the first response. Resolves to undefined once the successor has been used.
 */
export async function rotateRefreshToken(
  tx: Transaction,
  secretKey: string,
  presentedToken: string,
): Promise<SessionWithToken | undefined> {
  const refreshToken = createHmac("sha256", deriveKey(secretKey, "refresh-tokens"))
    .update(presentedToken)
    .digest("base64url")
  const presentedHash = hashRefreshToken(presentedToken)
  const [session] = await tx
    .update(sessions)
    .set({
      refreshTokenHash: hashRefreshToken(refreshToken),
      previousRefreshTokenHash: presentedHash,
      expiresAt: addDays(new Date(), REFRESH_TOKEN_IDLE_DAYS),
    })
    .where(
      or(
        eq(sessions.refreshTokenHash, presentedHash),
        eq(sessions.previousRefreshTokenHash, presentedHash),
      ),
    )
    .returning()
  return session && { session, refreshToken }
}

/** Ends one session of the agent, or all of them when `sessionId` is omitted. */
export async function endSessions(
  tx: Transaction,
  agentId: string,
  sessionId?: string,
): Promise<void> {
  const endedSessions = await tx
    .delete(sessions)
    .where(and(eq(sessions.agentId, agentId), sessionId ? eq(sessions.id, sessionId) : undefined))
    .returning({ tenantId: sessions.tenantId, agentId: sessions.agentId, sessionId: sessions.id })
  for (const endedSession of endedSessions) await publishChange(tx, sessionEndedTopic, endedSession)
}

export function closeSocketsOfEndedSessions(changes: ChangeFeed, sockets: SocketHub): void {
  changes.subscribe(sessionEndedTopic, ({ tenantId, sessionId }) => {
    for (const socket of sockets.listTenantSockets(tenantId)) {
      if (socket.principal.sessionId === sessionId)
        socket.close(SOCKET_CLOSE_CODES.unauthorized, "Session ended")
    }
  })
}
