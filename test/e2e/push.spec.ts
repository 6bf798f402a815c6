import { decodeJwt } from "jose"

import { startSmsCarrier } from "../../dev/carrier/sms/smsCarrier"
import { createAccessTokenSigner } from "../../server/src/accounts/authenticator"
import { waitForTones } from "../support/audio/waitForAudio"
import { createSmsCustomer } from "../support/sms/smsCustomer"
import { createSmsLine } from "../support/sms/smsLine"
import { type AppDriver, expect } from "./support/appTest"
import { APP_TONE_HZ, expectConversation } from "./support/callTest"
import { test } from "./support/pushAppTest"

const ONE_HOUR_MS = 3_600_000

async function killAndLock({ phone }: AppDriver) {
  await phone.killApp()
  await phone.setSwitches({ isLocked: true })
}

async function expireAccessToken({ page }: AppDriver, secretKey: string) {
  const tokens = await page.evaluate(() => JSON.parse(localStorage.simulatedKeychain))
  const { signToken } = createAccessTokenSigner(secretKey)
  tokens.accessToken = await signToken(decodeJwt(tokens.accessToken), -60)
  await page.evaluate((json) => (localStorage.simulatedKeychain = json), JSON.stringify(tokens))
}

test("acceptance 5: a killed, locked phone rings, and Answer opens an active call", async ({
  app,
  center,
  number,
}) => {
  await killAndLock(app)

  const customer = await center.callNumber(number)
  await expect(app.phone.ringingScreen).toContainText("+44 7700 900123")
  await expect(app.phone.ringingScreen).toContainText(number.label)
  await expect(app.page.locator("#root")).toBeEmpty()
  await app.phone.answerCall()

  await expectConversation(app, customer)

  await app.pressButton("Hang up")
  await expect(app.page.getByRole("region", { name: "Lock screen" })).toBeVisible()
})

test("acceptance 5: a cold-start Answer also connects with an expired access token", async ({
  app,
  center,
  number,
  server,
}) => {
  await killAndLock(app)
  await expireAccessToken(app, server.context.settings.SECRET_KEY)

  const customer = await center.callNumber(number)
  const refresh = app.page.waitForRequest("**/api/auth/refresh")
  await app.phone.answerCall()

  await refresh
  await expectConversation(app, customer)
})

test("a locked iPhone holds a call from the system's controls, with no screen mounted", async ({
  app,
  center,
  number,
}) => {
  await app.phone.setSwitches({ platform: "ios" })
  await killAndLock(app)

  const customer = await center.callNumber(number)
  await app.phone.answerCall()
  await app.phone.waitForTone(customer.toneHz)
  await waitForTones(customer, [APP_TONE_HZ])
  await app.pressButton("Mute")
  await waitForTones(customer, [])
  await app.pressButton("End call")

  await expect.poll(customer.isEnded).toBe(true)
  await expect(app.page.locator("#root")).toBeEmpty()
})

test("declining a queue call on a killed phone reaches the server", async ({
  app,
  center,
  tenant,
  agent,
}) => {
  const queue = await tenant.createQueue([agent], { name: "Billing" })
  await killAndLock(app)

  await center.callNumber(await tenant.createNumber({ queueId: queue.id }))
  await expect(app.phone.ringingScreen).toContainText("Billing")
  await app.phone.declineCall()

  expect(await center.waitForEndedRecords()).toMatchObject([
    { state: "missed", endReason: "declined" },
  ])
})

test("an offer that arrives by both push and socket rings once", async ({
  app,
  center,
  number,
}) => {
  const { phone } = app

  const customer = await center.callNumber(number)
  await expect.poll(phone.getStatus).toMatchObject({ pushCount: 1 })
  await phone.answerCall()
  await customer.waitForAnswer()

  await expect.poll(phone.getStatus).toMatchObject({ callPhase: "active", ringCount: 1 })
})

test("a push that arrives after its offer has expired does not ring", async ({
  app,
  sendOfferPush,
}) => {
  const { phone } = app

  await sendOfferPush({ expiresAt: new Date(Date.now() - ONE_HOUR_MS).toISOString() })

  await expect.poll(phone.getStatus).toMatchObject({ pushCount: 1, ringCount: 0 })
})

test("a push for a caller who has gone stops ringing before it expires", async ({
  app,
  sendOfferPush,
}) => {
  const { phone } = app

  await sendOfferPush({ expiresAt: new Date(Date.now() + ONE_HOUR_MS).toISOString() })

  await expect.poll(phone.getStatus).toMatchObject({ ringCount: 1, callPhase: null })
})

test("no push follows sign-out", async ({
  app,
  center,
  number,
  countRegistrations,
  pushService,
}) => {
  await app.openTab("Settings")
  await app.pressButton("Sign out")
  await app.page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click()
  await expect.poll(countRegistrations).toBe(0)
  const earlierPushCount = pushService.receivedPushes.length

  const customer = await center.callNumber(number)
  await customer.waitForRinging()
  customer.hangUp()
  await center.waitForEndedRecords()

  expect(pushService.receivedPushes).toHaveLength(earlierPushCount)
  expect(await app.phone.getStatus()).toMatchObject({ ringCount: 0, isPushConnected: false })
})

test("tapping a message notification starts the app in that thread", async ({
  app,
  server,
  tenant,
  agent,
}) => {
  const carrier = await startSmsCarrier()
  try {
    const { number } = await createSmsLine(server.installation, carrier, tenant, agent)
    await killAndLock(app)

    await createSmsCustomer(carrier, number.e164).sendText("Is my order on its way?")
    await expect(app.phone.messageNotification).not.toContainText("order")
    await app.phone.messageNotification.click()

    await expect(app.getText("Is my order on its way?")).toBeVisible()
    await expect(app.getButton("Send")).toBeVisible()
  } finally {
    await carrier.stop()
  }
})

test("Ring this phone rings a killed app and reports the time it took", async ({ app }) => {
  await app.openTab("Settings")
  await app.pressButton(/^Ring this phone/)
  await app.pressButton("Start test")
  await expect(app.page.getByLabel("Lock your screen, in progress")).toBeVisible()
  await app.phone.killApp()

  await expect(app.phone.ringingScreen).toContainText("Test call")
  await app.phone.declineCall()
  await app.pressButton("Jackfield")
  await app.openTab("Settings")

  await expect(app.getText(/^Rang in \d+\.\d s$/)).toBeVisible()
})
