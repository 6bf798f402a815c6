import { accountRoutes } from "@jackfield/protocol/accounts"
import { workspaceRoutes } from "@jackfield/protocol/workspace"
import { screen } from "@testing-library/react-native"

import { actAndSettle, fillField, pressButton, renderApp } from "../../../test/app/renderApp"
import { createTestApp, type TestApp } from "../../../test/app/testApp"

async function renderDialer(arrange?: (app: TestApp) => void) {
  const app = createTestApp()
  arrange?.(app)
  await app.start()
  await renderApp(app)
  await pressButton("Dial")
  return app
}

const getCallButton = () => screen.getByRole("button", { name: "Call" })

test("a pasted number keeps its extension out of the digits", async () => {
  await renderDialer()
  await fillField("Phone number", "+44 (0)20 7946 0958 ext. 12")

  expect(screen.getByText("+442079460958")).toBeOnTheScreen()
})

test("Call is disabled while offline", async () => {
  const app = await renderDialer()
  await fillField("Phone number", "07700900123")
  await actAndSettle(() => app.setOnline(false))

  expect(getCallButton()).toBeDisabled()
})

test("an emergency number goes to the phone's own dialler, even offline", async () => {
  const app = await renderDialer()
  await fillField("Phone number", "999")
  expect(getCallButton()).toBeDisabled()

  await actAndSettle(() => app.setOnline(false))
  await pressButton("Dial 999 on this phone")
  expect(app.adapters.device.openSystemDialer).toHaveBeenCalledWith("999")
})

test("a denied microphone blocks Call, with a link to settings", async () => {
  const app = await renderDialer(
    ({ adapters }) => (adapters.device.requirements.microphone = "denied"),
  )
  await fillField("Phone number", "07700900123")
  await pressButton("Open settings")

  expect(getCallButton()).toBeDisabled()
  expect(app.adapters.device.openSettings).toHaveBeenCalledWith("microphone")
})

test("one Try again reloads both the profile and the workspace", async () => {
  const app = await renderDialer(({ server }) => {
    server.fail(accountRoutes.getProfile, { code: "internal" })
    server.fail(workspaceRoutes.getWorkspace, { code: "internal" })
  })
  await actAndSettle(undefined, 2000)
  app.server.handle(accountRoutes.getProfile, () => app.agent)
  app.server.handle(workspaceRoutes.getWorkspace, () => app.workspace)

  await pressButton("Try again")

  expect(screen.getByLabelText("Phone number")).toBeOnTheScreen()
})
