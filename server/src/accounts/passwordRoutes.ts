import {
  type AccountErrorReason,
  accountRoutes,
  type PasswordChange,
} from "@jackfield/protocol/accounts"

import { findAgentByEmail } from "../db/crossTenantLookups"
import { runAsTenant } from "../db/database"
import { agents } from "../db/schema/workspace"
import { getClientAddress } from "../http/clientAddress"
import { createRateLimiter } from "../http/rateLimiter"
import { RequestError } from "../http/requestError"
import { enqueueJob } from "../jobs/jobQueue"
import { publishChange } from "../realtime/changeFeed"
import type { ServerContext } from "../serverContext.types"
import { workspaceTopic } from "../workspace/workspaceTopic"
import { redeemAccountCode } from "./accountCodes"
import { accountMailJob } from "./accountMail"
import { matchAgent } from "./agentQueries"
import { createAttemptLimiter } from "./attemptLimiter"
import { hashPassword } from "./passwords"
import { endSessions } from "./sessions"

const RESET_WINDOW_SEC = 60 * 60

export function registerPasswordRoutes({ router, database, settings }: ServerContext): void {
  const resetEmailLimiter = createRateLimiter("reset requests", 5, RESET_WINDOW_SEC)
  const resetAddressLimiter = createRateLimiter("reset requests", 500, RESET_WINDOW_SEC)
  const runLimitedAttempt = createAttemptLimiter("code attempts", "invalid_code")

  /** Resolves to false if the account or the code is not valid. */
  async function changePassword({ email, code, password }: PasswordChange): Promise<boolean> {
    const passwordHash = await hashPassword(password)
    const agent = await findAgentByEmail(database, email)
    if (agent?.status !== "active") return false
    const { tenantId, id: agentId } = agent

    return runAsTenant(database, tenantId, async (tx) => {
      if (!(await redeemAccountCode(tx, settings.SECRET_KEY, agentId, code))) return false
      await tx.update(agents).set({ passwordHash }).where(matchAgent({ tenantId, agentId }))
      await endSessions(tx, agentId)
      await publishChange(tx, workspaceTopic, { tenantId, resource: "agents" })
      return true
    })
  }

  router.addPublicRoute(accountRoutes.requestPasswordReset, async ({ body, http }) => {
    await resetAddressLimiter.consumeAttempt(getClientAddress(http, settings.TRUSTED_PROXIES))
    await resetEmailLimiter.consumeAttempt(body.email)
    const agent = await findAgentByEmail(database, body.email)
    if (!agent) return
    const { tenantId, id: agentId } = agent
    await runAsTenant(database, tenantId, (tx) =>
      enqueueJob(tx, accountMailJob, { tenantId, agentId, purpose: "password_reset" }),
    )
  })

  router.addPublicRoute(accountRoutes.setPassword, ({ body, http }) =>
    runLimitedAttempt(body.email, getClientAddress(http, settings.TRUSTED_PROXIES), async () => {
      if (await changePassword(body)) return
      const message = "That code is wrong or has expired"
      throw new RequestError("invalid_request", message, {
        reason: "invalid_code" satisfies AccountErrorReason,
        fields: { code: message },
      })
    }),
  )
}
