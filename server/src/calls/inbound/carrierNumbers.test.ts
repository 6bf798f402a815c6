import { expect, test } from "vitest"

import { parseCarrierNumber } from "./carrierNumbers"

test.each([
  ["+442079460100", "US", "+442079460100"],
  ["442079460100", "GB", "+442079460100"],
  ["442079460100", "DE", "+442079460100"],
  ["02079460100", "GB", "+442079460100"],
  ["7700900123", "GB", "+447700900123"],
  ["00442079460100", "GB", "+442079460100"],
  ["011442079460100", "US", "+442079460100"],
  ["12025550123", "GB", "+12025550123"],
  ["12025550123", "US", "+12025550123"],
  ["2025550123", "US", "+12025550123"],
  ["4155550123", "US", "+14155550123"],
  ["4532123456", "US", "+4532123456"],
  ["3123456789", "IT", "+393123456789"],
  ["0212345678", "IT", "+390212345678"],
])("%s from a carrier in %s is most likely %s", (user, region, expected) => {
  expect(parseCarrierNumber(user, region)[0]).toBe(expected)
})

test.each(["anonymous", "", "101"])('"%s" is not a phone number', (user) => {
  expect(parseCarrierNumber(user, "GB")).toEqual([])
})
