import { waitForSilence } from "../support/audio/waitForAudio"
import { expect, expectCallStatus, expectConversation, test } from "./support/callTest"
import { startMediaProxy } from "./support/mediaProxy"

test("a change of network reconnects the same call, still muted", async ({
  app,
  customer,
  center,
}) => {
  await app.pressButton("Mute")
  await app.phone.setSwitches({ network: "off" })
  await expectCallStatus(app, "Reconnecting")
  await app.phone.setSwitches({ network: "cellular" })

  await expectCallStatus(app, "Active")
  await app.phone.waitForTone(customer.toneHz)
  await waitForSilence(customer)
  await app.pressButton("Unmute")
  await expectConversation(app, customer)
  expect(await center.listRecords()).toMatchObject([{ state: "active" }])
})

test("the quality dot falls with loss, and lost media fails the call with Redial", async ({
  app,
  center,
  number,
}) => {
  const conditions = await startMediaProxy(app.page)
  const customer = await center.callNumber(number)
  await app.phone.answerCall()
  await expect(app.page.getByRole("img", { name: "Call quality: Good" })).toBeVisible()

  Object.assign(conditions, { lossRatio: 0.05, jitterMs: 30 })
  await expect(app.page.getByRole("img", { name: /Call quality: (Fair|Poor)/ })).toBeVisible()
  await expectConversation(app, customer)

  conditions.lossRatio = 1
  await expect(app.getText("Network lost")).toBeVisible()
  expect(await center.waitForEndedRecords()).toMatchObject([
    { state: "failed", endReason: "network", avgMos: expect.any(Number) },
  ])

  conditions.lossRatio = 0
  await app.pressButton("Redial")
  expect(await center.carrier.receiveCall()).toMatchObject({
    from: number.e164,
    to: "+447700900123",
  })
})
