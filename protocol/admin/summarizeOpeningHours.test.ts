import { expect, test } from "vitest"

import { summarizeOpeningHours } from "./summarizeOpeningHours"

test("only adjacent days with the same hours share a line", () => {
  const periods = [1, 2, 4].map((weekday) => ({ weekday, opensAt: "09:00", closesAt: "17:00" }))

  expect(summarizeOpeningHours({ periods, closedDates: [] })).toEqual([
    "Mon–Tue 09:00–17:00",
    "Thu 09:00–17:00",
  ])
})
