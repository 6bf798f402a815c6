import { expect, test } from "vitest"

import { requireDialableNumber } from "./dialingRules"

const DEFAULT_POLICY = { allowPremiumRate: false, allowedCountries: [] }

test.each([
  { typed: "0770", policy: {}, reason: "invalid_number" },
  { typed: "112", policy: {}, reason: "emergency_number" },
  { typed: "0909 879 0123", policy: {}, reason: "premium_rate" },
  { typed: "+1 900 555 0123", policy: {}, reason: "premium_rate" },
  {
    typed: "+33 1 99 00 12 34",
    policy: { allowedCountries: ["GB"] },
    reason: "country_not_allowed",
  },
  { typed: "+1 876 555 0123", policy: { allowedCountries: ["US"] }, reason: "country_not_allowed" },
  {
    typed: "+881 6 123 45678",
    policy: { allowedCountries: ["GB"] },
    reason: "country_not_allowed",
  },
])("$typed is refused as $reason", ({ typed, policy, reason }) => {
  expect(() => requireDialableNumber(typed, "GB", { ...DEFAULT_POLICY, ...policy })).toThrow(
    expect.objectContaining({ body: expect.objectContaining({ reason }) }),
  )
})

test("an administrator can allow premium-rate numbers", () => {
  const policy = { ...DEFAULT_POLICY, allowPremiumRate: true }

  expect(requireDialableNumber("0909 879 0123", "GB", policy)).toBe("+449098790123")
})

test("an unallocated range of an allowed country can be dialled", () => {
  const policy = { ...DEFAULT_POLICY, allowedCountries: ["GB"] }

  expect(requireDialableNumber("07700 900123", "GB", policy)).toBe("+447700900123")
})
