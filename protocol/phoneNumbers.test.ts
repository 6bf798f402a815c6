import { describe, expect, it } from "vitest"

// Expected values are model-labelled.
import cases from "../test/fixtures/phoneNumbers.json"
import { formatPhoneNumber, normalizePhoneNumber, parseTypedNumber } from "./phoneNumbers"

describe("normalizePhoneNumber", () => {
  it.each(cases)("$region $input: $why", ({ input, region, e164 }) => {
    expect(normalizePhoneNumber(input, region)).toBe(e164)
  })

  it("rejects two numbers in one input instead of dropping the second", () => {
    expect(normalizePhoneNumber("07700 900123; 07700 900124", "GB")).toBeNull()
  })
})

describe("parseTypedNumber", () => {
  it.each([
    ["999", "GB"],
    ["000", "AU"],
    ["112", "US"],
    ["911", "DE"],
    ["10111", "ZA"],
  ])("classifies %s in %s as an emergency number", (digits, region) => {
    expect(parseTypedNumber(digits, region)).toEqual({ kind: "emergency", digits })
  })
})

describe("formatPhoneNumber", () => {
  it("groups the digits of an E.164 number", () => {
    expect(formatPhoneNumber("+442079460958")).toBe("+44 20 7946 0958")
  })

  it("leaves an alphanumeric sender unchanged", () => {
    expect(formatPhoneNumber("PARCELCO")).toBe("PARCELCO")
  })
})
