import { z } from "zod"

import { idParamsSchema, idSchema, timestampSchema } from "./common"
import { PUSH_FAILURES, pushRegistrationSchema } from "./push"
import { defineRoute } from "./route"

export const DEVICE_PLATFORMS = ["android", "ios"] as const

export type DeviceErrorReason = "host_not_allowed"

export const deviceSchema = z.object({
  platform: z.enum(DEVICE_PLATFORMS),
  /** Maker and model, for the administrator. */
  model: z.string().trim().max(200),
  appVersion: z.string().trim().max(50),
  registrations: z
    .array(pushRegistrationSchema)
    .refine(
      (registrations) =>
        new Set(registrations.map(({ kind }) => kind)).size === registrations.length,
      "Send at most one registration of each kind",
    ),
})

export const RING_TEST_FAILURES = [
  "not_registered",
  ...PUSH_FAILURES,
  /** The push service accepted the push, but the phone did not confirm it before it expired. */
  "not_delivered",
  /** The push reached the phone, but the system did not let it ring. */
  "ringing_blocked",
] as const
export type RingTestFailure = (typeof RING_TEST_FAILURES)[number]

export const ringTestSchema = z.object({
  id: idSchema,
  status: z.enum(["scheduled", "sent", "rang", "failed"]),
  scheduledAt: timestampSchema,
  /** From the server's sending the push until the phone rang. */
  timeToRingMs: z.number().int().nullable(),
  failure: z.enum(RING_TEST_FAILURES).nullable(),
})
export type RingTest = z.infer<typeof ringTestSchema>

export const deviceRoutes = {
  getPushConfig: defineRoute({
    method: "get",
    path: "/api/push-config",
    access: "agent",
    summary: "Get the VAPID public key with which a device subscribes to Web Push",
    response: z.object({ vapidPublicKey: z.string() }),
  }),
  registerDevice: defineRoute({
    method: "put",
    path: "/api/device",
    access: "agent",
    summary: "Replace the push registrations of this session; they end with the session",
    body: deviceSchema,
  }),
  startRingTest: defineRoute({
    method: "post",
    path: "/api/ring-tests",
    access: "agent",
    summary: "Ring this session's device through the push path, after a delay",
    body: z.object({ id: idSchema, delaySec: z.number().int().min(0).max(60).default(10) }),
    response: ringTestSchema,
    status: 201,
  }),
  getRingTest: defineRoute({
    method: "get",
    path: "/api/ring-tests/:id",
    access: "agent",
    summary: "Get the time that a ring test took, or where it stopped",
    params: idParamsSchema,
    response: ringTestSchema,
  }),
  confirmRingTest: defineRoute({
    method: "post",
    path: "/api/ring-tests/:id/confirmation",
    access: "agent",
    summary: "Report that the push of a ring test reached the device",
    params: idParamsSchema,
    body: z.object({
      rang: z.boolean(),
      /** Time since the push arrived. A duration, because the phone's clock may be wrong. */
      elapsedMs: z.number().min(0),
    }),
    response: ringTestSchema,
  }),
}
