import { expect, expectConversation, test } from "./support/callTest"

test("acceptance 6: a call left ringing for 30 s shows as missed", async ({
  app,
  center,
  number,
}) => {
  const customer = await center.callNumber(number)
  await expect(app.phone.ringingScreen).toBeVisible()
  await customer.ended

  await expect(app.phone.ringingScreen).toBeHidden()
  await expect(app.getButton(/7700 900123.*Missed/)).toBeVisible()
  expect(await center.waitForEndedRecords()).toMatchObject([{ state: "missed" }])
})

test("the live-call bar leads back to a call, which shows the last contact", async ({
  app,
  center,
  number,
}) => {
  const declinedCustomer = await center.callNumber(number)
  await app.phone.declineCall()
  await declinedCustomer.ended
  await center.waitForEndedRecords()

  const customer = await center.callNumber(number)
  await app.phone.answerCall()
  await app.pressButton("Minimise call")
  await app.openTab("Customers")
  await app.pressButton(/^Return to call/)

  await expect(app.getText("Missed")).toBeVisible()
  await expectConversation(app, customer)
  customer.hangUp()
  await expect(app.getButton("Save as customer")).toBeVisible()
})
