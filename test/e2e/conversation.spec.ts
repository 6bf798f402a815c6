import { type AppDriver, expect } from "./support/appTest"
import { test as smsTest } from "./support/smsTest"

const FIRST_TEXT = "Where is my order?"

const test = smsTest.extend<{ app: AppDriver }>({
  /** The app, on the thread of a customer who has just texted. */
  async app({ openApp, agent, customer }, provide) {
    await customer.sendText(FIRST_TEXT)
    const app = await openApp(agent)
    await app.pressButton(new RegExp(customer.name))
    await expect(app.getField("Message")).toBeVisible()
    await provide(app)
  },
})

async function sendMessage(app: AppDriver, body: string) {
  await app.getField("Message").fill(body)
  await app.pressButton("Send")
}

test("acceptance 11: a rejected SMS shows as failed, with a Retry that sends it", async ({
  app,
  customer,
}) => {
  customer.setOutcome("reject")
  await sendMessage(app, "It ships today")

  await expect(app.getText("Failed")).toBeVisible()
  await expect(app.getText("The SMS provider rejected it.")).toBeVisible()

  customer.setOutcome("deliver")
  await app.pressButton("Retry")

  await expect(app.getText("Delivered")).toBeVisible()
  await expect(app.getText("It ships today")).toHaveCount(1)
  expect(customer.listReceivedBodies()).toEqual(["It ships today"])
})

test("a text shows once in the open thread, whether or not the socket was up", async ({
  app,
  customer,
}) => {
  await customer.sendText("Order 1042")
  await expect(app.getText("Order 1042")).toBeVisible()

  await app.phone.setSwitches({ network: "off" })
  await app.getField("Message").fill("One moment")
  await expect(app.getButton("Send")).toBeDisabled()
  await customer.sendText("Are you there?")
  await app.phone.setSwitches({ network: "wifi" })

  for (const body of ["Are you there?", "Order 1042", FIRST_TEXT])
    await expect(app.getText(body)).toHaveCount(1)
  await expect(app.getButton("Send")).toBeEnabled()
})

test("an overlong draft is explained at the field, and survives leaving and a restart", async ({
  app,
  customer,
}) => {
  const draft = "a".repeat(1601)
  await app.getField("Message").fill(draft)

  await expect(app.getText("Too long by 1 character. The limit is 1,600.")).toBeVisible()
  await expect(app.getButton("Send")).toBeDisabled()

  await app.pressButton("Back")
  await app.page.reload()
  await app.pressButton(new RegExp(customer.name))
  await expect(app.getField("Message")).toHaveValue(draft)
})

test("STOP replaces the composer until START", async ({ app, customer }) => {
  await customer.sendText("STOP")
  await expect(app.getText(/This customer texted STOP/)).toBeVisible()
  await expect(app.getField("Message")).toHaveCount(0)

  await customer.sendText("START")
  await expect(app.getField("Message")).toBeVisible()
})

test("a new thread goes out from the number that the agent picks", async ({
  openApp,
  tenant,
  agent,
  customer,
  smsCarrier,
}) => {
  const number = await tenant.createNumber({ label: "Returns", smsCapable: true })
  const app = await openApp(agent)
  await app.openTab("Customers")
  await app.pressButton(new RegExp(customer.name))
  await app.pressButton(/^Message/)
  await expect(app.getText("No messages yet")).toBeVisible()

  await app.pressButton("From Main line. Change")
  await app.page.getByRole("radio", { name: "Returns" }).click()
  await sendMessage(app, "Your label is ready")

  await expect(app.getText("Delivered")).toBeVisible()
  expect(smsCarrier.receivedTexts).toContainEqual({
    from: number.e164,
    to: customer.e164,
    body: "Your label is ready",
  })
})
