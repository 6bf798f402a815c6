import { randomUUID } from "node:crypto"

import { diagnosticRoutes } from "@jackfield/protocol/diagnostics"
import { expect } from "@playwright/test"

import { insertCall, insertCustomer } from "../../support/activityBuilders"
import { type CallCenter, openCallCenter } from "../../support/calls/callCenter"
import { expectNoAxeViolations, test as consoleTest } from "../support/consoleTest"

const test = consoleTest.extend<{ center: CallCenter }>({
  center: async ({ server, tenant }, provide) => {
    await insertCustomer(tenant, { name: "Priya Shah" })
    const center = await openCallCenter(server, tenant)
    await provide(center)
    await center.close()
  },
})

test("Home follows a caller from waiting to answered", async ({ page, center, openConsole }) => {
  const agent = await center.addAgent()
  const number = await center.createQueueNumber([agent], { maxWaitSec: 600 })
  await openConsole("/")
  await expect(page.getByText("Nobody is waiting")).toBeVisible()

  await center.callNumber(number)
  await expect(page.getByRole("list", { name: "Waiting callers" })).toContainText("Priya Shah")
  await agent.answerCall()

  await expect(page.getByText("1 on a call")).toBeVisible()
  await expect(page.getByText("Nobody is waiting")).toBeVisible()
})

test("a transferred call is found by number and replayed", async ({
  page,
  center,
  openConsole,
}) => {
  const { agent, customer } = await center.startCall()
  const colleague = await center.addAgent()
  await agent.sendCommand("call.setRecording", { recording: true })
  await agent.sendCommand("call.reportQuality", {
    sample: { roundTripMs: 40, jitterMs: 5, lossRatio: 0 },
  })
  await agent.sendCommand("call.startTransfer", { mode: "cold", target: colleague.target })
  await colleague.answerCall()
  customer.hangUp()
  await center.waitForEndedRecords(2)

  await openConsole("/calls")
  await page.getByLabel("Phone number or task ID").fill("07700 900123")
  await page.keyboard.press("Enter")
  await page.waitForURL(/q=07700/)
  await page.getByRole("link", { name: "Priya Shah" }).first().click()

  await expect(page.getByRole("region", { name: "Timeline" })).toContainText(
    /Answered Alex Morgan.*Cold transfer.*Answered Blair Chen.*Customer hung up/,
  )
  await expect(page.getByRole("button", { name: "Play Recording with Alex Morgan" })).toBeVisible()
  await expect(page.getByRole("region", { name: "Quality (MOS)" })).toBeVisible()
  await expectNoAxeViolations(page)
})

test("the Calls link clears the filters that it drops", async ({ page, openConsole }) => {
  await openConsole("/calls?q=07700900123&from=2030-01-01")
  await expect(page.getByText("No call matches")).toBeVisible()

  await page.getByRole("link", { name: "Calls" }).click()

  await expect(page.getByLabel("Phone number or task ID")).toBeEmpty()
  await expect(page.getByLabel("From")).toBeEmpty()
})

test("another period replaces a report that failed to load", async ({ page, openConsole }) => {
  await page.route("**/api/admin/reports/calls?*", (route) => route.abort())
  await openConsole("/")
  await expect(page.getByRole("alert")).toContainText("be reached")

  await page.unrouteAll()
  await page.getByLabel("Today").click()

  await expect(page.getByText("No calls in this period")).toBeVisible()
})

test("the report narrows to the chosen queue", async ({ page, tenant, openConsole }) => {
  for (const name of ["Billing", "Sales"]) {
    const { id: queueId } = await tenant.createQueue([], { name })
    await insertCall(tenant, await tenant.createNumber({ queueId }), { state: "missed" })
  }
  await openConsole("/")
  const missedTotal = page.getByRole("definition").filter({ hasText: "100% of inbound" })
  await expect(missedTotal).toHaveText(/^2 /)

  await page.getByRole("combobox", { name: "Queue" }).selectOption("Sales")

  await expect(missedTotal).toHaveText(/^1 /)
})

test("a diagnostics bundle is opened by its ID", async ({ page, server, openConsole }) => {
  const bundle = {
    id: randomUUID(),
    createdAt: new Date(),
    note: "It broke up in the car park",
    callId: null,
    app: { version: "1.0.0", locale: "en-GB" },
    device: {
      platform: "ios",
      manufacturer: "Apple",
      model: "iPhone 15",
      osVersion: "18",
      checklist: { microphone: "granted" },
    },
    network: {
      connectionType: "cellular",
      isSocketConnected: true,
      isMediaServerReachable: null,
      roundTripMs: 80,
    },
    quality: { lastCall: null, averageMos: null, callCount: 0, currentCallMos: null },
    callEvents: [],
  }
  await page.request.post(server.url + diagnosticRoutes.uploadBundle.path, {
    data: bundle,
    failOnStatusCode: true,
  })
  await openConsole("/diagnostics")

  await page.getByLabel("Bundle ID").fill(` ${bundle.id.toUpperCase()} `)
  await page.keyboard.press("Enter")

  await expect(page.getByRole("region", { name: "From Robin Hale" })).toContainText(bundle.note)
  await expectNoAxeViolations(page)
})
