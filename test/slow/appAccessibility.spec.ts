import { insertCall, insertConversation, insertCustomer } from "../support/activityBuilders"
import type { AppDriver } from "../e2e/support/appTest"
import { expect, expectCallStatus, test } from "../e2e/support/callTest"
import { expectNoAxeViolations } from "../e2e/support/consoleTest"

/** These rules describe the outline of a web page, which a phone screen does not have. */
const PAGE_OUTLINE_RULE_IDS = ["landmark-one-main", "page-has-heading-one", "region"]

async function checkScreen(app: AppDriver, visibleText: string | RegExp) {
  await expect(app.getText(visibleText).first()).toBeVisible()
  // Contrast is measured wrongly while a sheet fades in.
  await app.page.waitForFunction(() => document.getAnimations().length === 0)
  for (const colorScheme of ["light", "dark"] as const) {
    await app.page.emulateMedia({ colorScheme })
    await test.step(`${visibleText} (${colorScheme})`, () =>
      expectNoAxeViolations(app.page, PAGE_OUTLINE_RULE_IDS))
  }
}

test("every screen passes axe in both themes", async ({
  launchApp,
  tenant,
  agent,
  number,
  center,
}) => {
  test.slow()
  await insertCall(tenant, number, { state: "missed" })
  await insertConversation(tenant, number, { unreadCount: 1 })
  await insertCustomer(tenant)
  const app = await launchApp()

  await checkScreen(app, "Forgot password")
  await app.pressButton("I have a code")
  await checkScreen(app, "Set password")
  await app.pressButton("Back")
  await app.signIn(agent)
  await checkScreen(app, "Make sure this phone rings")
  await app.pressButton(/^(Skip for now|Go to inbox)$/)
  await checkScreen(app, "Where is my order?")

  await app.pressButton("Dial")
  await app.getField("Phone number").fill("07700900123")
  await checkScreen(app, "+447700900123")
  await app.pressButton("Back")
  await app.pressButton(/Where is my order/)
  await checkScreen(app, "From")
  await app.pressButton("Back")

  await app.openTab("Settings")
  await checkScreen(app, "Default region")
  await app.pressButton(/^Diagnostics/)
  await checkScreen(app, "Reachable")
  await app.pressButton("Back")

  await app.openTab("Customers")
  await checkScreen(app, "+44 7700 900123")
  await app.pressButton(/Priya Shah/)
  await checkScreen(app, "No notes yet.")
  await app.pressButton("More actions")
  await app.pressButton("Edit")
  await checkScreen(app, "Edit customer")

  await center.callNumber(number)
  await app.phone.answerCall()
  await expectCallStatus(app, "Active")
  await checkScreen(app, "Last contact")
  await app.pressButton("Transfer")
  await checkScreen(app, "Nobody found")
})
