import { waitForHoldMusic, waitForSilence, waitForTones } from "../support/audio/waitForAudio"
import { createScript, PROMPT_TONE_HZ } from "../support/calls/callAudio"
import { expect, expectCallStatus, expectConversation, test } from "./support/callTest"

test("acceptance 7: hold and resume store two events with one taskId", async ({
  app,
  customer,
  center,
}) => {
  await app.pressButton("Hold")
  await expectCallStatus(app, "On hold")
  await waitForHoldMusic(customer)
  await app.phone.waitForNoTone(customer.toneHz)
  await app.pressButton("Resume")
  await expectConversation(app, customer)

  const [{ taskId, events }] = await center.listRecords()
  expect(events.slice(-2)).toMatchObject([
    { taskId, fromState: "active", toState: "held" },
    { taskId, fromState: "held", toState: "active" },
  ])
})

test("acceptance 8: the customer hears a script, and mute is restored", async ({
  app,
  customer,
  server,
  tenant,
}) => {
  const { title } = await createScript(server.context.files, tenant)

  async function playAndStopScript() {
    await app.pressButton("Scripts")
    await app.pressButton(new RegExp(title))
    await expect(app.page.getByRole("progressbar", { name: "Script progress" })).toBeVisible()
    await waitForTones(customer, [PROMPT_TONE_HZ])
    await app.pressButton("Stop script")
    await expect(app.getButton("Stop script")).toBeHidden()
  }

  await playAndStopScript()
  await expectConversation(app, customer)

  await app.pressButton("Mute")
  await playAndStopScript()
  await waitForSilence(customer)
  await expect(app.getButton("Unmute")).toBeVisible()
})

test("acceptance 9: audio moves to the earpiece when the headset turns off", async ({
  app,
  customer,
}) => {
  await app.phone.setSwitches({ isHeadsetConnected: true })
  await app.pressButton(/^Audio: /)
  await app.page.getByRole("radio", { name: "Bluetooth" }).click()
  await app.pressButton("Audio: Bluetooth")

  await app.phone.setSwitches({ isHeadsetConnected: false })
  await expect(app.page.getByRole("radio")).toHaveText(["Earpiece", "Speaker"])
  await expect(app.page.getByRole("radio", { name: "Earpiece" })).toBeChecked()
  expect(await app.phone.getStatus()).toMatchObject({ audioRoute: "earpiece" })
  await app.pressButton("Close")
  await expectConversation(app, customer)
})

test("keypad digits reach the carrier in order", async ({ app, customer }) => {
  await app.pressButton("Keypad")
  for (const digit of "1100#") await app.pressButton(digit)

  await expect.poll(() => [...customer.phone.receivedDigits].join("")).toBe("1100#")
})
