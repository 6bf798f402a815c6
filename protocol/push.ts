import { z } from "zod"

import { callOfferSchema, offerWithdrawalSchema } from "./calls"
import { idSchema, timestampSchema } from "./common"

export const PUSH_REGISTRATION_KINDS = ["web_push", "apns_voip", "apns_alert"] as const

/** What a device needs the server to store in order to receive pushes. */
export const pushRegistrationSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("web_push"),
    /** The UnifiedPush endpoint URL. */
    pushToken: z.url().max(2000),
    publicKey: z.base64url().max(200),
    authSecret: z.base64url().max(100),
  }),
  z.object({ kind: z.enum(["apns_voip", "apns_alert"]), pushToken: z.hex().min(2).max(400) }),
])
export type PushRegistration = z.infer<typeof pushRegistrationSchema>

/** A push never carries a message body. */
export const pushPayloadSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("call.offered"), offer: callOfferSchema }),
  offerWithdrawalSchema.extend({ type: z.literal("call.offerWithdrawn") }),
  z.object({
    type: z.literal("message.received"),
    conversationId: idSchema,
    senderName: z.string(),
  }),
  z.object({ type: z.literal("ring.test"), testId: idSchema, expiresAt: timestampSchema }),
])
export type PushPayload = z.infer<typeof pushPayloadSchema>

/** Where a push stopped on its way to the push service. */
export const PUSH_FAILURES = [
  "host_not_allowed",
  "relay_not_configured",
  "service_unreachable",
  "service_refused",
  "registration_expired",
] as const
export type PushFailure = (typeof PUSH_FAILURES)[number]
