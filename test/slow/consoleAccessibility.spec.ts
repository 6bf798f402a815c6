import { expect } from "@playwright/test"

import { insertCall } from "../support/activityBuilders"
import { createScript } from "../support/calls/callAudio"
import { expectNoAxeViolations, test } from "../e2e/support/consoleTest"

/** Each page, with the button that opens its dialog. */
const PAGES = [
  { title: "Home" },
  { title: "Calls" },
  { title: "Diagnostics" },
  { title: "Agents", dialogButton: "Invite agents" },
  { title: "Queues", dialogButton: "Add queue" },
  { title: "Numbers", dialogButton: "Add number" },
  { title: "Scripts", dialogButton: "Add script" },
  { title: "Customers" },
  { title: "Carriers", dialogButton: "Add SIP trunk" },
  { title: "Settings" },
  { title: "Change log" },
]

test.beforeEach(async ({ page, server, tenant, admin, openConsole }) => {
  const periods = [{ weekday: 1, opensAt: "09:00", closesAt: "17:00" }]
  const number = await tenant.createNumber({
    queueId: (await tenant.createQueue([admin])).id,
    openingHours: { periods, closedDates: ["2030-12-25"] },
  })
  await insertCall(tenant, number, { state: "missed", agentId: admin.id })
  await createScript(server.context.files, tenant, 1000)
  await openConsole(`/numbers/${number.id}`)
  await expect(page.getByLabel("Opens")).toBeVisible()
})

test("every page and dialog passes axe in the dark theme", async ({ page }) => {
  test.slow()
  await expectNoAxeViolations(page)

  for (const { title, dialogButton } of PAGES) {
    await page.getByRole("navigation").getByRole("link", { name: title }).click()
    await expect(page.getByRole("heading", { level: 1, name: title })).toBeVisible()
    await expectNoAxeViolations(page)
    if (!dialogButton) continue

    await page.getByRole("button", { name: dialogButton }).click()
    await page.getByRole("dialog").getByRole("button").last().click()
    await expect(page.getByRole("alert").first()).toBeVisible()
    await expectNoAxeViolations(page)
    await page.getByRole("button", { name: "Cancel" }).click()
  }
})

test("every page fits 320 px and passes axe in the light theme", async ({ page }) => {
  test.slow()
  await page.emulateMedia({ colorScheme: "light" })
  await page.setViewportSize({ width: 320, height: 640 })

  for (const { title } of PAGES) {
    await page.getByRole("button", { name: "Menu" }).click()
    await page.getByRole("navigation").getByRole("link", { name: title }).click()
    await expect(page.getByRole("heading", { level: 1, name: title })).toBeVisible()
    await expectNoAxeViolations(page)
    await expect(page.locator("html"), title).toHaveJSProperty("scrollWidth", 320)
  }
})
