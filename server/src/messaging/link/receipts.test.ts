import { subMinutes } from "date-fns/subMinutes"
import { expect } from "vitest"

import { CUSTOMER_E164 } from "../../../../test/support/activityBuilders"
import { test } from "../../../../test/support/serverTest"
import { parseReceipt } from "../../smpp/deliveryReceipt"
import { insertMessage } from "../insertMessage"
import { requireMessage } from "../messageQueries"
import { applyReceipts, storeAcceptedSegment, storeReceipt } from "./receipts"

test("applies a decimal receipt that arrives before its hexadecimal id", async ({ tenant }) => {
  const thread = { numberId: (await tenant.createNumber()).id, customerE164: CUSTOMER_E164 }
  const receipt = parseReceipt({ short_message: Buffer.from("id:0012345678 stat:UNDELIV") })

  const message = await tenant.runTransaction(async (tx) => {
    const { id } = await insertMessage(tx, thread, {
      direction: "outbound",
      status: "sent",
      body: "Hello",
    })
    await storeReceipt(tx, receipt!)
    await storeAcceptedSegment(tx, { id, submitStartedAt: subMinutes(new Date(), 1) }, "00BC614E")
    await applyReceipts(tx, id)
    return requireMessage(tx, id)
  })

  expect(message).toMatchObject({ status: "failed", failureReason: "undelivered" })
})
