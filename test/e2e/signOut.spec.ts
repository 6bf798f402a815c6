import { expect } from "./support/appTest"
import { test } from "./support/pushAppTest"

test("a phone signed out offline does not ring, and tells the server at its next launch", async ({
  app,
  countRegistrations,
  sendOfferPush,
}) => {
  await app.phone.setSwitches({ network: "off" })
  await app.openTab("Settings")
  await app.pressButton("Sign out")
  await app.page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click()
  await expect(app.getField("Work email")).toBeVisible()
  await app.phone.killApp()
  await app.phone.setSwitches({ network: "wifi" })

  expect(await countRegistrations()).toBe(1)
  await sendOfferPush({})
  await app.phone.setSwitches({ appState: "foreground" })

  await expect(app.getButton("Sign in")).toBeEnabled()
  expect(await app.phone.getStatus()).toMatchObject({
    isPushConnected: false,
    pushCount: 0,
    ringCount: 0,
  })
  await expect.poll(countRegistrations).toBe(0)
})
