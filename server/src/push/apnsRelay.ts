import { getUnixTime } from "date-fns/getUnixTime"
import { z } from "zod"

import type { Settings } from "../settings/settings"
import { postToPushService } from "./postToPushService"
import type { PushMessage } from "./push.types"
import { PushError } from "./pushError"

const GORUSH_IOS_PLATFORM = 1

// Not BadDeviceToken: APNs says that of every token when the relay uses the wrong environment.
const EXPIRED_TOKEN_REASONS = ["Unregistered", "ExpiredToken"]

/** gorush lists the failures only when it runs with `core.sync: true`. */
const relayResponseSchema = z.object({ logs: z.array(z.object({ error: z.string() })).nullish() })

/** Sends through gorush. Rejects with a `PushError` unless the relay accepts the message. */
export async function sendApnsPush(
  { PUSH_RELAY_URL, APNS_BUNDLE_ID }: Pick<Settings, "PUSH_RELAY_URL" | "APNS_BUNDLE_ID">,
  deviceToken: string,
  message: PushMessage,
): Promise<void> {
  if (!PUSH_RELAY_URL || !APNS_BUNDLE_ID) {
    throw new PushError(
      "relay_not_configured",
      "PUSH_RELAY_URL and APNS_BUNDLE_ID must both be set",
    )
  }

  const notification = {
    tokens: [deviceToken],
    platform: GORUSH_IOS_PLATFORM,
    priority: "high",
    // Never 0 ("now or never"): gorush omits that header, and APNs then stores a call's push.
    expiration: getUnixTime(new Date()) + message.ttlSec,
    data: { jackfield: message.payload },
    ...getPresentation(APNS_BUNDLE_ID, message),
  }
  const { isSuccess, status, body } = await postToPushService(
    new URL(`${PUSH_RELAY_URL.replace(/\/$/, "")}/api/push`),
    {
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ notifications: [notification] }),
    },
  )
  if (!isSuccess) throw new PushError("service_refused", `The relay answered with status ${status}`)

  const reason = relayResponseSchema.parse(JSON.parse(body)).logs?.[0]?.error
  if (!reason) return
  throw new PushError(
    EXPIRED_TOKEN_REASONS.includes(reason) ? "registration_expired" : "service_refused",
    // The relay's transport errors quote the APNs URL, which ends in the token.
    `APNs did not accept the push: ${reason.replaceAll(deviceToken, "<token>")}`,
  )
}

function getPresentation(bundleId: string, { payload, collapseId }: PushMessage): object {
  if (payload.type !== "message.received") return { push_type: "voip", topic: `${bundleId}.voip` }
  return {
    push_type: "alert",
    topic: bundleId,
    collapse_id: collapseId,
    title: payload.senderName,
    message: "New message",
    sound: "default",
  }
}
