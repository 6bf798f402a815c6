import { type Invitation, ROLE_LABELS } from "@jackfield/protocol/admin/agents"

import { accountMailJob } from "../accounts/accountMail"
import type { AgentRow } from "../accounts/signIn"
import type { Transaction } from "../db/database"
import { agents } from "../db/schema/workspace"
import type { Principal } from "../http/authenticator.types"
import { RequestError } from "../http/requestError"
import { enqueueJob } from "../jobs/jobQueue"
import { recordWorkspaceChange } from "./auditLog"

export function enqueueInvitation(tx: Transaction, { tenantId, id }: AgentRow): Promise<void> {
  return enqueueJob(tx, accountMailJob, { tenantId, agentId: id, purpose: "invitation" })
}

/** An address listed twice is invited once. */
export async function inviteAgents(
  tx: Transaction,
  principal: Principal,
  { invitees, role }: Invitation,
): Promise<AgentRow[]> {
  // Other tenants' accounts are invisible here, so only the unique index can find a taken address.
  const invitedAgents = await tx
    .insert(agents)
    .values(invitees.map((invitee) => ({ ...invitee, role })))
    .onConflictDoNothing()
    .returning()

  const invitedEmails = new Set(invitedAgents.map((agent) => agent.email))
  const conflicts = invitees.flatMap(({ email }, index) =>
    invitedEmails.has(email)
      ? []
      : [[`invitees.${index}.email`, `${email} already has an account`] as const],
  )
  if (conflicts.length > 0) {
    const message = conflicts.map(([, conflict]) => conflict).join("; ")
    throw new RequestError("conflict", message, { fields: Object.fromEntries(conflicts) })
  }

  for (const agent of invitedAgents) {
    await enqueueInvitation(tx, agent)
    await recordWorkspaceChange(tx, principal, "agents", {
      action: "agent.invited",
      subject: agent.displayName,
      after: { Email: agent.email, Role: ROLE_LABELS[role] },
    })
  }
  return invitedAgents
}
