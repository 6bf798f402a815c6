import { deviceRoutes } from "@jackfield/protocol/devices"

import { advanceTime, createTestApp, type TestApp } from "../../../test/app/testApp"

const VOIP_TOKEN = { kind: "apns_voip", pushToken: "aa" } as const
const ALERT_TOKEN = { kind: "apns_alert", pushToken: "bb" } as const

const getPushStatus = (app: TestApp) => app.session.deviceModel.store.getState().pushStatus

function createPushApp() {
  const app = createTestApp()
  const { pushGateway } = app.adapters
  app.server.handle(deviceRoutes.getPushConfig, () => ({ vapidPublicKey: "vapid-key" }))
  app.server.handle(deviceRoutes.registerDevice, () => undefined)
  pushGateway.register.mockImplementation(() =>
    pushGateway.emit({ type: "registered", registration: VOIP_TOKEN }),
  )
  return app
}

test("uploads the latest token of each kind together", async () => {
  const app = createPushApp()
  await app.start()
  const newVoipToken = { ...VOIP_TOKEN, pushToken: "cc" }

  app.adapters.pushGateway.emit({ type: "registered", registration: ALERT_TOKEN })
  app.adapters.pushGateway.emit({ type: "registered", registration: newVoipToken })
  await advanceTime()

  const lastUpload = app.server.listRequests(deviceRoutes.registerDevice).at(-1)
  expect(lastUpload?.body.registrations).toEqual([newVoipToken, ALERT_TOKEN])
})

test("retries an upload that the server could not store", async () => {
  const app = createPushApp()
  app.server.fail(deviceRoutes.registerDevice, { code: "internal" })
  await app.start()
  expect(getPushStatus(app)).toBe("pending")

  app.server.handle(deviceRoutes.registerDevice, () => undefined)
  await advanceTime(10_000)

  expect(getPushStatus(app)).toBe("registered")
})

test("reports a push host that the server does not allow", async () => {
  const app = createPushApp()
  app.server.fail(deviceRoutes.registerDevice, { code: "forbidden", reason: "host_not_allowed" })

  await app.start()

  expect(getPushStatus(app)).toBe("host_not_allowed")
})

test("a retry by the agent shows as pending", async () => {
  const app = createPushApp()
  app.server.fail(deviceRoutes.registerDevice, { code: "forbidden", reason: "host_not_allowed" })
  await app.start()

  void app.session.deviceModel.registerPush()

  expect(getPushStatus(app)).toBe("pending")
})

test("registers again on return to the app, once a distributor is installed", async () => {
  const app = createPushApp()
  await app.start()
  app.adapters.pushGateway.emit({ type: "registrationFailed", reason: "no_distributor" })
  expect(getPushStatus(app)).toBe("no_distributor")

  app.adapters.device.emitForeground(true)
  await advanceTime()

  expect(getPushStatus(app)).toBe("registered")
})

test("registers again on return to the app, since the server deletes an expired token", async () => {
  const app = createPushApp()
  await app.start()

  app.adapters.device.emitForeground(true)
  await advanceTime()

  expect(app.server.listRequests(deviceRoutes.registerDevice)).toHaveLength(2)
})

test("unregisters on sign-out, even offline", async () => {
  const app = createPushApp()
  await app.start()
  app.setOnline(false)

  await app.runtime.session.signOut()

  expect(app.adapters.pushGateway.unregister).toHaveBeenCalledTimes(1)
})

test("stays registered when the app restarts", async () => {
  const app = createPushApp()
  await app.start()

  await app.restart()

  expect(app.adapters.pushGateway.unregister).not.toHaveBeenCalled()
})
