import { expect, test } from "vitest"

import { normalizeSmsAddress } from "./smsAddresses"

test.for([
  ["447700900123", "international", "GB", "+447700900123"],
  ["+447700900123", "other", "US", "+447700900123"],
  ["447700900123", "other", "GB", "+447700900123"],
  ["00447700900123", "other", "DE", "+447700900123"],
  ["07700900123", "other", "GB", "+447700900123"],
  ["7700900123", "national", "GB", "+447700900123"],
  ["12025550123", "other", "GB", "+12025550123"],
  ["2025550123", "other", "US", "+12025550123"],
  ["61016", "other", "DE", "61016"],
  ["461016", "international", "GB", "461016"],
  ["MyBank", "other", "GB", "MyBank"],
  ["", "other", "GB", "Unknown"],
] as const)("reads %s (%s) in %s as %s", ([value, type, region, expected]) => {
  expect(normalizeSmsAddress({ value, type }, region)).toBe(expected)
})
