import { addMinutes } from "date-fns/addMinutes"
import { expect } from "vitest"

import { insertCustomer } from "../../../../test/support/activityBuilders"
import { test } from "../../../../test/support/pushTest"
import { createThreadClient } from "../../../../test/support/sms/smsLine"
import { buildSegmentPdus } from "../../smpp/segmentPdu"
import { takeIncompleteTexts } from "./reassembly"

const LONG_BODY = "a".repeat(153) + "b".repeat(153) + "end"

const buildSegments = (customer, line, body = LONG_BODY) =>
  buildSegmentPdus({ from: customer.e164, to: line.number.e164, body }, 7)
const listBodies = async (thread) => (await thread.listMessages()).map(({ body }) => body)

test("joins segments that arrive out of order and repeated", async ({ line, thread, customer }) => {
  const [first, second, third] = buildSegments(customer, line)

  for (const segment of [third, first, first, second])
    await line.carrierAccount.deliverPdu(segment!)

  expect(await listBodies(thread)).toEqual([LONG_BODY])
})

test("does not mix two messages that share a reference", async ({ line, thread, customer }) => {
  const [abandonedSegment] = buildSegments(customer, line, "x".repeat(400))

  for (const segment of [abandonedSegment!, ...buildSegments(customer, line)])
    await line.carrierAccount.deliverPdu(segment)

  expect(await listBodies(thread)).toEqual([`${"x".repeat(153)}[...][...]`, LONG_BODY])
})

test("marks the gap when a segment never arrives", async ({ tenant, line, customer }) => {
  const [first, , third] = buildSegments(customer, line)
  for (const segment of [first, third]) await line.carrierAccount.deliverPdu(segment!)
  const takeTexts = (cutoff: Date) => tenant.runTransaction((tx) => takeIncompleteTexts(tx, cutoff))

  expect(await takeTexts(addMinutes(new Date(), -5))).toEqual([])
  expect(await takeTexts(addMinutes(new Date(), 5))).toMatchObject([
    { body: `${"a".repeat(153)}[...]end` },
  ])
})

test("keeps a text from an alphanumeric sender, which cannot be answered", async ({
  api,
  carrier,
  line,
}) => {
  await carrier.sendText({ from: "MyBank", to: line.number.e164, body: "Your statement is ready" })
  const thread = createThreadClient(api, line.number.id, "MyBank")

  expect(await listBodies(thread)).toEqual(["Your statement is ready"])
  await expect(thread.sendMessage("Thanks")).rejects.toMatchObject({
    reason: "alphanumeric_sender",
  })
})

test("answers a short code", async ({ api, carrier, line }) => {
  await carrier.sendText({ from: "61016", to: line.number.e164, body: "Reply YES" })

  await createThreadClient(api, line.number.id, "61016").sendMessage("YES")

  await expect
    .poll(() => carrier.receivedTexts)
    .toContainEqual({ from: line.number.e164, to: "61016", body: "YES" })
})

test("refuses a text to a number that the tenant does not have", async ({
  carrier,
  line,
  customer,
}) => {
  line.carrierAccount.numbers.push("+442079460999")

  await expect(
    carrier.sendText({ from: customer.e164, to: "+442079460999", body: "Hello" }),
  ).rejects.toThrow("ESME_RINVDSTADR")
})

test("pushes the sender's name, and not the text", async ({ tenant, device, thread, customer }) => {
  const { name } = await insertCustomer(tenant, { phones: [customer.e164] })

  await customer.sendText("My card ends 4242")

  const { id } = await thread.getConversation()
  await expect
    .poll(device.listPayloads)
    .toEqual([{ type: "message.received", conversationId: id, senderName: name }])
})
