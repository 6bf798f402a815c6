import { type AppDriver, expect, test } from "./support/appTest"

const getChecklistItem = ({ page }: AppDriver, title: string) =>
  page.getByRole("listitem").filter({ hasText: title })

const getSettingsWarning = ({ page }: AppDriver) =>
  page.getByRole("tab", { name: "Settings, needs attention" })

test("acceptance 1: a first sign-in shows Onboarding, then an empty inbox", async ({
  launchApp,
  tenant,
}) => {
  const app = await launchApp()

  await app.signIn(await tenant.createAgent())
  await expect(app.getText("Make sure this phone rings")).toBeVisible()
  await expect(getChecklistItem(app, "Battery exemption")).toContainText("Missing")
  await expect(app.getText("Extra steps on Samsung")).toBeVisible()
  await app.pressButton("Skip for now")

  await expect(app.getText("No activity yet")).toBeVisible()
  await expect(getSettingsWarning(app)).toBeVisible()
})

test("granting each requirement, by prompt or in settings, leaves no warning", async ({
  launchApp,
  tenant,
}) => {
  const app = await launchApp({ microphone: "requestable" })
  await app.signIn(await tenant.createAgent())

  await app.pressButton("Allow microphone")
  await app.pressButton("Allow")
  await expect(getChecklistItem(app, "Microphone")).toContainText("Granted")

  await app.pressButton("Open settings: Battery exemption")
  await app.phone.settingsPage.getByLabel("Unrestricted battery").check()
  await app.pressButton("Back to Jackfield")
  await expect(app.getText("6 of 6 ready")).toBeVisible()

  await app.pressButton("Go to inbox")
  await expect(app.getText("No activity yet")).toBeVisible()
  await expect(getSettingsWarning(app)).toBeHidden()
})
