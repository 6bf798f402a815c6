import { randomUUID } from "node:crypto"

import { accountRoutes } from "@jackfield/protocol/accounts"
import { addSeconds } from "date-fns/addSeconds"
import { Registry } from "prom-client"
import { expect } from "vitest"

import { registerDevice, subscribeDevice, test as pushTest } from "../../../test/support/pushTest"
import { signInAgent } from "../../../test/support/testTenant"
import { deviceRegistrations } from "../db/schema/devices"
import { createWebPushClient } from "../push/webPush"
import { createAgentNotifier } from "./agentNotifier"
import { createPushDelivery } from "./pushDelivery"

const OFFER = {
  type: "call.offered",
  offer: {
    id: randomUUID(),
    taskId: "task",
    kind: "inbound",
    customerE164: "+447700900123",
    customerName: null,
    numberE164: "+442079460100",
    numberLabel: "Main line",
    queueName: null,
    senderName: null,
    expiresAt: addSeconds(new Date(), 30).toISOString(),
  },
} as const
const WITHDRAWAL = {
  type: "call.offerWithdrawn",
  offerId: OFFER.offer.id,
  reason: "caller_hung_up",
} as const

const test = pushTest.extend<{
  sendPushes: (payloads: object[], excludedSessionId?: string) => Promise<void>
}>({
  async sendPushes({ server, tenant, agent }, provide) {
    const context = { ...server.context, metrics: new Registry() }
    const notifier = createAgentNotifier(
      context,
      createPushDelivery(context, createWebPushClient(context.settings)),
    )
    await provide((payloads, excludedSessionId) => {
      const recipients = { tenantId: tenant.id, agentIds: [agent.id], excludedSessionId }
      for (const payload of payloads) notifier.sendPush(recipients, payload)
      return notifier.waitUntilIdle()
    })
  },
})

const listRegistrations = (tenant) =>
  tenant.runTransaction((tx) => tx.select().from(deviceRegistrations))

test("sends an offer as an urgent, short-lived, uncached push", async ({ device, sendPushes }) => {
  await sendPushes([OFFER])

  const [push] = device.listPushes()
  expect(push).toMatchObject({
    payload: OFFER,
    headers: { "urgency": "high", "cache": "no", "content-encoding": "aes128gcm" },
  })
  expect(Number(push!.headers.ttl)).toBeLessThanOrEqual(30)
})

test("sends a withdrawal after its offer, under the same topic", async ({ device, sendPushes }) => {
  await sendPushes([OFFER, WITHDRAWAL])

  expect(device.listPayloads()).toEqual([OFFER, WITHDRAWAL])
  expect(new Set(device.listPushes().map(({ headers }) => headers.topic))).toEqual(
    new Set([OFFER.offer.id.replaceAll("-", "")]),
  )
})

test("skips the device that answered", async ({
  server,
  tenant,
  agent,
  pushService,
  device,
  sendPushes,
}) => {
  const [{ sessionId }] = await listRegistrations(tenant)
  const otherDevice = await subscribeDevice((await signInAgent(server.url, agent)).api, pushService)

  await sendPushes([WITHDRAWAL], sessionId)

  expect(device.listPayloads()).toEqual([])
  expect(otherDevice.listPayloads()).toEqual([WITHDRAWAL])
})

test("sends no push after sign-out", async ({ server, agent, pushService, sendPushes }) => {
  const { api, refreshToken } = await signInAgent(server.url, agent)
  const device = await subscribeDevice(api, pushService)
  await api.request(accountRoutes.signOut, { body: { refreshToken } })

  await sendPushes([OFFER])

  expect(device.listPayloads()).toEqual([])
})

test("sends no push once another agent has registered the phone", async ({
  server,
  tenant,
  device,
  sendPushes,
}) => {
  const nextAgent = await signInAgent(server.url, await tenant.createAgent())
  await registerDevice(nextAgent.api, [device.registration])

  await sendPushes([OFFER])

  expect(device.listPayloads()).toEqual([])
})

test("removes a registration that the push service no longer knows", async ({
  tenant,
  device,
  sendPushes,
}) => {
  device.uninstall()

  await sendPushes([OFFER])

  expect(await listRegistrations(tenant)).toEqual([])
})

test("keeps a registration whose push was refused, with the failure", async ({
  api,
  tenant,
  pushService,
  sendPushes,
}) => {
  await registerDevice(api, [pushService.addSubscription("another-vapid-key").registration])

  await sendPushes([OFFER])

  expect(await listRegistrations(tenant)).toMatchObject([{ lastPushFailure: "service_refused" }])
})
