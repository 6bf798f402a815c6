import { agentAdminRoutes } from "@jackfield/protocol/admin/agents"

import { RequestError } from "../http/requestError"
import type { ServerContext } from "../serverContext.types"
import { writeAuditEntry } from "./auditLog"
import { enqueueInvitation, inviteAgents } from "./inviteAgents"
import { listManagedAgents } from "./listManagedAgents"
import { requireAgent, updateAgent } from "./updateAgent"

export function registerAgentRoutes({ router }: ServerContext): void {
  router.addRoute(agentAdminRoutes.listAgents, async ({ tx, principal }) => ({
    items: await listManagedAgents(tx, principal.tenantId),
  }))

  router.addRoute(agentAdminRoutes.inviteAgents, async ({ tx, principal, body }) => ({
    items: await inviteAgents(tx, principal, body),
  }))

  router.addRoute(agentAdminRoutes.resendInvitation, async ({ tx, principal, params }) => {
    const agent = await requireAgent(tx, { tenantId: principal.tenantId, agentId: params.id })
    if (agent.status === "disabled") {
      throw new RequestError("conflict", `${agent.displayName} is disabled. Enable them first.`)
    }
    if (agent.passwordHash !== null) {
      throw new RequestError(
        "conflict",
        `${agent.displayName} has already accepted the invitation.`,
      )
    }
    await enqueueInvitation(tx, agent)
    await writeAuditEntry(tx, principal, {
      action: "agent.invitation_resent",
      subject: agent.displayName,
    })
  })

  router.addRoute(agentAdminRoutes.updateAgent, ({ tx, principal, params, body }) =>
    updateAgent(tx, principal, params.id, body),
  )
}
