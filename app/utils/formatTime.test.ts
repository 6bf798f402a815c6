import { createI18n } from "@/i18n/createI18n"

import { formatDuration, formatRelativeTime } from "./formatTime"

test.each([
  [-1, "0:00"],
  [7.9, "0:07"],
  [754, "12:34"],
  [3723, "1:02:03"],
])("formats %d s as %s", (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected)
})

test.each([
  ["2026-03-12T12:00:30", "now"],
  ["2026-03-12T11:01:00", "59m"],
  ["2026-03-11T13:00:00", "23h"],
  ["2026-03-06T09:00:00", "Fri"],
  ["2026-03-05T23:00:00", "5 Mar"],
  ["2025-12-31T09:00:00", "31 Dec 2025"],
])("at noon on 12 March 2026, formats %s as %s", (timestamp, expected) => {
  expect(formatRelativeTime(createI18n().t, timestamp, "2026-03-12T12:00:00")).toBe(expected)
})
