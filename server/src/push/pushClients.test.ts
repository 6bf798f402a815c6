import { createECDH, randomBytes, randomUUID } from "node:crypto"

import { afterEach, describe, expect, test, vi } from "vitest"

import { sendApnsPush } from "./apnsRelay"
import { createPushMessage } from "./pushMessage"
import { createWebPushClient } from "./webPush"

const RING = createPushMessage({
  type: "ring.test",
  testId: randomUUID(),
  expiresAt: new Date().toISOString(),
})
const NEW_MESSAGE = createPushMessage({
  type: "message.received",
  conversationId: randomUUID(),
  senderName: "Priya Shah",
})

const mockFetch = (response: Response) => vi.spyOn(globalThis, "fetch").mockResolvedValue(response)

afterEach(() => void vi.restoreAllMocks())

describe("Web Push", () => {
  const client = createWebPushClient({
    SECRET_KEY: randomUUID(),
    PUBLIC_URL: "https://jackfield.invalid",
    PUSH_ALLOWED_HOSTS: ["push.invalid"],
  })
  const keys = {
    publicKey: createECDH("prime256v1").generateKeys("base64url"),
    authSecret: randomBytes(16).toString("base64url"),
  }

  test.for([
    "http://push.invalid/up1",
    "https://other.invalid/up1",
    "https://push.invalid.other.invalid/up1",
    "https://push.invalid@other.invalid/up1",
  ])("sends nothing to %s", async (pushToken) => {
    const fetchMock = mockFetch(new Response())

    await expect(client.sendPush({ ...keys, pushToken }, RING)).rejects.toMatchObject({
      failure: "host_not_allowed",
    })
    expect(fetchMock).not.toHaveBeenCalled()
  })

  test.for([
    [307, "service_refused"],
    [404, "registration_expired"],
    [429, "service_refused"],
    [503, "service_unreachable"],
  ] as const)("reports status %i as %s", async ([status, failure]) => {
    mockFetch(new Response(null, { status }))

    await expect(
      client.sendPush({ ...keys, pushToken: "https://push.invalid/up1" }, RING),
    ).rejects.toMatchObject({ failure })
  })
})

describe("APNs relay", () => {
  const settings = {
    PUSH_RELAY_URL: "https://relay.invalid/gorush/",
    APNS_BUNDLE_ID: "example.app",
  }

  async function captureNotification(message) {
    const fetchMock = mockFetch(Response.json({ counts: 1, logs: [], success: "ok" }))
    await sendApnsPush(settings, "ab12", message)
    const [url, request] = fetchMock.mock.calls[0]!
    expect(String(url)).toBe("https://relay.invalid/gorush/api/push")
    return JSON.parse(String(request!.body)).notifications[0]
  }

  test("rings with a VoIP push", async () => {
    expect(await captureNotification(RING)).toMatchObject({
      tokens: ["ab12"],
      platform: 1,
      push_type: "voip",
      topic: "example.app.voip",
      data: { jackfield: RING.payload },
    })
  })

  test("expires a VoIP push with its ring", async ({ onTestFinished }) => {
    vi.setSystemTime(1_800_000_000_000)
    onTestFinished(() => void vi.useRealTimers())

    const { expiration } = await captureNotification({ ...RING, ttlSec: 30 })

    expect(expiration).toBe(1_800_000_030)
  })

  test("announces a message with an alert", async () => {
    expect(await captureNotification(NEW_MESSAGE)).toMatchObject({
      push_type: "alert",
      topic: "example.app",
      title: "Priya Shah",
    })
  })

  test.for([
    ["Unregistered", "registration_expired"],
    ["BadDeviceToken", "service_refused"],
    ['Post "https://apns.invalid/3/device/ab12": timeout', "service_refused"],
  ])("reports %s as %s, without the token", async ([error, failure]) => {
    mockFetch(Response.json({ logs: [{ type: "failed-push", error }] }))

    await expect(sendApnsPush(settings, "ab12", RING)).rejects.toMatchObject({
      failure,
      message: expect.not.stringContaining("ab12"),
    })
  })
})
