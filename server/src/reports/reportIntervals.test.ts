import { expect, test } from "vitest"

import { splitPeriod } from "./reportIntervals"

test.for([
  ["2026-03-29", 23],
  ["2026-06-01", 24],
  ["2026-10-25", 25],
])("%s has %i hours in London", ([date, hourCount]) => {
  expect(splitPeriod({ from: date, to: date }, "Europe/London").starts).toHaveLength(hourCount)
})

test("days start at local midnight, or at 01:00 where daylight saving skips midnight", () => {
  const { starts } = splitPeriod({ from: "2026-09-05", to: "2026-09-07" }, "America/Santiago")

  expect(starts).toEqual(
    ["2026-09-05T00:00-04:00", "2026-09-06T01:00-03:00", "2026-09-07T00:00-03:00"].map(
      (time) => new Date(time),
    ),
  )
})
