import { insertCall, insertCustomer } from "../support/activityBuilders"
import type { AppDriver } from "./support/appTest"
import { expect, test } from "./support/callTest"
import { openCustomer, waitForStoredText } from "./support/customerSteps"

const NOTE = "Prefers a call after 3 pm"

async function addNote(app: AppDriver, body: string) {
  await app.getField("Note").fill(body)
  await app.pressButton("Add note")
}

test("acceptance 10: a note added offline appears on a second device after reconnecting", async ({
  tenant,
  agent,
  openApp,
}) => {
  const { name } = await insertCustomer(tenant)
  const [firstDevice, secondDevice] = [await openApp(agent), await openApp(agent)]
  await openCustomer(firstDevice, name)
  await openCustomer(secondDevice, name)

  await firstDevice.phone.setSwitches({ network: "off" })
  await addNote(firstDevice, NOTE)
  await expect(firstDevice.getText("Pending")).toBeVisible()
  await expect(secondDevice.getText("No notes yet.")).toBeVisible()
  await firstDevice.phone.setSwitches({ network: "wifi" })

  await expect(secondDevice.getText(NOTE)).toHaveCount(1)
  await expect(firstDevice.getText("Pending")).toBeHidden()
  await expect(firstDevice.getText(NOTE)).toHaveCount(1)
})

test("a cold start offline shows the cached inbox and the unsent note", async ({
  tenant,
  agent,
  number,
  openApp,
}) => {
  const call = await insertCall(tenant, number)
  await insertCustomer(tenant)
  const app = await openApp(agent)
  await waitForStoredText(app.page, call.id)
  await app.phone.setSwitches({ network: "off" })
  await app.pressButton(/Priya Shah/)
  await addNote(app, NOTE)
  await expect(app.getText("Pending")).toBeVisible()

  await app.phone.killApp()
  await app.phone.setSwitches({ appState: "foreground" })

  await expect(app.getText(/^Offline/)).toBeVisible()
  await expect(app.getButton("Dial")).toBeDisabled()
  await app.pressButton(/Priya Shah/)
  await expect(app.getText(NOTE)).toBeVisible()
  await expect(app.getButton("Call")).toBeDisabled()
})

test("an empty or overlong note gets a message at the field and keeps its text", async ({
  tenant,
  app,
}) => {
  await openCustomer(app, (await insertCustomer(tenant)).name)

  await addNote(app, "  ")
  await expect(app.getText("This can't be empty")).toBeVisible()
  await addNote(app, "x".repeat(2001))

  await expect(app.getText("Use at most 2000 characters")).toBeVisible()
  await expect(app.getField("Note")).toHaveValue("x".repeat(2001))
})

test("the author deletes a note after confirming", async ({ tenant, app }) => {
  await openCustomer(app, (await insertCustomer(tenant)).name)
  await addNote(app, NOTE)

  await app.pressButton("Delete note")
  await app.pressButton("Delete")

  await expect(app.getText("No notes yet.")).toBeVisible()
})
