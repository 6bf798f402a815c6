import { expect, test } from "vitest"

import { openingHoursSchema } from "./openingHours"

function listIssues(...periods: [weekday: number, opensAt: string, closesAt: string][]) {
  const result = openingHoursSchema.safeParse({
    periods: periods.map(([weekday, opensAt, closesAt]) => ({ weekday, opensAt, closesAt })),
    closedDates: [],
  })
  return result.error?.issues ?? []
}

test("periods that only touch are accepted", () => {
  expect(listIssues([1, "09:00", "12:00"], [1, "12:00", "00:00"], [2, "00:00", "00:00"])).toEqual(
    [],
  )
})

test("an overlap is reported on the later period, and names the earlier", () => {
  expect(listIssues([1, "09:00", "17:00"], [1, "08:00", "10:00"])).toMatchObject([
    { path: ["periods", 1, "opensAt"], message: "These hours overlap Monday 09:00–17:00" },
  ])
})

test("Sunday night overlaps Monday morning", () => {
  expect(listIssues([7, "22:00", "06:00"], [1, "05:00", "09:00"])).toHaveLength(1)
})

test("a malformed time is reported, and not as an overlap", () => {
  expect(listIssues([1, "09:00", "17:00"], [1, "", ""]).map((issue) => issue.message)).toEqual([
    "Use a time such as 09:00",
    "Use a time such as 09:00",
  ])
})
