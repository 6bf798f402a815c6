import { CUSTOMER_E164, insertCall, insertCustomer } from "../support/activityBuilders"
import { waitForSilence } from "../support/audio/waitForAudio"
import { createPromptFile, PROMPT_TONE_HZ } from "../support/calls/callAudio"
import type { AppDriver } from "./support/appTest"
import { expect, test } from "./support/callTest"
import { openCustomer, tapAudioElements } from "./support/customerSteps"

async function waitForTimerTicks(app: AppDriver, tickCount: number) {
  const timer = app.page.getByRole("timer")
  for (let index = 0; index < tickCount; index++)
    await expect(timer).not.toHaveText(await timer.innerText())
}

test("saving an unknown caller shows each error at its field, then adopts their history", async ({
  tenant,
  agent,
  number,
  openApp,
}) => {
  await insertCall(tenant, number, { durationSec: 151 })
  await insertCustomer(tenant, { name: "Tom Reed", phones: ["+447700900555"] })
  const app = await openApp(agent)
  await app.pressButton(/\+44 7700 900123/)
  await app.pressButton("Save as customer")

  await app.getField("Name").fill("Priya Shah")
  await app.getField("Email (optional)").fill("priya@")
  await app.pressButton("Add another phone")
  await app.getField("Phone 2").fill("0770")
  await app.pressButton("Save")
  await expect(app.getText("Check the number")).toBeVisible()
  await expect(app.getText(/^Enter an email address/)).toBeVisible()
  await expect(app.getField("Phone 2")).toHaveValue("0770")
  await expect(app.getField("Email (optional)")).toHaveValue("priya@")

  await app.getField("Email (optional)").fill("priya@example.com")
  await app.getField("Phone 2").fill("07700 900555")
  await app.pressButton("Save")
  await expect(app.getText("Tom Reed already has this number")).toBeVisible()

  await app.pressButton("Remove phone 2")
  await app.pressButton("Save")
  await expect(app.page.getByRole("heading", { name: "Priya Shah" })).toBeVisible()
  await app.pressButton("Back")
  await expect(app.getButton(/Priya Shah.*Incoming · 2:31/)).toBeVisible()
})

test("saving over a colleague's edit is refused once, and keeps what was typed", async ({
  tenant,
  app,
}) => {
  const { id, name } = await insertCustomer(tenant)
  await openCustomer(app, name)
  await app.pressButton("More actions")
  await app.pressButton("Edit")
  await app.getField("Name").fill("Priya Patel")
  await insertCustomer(tenant, { id, name: "Priya Shah-Reed" })

  await app.pressButton("Save")
  await expect(app.getText(/Priya Shah-Reed/)).toBeVisible()
  await expect(app.getField("Name")).toHaveValue("Priya Patel")

  await app.pressButton("Save")
  await expect(app.page.getByRole("heading", { name: "Priya Patel" })).toBeVisible()
})

test("a customer found by search can be copied and shared", async ({ tenant, app }) => {
  await insertCustomer(tenant, { name: "Zoë Müller", email: "zoe@example.com" })
  await insertCustomer(tenant, { name: "Tom Reed", phones: [] })
  await app.openTab("Customers")
  await expect(app.getText("Tom Reed")).toBeVisible()

  await app.getField("Search customers").fill("mull")
  await expect(app.getText("Tom Reed")).toBeHidden()
  await app.pressButton(/Zoë Müller/)

  await app.pressButton("More actions")
  await app.pressButton("Copy number")
  await expect
    .poll(() => app.page.evaluate(() => navigator.clipboard.readText()))
    .toBe(CUSTOMER_E164)
  await app.pressButton("More actions")
  await app.pressButton("Share contact")
  await expect(app.page.getByRole("alertdialog", { name: "Share" })).toContainText(
    "Zoë Müller +44 7700 900123 zoe@example.com",
  )
})

test("a voicemail plays from its missed call, and can be skipped through", async ({
  server,
  tenant,
  agent,
  number,
  openApp,
}) => {
  const voicemailFileKey = await createPromptFile(server.context.files, tenant, 60_000)
  await insertCall(tenant, number, { state: "missed", fromE164: null, voicemailFileKey })
  const app = await openApp(agent)
  const measureLoudestHz = await tapAudioElements(app.page)

  await app.pressButton(/Withheld.*Voicemail/)
  await app.pressButton("Play voicemail")

  await expect.poll(measureLoudestHz).toBeCloseTo(PROMPT_TONE_HZ, -1.5)

  await app.pressButton("Pause")
  await app.pressButton("Forward 15 seconds")
  const position = app.page.getByRole("progressbar", { name: "Playback position" })
  await expect
    .poll(async () => Number(await position.getAttribute("aria-valuenow")))
    .toBeGreaterThanOrEqual(25)
})

test("a recording plays from the timeline with the customer's voice", async ({ app, customer }) => {
  const measureLoudestHz = await tapAudioElements(app.page)
  await app.pressButton("Mute")
  await waitForSilence(customer)
  await app.pressButton("Record")
  await expect(app.getButton("Stop recording")).toBeVisible()
  await waitForTimerTicks(app, 4)
  await app.pressButton("Hang up")

  await app.pressButton("Play recording")

  await expect.poll(measureLoudestHz, { intervals: [100] }).toBeCloseTo(customer.toneHz, -1.5)
})
