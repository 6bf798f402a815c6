import { createECDH, randomBytes, randomUUID, subtle } from "node:crypto"

import {
  type PushPayload,
  pushPayloadSchema,
  type PushRegistration,
} from "@jackfield/protocol/push"
import encryptedContent from "http_ece"
import { jwtVerify } from "jose"

export interface ReceivedPush {
  subscriptionId: string
  headers: Record<string, string>
  payload: PushPayload
  expiresAt: number
}

type PushListener = (payload: PushPayload) => void

/** One device's end of Web Push: its keys, and the pushes that wait for it. */
export interface Subscription {
  id: string
  registration: PushRegistration & { kind: "web_push" }
  /** Rejects unless `request` is signed with the subscriber's VAPID key and decrypts. */
  acceptPush: (request: Request) => Promise<ReceivedPush>
  /** Delivers the waiting pushes, then each new one. Returns a function that unsubscribes. */
  addListener: (listener: PushListener) => () => void
}

export function createSubscription(serviceUrl: string, vapidPublicKey: string): Subscription {
  const id = randomUUID()
  const privateKey = createECDH("prime256v1")
  const authSecret = randomBytes(16)
  const listeners = new Set<PushListener>()
  const waitingPushByTopic = new Map<string, ReceivedPush>()

  return {
    id,
    registration: {
      kind: "web_push",
      pushToken: `${serviceUrl}/push/${id}`,
      publicKey: privateKey.generateKeys("base64url"),
      authSecret: authSecret.toString("base64url"),
    },
    async acceptPush(request) {
      const headers = Object.fromEntries(request.headers)
      await verifyVapid(headers.authorization ?? "", vapidPublicKey, serviceUrl)
      const ciphertext = Buffer.from(await request.arrayBuffer())
      const plaintext = encryptedContent.decrypt(ciphertext, {
        version: "aes128gcm",
        privateKey,
        authSecret,
      })
      const payload = pushPayloadSchema.parse(JSON.parse(plaintext.toString()))
      const push = {
        subscriptionId: id,
        headers,
        payload,
        expiresAt: Date.now() + Number(headers.ttl) * 1000,
      }

      if (listeners.size === 0) waitingPushByTopic.set(headers.topic ?? randomUUID(), push)
      for (const listener of listeners) listener(payload)
      return push
    },
    addListener(listener) {
      for (const push of waitingPushByTopic.values()) {
        if (push.expiresAt > Date.now()) listener(push.payload)
      }
      waitingPushByTopic.clear()
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}

/** RFC 8292. */
async function verifyVapid(
  authorization: string,
  publicKey: string,
  audience: string,
): Promise<void> {
  const token = /^vapid t=([^,]+),/.exec(authorization)?.[1] ?? ""
  const algorithm = { name: "ECDSA", namedCurve: "P-256" }
  const key = await subtle.importKey("raw", Buffer.from(publicKey, "base64url"), algorithm, false, [
    "verify",
  ])
  await jwtVerify(token, key, { audience, algorithms: ["ES256"], requiredClaims: ["exp", "sub"] })
}
