import { z } from "zod"

import { createTextSchema, regionSchema } from "../common"
import { defineRoute } from "../route"
import { createIntegerSchema } from "./integerSchema"

export const PHONE_CODEC_LABELS = { opus: "Opus", g711: "G.711" }

function isKnownTimeZone(timeZone: string): boolean {
  // Intl accepts some ambiguous abbreviations: it reads BST as Bangladesh.
  if (timeZone !== "UTC" && !timeZone.includes("/")) return false
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }))
  } catch {
    return false
  }
}

const timeZoneSchema = createTextSchema(100).refine(isKnownTimeZone, {
  error: ({ input }) => `“${String(input)}” is not a time zone. Use a name such as Europe/London`,
})

export const workspaceSettingsSchema = z.object({
  name: createTextSchema(100),
  defaultRegion: regionSchema,
  timeZone: timeZoneSchema,
  phoneCodec: z.enum(["opus", "g711"]),
  allowPremiumRate: z.boolean(),
  /** Empty allows every country. */
  allowedCountries: z.array(regionSchema).max(300),
  /** Null sets no limit. */
  maxConcurrentCalls: createIntegerSchema(1, 10_000).nullable(),
})
export type WorkspaceSettings = z.infer<typeof workspaceSettingsSchema>

export const settingsAdminRoutes = {
  getSettings: defineRoute({
    method: "get",
    path: "/api/admin/settings",
    access: "admin",
    summary: "Get the workspace settings",
    response: workspaceSettingsSchema,
  }),
  updateSettings: defineRoute({
    method: "patch",
    path: "/api/admin/settings",
    access: "admin",
    summary: "Change workspace settings",
    body: workspaceSettingsSchema.partial(),
    response: workspaceSettingsSchema,
  }),
}
