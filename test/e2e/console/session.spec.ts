import { randomUUID } from "node:crypto"

import { expect } from "@playwright/test"

import { endSessions } from "../../../server/src/accounts/sessions"
import { agents } from "../../../server/src/db/schema/workspace"
import { waitForAccountCode } from "../../support/accountCode"
import { expectNoAxeViolations, test } from "../support/consoleTest"

test("a link opens its page after sign-in, until sign-out", async ({ page, server, admin }) => {
  await page.goto(`${server.url}/console/queues`)
  await page.getByLabel("Work email").fill(admin.email)
  await page.getByLabel("Password").fill(admin.password)
  await expectNoAxeViolations(page)
  await page.keyboard.press("Enter")
  await expect(page.getByText("No queues yet")).toBeVisible()

  await page.getByRole("button", { name: "Sign out" }).click()
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible()
  await page.reload()

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible()
})

test("a signed-out load logs nothing in the browser", async ({ page, server }) => {
  const messages: string[] = []
  page.on("console", (message) => messages.push(message.text()))

  await page.goto(`${server.url}/console`)

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible()
  expect(messages).toEqual([])
})

test("an administrator resets a forgotten password with a mailed code", async ({
  page,
  server,
  admin,
}) => {
  await page.goto(`${server.url}/console/reset-password`)
  await page.getByLabel("Work email").fill(admin.email)
  await page.getByRole("button", { name: "Send code" }).click()

  await page
    .getByLabel("Code")
    .fill(await waitForAccountCode(server.installation.mailCatcher, admin.email))
  await page.getByLabel("New password").fill(randomUUID())
  await page.getByRole("button", { name: "Set password" }).click()

  await expect(page.getByRole("heading", { name: "Three steps to your first call" })).toBeVisible()
})

test("an ended session returns an open page to sign-in", async ({
  page,
  tenant,
  admin,
  openConsole,
}) => {
  await openConsole("/")
  await expect(page.getByText("Nobody is waiting")).toBeVisible()

  await tenant.runTransaction((tx) => endSessions(tx, admin.id))

  await expect(page.getByText("Your session has ended")).toBeVisible()
})

test("a demoted administrator returns to sign-in", async ({ page, tenant, openConsole }) => {
  await openConsole("/")
  await expect(page.getByText("Nobody is waiting")).toBeVisible()

  await tenant.runTransaction((tx) => tx.update(agents).set({ role: "agent" }))

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible()
})

test("a page that failed to load can be tried again", async ({ page, openConsole }) => {
  await page.route("**/api/admin/queues", (route) => route.abort())
  await openConsole("/queues")
  await expect(page.getByRole("alert")).toContainText("be reached")

  await page.unrouteAll()
  await page.getByRole("button", { name: "Try again" }).click()

  await expect(page.getByText("No queues yet")).toBeVisible()
})

test("a page whose script an upgrade has removed offers a reload", async ({
  page,
  openConsole,
}) => {
  await page.route("**/assets/HomePage-*.js", (route) => route.fulfill({ status: 404 }))
  await openConsole("/queues")
  await page.getByRole("link", { name: "Home" }).click()
  await expect(page.getByRole("button", { name: "Reload" })).toBeVisible()

  await page.unrouteAll()
  await page.getByRole("button", { name: "Reload" }).click()

  await expect(page.getByText("Nobody is waiting")).toBeVisible()
})

test("a dialog that failed to load can be tried again", async ({ page, openConsole }) => {
  await page.route("**/api/admin/agents", (route) => route.abort())
  await openConsole("/queues")
  await page.getByRole("button", { name: "Add queue" }).click()
  await expect(page.getByRole("dialog")).toContainText("be reached")

  await page.unrouteAll()
  await page.getByRole("button", { name: "Try again" }).click()

  await expect(page.getByLabel("Name")).toBeFocused()
})
