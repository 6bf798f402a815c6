import { insertCall, insertConversation } from "../support/activityBuilders"
import { expect, expectCallStatus, test } from "./support/callTest"

test("a call missed while away appears live, and is returned from the number it dialled", async ({
  tenant,
  agent,
  center,
  openApp,
}) => {
  await tenant.createNumber({ label: "Accounts" })
  const dialledNumber = await tenant.createNumber({ label: "Direct line", boundAgentId: agent.id })
  for (let index = 0; index < 20; index++)
    await insertCall(tenant, dialledNumber, { fromE164: null })
  const app = await openApp(agent)
  await expect(app.getButton(/Withheld/).first()).toBeVisible()
  const profileUpdate = app.page.waitForResponse(
    (response) => response.request().method() === "PATCH",
  )
  await app.pressButton("Available")
  await profileUpdate

  await center.callNumber(dialledNumber)
  await expect(app.getButton(/Missed · Direct line/)).toBeInViewport({ ratio: 0.9 })
  await app.pressButton(/Missed · Direct line/)
  await expect(app.getButton("Call from Direct line")).toBeVisible()
  await app.pressButton("Call")
  const customer = await center.carrier.receiveCall()
  await customer.answer()
  await expectCallStatus(app, "Active")
  await app.pressButton("Hang up")

  expect(customer.from).toBe(dialledNumber.e164)
  await expect(app.getText("Called back by you").last()).toBeVisible()
})

test("the inbox pages back to its oldest row, and filters", async ({
  tenant,
  agent,
  number,
  openApp,
}) => {
  await insertConversation(tenant, number, {
    body: "Oldest message",
    lastActivityAt: new Date(2026, 0, 1),
    unreadCount: 2,
  })
  for (let index = 0; index < 70; index++) await insertCall(tenant, number)
  const app = await openApp(agent)
  await app
    .getButton(/Incoming/)
    .first()
    .hover()

  await expect(async () => {
    await app.page.mouse.wheel(0, 2000)
    expect(await app.getButton(/Oldest message.*2 unread/).isVisible()).toBe(true)
  }).toPass({ intervals: [200] })

  await app.page.getByRole("radio", { name: "Missed" }).click()
  await expect(app.getText("No missed calls")).toBeVisible()
  await expect(app.page.getByRole("tab", { name: "Inbox, 1 unread" })).toBeVisible()
})
