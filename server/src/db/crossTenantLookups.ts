// Every query that runs before a tenant is known. They are read-only, and see only the tables that
// carry the lookup policy.
import { and, eq, gt, inArray, isNull, notInArray, or } from "drizzle-orm"

import { LOOKUP_SETTING } from "./columns"
import { type Database, runRestrictedTransaction, type Transaction } from "./database"
import { sessions } from "./schema/accounts"
import { smsAccounts, trunks } from "./schema/carriers"
import { deviceRegistrations } from "./schema/devices"
import { liveTasks } from "./schema/liveCalls"
import { nodes } from "./schema/nodes"
import { agents, tenantNumbers, tenants } from "./schema/workspace"

export interface TrunkWithRegion {
  trunk: typeof trunks.$inferSelect
  defaultRegion: string
}

export interface SmsAccountWithRegion {
  smsAccount: typeof smsAccounts.$inferSelect
  defaultRegion: string
}

function runLookup<Result>(
  database: Database,
  lookup: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return runRestrictedTransaction(database, { name: LOOKUP_SETTING, value: "on" }, lookup)
}

export async function findAgentByEmail(
  database: Database,
  email: string,
): Promise<typeof agents.$inferSelect | undefined> {
  const [agent] = await runLookup(database, (tx) =>
    tx.select().from(agents).where(eq(agents.email, email)),
  )
  return agent
}

export async function findSessionByRefreshTokenHash(
  database: Database,
  tokenHash: string,
): Promise<typeof sessions.$inferSelect | undefined> {
  const matchesToken = or(
    eq(sessions.refreshTokenHash, tokenHash),
    eq(sessions.previousRefreshTokenHash, tokenHash),
  )
  const [session] = await runLookup(database, (tx) =>
    tx
      .select()
      .from(sessions)
      .where(and(matchesToken, gt(sessions.expiresAt, new Date()))),
  )
  return session
}

export function listTrunks(database: Database): Promise<TrunkWithRegion[]> {
  return runLookup(database, (tx) =>
    tx
      .select({ trunk: trunks, defaultRegion: tenants.defaultRegion })
      .from(trunks)
      .innerJoin(tenants, eq(tenants.id, trunks.tenantId)),
  )
}

export function listSmsAccounts(database: Database): Promise<SmsAccountWithRegion[]> {
  return runLookup(database, (tx) =>
    tx
      .select({ smsAccount: smsAccounts, defaultRegion: tenants.defaultRegion })
      .from(smsAccounts)
      .innerJoin(tenants, eq(tenants.id, smsAccounts.tenantId)),
  )
}

export function findNumbersByE164(
  database: Database,
  e164s: string[],
): Promise<(typeof tenantNumbers.$inferSelect)[]> {
  return runLookup(database, (tx) =>
    tx
      .select()
      .from(tenantNumbers)
      .where(and(inArray(tenantNumbers.e164, e164s), isNull(tenantNumbers.removedAt))),
  )
}

/** Calls whose owning node is no longer registered. */
export function listOrphanedTasks(
  database: Database,
): Promise<{ tenantId: string; taskId: string }[]> {
  return runLookup(database, (tx) =>
    tx
      .select({ tenantId: liveTasks.tenantId, taskId: liveTasks.id })
      .from(liveTasks)
      .where(notInArray(liveTasks.nodeId, tx.select({ id: nodes.id }).from(nodes))),
  )
}

export function findRegistrationsByPushToken(
  database: Database,
  pushTokens: string[],
): Promise<{ id: string; tenantId: string; sessionId: string }[]> {
  const { id, tenantId, sessionId, pushToken } = deviceRegistrations
  return runLookup(database, (tx) =>
    tx
      .select({ id, tenantId, sessionId })
      .from(deviceRegistrations)
      .where(inArray(pushToken, pushTokens)),
  )
}
