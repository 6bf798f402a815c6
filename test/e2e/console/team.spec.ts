import { expect } from "@playwright/test"

import { test } from "../support/consoleTest"

test("a pasted list invites several agents", async ({ page, tenant, openConsole }) => {
  await openConsole("/agents")
  await page.getByRole("button", { name: "Invite agents" }).click()

  await page
    .getByLabel("People")
    .fill(`Kit Adams <kit@${tenant.id}.example>\nsam.patel@${tenant.id}.example`)
  await page.getByRole("button", { name: "Send invitations" }).click()

  await expect(page.getByRole("row", { name: "Invited" })).toHaveText([/^Kit Adams/, /^Sam Patel/])
})

test("a refused invitation names the address and keeps the list", async ({
  page,
  admin,
  openConsole,
}) => {
  await openConsole("/agents")
  await page.getByRole("button", { name: "Invite agents" }).click()

  await page.getByLabel("People").fill(admin.email)
  await page.getByRole("button", { name: "Send invitations" }).click()

  await expect(page.getByRole("alert")).toHaveText(`${admin.email} already has an account`)
  await expect(page.getByLabel("People")).toHaveValue(admin.email)
})

test("disabling an agent is logged, with markup in their name left as text", async ({
  page,
  tenant,
  openConsole,
}) => {
  const { displayName } = await tenant.createAgent({ displayName: "=1+1 <b>x</b>" })
  await openConsole("/agents")

  await page.getByRole("button", { name: `Disable ${displayName}` }).click()
  await page.getByRole("dialog").getByRole("button", { name: "Disable" }).click()
  await page.getByRole("link", { name: "Change log" }).click()

  await expect(page.getByRole("row", { name: "Account: Active → Disabled" })).toContainText(
    displayName,
  )
})

test("a queue is added with the keyboard alone", async ({ page, openConsole }) => {
  await openConsole("/queues")
  await expect(page.getByText("No queues yet")).toBeVisible()

  for (const key of ["Tab", "Enter", "Tab", "Enter"]) await page.keyboard.press(key)
  await expect(page.getByLabel("Name")).toBeFocused()
  await page.keyboard.type("Billing")
  for (const key of ["Tab", "9", "0", "Tab", "Space", "Enter"]) await page.keyboard.press(key)

  await expect(page.getByRole("row", { name: "Billing" })).toContainText(/Robin Hale.*1m 30s/)
  await expect(page.getByRole("button", { name: "Add queue" })).toBeFocused()
})

test("Escape asks before it discards typed text", async ({ page, openConsole }) => {
  await openConsole("/queues")
  await page.getByRole("button", { name: "Add queue" }).click()
  await page.getByLabel("Name").fill("Billing")

  await page.keyboard.press("Escape")
  await page.getByRole("button", { name: "Keep editing" }).click()

  await expect(page.getByLabel("Name")).toHaveValue("Billing")
})

test("Back asks before it discards a dialog's text", async ({ page, openConsole }) => {
  await openConsole("/scripts")
  await page.getByRole("link", { name: "Agents" }).click()
  await page.getByRole("button", { name: "Invite agents" }).click()
  await page.getByLabel("People").fill("kit@example.com")

  await page.evaluate(() => history.back())
  await page.getByRole("button", { name: "Keep editing" }).click()

  await expect(page.getByLabel("People")).toHaveValue("kit@example.com")
})
