import { dialNumber, expect, expectCallStatus, expectConversation, test } from "./support/callTest"

test("acceptance 3: a national number previews in E.164", async ({ app }) => {
  await app.pressButton("Dial")
  for (const digit of "07700") await app.pressButton(digit)
  await expect(app.getText("Check the number")).toBeVisible()
  await expect(app.getButton("Call")).toBeDisabled()

  for (const digit of "900123") await app.pressButton(digit)
  await expect(app.getText("+447700900123")).toBeVisible()
  await expect(app.getButton("Call")).toBeEnabled()
})

test("acceptance 4: a call goes out from the picked caller ID, with audio both ways", async ({
  app,
  tenant,
  center,
}) => {
  const secondNumber = await tenant.createNumber({ label: "Sales" })
  await app.page.reload()
  await app.pressButton("Dial")
  await app.pressButton(/^Caller ID: Main line/)
  await app.page.getByRole("radio", { name: "Sales" }).click()
  await app.getField("Phone number").fill("07700900123")
  await app.pressButton("Call")

  const customer = await center.carrier.receiveCall()
  customer.ring()
  await expectCallStatus(app, "Ringing")
  customer.answer()
  await expectConversation(app, customer)
  await app.pressButton("Hang up")

  await expect(app.getButton("Save as customer")).toBeVisible()
  expect(await center.waitForEndedRecords()).toMatchObject([
    { fromE164: secondNumber.e164, toE164: "+447700900123", endReason: "agent_hung_up" },
  ])
})

test("a refused call returns to the Dialer with the reason and the number", async ({
  app,
  center,
}) => {
  await dialNumber(app, "0909 879 0123")

  await expect(app.getText(/Premium-rate numbers are blocked/)).toBeVisible()
  await expect(app.getField("Phone number")).toHaveValue("0909 879 0123")
  expect(center.carrier.incomingCalls).toEqual([])
})
