import { deviceRoutes } from "@jackfield/protocol/devices"
import { screen } from "@testing-library/react-native"

import { actAndSettle, pressButton, renderApp } from "../../../test/app/renderApp"
import { startTestApp } from "../../../test/app/testApp"
import { startActiveCall } from "../../../test/app/testCall"
import { findMaker } from "./findMaker"

test.each([
  ["samsung", "samsung"],
  ["HONOR", "huawei"],
  ["realme", "oppo"],
  ["Motorola Mobility LLC", "motorola"],
  ["Fairphone", "other"],
])("the manufacturer %j gets the steps for %s", (manufacturer, expectedMaker) => {
  expect(findMaker(manufacturer)).toBe(expectedMaker)
})

test("an iPhone gets no Android rows or maker steps", async () => {
  const app = await startTestApp()
  app.adapters.device.info.platform = "ios"

  await renderApp(app, { isOnboarded: false })

  expect(screen.getByText("Microphone")).toBeOnTheScreen()
  expect(screen.queryByText(/Battery exemption|Extra steps/)).toBeNull()
})

test("Onboarding is not due again after a restart", async () => {
  const app = await startTestApp()
  app.session.deviceModel.finishOnboarding()

  await app.restart()

  expect(app.session.deviceModel.store.getState().isOnboardingDue).toBe(false)
})

test("a failed ring test says where it stopped", async () => {
  const app = await startTestApp()
  const failedTest = {
    status: "failed",
    failure: "not_delivered",
    scheduledAt: new Date(),
    timeToRingMs: null,
  }
  app.server.handle(deviceRoutes.startRingTest, ({ body }) => ({ ...failedTest, id: body.id }))
  app.server.handle(deviceRoutes.getRingTest, ({ params }) => ({ ...failedTest, id: params.id }))
  await renderApp(app, { isOnboarded: false })

  await pressButton(/Ring this phone/)
  await pressButton("Start test")

  expect(screen.getByLabelText("Push sent, done")).toBeOnTheScreen()
  expect(screen.getByLabelText("Phone rang, failed")).toBeOnTheScreen()
  expect(screen.getByText(/didn't arrive in time/)).toBeOnTheScreen()
})

test("the first run can still be finished after a call has covered it", async () => {
  const { app, device } = await startActiveCall()
  await renderApp(app, { isOnboarded: false })

  await actAndSettle(() => device.emitForeground(true))
  await pressButton("Minimise call")

  expect(screen.getByRole("button", { name: /Skip for now|Go to inbox/ })).toBeOnTheScreen()
})
