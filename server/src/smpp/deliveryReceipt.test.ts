import fc from "fast-check"
import { expect, test } from "vitest"

import { parseReceipt } from "./deliveryReceipt"

const parseText = (text: string) => parseReceipt({ short_message: Buffer.from(text, "latin1") })

test.for([
  ["DELIVRD", "delivered"],
  ["UNDELIV", "failed"],
  ["REJECTD", "failed"],
  ["expired", "failed"],
  ["ENROUTE", undefined],
  ["ACCEPTD", undefined],
  ["UNKNOWN", undefined],
])("reads stat:%s as %s", ([stat, outcome]) => {
  expect(parseText(`id:7 sub:001 dlvrd:001 stat:${stat} err:000`)?.outcome).toBe(outcome)
})

test("prefers the optional parameters to the text", () => {
  const pdu = {
    receipted_message_id: "00AB",
    message_state: 5,
    short_message: Buffer.from("id:171"),
  }

  expect(parseReceipt(pdu)).toEqual({
    providerId: "ab",
    alternateProviderId: null,
    outcome: "failed",
  })
})

test("offers a ten-digit decimal id in hexadecimal too", () => {
  expect(parseText("id:0000000255 stat:DELIVRD")).toMatchObject({
    providerId: "255",
    alternateProviderId: "ff",
  })
})

test("the quoted message never changes the result", () => {
  const fragment = fc.oneof(
    fc.string({ unit: "binary-ascii" }),
    fc.constantFrom(" id:9", " stat:DELIVRD"),
  )
  fc.assert(
    fc.property(
      fc.array(fragment),
      (fragments) => parseText(`id:7 err:000 Text:${fragments.join("")}`) === null,
    ),
    { seed: 2775 },
  )
})
