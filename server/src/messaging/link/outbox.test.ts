import { expect } from "vitest"

import { test } from "../../../../test/support/sms/smsTest"
import { enqueueJob } from "../../jobs/jobQueue"
import { queueTimeoutJob } from "../queueTimeout"

async function takeLinkDown(line) {
  await expect.poll(() => line.carrierAccount.boundSessions.size).toBe(1)
  await line.saveAccount({ password: "wrong" })
  await expect.poll(() => line.carrierAccount.boundSessions.size).toBe(0)
}

test("sends in order what was queued while the link was down", async ({
  line,
  thread,
  customer,
}) => {
  await takeLinkDown(line)
  for (const body of ["One", "Two", "Three"]) await thread.sendMessage(body)

  await line.saveAccount()

  await expect.poll(customer.listReceivedBodies).toEqual(["One", "Two", "Three"])
})

test("does not resend a message whose link dropped before the response", async ({
  line,
  thread,
  customer,
}) => {
  customer.setOutcome("no_response")
  const message = await thread.sendMessage("First")
  await expect.poll(customer.countSubmissions).toBe(1)

  customer.setOutcome("deliver")
  for (const session of line.carrierAccount.boundSessions) session.destroy(new Error("Dropped"))

  expect((await thread.waitForStatus(message, "failed")).failureReason).toBe("link_lost")
  await thread.waitForStatus(await thread.sendMessage("Second"), "delivered")
  expect(customer.listReceivedBodies()).toEqual(["First", "Second"])
})

test("repeats a segment that the provider throttled", async ({ thread, customer }) => {
  customer.setOutcome("throttle")
  const message = await thread.sendMessage("Hello")
  await expect.poll(customer.countSubmissions).toBeGreaterThan(0)

  customer.setOutcome("deliver")

  await thread.waitForStatus(message, "delivered")
  expect(customer.listReceivedBodies()).toEqual(["Hello"])
})

test("stops a long message at its first rejected segment", async ({ thread, customer }) => {
  customer.setOutcome("reject")

  await thread.waitForStatus(await thread.sendMessage("a".repeat(400)), "failed")

  expect(customer.countSubmissions()).toBe(1)
})

test("fails a message that the network cannot deliver", async ({ thread, customer }) => {
  customer.setOutcome("undeliverable")

  const message = await thread.waitForStatus(await thread.sendMessage("Hello"), "failed")

  expect(message.failureReason).toBe("undelivered")
})

test("fails a queued message when STOP overtakes it", async ({ thread, customer }) => {
  customer.setOutcome("throttle")
  await thread.sendMessage("First")
  const queuedMessage = await thread.sendMessage("Second")

  await customer.sendText("STOP")
  customer.setOutcome("deliver")

  expect((await thread.waitForStatus(queuedMessage, "failed")).failureReason).toBe("opted_out")
})

test("fails a message that is still queued at its timeout", async ({ tenant, line, thread }) => {
  await takeLinkDown(line)
  const message = await thread.sendMessage("Hello")

  const { id, revision } = message
  await tenant.runTransaction((tx) =>
    enqueueJob(tx, queueTimeoutJob, { tenantId: tenant.id, id, revision }),
  )

  expect((await thread.waitForStatus(message, "failed")).failureReason).toBe("provider_unavailable")
})
