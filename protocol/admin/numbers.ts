import { z } from "zod"

import { createTextSchema, idParamsSchema, idSchema } from "../common"
import { openingHoursSchema } from "../openingHours"
import { defineRoute } from "../route"
import { NUMBER_BINDINGS, tenantNumberSchema } from "../workspace"
import { AUDIO_UPLOAD } from "./audio"

const managedNumberSchema = tenantNumberSchema.extend({
  openingHours: openingHoursSchema.nullable(),
  voicemailEnabled: z.boolean(),
  /** A short-lived link, relative to the server's address. */
  greetingUrl: z.string().nullable(),
})
export type ManagedNumber = z.infer<typeof managedNumberSchema>

export const numberSettingsSchema = z
  .object({
    label: createTextSchema(60),
    binding: z.enum(NUMBER_BINDINGS),
    /** Ignored unless `binding` is `agent`. */
    boundAgentId: idSchema.nullish(),
    /** Ignored unless `binding` is `queue`. */
    queueId: idSchema.nullish(),
    // An omitted field keeps its stored value, or takes its default in a new number.
    smsCapable: z.boolean().optional(),
    /** Null means always open. */
    openingHours: openingHoursSchema.nullish(),
    voicemailEnabled: z.boolean().optional(),
  })
  .refine(({ binding, boundAgentId }) => binding !== "agent" || boundAgentId, {
    path: ["boundAgentId"],
    error: "Choose an agent",
  })
  .refine(({ binding, queueId }) => binding !== "queue" || queueId, {
    path: ["queueId"],
    error: "Choose a queue",
  })
export type NumberSettings = z.infer<typeof numberSettingsSchema>

export const newNumberSchema = numberSettingsSchema.safeExtend({
  /** As typed. A national number is read in the tenant's region. */
  phoneNumber: createTextSchema(100),
})
export type NewNumber = z.infer<typeof newNumberSchema>

export const numberAdminRoutes = {
  listNumbers: defineRoute({
    method: "get",
    path: "/api/admin/numbers",
    access: "admin",
    summary: "List the tenant's numbers",
    response: z.object({ items: z.array(managedNumberSchema) }),
  }),
  addNumber: defineRoute({
    method: "post",
    path: "/api/admin/numbers",
    access: "admin",
    summary: "Add a number, or restore a removed one with its history",
    body: newNumberSchema,
    response: managedNumberSchema,
    status: 201,
  }),
  updateNumber: defineRoute({
    method: "put",
    path: "/api/admin/numbers/:id",
    access: "admin",
    summary: "Change a number's label, binding, opening hours or voicemail",
    params: idParamsSchema,
    body: numberSettingsSchema,
    response: managedNumberSchema,
  }),
  removeNumber: defineRoute({
    method: "delete",
    path: "/api/admin/numbers/:id",
    access: "admin",
    summary: "Take a number out of service, keeping its calls and conversations",
    params: idParamsSchema,
  }),
  uploadGreeting: defineRoute({
    method: "put",
    path: "/api/admin/numbers/:id/greeting",
    access: "admin",
    summary: "Set a number's voicemail greeting from a WAV or MP3 file",
    params: idParamsSchema,
    ...AUDIO_UPLOAD,
    response: managedNumberSchema,
  }),
  removeGreeting: defineRoute({
    method: "delete",
    path: "/api/admin/numbers/:id/greeting",
    access: "admin",
    summary: "Remove a number's voicemail greeting",
    params: idParamsSchema,
    response: managedNumberSchema,
  }),
}
