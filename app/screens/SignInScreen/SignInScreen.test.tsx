import { randomUUID } from "node:crypto"

import { accountRoutes } from "@jackfield/protocol/accounts"
import { screen } from "@testing-library/react-native"

import { actAndSettle, fillField, pressButton, renderApp } from "../../../test/app/renderApp"
import { createTestApp, startTestApp } from "../../../test/app/testApp"

async function renderSignIn() {
  const app = createTestApp()
  await app.start({ isSignedIn: false })
  await renderApp(app)
  return app
}

async function submitCredentials(email: string) {
  await fillField("Work email", email)
  await fillField("Password", randomUUID())
  await pressButton("Sign in")
}

test("signs in with an email typed in capitals and with stray spaces", async () => {
  const app = await renderSignIn()
  await submitCredentials(" Alex@Example.com ")

  expect(app.session.agentId).toBe(app.agent.id)
  expect(screen.queryByLabelText("Work email")).toBeNull()
})

test("shows a malformed email's error at the field and sends nothing", async () => {
  const app = await renderSignIn()
  await submitCredentials("alex")

  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen()
  expect(app.server.listRequests(accountRoutes.signIn)).toEqual([])
})

test("tells a server fault apart from a refusal, and keeps what was typed", async () => {
  const app = await renderSignIn()
  app.server.fail(accountRoutes.signIn, { code: "internal" })
  await submitCredentials("alex@example.com")

  expect(screen.getByText(/The server had a problem/)).toBeOnTheScreen()
  expect(screen.getByLabelText("Work email")).toHaveDisplayValue("alex@example.com")
})

test("disables the button and shows the banner while offline", async () => {
  const app = await renderSignIn()
  await actAndSettle(() => app.setOnline(false))

  expect(screen.getByText("Offline")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Sign in" })).toBeDisabled()
})

test("returns here, saying why, when a refresh is refused", async () => {
  const app = await startTestApp()
  await renderApp(app)
  app.signIn.refuseAccount()
  await actAndSettle(() => app.socket.dropConnections(), 1000)

  expect(screen.getByText("Your session has ended. Sign in again.")).toBeOnTheScreen()
})
