import { randomUUID } from "node:crypto"

import type { Page } from "@playwright/test"

import { waitForAccountCode } from "../support/accountCode"
import { createToneWav } from "../support/audio/wav"
import { startTestCarrier } from "../support/calls/testCarrier"
import {
  buildCreateTenantArguments,
  buildProduction,
  PRODUCTION_ENTRY_ARGUMENTS,
  runNpm,
} from "../support/productionBuild"
import { startServerProcess } from "../support/serverProcess"
import { createTestInstallation } from "../support/testInstallation"
import { test as appTest, expect } from "./support/appTest"
import { APP_TONE_HZ, expectConversation } from "./support/callTest"

const ADMIN_EMAIL = "robin@acme.example"
const AGENT_EMAIL = "kit@acme.example"
const QUEUE_E164 = "+442079460555"

const test = appTest.extend({
  server: [
    async ({}, provide) => {
      await buildProduction()
      const installation = await createTestInstallation("ordinary")
      const environment = { ...installation.environment, CORS_ORIGINS: process.env.E2E_APP_URL }
      const server = await startServerProcess(environment, {
        nodeArguments: PRODUCTION_ENTRY_ARGUMENTS,
      })
      await provide({ ...server, installation })
      await server.stop()
      await installation.destroy()
    },
    { scope: "worker" },
  ],
})
test.use({ viewport: { width: 1280, height: 800 } })

async function openDialog(page: Page, sectionName: string, buttonName: string) {
  await page.getByRole("navigation").getByRole("link", { name: sectionName }).click()
  await page.getByRole("button", { name: buttonName }).click()
}

async function submitDialog(page: Page, buttonName = "Save") {
  await page.getByRole("dialog").getByRole("button", { name: buttonName, exact: true }).click()
  await expect(page.getByRole("dialog")).toBeHidden()
}

test("an empty database becomes a working team on the production build", async ({
  page,
  server,
  launchApp,
}) => {
  test.slow()
  const { environment, mailCatcher } = server.installation
  const carrier = await startTestCarrier()

  await test.step("the operator creates a tenant, and its administrator accepts the invitation", async () => {
    await runNpm(buildCreateTenantArguments(ADMIN_EMAIL), { environment })
    await page.goto(`${server.url}/console/set-password`)
    await page.getByLabel("Work email").fill(ADMIN_EMAIL)
    await page.getByLabel("Code").fill(await waitForAccountCode(mailCatcher, ADMIN_EMAIL))
    await page.getByLabel("New password").fill(randomUUID())
    await page.getByRole("button", { name: "Set password" }).click()
  })

  await test.step("the administrator adds a trunk", async () => {
    await openDialog(page, "Carriers", "Add SIP trunk")
    await page.getByLabel("Host", { exact: true }).fill("127.0.0.1")
    await page.getByLabel(/^Port/).fill(String(carrier.endpoint.port))
    await page.getByLabel("UDP").check()
    await page.getByLabel("Plain RTP").check()
    await submitDialog(page)
    await expect(page.getByRole("region", { name: "SIP trunk" })).toContainText("Connected since")
  })

  await test.step("the administrator adds an agent, a queue, a number and a script", async () => {
    await openDialog(page, "Agents", "Invite agents")
    await page.getByLabel("People").fill(`Kit Adams <${AGENT_EMAIL}>`)
    await submitDialog(page, "Send invitations")

    await openDialog(page, "Queues", "Add queue")
    await page.getByLabel("Name").fill("Billing")
    await page.getByLabel("Kit Adams").check()
    await submitDialog(page)

    await openDialog(page, "Numbers", "Add number")
    await page.getByLabel("Phone number").fill(QUEUE_E164)
    await page.getByLabel("Label").fill("Accounts")
    await page.getByRole("combobox", { name: "Queue" }).selectOption("Billing")
    await submitDialog(page)

    await openDialog(page, "Scripts", "Add script")
    await page.getByLabel("Audio file").setInputFiles({
      name: "Terms.wav",
      mimeType: "audio/wav",
      buffer: createToneWav(830, 2000, 44_100),
    })
    await submitDialog(page, "Upload")
  })

  const app = await launchApp({ microphoneToneHz: APP_TONE_HZ })

  await test.step("the agent accepts the invitation in the app and answers a call", async () => {
    await app.pressButton("I have a code")
    await app.getField("Code").fill(await waitForAccountCode(mailCatcher, AGENT_EMAIL))
    await app.getField("Work email").fill(AGENT_EMAIL)
    await app.getField("New password").fill(randomUUID())
    await app.pressButton("Set password and sign in")
    await app.pressButton("Skip for now")

    const customer = await carrier.placeCall(server, QUEUE_E164)
    await app.phone.answerCall()
    await expectConversation(app, customer)
  })

  await test.step("disabling the agent ends their session", async () => {
    await openDialog(page, "Agents", "Disable Kit Adams")
    await submitDialog(page, "Disable")
    await expect(app.getText("Your session has ended. Sign in again.")).toBeVisible()
  })

  await carrier.close()
})
