import { expect, test } from "vitest"

import { isNumberOpen } from "./openingHours"

const SATURDAY_NIGHT = {
  periods: [{ weekday: 6, opensAt: "22:00", closesAt: "06:00" }],
  closedDates: [],
}

// In 2027 London's clocks go forward on Sunday 28 March, and back on Sunday 31 October.
test.each([
  ["2027-03-27T21:59Z", false],
  ["2027-03-27T22:00Z", true],
  ["2027-03-28T00:30Z", true],
  ["2027-03-28T04:59Z", true],
  ["2027-03-28T05:00Z", false],
  ["2027-10-30T20:59Z", false],
  ["2027-10-30T21:00Z", true],
  ["2027-10-31T05:59Z", true],
  ["2027-10-31T06:00Z", false],
])("across midnight and a change of clocks, at %s open is %s", (instant, expected) => {
  expect(isNumberOpen(SATURDAY_NIGHT, "Europe/London", new Date(instant))).toBe(expected)
})

test("a closed date is read in the tenant's time zone", () => {
  const hours = { ...SATURDAY_NIGHT, closedDates: ["2027-01-10"] }

  expect(isNumberOpen(hours, "Pacific/Auckland", new Date("2027-01-09T10:59Z"))).toBe(true)
  expect(isNumberOpen(hours, "Pacific/Auckland", new Date("2027-01-09T11:00Z"))).toBe(false)
})

test("a number with no hours is always open", () => {
  expect(isNumberOpen(null, "UTC", new Date())).toBe(true)
})
