import { randomUUID } from "node:crypto"

import { customerRoutes } from "@jackfield/protocol/customers"
import { diagnosticRoutes } from "@jackfield/protocol/diagnostics"

import { openCallCenter } from "../support/calls/callCenter"
import { createThreadClient } from "../support/sms/smsLine"
import { signInAgent } from "../support/testTenant"
import { type AppDriver, expect } from "./support/appTest"
import { test } from "./support/smsTest"

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/
const JWT_PATTERN = /eyJ[\w-]+\./

const getMetric = (app: AppDriver, name: string | RegExp) =>
  app.page.getByRole("group", { name, exact: true })

async function openDiagnostics(app: AppDriver) {
  await app.openTab("Settings")
  await app.pressButton(/^Diagnostics/)
}

/** Resolves to the bundle as an administrator finds it, by the id on the agent's screen. */
async function sendDiagnostics(app: AppDriver, server, tenant) {
  await app.pressButton("Send diagnostics")
  await expect(app.getText(/^Uploaded/)).toBeVisible()
  const id = await app.getText(UUID_PATTERN).innerText()
  const { api } = await signInAgent(server.url, await tenant.createAgent({ role: "admin" }))
  return api.request(diagnosticRoutes.getBundle, { params: { id } })
}

test("acceptance 12: Send diagnostics shows an uploaded status and a bundle ID", async ({
  openApp,
  server,
  tenant,
  agent,
}) => {
  const app = await openApp(agent)
  await openDiagnostics(app)
  await expect(getMetric(app, "Connection: Wi-Fi")).toBeVisible()
  await expect(getMetric(app, "Media server: Reachable")).toBeVisible()
  await expect(getMetric(app, /^Round-trip time: \d+ ms$/)).toBeVisible()

  await app.getField("Note (optional)").fill("Audio cut out")

  expect(await sendDiagnostics(app, server, tenant)).toMatchObject({
    agentId: agent.id,
    note: "Audio cut out",
    content: { network: { connectionType: "wifi", isMediaServerReachable: true } },
  })
})

test("a bundle made after texts, a note and DTMF holds none of them, and no token", async ({
  openApp,
  server,
  tenant,
  agent,
  line,
  customer,
}) => {
  const center = await openCallCenter(server, tenant)
  const { api } = await signInAgent(server.url, agent)
  await customer.sendText("A private question")
  await createThreadClient(api, line.number.id, customer.e164).sendMessage("A private answer")
  await api.request(customerRoutes.createNote, {
    params: customer,
    body: { id: randomUUID(), body: "A private note" },
  })

  const app = await openApp(agent)
  const caller = await center.callNumber(line.number, { from: customer.e164 })
  await app.phone.answerCall()
  await app.pressButton("Keypad")
  for (const key of "*7#") await app.pressButton(key)
  await expect.poll(() => caller.phone.receivedDigits).toBe("*7#")
  await app.page.keyboard.press("Escape")
  await app.pressButton("Minimise call")
  await openDiagnostics(app)
  await expect(getMetric(app, /^Current call: \d\.\d/)).toBeVisible()

  const { content } = await sendDiagnostics(app, server, tenant)
  await center.close()

  expect(content.callEvents.map(({ toState }) => toState)).toContain("active")
  expect(JSON.stringify(content)).not.toMatch(/private|[*#]|token/i)
  expect(JSON.stringify(content)).not.toMatch(JWT_PATTERN)
})
