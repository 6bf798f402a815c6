import { randomUUID } from "node:crypto"

import { waitForAccountCode } from "../support/accountCode"
import { expect, test } from "./support/appTest"

test("acceptance 2: a disabled account gets the not-active message", async ({
  launchApp,
  tenant,
}) => {
  const app = await launchApp()
  await app.signIn(await tenant.createAgent({ status: "disabled" }))

  await expect(
    app.getText("Account not found or not active — contact your administrator"),
  ).toBeVisible()
})

test("a mailed code sets a new password and signs in", async ({ launchApp, tenant, server }) => {
  const { email } = await tenant.createAgent()
  const app = await launchApp()
  await app.getField("Work email").fill(email)
  await app.pressButton("Forgot password")
  await app.pressButton("Email me a code")
  const code = await waitForAccountCode(server.installation.mailCatcher, email)

  await app.getField("Code").fill("WRONG-CODE")
  await app.getField("New password").fill(randomUUID())
  await app.pressButton("Set password and sign in")
  await expect(app.getText(/code is wrong|expired/)).toBeVisible()

  await app.getField("Code").fill(code)
  await app.pressButton("Set password and sign in")
  await expect(app.getButton("Skip for now")).toBeVisible()
})
