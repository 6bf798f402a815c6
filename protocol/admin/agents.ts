import { z } from "zod"

import { AGENT_ROLES, AGENT_STATUSES, type AgentRole, agentSchema } from "../accounts"
import { agentPresenceSchema } from "../calls"
import { createTextSchema, emailSchema, idParamsSchema, idSchema, timestampSchema } from "../common"
import { deviceSchema, ringTestSchema } from "../devices"
import { PUSH_FAILURES } from "../push"
import { defineRoute } from "../route"

const MAX_INVITEES = 200

export const ROLE_LABELS: Record<AgentRole, string> = { agent: "Agent", admin: "Administrator" }

const agentDeviceSchema = deviceSchema.omit({ registrations: true }).extend({
  id: idSchema,
  updatedAt: timestampSchema,
  /** Null until the first push has been sent. */
  lastPushAt: timestampSchema.nullable(),
  lastPushFailure: z.enum(PUSH_FAILURES).nullable(),
  lastRingTest: ringTestSchema.nullable(),
})
export type AgentDevice = z.infer<typeof agentDeviceSchema>

const managedAgentSchema = agentSchema
  .pick({ id: true, email: true, displayName: true, role: true, status: true })
  .extend({
    invitationPending: z.boolean(),
    /** Null for an agent who is disabled or has not accepted their invitation. */
    presence: agentPresenceSchema.nullable(),
    devices: z.array(agentDeviceSchema),
  })
export type ManagedAgent = z.infer<typeof managedAgentSchema>

export const inviteeSchema = z.object({ email: emailSchema, displayName: createTextSchema(100) })
export type Invitee = z.infer<typeof inviteeSchema>

export const invitationSchema = z.object({
  invitees: z
    .array(inviteeSchema)
    .min(1, "Enter at least one email address")
    .max(MAX_INVITEES, `Invite at most ${MAX_INVITEES} people at a time`),
  role: z.enum(AGENT_ROLES).default("agent"),
})
export type Invitation = z.infer<typeof invitationSchema>

export const agentUpdateSchema = inviteeSchema
  .extend({ role: z.enum(AGENT_ROLES), status: z.enum(AGENT_STATUSES) })
  .partial()
export type AgentUpdate = z.infer<typeof agentUpdateSchema>

export const agentAdminRoutes = {
  listAgents: defineRoute({
    method: "get",
    path: "/api/admin/agents",
    access: "admin",
    summary: "List every agent, with presence and devices",
    response: z.object({ items: z.array(managedAgentSchema) }),
  }),
  inviteAgents: defineRoute({
    method: "post",
    path: "/api/admin/agents",
    access: "admin",
    summary: "Create accounts and mail their invitations; one taken address refuses them all",
    body: invitationSchema,
    response: z.object({ items: z.array(agentSchema) }),
    status: 201,
  }),
  resendInvitation: defineRoute({
    method: "post",
    path: "/api/admin/agents/:id/invitation",
    access: "admin",
    summary: "Mail a new invitation code, which replaces the last one",
    params: idParamsSchema,
  }),
  updateAgent: defineRoute({
    method: "patch",
    path: "/api/admin/agents/:id",
    access: "admin",
    summary: "Change an agent's name, email, role or status; disabling ends their sessions",
    params: idParamsSchema,
    body: agentUpdateSchema,
    response: agentSchema,
  }),
}
