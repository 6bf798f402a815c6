import type { AccountErrorReason, Credentials } from "@jackfield/protocol/accounts"
import { and, eq } from "drizzle-orm"

import { findAgentByEmail } from "../db/crossTenantLookups"
import { type Database, runAsTenant, type Transaction } from "../db/database"
import { agents } from "../db/schema/workspace"
import { RequestError } from "../http/requestError"
import { createAttemptLimiter } from "./attemptLimiter"
import { createPasswordVerifier } from "./passwords"

export type AgentRow = typeof agents.$inferSelect

/** Checks the credentials, then runs `createSession` in the agent's tenant. */
export type SignIn = <Result>(
  credentials: Credentials,
  clientAddress: string,
  createSession: (tx: Transaction, agent: AgentRow) => Promise<Result>,
) => Promise<Result>

export async function createSignIn(database: Database): Promise<SignIn> {
  const verifyPassword = await createPasswordVerifier()
  const runLimitedAttempt = createAttemptLimiter("sign-in attempts", "account_not_active")

  return async ({ email, password }, clientAddress, createSession) => {
    const agent = await findAgentByEmail(database, email)
    const passwordHash = agent?.passwordHash ?? null
    // Failures count against one password, so a reset lifts the block on every node.
    return runLimitedAttempt(`${email} ${passwordHash}`, clientAddress, async () => {
      const isPasswordCorrect = await verifyPassword(passwordHash, password)
      if (!isPasswordCorrect || agent?.status !== "active") throw createRefusal()

      return runAsTenant(database, agent.tenantId, async (tx) => {
        // The lock stops a concurrent password reset or disabling from missing the new session.
        const [lockedAgent] = await tx
          .select()
          .from(agents)
          .where(and(eq(agents.email, email), eq(agents.status, "active")))
          .for("share")
        if (lockedAgent?.passwordHash !== agent.passwordHash) throw createRefusal()
        return createSession(tx, lockedAgent)
      })
    })
  }
}

function createRefusal(): RequestError {
  return new RequestError(
    "unauthorized",
    "Account not found or not active — contact your administrator",
    {
      reason: "account_not_active" satisfies AccountErrorReason,
    },
  )
}
