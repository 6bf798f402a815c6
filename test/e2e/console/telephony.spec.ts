import { randomBytes } from "node:crypto"

import { expect } from "@playwright/test"

import { startSmsCarrier } from "../../../dev/carrier/sms/smsCarrier"
import { createToneWav } from "../../support/audio/wav"
import { startTestCarrier } from "../../support/calls/testCarrier"
import { test } from "../support/consoleTest"

const createUpload = (name: string, buffer: Buffer) => ({ name, buffer, mimeType: "audio/wav" })

test("a number typed in national form is bound to a queue", async ({
  page,
  tenant,
  openConsole,
}) => {
  await tenant.createQueue([], { name: "Billing" })
  await openConsole("/numbers")
  await page.getByRole("button", { name: "Add number" }).click()

  await page.getByLabel("Phone number").fill("(020) 7946 0555")
  await page.getByLabel("Label").fill("Accounts")
  await page.getByRole("combobox", { name: "Queue" }).selectOption("Billing")
  await page.getByRole("button", { name: "Save" }).click()

  await expect(page.getByRole("row", { name: "+44 20 7946 0555" })).toContainText("Billing")
})

test("overlapping hours are marked at their day, and save once corrected", async ({
  page,
  tenant,
  openConsole,
}) => {
  await openConsole(`/numbers/${(await tenant.createNumber()).id}`)
  const monday = page.getByRole("group", { name: "Monday" })
  await page.getByLabel("Set hours").check()
  await page.getByRole("button", { name: "Add hours on Monday" }).click()
  await page.getByRole("button", { name: "Save changes" }).click()
  await expect(monday.getByRole("alert")).toHaveText("These hours overlap Monday 09:00–17:00")
  await expect(monday.getByLabel("Opens").last()).toBeFocused()

  await monday.getByLabel("Opens").last().fill("18:00")
  await monday.getByLabel("Closes").last().fill("20:00")
  await page.getByRole("button", { name: "Save changes" }).click()
  await expect(page.getByText("Unsaved changes")).toBeHidden()
  await page.getByRole("navigation").getByRole("link", { name: "Numbers" }).click()

  await expect(page.getByText("Mon 09:00–17:00, 18:00–20:00")).toBeVisible()
})

test("Undo returns to the hours that were last saved", async ({ page, tenant, openConsole }) => {
  const periods = [1, 2, 3].map((weekday) => ({ weekday, opensAt: "09:00", closesAt: "17:00" }))
  const number = await tenant.createNumber({ openingHours: { periods, closedDates: [] } })
  await openConsole(`/numbers/${number.id}`)
  const removeButtons = page.getByRole("button", { name: "Remove these hours" })
  await removeButtons.first().click()
  await page.getByRole("button", { name: "Save changes" }).click()
  await expect(page.getByText("Unsaved changes")).toBeHidden()
  await removeButtons.first().click()

  await page.getByRole("button", { name: "Undo" }).click()

  await expect(removeButtons).toHaveCount(2)
  await expect(page.getByRole("group", { name: "Monday" })).toContainText("Closed")
})

test("leaving a page with unsaved changes asks first", async ({ page, openConsole }) => {
  await openConsole("/settings")
  await page.getByLabel("Time zone").fill("Europe/Paris")

  await page.getByRole("link", { name: "Agents" }).click()
  await page.getByRole("button", { name: "Keep editing" }).click()

  await expect(page.getByLabel("Time zone")).toHaveValue("Europe/Paris")
})

test("a file that is not audio is refused, and its replacement plays", async ({
  page,
  openConsole,
}) => {
  await openConsole("/scripts")
  await page.getByRole("button", { name: "Add script" }).click()
  const fileInput = page.getByLabel("Audio file")
  await fileInput.setInputFiles(createUpload("Letter.wav", Buffer.from("Dear customer")))
  await page.getByRole("button", { name: "Upload" }).click()
  await expect(fileInput).toHaveAccessibleDescription("This is not a WAV or MP3 file")

  await fileInput.setInputFiles(createUpload("Terms.wav", createToneWav(830, 2000, 44_100)))
  await page.getByRole("button", { name: "Upload" }).click()
  await expect(page.getByRole("row", { name: "Terms" })).toContainText("2s")
  await page.getByRole("button", { name: "Play Terms" }).click()

  await expect.poll(() => page.locator("audio").evaluate((audio) => audio.played.length)).toBe(1)
})

test("a saved trunk shows as connected", async ({ page, openConsole }) => {
  const carrier = await startTestCarrier()
  await openConsole("/carriers")
  await page.getByRole("button", { name: "Add SIP trunk" }).click()

  await page.getByLabel("Host", { exact: true }).fill("127.0.0.1")
  await page.getByLabel(/^Port/).fill(String(carrier.endpoint.port))
  await page.getByLabel("UDP").check()
  await page.getByLabel("Accept calls from").fill("127.0.0.1, 127.0.1.0/24")
  await page.getByRole("button", { name: "Save" }).click()

  await expect(page.getByRole("region", { name: "SIP trunk" })).toContainText("Connected since")
  await carrier.close()
})

test("an SMS account that the provider refuses shows why", async ({ page, openConsole }) => {
  const carrier = await startSmsCarrier()
  await openConsole("/carriers")
  await page.getByRole("button", { name: "Add SMS account" }).click()

  await page.getByLabel("Host").fill("127.0.0.1")
  await page.getByLabel("Port").fill(String(carrier.port))
  await page.getByLabel("Plain TCP").check()
  await page.getByLabel("System ID").fill("example")
  await page.getByLabel("Password").fill(randomBytes(4).toString("hex"))
  await page.getByRole("button", { name: "Save" }).click()

  await expect(page.getByRole("region", { name: "SMS account" })).toContainText(
    /Down since.*password/,
  )
  await page.getByRole("button", { name: "Remove" }).click()
  await page.getByRole("dialog").getByRole("button", { name: "Remove" }).click()
  await expect(page.getByRole("button", { name: "Add SMS account" })).toBeVisible()
  await carrier.stop()
})
