import { z } from "zod"

import { emailSchema, idSchema, regionSchema } from "./common"
import { defineRoute } from "./route"

export const AGENT_ROLES = ["agent", "admin"] as const
export const AGENT_STATUSES = ["active", "disabled"] as const
export const AVAILABILITIES = ["available", "away"] as const
export type AgentRole = (typeof AGENT_ROLES)[number]

export type AccountErrorReason = "account_not_active" | "admin_required" | "invalid_code"

export const MIN_PASSWORD_LENGTH = 10
const MAX_PASSWORD_LENGTH = 200

export const agentSchema = z.object({
  id: idSchema,
  tenantId: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(AGENT_ROLES),
  status: z.enum(AGENT_STATUSES),
  availability: z.enum(AVAILABILITIES),
  defaultRegion: z.string().nullable(),
  defaultNumberId: idSchema.nullable(),
})
export type Agent = z.infer<typeof agentSchema>

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "Enter your password").max(MAX_PASSWORD_LENGTH),
})
export type Credentials = z.infer<typeof credentialsSchema>

export const passwordChangeSchema = z.object({
  email: emailSchema,
  code: z.string().trim().min(1, "Enter the code from the email").max(40),
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`),
})
export type PasswordChange = z.infer<typeof passwordChangeSchema>

const sessionGrantSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  agent: agentSchema,
  tenantId: idSchema,
})
export type SessionGrant = z.infer<typeof sessionGrantSchema>

const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(200) })

export const accountRoutes = {
  signIn: defineRoute({
    method: "post",
    path: "/api/auth/sign-in",
    access: "public",
    summary: "Exchange a work email and password for tokens",
    body: credentialsSchema,
    response: sessionGrantSchema,
  }),
  refreshSession: defineRoute({
    method: "post",
    path: "/api/auth/refresh",
    access: "public",
    summary: "Rotate a refresh token; repeatable until its successor is used",
    body: refreshTokenBodySchema,
    response: sessionGrantSchema,
  }),
  signOut: defineRoute({
    method: "post",
    path: "/api/auth/sign-out",
    access: "public",
    summary: "End the session of a refresh token, with its sockets and push registrations",
    body: refreshTokenBodySchema,
  }),
  requestPasswordReset: defineRoute({
    method: "post",
    path: "/api/auth/password-reset",
    access: "public",
    summary: "Mail a reset code if the address has an active account",
    body: z.object({ email: emailSchema }),
  }),
  setPassword: defineRoute({
    method: "post",
    path: "/api/auth/password",
    access: "public",
    summary: "Exchange an invitation or reset code for a password, and end every session",
    body: passwordChangeSchema,
  }),
  createConsoleSession: defineRoute({
    method: "post",
    path: "/api/auth/console-session",
    access: "public",
    summary: "Sign an administrator in with an HttpOnly cookie",
    body: credentialsSchema,
    response: agentSchema,
  }),
  getConsoleSession: defineRoute({
    method: "get",
    path: "/api/auth/console-session",
    access: "public",
    summary: "Get the signed-in administrator, or null",
    response: z.object({ admin: agentSchema.nullable() }),
  }),
  deleteConsoleSession: defineRoute({
    method: "delete",
    path: "/api/auth/console-session",
    access: "agent",
    summary: "End the current session and clear its cookie",
  }),
  getProfile: defineRoute({
    method: "get",
    path: "/api/me",
    access: "agent",
    summary: "Get the signed-in agent",
    response: agentSchema,
  }),
  updateProfile: defineRoute({
    method: "patch",
    path: "/api/me",
    access: "agent",
    summary: "Change the signed-in agent's region, default caller ID or availability",
    body: z.object({
      defaultRegion: regionSchema.nullable().optional(),
      defaultNumberId: idSchema.nullable().optional(),
      availability: z.enum(AVAILABILITIES).optional(),
    }),
    response: agentSchema,
  }),
}
