import { deviceRoutes } from "@jackfield/protocol/devices"
import type { PushRegistration } from "@jackfield/protocol/push"

import { type PushService, startPushService } from "../../dev/push/pushService"
import type { ApiClient } from "./apiClient"
import { test as smsTest } from "./sms/smsTest"

export type PushDevice = Awaited<ReturnType<typeof subscribeDevice>>

/** The SMS `test`, with a loopback push service and the agent's device subscribed to it. */
export const test = smsTest.extend<{ pushService: PushService; device: PushDevice }>({
  pushService: [
    async ({}, provide) => {
      const pushService = await startPushService()
      await provide(pushService)
      await pushService.stop()
    },
    { scope: "file" },
  ],
  device: async ({ api, pushService }, provide) => provide(await subscribeDevice(api, pushService)),
})

export function registerDevice(api: ApiClient, registrations: PushRegistration[]) {
  const platform = registrations[0]?.kind === "web_push" ? "android" : "ios"
  return api.request(deviceRoutes.registerDevice, {
    body: { platform, model: "Test phone", appVersion: "1.0.0", registrations },
  })
}

export async function subscribeDevice(api: ApiClient, pushService: PushService) {
  const { vapidPublicKey } = await api.request(deviceRoutes.getPushConfig)
  const { id, registration } = pushService.addSubscription(vapidPublicKey)
  await registerDevice(api, [registration])
  const listPushes = () => pushService.receivedPushes.filter((push) => push.subscriptionId === id)
  return {
    registration,
    listPushes,
    listPayloads: () => listPushes().map((push) => push.payload),
    uninstall: () => pushService.removeSubscription(id),
  }
}
