import { type AgentUpdate, ROLE_LABELS } from "@jackfield/protocol/admin/agents"
import { and, eq, isNotNull } from "drizzle-orm"

import { type AgentKey, matchAgent } from "../accounts/agentQueries"
import { endSessions } from "../accounts/sessions"
import type { AgentRow } from "../accounts/signIn"
import { getOnlyRow, type Transaction } from "../db/database"
import { isConstraintViolation } from "../db/databaseErrors"
import { accountCodes } from "../db/schema/accounts"
import { agents } from "../db/schema/workspace"
import type { Principal } from "../http/authenticator.types"
import { RequestError, requireRow } from "../http/requestError"
import { type AuditSnapshot, recordWorkspaceChange } from "./auditLog"
import { createFieldError } from "./fieldError"
import { enqueueInvitation } from "./inviteAgents"
import { lockTenant } from "./tenantQueries"

export async function requireAgent(tx: Transaction, agentKey: AgentKey): Promise<AgentRow> {
  const rows = await tx.select().from(agents).where(matchAgent(agentKey))
  return requireRow(rows, `Agent ${agentKey.agentId}`)
}

export async function updateAgent(
  tx: Transaction,
  principal: Principal,
  agentId: string,
  update: AgentUpdate,
): Promise<AgentRow> {
  const agentKey = { tenantId: principal.tenantId, agentId }
  await lockTenant(tx, principal.tenantId)
  const agent = await requireAgent(tx, agentKey)
  if (Object.keys(update).length === 0) return agent

  const updatedAgent = await writeAgent(tx, agentKey, update)
  if (agent.role === "admin") await assertAdminRemains(tx, principal.tenantId)

  const isDisabled = updatedAgent.status === "disabled"
  const hasNewEmail = updatedAgent.email !== agent.email
  if (isDisabled) await endSessions(tx, agentId)
  // A code already mailed, perhaps to a mistyped address, must no longer open the account.
  if (isDisabled || hasNewEmail) {
    await tx.delete(accountCodes).where(eq(accountCodes.agentId, agentId))
  }
  const needsNewCode = !isDisabled && (hasNewEmail || agent.status === "disabled")
  if (needsNewCode && agent.passwordHash === null) await enqueueInvitation(tx, updatedAgent)

  await recordWorkspaceChange(tx, principal, "agents", {
    action: "agent.updated",
    subject: updatedAgent.displayName,
    before: describeAgent(agent),
    after: describeAgent(updatedAgent),
  })
  return updatedAgent
}

async function writeAgent(
  tx: Transaction,
  agentKey: AgentKey,
  update: AgentUpdate,
): Promise<AgentRow> {
  try {
    return getOnlyRow(await tx.update(agents).set(update).where(matchAgent(agentKey)).returning())
  } catch (error) {
    if (!isConstraintViolation(error, "agents_email_unique")) throw error
    throw createFieldError("conflict", "email", `${update.email} already has an account`)
  }
}

/** An administrator who has not accepted their invitation does not count: they may never sign in. */
async function assertAdminRemains(tx: Transaction, tenantId: string): Promise<void> {
  const adminCount = await tx.$count(
    agents,
    and(
      eq(agents.tenantId, tenantId),
      eq(agents.role, "admin"),
      eq(agents.status, "active"),
      isNotNull(agents.passwordHash),
    ),
  )
  if (adminCount > 0) return
  throw new RequestError(
    "conflict",
    "This is the only administrator who can sign in. Make someone else an administrator first.",
    { reason: "last_admin" },
  )
}

function describeAgent(agent: AgentRow): AuditSnapshot {
  return {
    Name: agent.displayName,
    Email: agent.email,
    Role: ROLE_LABELS[agent.role],
    Account: agent.status === "active" ? "Active" : "Disabled",
  }
}
