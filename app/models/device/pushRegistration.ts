import { deviceRoutes } from "@jackfield/protocol/devices"
import type { PushRegistration } from "@jackfield/protocol/push"

import { getErrorBody, isTransientError } from "@/services/api/apiFailure"
import { getBackoffDelayMs } from "@/utils/backoff"

import type { SessionContext } from "../session/session.types"
import type { DeviceStore } from "./deviceStore"

const RETRY_BACKOFF = { initialDelayMs: 2000, maxDelayMs: 60_000 }

/** Keeps the server supplied with this phone's push tokens for as long as the session lasts. */
export function startPushRegistration(
  { api, socket, adapters, signal, onEnd }: SessionContext,
  store: DeviceStore,
): { registerPush: () => Promise<void> } {
  const { pushGateway, device } = adapters
  const registrationByKind = new Map<PushRegistration["kind"], PushRegistration>()
  let latestUpload = Promise.resolve()
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let retryIndex = 0

  async function registerPush(): Promise<void> {
    clearTimeout(retryTimer)
    try {
      const { vapidPublicKey } = await api.request(deviceRoutes.getPushConfig)
      if (!signal.aborted) pushGateway.register(vapidPublicKey)
    } catch (error) {
      handleFailure(error)
    }
  }

  async function uploadRegistrations(): Promise<void> {
    const { platform, manufacturer, model, appVersion } = device.getInfo()
    const registrations = [...registrationByKind.values()]
    try {
      await api.request(deviceRoutes.registerDevice, {
        body: { platform, model: `${manufacturer} ${model}`, appVersion, registrations },
      })
      retryIndex = 0
      store.setState({ pushStatus: "registered" })
    } catch (error) {
      handleFailure(error)
    }
  }

  function handleFailure(error: unknown): void {
    if (signal.aborted) return
    if (isTransientError(error)) {
      store.setState({ pushStatus: "pending" })
      const delayMs = getBackoffDelayMs(retryIndex++, RETRY_BACKOFF)
      clearTimeout(retryTimer)
      retryTimer = setTimeout(() => void registerPush(), delayMs)
      return
    }
    const isHostRefused = getErrorBody(error)?.reason === "host_not_allowed"
    store.setState({ pushStatus: isHostRefused ? "host_not_allowed" : "refused" })
  }

  function retryIfUnregistered(isConnected: boolean): void {
    if (isConnected && store.getState().pushStatus !== "registered") void registerPush()
  }

  onEnd(
    pushGateway.subscribe(async (event) => {
      if (event.type === "registrationFailed") store.setState({ pushStatus: event.reason })
      if (event.type !== "registered") return
      registrationByKind.set(event.registration.kind, event.registration)
      // Each upload replaces the last, so iOS's two tokens must reach the server in order.
      latestUpload = latestUpload.then(uploadRegistrations)
      await latestUpload
    }),
  )
  onEnd(socket.subscribeToStatus(retryIfUnregistered))
  onEnd(
    // Even when registered, because the server deletes an expired token without telling the app.
    device.subscribeToForeground((isForeground) => {
      if (isForeground) void registerPush()
    }),
  )
  onEnd((reason) => {
    clearTimeout(retryTimer)
    if (reason !== "disposed") pushGateway.unregister()
  })

  return {
    registerPush() {
      // Otherwise a retry that fails in the same way would change nothing on screen.
      store.setState({ pushStatus: "pending" })
      return registerPush()
    },
  }
}
