import { z } from "zod"

import { e164Schema, idSchema } from "./common"
import { defineRoute } from "./route"

export const NUMBER_BINDINGS = ["agent", "queue", "outbound_only"] as const

const tenantSchema = z.object({ id: idSchema, name: z.string(), defaultRegion: z.string() })

export const tenantNumberSchema = z.object({
  id: idSchema,
  e164: e164Schema,
  label: z.string(),
  binding: z.enum(NUMBER_BINDINGS),
  boundAgentId: idSchema.nullable(),
  queueId: idSchema.nullable(),
  smsCapable: z.boolean(),
})
export type TenantNumber = z.infer<typeof tenantNumberSchema>

export const cannedResponseSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** A short-lived link, relative to the server's address. */
  audioUrl: z.string(),
  durationSec: z.number().int(),
  active: z.boolean(),
})
export type CannedResponse = z.infer<typeof cannedResponseSchema>

export const workspaceResourceSchema = z.enum([
  "tenant",
  "agents",
  "customers",
  "numbers",
  "queues",
  "scripts",
  "trunk",
  "sms_account",
])
export type WorkspaceResource = z.infer<typeof workspaceResourceSchema>

export const workspaceRoutes = {
  getWorkspace: defineRoute({
    method: "get",
    path: "/api/workspace",
    access: "agent",
    summary: "Get the tenant and the numbers that the agent may use as caller ID",
    response: z.object({ tenant: tenantSchema, numbers: z.array(tenantNumberSchema) }),
  }),
  listScripts: defineRoute({
    method: "get",
    path: "/api/scripts",
    access: "agent",
    summary: "List the active canned responses",
    response: z.object({ items: z.array(cannedResponseSchema) }),
  }),
}

export const workspaceEvents = {
  "workspace.changed": z.object({ resource: workspaceResourceSchema }),
}
