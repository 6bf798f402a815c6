import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"

import { test as baseTest, expect, type FrameLocator, type Page } from "@playwright/test"

import logins from "../../dev/logins.json" with { type: "json" }
import { startDevStack } from "../../dev/server/devStack"
import { createCleanupStack } from "../../server/src/nodes/cleanupStack"
import { createLogger } from "../../server/src/observability/logger"
import { createPhoneDriver } from "../e2e/support/phoneDriver"
import { createTestInstallation } from "../support/testInstallation"

const CUSTOMER_TONE_HZ = 440

const test = baseTest.extend<{ workbenchUrl: string; app: FrameLocator }>({
  async workbenchUrl({}, provide) {
    const logger = createLogger("error")
    const cleanups = createCleanupStack(logger)
    const { environment, destroy } = await createTestInstallation()
    cleanups.add(destroy)
    const workbenchDirectory = await mkdtemp(path.join(tmpdir(), "jackfield-workbench-"))
    cleanups.add(() => rm(workbenchDirectory, { recursive: true }))

    const options = {
      environment,
      appUrl: process.env.E2E_APP_URL!,
      consoleDirectory: process.env.E2E_CONSOLE_DIRECTORY!,
      workbenchDirectory,
      workbenchPort: 0,
      logger,
    }
    await provide((await startDevStack(options, cleanups)).workbenchUrl)
    await cleanups.runAll()
  },
  async app({ page, workbenchUrl }, provide) {
    await page.goto(workbenchUrl)
    await page.getByLabel("Play a tone").check()
    const app = page.frameLocator("iframe")
    await app.getByLabel("Work email").fill(logins[0].email)
    await app.getByLabel("Password", { exact: true }).fill(logins[0].password)
    await pressButton(app, "Sign in")
    await pressButton(app, "Skip for now")
    await provide(app)
  },
})
test.use({ viewport: { width: 1360, height: 900 } })

function pressButton(container: Page | FrameLocator, name: string) {
  return container.getByRole("button", { name, exact: true }).click()
}

async function expectAudioBothWays(page: Page) {
  // The driver uses only the methods that a frame shares with a page.
  const phone = createPhoneDriver(page.frames()[1] as unknown as Page)
  await phone.setSwitches({ microphoneToneHz: 880 })
  await phone.waitForTone(CUSTOMER_TONE_HZ)
  await expect
    .poll(async () => Number(await page.getByRole("meter").getAttribute("value")))
    .toBeGreaterThan(0.02)
}

test("the workbench's customer calls the seeded agent", async ({ page, app }) => {
  await pressButton(page, "Call")
  await pressButton(app, "Answer")

  await expectAudioBothWays(page)
})

test("the seeded agent calls the workbench's customer", async ({ page, app }) => {
  await pressButton(app, "Dial")
  await app.getByLabel("Phone number").fill("07700 900810")
  await pressButton(app, "Call")
  await pressButton(page, "Answer")

  await expectAudioBothWays(page)
})

test("a text from the workbench's customer reaches the inbox", async ({ page, app }) => {
  await page.getByLabel("Text message").fill("Is the engineer on the way?")
  await pressButton(page, "Send")

  await expect(app.getByText("Is the engineer on the way?")).toBeVisible()
})
