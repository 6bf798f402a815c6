import { createECDH } from "node:crypto"

import { encrypt, generateRequestDetails } from "web-push"

import { isLoopbackHost } from "../security/networkAddresses"
import { deriveKey } from "../security/secrets"
import type { Settings } from "../settings/settings"
import { postToPushService } from "./postToPushService"
import type { PushMessage } from "./push.types"
import { PushError } from "./pushError"

const EXPIRED_SUBSCRIPTION_STATUSES = [404, 410]

export interface WebPushSubscription {
  /** The endpoint URL. */
  pushToken: string
  publicKey: string
  authSecret: string
}

export interface WebPushClient {
  vapidPublicKey: string
  /** Rejects with a `PushError` unless the push service accepts the message. */
  sendPush: (subscription: WebPushSubscription, message: PushMessage) => Promise<void>
}

export function isAllowedEndpoint(endpoint: URL, allowedHosts: string[]): boolean {
  const { protocol, hostname } = endpoint
  const isSecure = protocol === "https:" || (protocol === "http:" && isLoopbackHost(hostname))
  return isSecure && allowedHosts.some((host) => host.toLowerCase() === hostname)
}

export function hasValidKeys({ publicKey, authSecret }: WebPushSubscription): boolean {
  try {
    encrypt(publicKey, authSecret, "probe", "aes128gcm")
    return true
  } catch {
    return false
  }
}

export function createWebPushClient(
  settings: Pick<Settings, "SECRET_KEY" | "PUBLIC_URL" | "PUSH_ALLOWED_HOSTS">,
): WebPushClient {
  const vapidDetails = {
    subject: `https://${new URL(settings.PUBLIC_URL).host}`,
    ...deriveVapidKeys(settings.SECRET_KEY),
  }

  return {
    vapidPublicKey: vapidDetails.publicKey,
    async sendPush({ pushToken, publicKey, authSecret }, { payload, collapseId, ttlSec }) {
      const endpoint = new URL(pushToken)
      // Checked again here, because the operator may have removed the host since registration.
      if (!isAllowedEndpoint(endpoint, settings.PUSH_ALLOWED_HOSTS)) {
        throw new PushError("host_not_allowed", `${endpoint.host} is not in PUSH_ALLOWED_HOSTS`)
      }

      const { headers, body } = generateRequestDetails(
        { endpoint: pushToken, keys: { p256dh: publicKey, auth: authSecret } },
        JSON.stringify(payload),
        {
          vapidDetails,
          TTL: ttlSec,
          urgency: "high",
          topic: collapseId.replaceAll("-", ""),
          // ntfy caches for twelve hours whatever the TTL, which suits only a message.
          headers: payload.type === "message.received" ? {} : { Cache: "no" },
        },
      )
      const { isSuccess, status } = await postToPushService(endpoint, {
        headers,
        body: new Uint8Array(body),
      })
      if (isSuccess) return
      throw new PushError(
        EXPIRED_SUBSCRIPTION_STATUSES.includes(status) ? "registration_expired" : "service_refused",
        `${endpoint.host} answered with status ${status}`,
      )
    },
  }
}

/** Derived, so that every node has the same pair and the operator has no second secret to keep. */
function deriveVapidKeys(secretKey: string): { publicKey: string; privateKey: string } {
  const privateKey = Buffer.from(deriveKey(secretKey, "vapid"))
  const keyPair = createECDH("prime256v1")
  keyPair.setPrivateKey(privateKey)
  return {
    publicKey: keyPair.getPublicKey("base64url"),
    privateKey: privateKey.toString("base64url"),
  }
}
